export type Scenario =
    | 'history'
    | 'libraryDenied'
    | 'librarySaveDenied'
    | 'cameraDenied'
    | 'microphoneDenied'
    | 'cameraUnavailable'
    | 'musicDenied'
    | 'songDeleted'
    | 'videosDeleted'
    | 'tooLong'
    | 'noSpace'
    | 'slowDetector'
    | 'detectorFailure'
    | 'migrationFailure';

/** Read once, because the router rewrites the address. */
export const launchParams = new URLSearchParams(window.location.search);

/** Scenarios are selected in the address: `/?scenario=history,cameraDenied`. */
export function hasScenario(scenario: Scenario): boolean {
    return launchParams.get('scenario')?.split(',').includes(scenario) ?? false;
}
