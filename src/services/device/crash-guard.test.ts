import { createMMKV, type MMKV } from 'react-native-mmkv';

import { createCrashGuard } from './crash-guard';

const DAY_MS = 86_400_000;

let storage: MMKV;

jest.useFakeTimers();

beforeEach(() => {
    storage = createMMKV();
});

/** Simulates launches whose process ends with two inferences pending. */
function simulateCrashes(crashCount: number) {
    for (let launchIndex = 0; launchIndex < crashCount; launchIndex += 1) {
        const runGuarded = createCrashGuard(storage);

        void runGuarded(() => new Promise(() => {}));
        void runGuarded(() => new Promise(() => {}));
    }
}

function runInferenceAfterLaunch() {
    return createCrashGuard(storage)(async () => 'pose');
}

test('runs after one crash, which may have had another cause', async () => {
    simulateCrashes(1);

    expect(await runInferenceAfterLaunch()).toBe('pose');
});

test('reports detection as unavailable after two consecutive crashes', async () => {
    simulateCrashes(2);

    await expect(runInferenceAfterLaunch()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('resets the crash count on success', async () => {
    simulateCrashes(1);
    await runInferenceAfterLaunch();
    simulateCrashes(1);

    expect(await runInferenceAfterLaunch()).toBe('pose');
});

test('tries again a day after the second crash', async () => {
    simulateCrashes(2);
    jest.advanceTimersByTime(DAY_MS);

    expect(await runInferenceAfterLaunch()).toBe('pose');
});

test('waits longer than a day after the third crash', async () => {
    simulateCrashes(2);
    jest.advanceTimersByTime(DAY_MS);
    simulateCrashes(1);
    jest.advanceTimersByTime(DAY_MS);

    await expect(runInferenceAfterLaunch()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('does not count a rejection as a crash', async () => {
    const failure = createCrashGuard(storage)(() => Promise.reject(new Error('Corrupt file')));
    await expect(failure).rejects.toThrow('Corrupt file');
    simulateCrashes(1);

    expect(await runInferenceAfterLaunch()).toBe('pose');
});

test('does not count a termination after an inference has succeeded', async () => {
    const runGuarded = createCrashGuard(storage);
    await runGuarded(async () => 'pose');
    void runGuarded(() => new Promise(() => {}));
    simulateCrashes(1);

    expect(await runInferenceAfterLaunch()).toBe('pose');
});
