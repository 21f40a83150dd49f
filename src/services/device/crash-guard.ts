import type { MMKV } from 'react-native-mmkv';

import { PoseDetectorError } from '../pose-detector';

const CRASH_COUNT_KEY = 'poseDetector.crashCount';
const ATTEMPT_TIME_KEY = 'poseDetector.attemptTimeMs';

/** One unfinished attempt can be an unrelated termination, such as a force quit. */
const MIN_BLOCKING_CRASH_COUNT = 2;

/** Doubles with each further crash. */
const INITIAL_BACKOFF_MS = 24 * 60 * 60 * 1000;

type CrashGuard = <Result>(runInference: () => Promise<Result>) => Promise<Result>;

function writeCrashMarker(storage: MMKV): void {
    const crashCount = storage.getNumber(CRASH_COUNT_KEY) ?? 0;
    const elapsedMs = Math.abs(Date.now() - (storage.getNumber(ATTEMPT_TIME_KEY) ?? 0));
    const backoffMs = INITIAL_BACKOFF_MS * 2 ** (crashCount - MIN_BLOCKING_CRASH_COUNT);

    if (crashCount >= MIN_BLOCKING_CRASH_COUNT && elapsedMs < backoffMs) {
        throw new PoseDetectorError(
            'unavailable',
            `Detection is disabled for backoffMs ${backoffMs} after crashCount ${crashCount}`,
        );
    }

    storage.set(CRASH_COUNT_KEY, crashCount + 1);
    storage.set(ATTEMPT_TIME_KEY, Date.now());
}

/**
 * ML Kit aborts the process while loading its model on some phones, such as the Pixel 6. Until an
 * inference has succeeded, a marker is stored for the duration of each attempt, so a marker that
 * is found at the next launch counts as a crash.
 */
export function createCrashGuard(storage: MMKV): CrashGuard {
    let hasSucceeded = false;
    let pendingCount = 0;

    return async (runInference) => {
        if (hasSucceeded) {
            return runInference();
        }

        if (pendingCount === 0) {
            writeCrashMarker(storage);
        }

        pendingCount += 1;

        try {
            const result = await runInference();

            hasSucceeded = true;

            return result;
        } finally {
            pendingCount -= 1;

            if (pendingCount === 0) {
                storage.remove(CRASH_COUNT_KEY);
            }
        }
    };
}
