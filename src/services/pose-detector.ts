import type { Joints } from '@/scoring';

export interface Pose {
    joints: Joints;
}

/**
 * A failure that is not the fault of the requested frame.
 * - `interrupted`: the system took the decoder away; the same frame can be requested again.
 * - `unavailable`: detection cannot run on this device.
 */
export class PoseDetectorError extends Error {
    constructor(
        readonly reason: 'interrupted' | 'unavailable',
        message: string,
    ) {
        super(message);
    }
}

export interface PoseDetector {
    /**
     * Resolves to null when the frame shows no person. Requests run one at a time, in call order.
     * The decoder reads forward, so an ascending `tMs` avoids seeking.
     */
    detect(videoUri: string, tMs: number): Promise<Pose | null>;
    /** Frees the decoder of `videoUri` after its pending requests. */
    releaseDecoder(videoUri: string): Promise<void>;
}
