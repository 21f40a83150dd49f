import type { TimeRange } from '@/scoring';
import type { Camera } from '@/services/camera';
import type { VideoPlayer } from '@/services/video-player';

import { MAX_RECORDING_DURATION_MS } from './plan';
import { waitUnlessAborted } from './wait';

/** Recorded after the reference ends, so that a late dancer finishes the last move. */
const TAIL_MS = 1000;

export interface Capture {
    /** Null when the camera reported an error. */
    fileUri: string | null;
    /** Position of the reference when recording was requested. */
    referenceStartMs: number;
    /** Time from the request to record until the request to stop. */
    elapsedMs: number;
}

interface CaptureOptions {
    camera: Camera;
    /** Paused at `range.startMs`. */
    referencePlayer: VideoPlayer;
    range: TimeRange;
    /** Aborting stops the camera and keeps what it recorded. */
    signal: AbortSignal;
    /** Called when the camera is told to stop, before the file is complete. */
    onStop: () => void;
}

async function playReference({ referencePlayer, range, signal }: CaptureOptions): Promise<void> {
    referencePlayer.play();
    await waitUnlessAborted(range.endMs - range.startMs, signal);
    referencePlayer.pause();
    await waitUnlessAborted(TAIL_MS, signal);
}

/** Records while `range` of the reference plays. */
export async function captureVideo(options: CaptureOptions): Promise<Capture> {
    const { camera, referencePlayer, range, onStop } = options;
    const startedAtMs = Date.now();
    const recording = camera.record(MAX_RECORDING_DURATION_MS);

    await Promise.race([Promise.allSettled([recording]), playReference(options)]);

    const elapsedMs = Date.now() - startedAtMs;

    camera.stopRecording();
    referencePlayer.pause();
    onStop();

    return {
        fileUri: await recording.catch(() => null),
        referenceStartMs: range.startMs,
        elapsedMs,
    };
}

/** The camera reports no start time, so its latency is the time that the file lacks. */
export function computeExpectedOffsetMs(capture: Capture, fileDurationMs: number): number {
    const cameraLatencyMs = Math.max(capture.elapsedMs - fileDurationMs, 0);

    return -Math.round(capture.referenceStartMs + cameraLatencyMs);
}
