import {
    createPoseTrack,
    JOINT_NAMES,
    type Joints,
    type PoseTrack,
    SAMPLE_FPS,
    SAMPLE_INTERVAL_MS,
    setFrameJoints,
    type VideoDimensions,
} from './pose-track';

/** Frames further apart than this many of their own intervals have a missing frame between them. */
const MAX_INTERVAL_RATIO = 1.5;

export interface PoseFrame {
    tMs: number;
    joints: Joints;
}

interface PoseFrames extends VideoDimensions {
    /** Rate of `frames`; SAMPLE_FPS when omitted. */
    sampleFps?: number;
    frames: readonly PoseFrame[];
}

function interpolateJoints(previous: PoseFrame, next: PoseFrame, tMs: number): Joints {
    const fraction = (tMs - previous.tMs) / (next.tMs - previous.tMs);
    const joints: Joints = {};

    for (const jointName of JOINT_NAMES) {
        const start = previous.joints[jointName];
        const end = next.joints[jointName];

        if (start && end) {
            joints[jointName] = {
                x: start.x + (end.x - start.x) * fraction,
                y: start.y + (end.y - start.y) * fraction,
                c: Math.min(start.c, end.c),
            };
        }
    }

    return joints;
}

/**
 * Resamples `frames` to SAMPLE_FPS. A sample is the nearest frame within half a sample interval,
 * because interpolation blurs fast movement; only the samples that a lower rate lacks are
 * interpolated.
 */
export function createPoseTrackFromFrames(source: PoseFrames): PoseTrack {
    const track = createPoseTrack(source);
    const maxIntervalMs = (MAX_INTERVAL_RATIO * 1000) / (source.sampleFps ?? SAMPLE_FPS);
    const frames = [
        { tMs: -Infinity, joints: {} },
        ...[...source.frames].sort((first, second) => first.tMs - second.tMs),
        { tMs: Infinity, joints: {} },
    ];
    let nextIndex = 1;

    for (let frameIndex = 0; frameIndex < track.frameCount; frameIndex++) {
        const tMs = frameIndex * SAMPLE_INTERVAL_MS;

        while (frames[nextIndex].tMs < tMs) {
            nextIndex++;
        }

        const previous = frames[nextIndex - 1];
        const next = frames[nextIndex];
        const nearest = tMs - previous.tMs <= next.tMs - tMs ? previous : next;

        if (Math.abs(nearest.tMs - tMs) <= SAMPLE_INTERVAL_MS / 2) {
            setFrameJoints(track, frameIndex, nearest.joints);
        } else if (next.tMs - previous.tMs <= maxIntervalMs) {
            setFrameJoints(track, frameIndex, interpolateJoints(previous, next, tMs));
        }
    }

    return track;
}
