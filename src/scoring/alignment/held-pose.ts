import type { Directions } from '../directions';
import type { FrameRange } from '../frame-range';
import { computeQuantiles } from '../math';
import type { PreparedTrack } from '../prepare-track';
import type { Task } from '../task';
import { type Match, MIN_CONFIDENCE } from './confidence';
import { computePoseDifferenceDeg } from './pose-difference';

/** In torso lengths; how far a joint may wobble against the shoulders while the pose is held. */
const MAX_JOINT_SPREAD = 0.2;
/** The pose difference at which the confidence falls to MIN_CONFIDENCE. */
const MAX_POSE_DIFFERENCE_DEG = 20;
const MIRROR_PENALTY_DEG = 2;

/** `ignoredFraction` of each joint's positions at either extreme may lie outside the pose. */
export function* isHeldPose(
    { joints, torsoLength }: PreparedTrack,
    { startIndex, endIndex }: FrameRange,
    ignoredFraction: number,
): Task<boolean> {
    for (const joint of Object.values(joints)) {
        for (const axis of ['x', 'y'] as const) {
            const origins = joints.leftShoulder[axis];
            const positions = joint[axis].map((position, index) => position - origins[index]);
            const [low, high] = computeQuantiles(positions.subarray(startIndex, endIndex), [
                ignoredFraction,
                1 - ignoredFraction,
            ]);

            if (high - low > MAX_JOINT_SPREAD * torsoLength) {
                return false;
            }
        }
        yield;
    }

    // Without shoulders there is no torso length, and nothing was measured.
    return torsoLength > 0;
}

/** A held pose looks the same at every offset, so only the mirror state is searched. */
export function matchHeldPose(reference: Directions, mine: Directions, offsetMs: number): Match {
    const [directDeg, mirroredDeg] = [false, true].map((isMirrored) =>
        computePoseDifferenceDeg(reference, mine, { offsetMs, isMirrored }),
    );
    const isMirrored = mirroredDeg + MIRROR_PENALTY_DEG < directDeg;
    const differenceRatio = (isMirrored ? mirroredDeg : directDeg) / MAX_POSE_DIFFERENCE_DEG;

    return {
        offsetMs,
        isMirrored,
        confidence: MIN_CONFIDENCE * Math.max(2 - differenceRatio, 0) || 0,
    };
}
