import { getFrameJoints } from '@/scoring';
import { PoseDetectorError } from '@/services/pose-detector';

import { analyseVideo } from './analyse-video';

const POSE = { joints: { nose: { x: 0.5, y: 0.25, c: 1 } } };

/** Starts analysing a video whose frames each take 5 ms, after which `onDetect` may throw. */
function startAnalysis(durationMs: number, onDetect: (tMs: number) => void = () => {}) {
    const abortController = new AbortController();
    const onProgress = jest.fn();
    const poseDetector = {
        detect: jest.fn(async (_videoUri: string, tMs: number) => {
            await new Promise((resolve) => setTimeout(resolve, 5));
            onDetect(tMs);

            return POSE;
        }),
        releaseDecoder: jest.fn(async () => {}),
    };
    const analysis = analyseVideo({
        poseDetector,
        videoUri: 'video',
        dimensions: { width: 720, height: 1280, durationMs },
        signal: abortController.signal,
        onProgress,
        waitUntilResumable: async () => {},
    });

    async function finishAnalysis() {
        await Promise.allSettled([analysis, jest.runAllTimersAsync()]);

        return analysis;
    }

    return { ...poseDetector, abortController, onProgress, finishAnalysis };
}

function createFailure(error: Error, shouldFail: (tMs: number) => boolean = () => true) {
    return (tMs: number) => {
        if (shouldFail(tMs)) {
            throw error;
        }
    };
}

beforeEach(() => jest.useFakeTimers());

test('samples at 10 fps, in order, below the duration', async () => {
    const { detect, finishAnalysis } = startAnalysis(350);

    await finishAnalysis();

    expect(detect.mock.calls.map(([, tMs]) => tMs)).toEqual([0, 100, 200, 300]);
});

test('requests the next frame before the current one is answered', () => {
    expect(startAnalysis(1000).detect).toHaveBeenCalledTimes(2);
});

test('counts a failed frame as no person', async () => {
    const track = await startAnalysis(
        300,
        createFailure(new Error('bad frame'), (tMs) => tMs === 100),
    ).finishAnalysis();

    expect([0, 1, 2].map((index) => getFrameJoints(track, index))).toEqual([
        POSE.joints,
        {},
        POSE.joints,
    ]);
});

test('requests an interrupted frame again', async () => {
    const pendingInterruptions = new Set([100]);
    const interrupt = createFailure(new PoseDetectorError('interrupted', 'suspended'), (tMs) =>
        pendingInterruptions.delete(tMs),
    );
    const track = await startAnalysis(300, interrupt).finishAnalysis();

    expect(getFrameJoints(track, 1)).toEqual(POSE.joints);
});

test.each([
    { condition: 'every frame fails', error: new Error('bad frame') },
    {
        condition: 'the detector is unavailable',
        error: new PoseDetectorError('unavailable', 'crashed'),
    },
    {
        condition: 'the interruption does not end',
        error: new PoseDetectorError('interrupted', 'suspended'),
    },
])('rejects with a PoseDetectorError when $condition', async ({ error }) => {
    await expect(startAnalysis(300, createFailure(error)).finishAnalysis()).rejects.toThrow(
        PoseDetectorError,
    );
});

describe('when aborted', () => {
    async function abortAnalysis() {
        const analysis = startAnalysis(60_000);

        analysis.abortController.abort();
        await expect(analysis.finishAnalysis()).rejects.toThrow('aborted');

        return analysis;
    }

    test('requests no further frame', async () => {
        expect((await abortAnalysis()).detect).toHaveBeenCalledTimes(2);
    });

    test('releases the decoder', async () => {
        expect((await abortAnalysis()).releaseDecoder).toHaveBeenCalledWith('video');
    });
});

test('reports progress at most 10 times a second', async () => {
    // 400 frames, two in flight at 5 ms each, take 1 s.
    const { onProgress, finishAnalysis } = startAnalysis(40_000);

    await finishAnalysis();

    expect(onProgress).toHaveBeenCalledTimes(8);
});
