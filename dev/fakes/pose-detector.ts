import { getFrameJoints, type PoseTrack, SAMPLE_INTERVAL_MS } from '@/scoring';
import type { PoseDetector } from '@/services/pose-detector';

/**
 * Answers from scripted tracks, one request every `frameLatencyMs`, in call order.
 * It fails on every frame of a video for which `findTrack` has no track.
 */
export function createFakePoseDetector(
    findTrack: (videoUri: string) => PoseTrack | undefined,
    frameLatencyMs: number,
): PoseDetector {
    let busyUntilMs = 0;

    return {
        async detect(videoUri, tMs) {
            busyUntilMs = Math.max(busyUntilMs, Date.now()) + frameLatencyMs;
            await new Promise((resolve) => setTimeout(resolve, busyUntilMs - Date.now()));

            const track = findTrack(videoUri);

            if (!track) {
                throw new Error(`videoUri ${videoUri} has no scripted track`);
            }

            const joints = getFrameJoints(track, Math.round(tMs / SAMPLE_INTERVAL_MS));

            return Object.keys(joints).length > 0 ? { joints } : null;
        },

        async releaseDecoder() {},
    };
}
