import {
    type Alignment,
    type AlignmentOptions,
    compareTracks,
    type Comparison,
    findAlignment,
    type PoseTrack,
    type PreparedTrack,
    prepareTrack,
    runTask,
    type Sync,
    type TimeRange,
} from '@/scoring';

export function getPreparedTrack(track: PoseTrack): PreparedTrack {
    return runTask(prepareTrack(track));
}

export function alignTracks(
    reference: PoseTrack,
    mine: PoseTrack,
    options?: Partial<AlignmentOptions>,
): Alignment {
    return runTask(
        findAlignment(getPreparedTrack(reference), getPreparedTrack(mine), {
            expectedOffsetMs: 0,
            ...options,
        }),
    );
}

/** Scores two tracks under a given sync, by default frame against frame and unmirrored. */
export function scoreTracks(
    reference: PoseTrack,
    mine: PoseTrack,
    { section, ...sync }: Partial<Sync> & { section?: TimeRange } = {},
): Comparison {
    return compareTracks(
        getPreparedTrack(reference),
        getPreparedTrack(mine),
        { offsetMs: 0, isMirrored: false, isAligned: true, ...sync },
        section,
    );
}
