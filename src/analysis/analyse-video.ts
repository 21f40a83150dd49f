import {
    createPoseTrack,
    type Joints,
    type PoseTrack,
    SAMPLE_INTERVAL_MS,
    setFrameJoints,
    type VideoDimensions,
} from '@/scoring';
import { type PoseDetector, PoseDetectorError } from '@/services/pose-detector';

import { throwIfAborted } from './run-in-slices';

const PROGRESS_INTERVAL_MS = 125;
const MAX_INTERRUPTIONS_PER_FRAME = 5;

export interface AnalysisOptions {
    poseDetector: PoseDetector;
    videoUri: string;
    dimensions: VideoDimensions;
    signal: AbortSignal;
    /** `track` is filled up to `analysedMs`. */
    onProgress: (analysedMs: number, track: PoseTrack) => void;
    /** Resolves when decoding can continue after an interruption. */
    waitUntilResumable: () => Promise<void>;
}

type FrameResult =
    { status: 'detected'; joints: Joints } | { status: 'failed' | 'interrupted' | 'unavailable' };

async function detectFrame(
    { poseDetector, videoUri }: AnalysisOptions,
    frameIndex: number,
): Promise<FrameResult> {
    try {
        const pose = await poseDetector.detect(videoUri, frameIndex * SAMPLE_INTERVAL_MS);

        return { status: 'detected', joints: pose?.joints ?? {} };
    } catch (error) {
        return { status: error instanceof PoseDetectorError ? error.reason : 'failed' };
    }
}

/** Fills `track` and returns the number of frames on which the detector failed. */
async function detectFrames(track: PoseTrack, options: AnalysisOptions): Promise<number> {
    let frameIndex = 0;
    let failedFrameCount = 0;
    let interruptionCount = 0;
    let progressReportedAtMs = Date.now();
    let queuedRequest: Promise<FrameResult> | null = null;

    while (frameIndex < track.frameCount) {
        const request: Promise<FrameResult> = queuedRequest ?? detectFrame(options, frameIndex);

        // With the next request already queued, the detector never waits for JavaScript.
        queuedRequest =
            frameIndex + 1 < track.frameCount ? detectFrame(options, frameIndex + 1) : null;

        const result = await request;

        throwIfAborted(options.signal);

        if (result.status === 'interrupted' && interruptionCount < MAX_INTERRUPTIONS_PER_FRAME) {
            interruptionCount += 1;
            queuedRequest = null;
            await options.waitUntilResumable();
            continue;
        }

        if (result.status === 'detected') {
            setFrameJoints(track, frameIndex, result.joints);
        } else if (result.status === 'failed') {
            failedFrameCount += 1;
        } else {
            throw new PoseDetectorError(
                result.status,
                `detection stopped at frameIndex ${frameIndex}`,
            );
        }

        frameIndex += 1;
        interruptionCount = 0;

        if (Date.now() - progressReportedAtMs >= PROGRESS_INTERVAL_MS) {
            progressReportedAtMs = Date.now();
            options.onProgress(Math.min(frameIndex * SAMPLE_INTERVAL_MS, track.durationMs), track);
        }
    }

    return failedFrameCount;
}

/**
 * Samples a video into a pose track. A frame on which the detector fails has no person.
 * Rejects when `signal` is aborted, and with a PoseDetectorError when the detector does not work.
 */
export async function analyseVideo(options: AnalysisOptions): Promise<PoseTrack> {
    const track = createPoseTrack(options.dimensions);
    const failedFrameCount = await detectFrames(track, options).finally(() =>
        options.poseDetector.releaseDecoder(options.videoUri),
    );

    if (failedFrameCount === track.frameCount) {
        throw new PoseDetectorError(
            'unavailable',
            `detection failed on all ${failedFrameCount} frames`,
        );
    }

    return track;
}
