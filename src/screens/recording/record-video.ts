import type { Video } from '@/db/schema';
import { captureVideo } from '@/recording/capture';
import { runCountdown } from '@/recording/countdown';
import { estimateRecordingBytes } from '@/recording/plan';
import type { TimeRange } from '@/scoring';
import type { Services } from '@/services';
import type { VideoPlayer } from '@/services/video-player';
import { FREE_SPACE_MARGIN_BYTES } from '@/videos/limits';
import { type RecordingTarget, storeRecording } from '@/videos/store-recording';

export type RecordingPhase =
    { name: 'idle' | 'recording' | 'saving' } | { name: 'countdown'; secondsLeft: number };

export type RecordingResult =
    | { status: 'stored'; video: Video }
    | { status: 'cancelled' }
    | {
          status: 'failed';
          reason: 'videos.noSpace' | 'recording.notRecorded' | 'recording.notStored';
      };

export interface RecordingSetup {
    referencePlayer: VideoPlayer;
    range: TimeRange;
    target: RecordingTarget;
}

interface RecordingOptions extends RecordingSetup {
    timerSeconds: number;
    /** Aborting cancels the countdown, or stops the camera and keeps the recording. */
    signal: AbortSignal;
    onPhaseChange: (phase: RecordingPhase) => void;
}

/** Counts down, records along with the reference and stores the result. */
export async function recordVideo(
    services: Services,
    options: RecordingOptions,
): Promise<RecordingResult> {
    const { audio, camera, videoStorage } = services;
    const { referencePlayer, range, target, timerSeconds, signal, onPhaseChange } = options;

    if (videoStorage.getFreeBytes() < estimateRecordingBytes(range) + FREE_SPACE_MARGIN_BYTES) {
        return { status: 'failed', reason: 'videos.noSpace' };
    }

    referencePlayer.seekTo(range.startMs);
    await runCountdown({
        audio,
        timerSeconds,
        signal,
        onTick: (secondsLeft) => onPhaseChange({ name: 'countdown', secondsLeft }),
    });

    if (signal.aborted) {
        return { status: 'cancelled' };
    }

    onPhaseChange({ name: 'recording' });

    const earlierFileUris = videoStorage.listTemporaryFiles('camera');
    const capture = await captureVideo({
        camera,
        referencePlayer,
        range,
        signal,
        onStop: () => onPhaseChange({ name: 'saving' }),
    });

    try {
        // A camera that reports an error, as when the disk fills, can still leave a playable file.
        const fileUri =
            capture.fileUri ??
            videoStorage.listTemporaryFiles('camera').find((uri) => !earlierFileUris.includes(uri));
        const video = fileUri && (await storeRecording(services, fileUri, { capture, target }));

        return video
            ? { status: 'stored', video }
            : { status: 'failed', reason: 'recording.notRecorded' };
    } catch {
        return { status: 'failed', reason: 'recording.notStored' };
    }
}
