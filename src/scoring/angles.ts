import type { Directions } from './directions';
import { wrapAngle } from './math';
import type { Task } from './task';
import type { PartName } from './types';

/** The two angles from which each part is scored, proximal first. */
export const PART_ANGLE_NAMES = {
    leftArm: ['leftShoulder', 'leftElbow'],
    rightArm: ['rightShoulder', 'rightElbow'],
    torso: ['spine', 'shoulderLine'],
    leftLeg: ['leftHip', 'leftKnee'],
    rightLeg: ['rightHip', 'rightKnee'],
} as const satisfies Record<PartName, readonly [string, string]>;

export type AngleName = (typeof PART_ANGLE_NAMES)[PartName][number];

/**
 * Each angle in each frame, in degrees from -180 to 180, anticlockwise on screen; NaN where a
 * required joint is missing. Mirroring swaps left with right and negates every angle.
 *
 * - Shoulder, hip: upper arm or thigh against the spine. 0 hangs along the torso, 90 points to
 *   screen right, ±180 is overhead.
 * - Elbow, knee: forearm or shin against the segment above it. 0 is straight.
 * - Spine: 0 is upright; positive leans the shoulders to screen left.
 * - Shoulder line: 0 is level; positive raises the end at screen right. It stays within ±90.
 */
export type Angles = Record<AngleName, Float32Array>;

function subtractAngles(minuends: Float32Array, subtrahends: Float32Array): Float32Array {
    return minuends.map((angleDeg, index) => wrapAngle(angleDeg - subtrahends[index]));
}

/** The mapping is linear, so differences of directions give differences of angles. */
export function* computeAngles(directions: Directions): Task<Angles> {
    const { spine, shoulderLine } = directions;
    // With the hips out of view, the arms are measured against the normal of the shoulder line.
    const torsoAxis = spine.map((angleDeg, index) =>
        Number.isNaN(angleDeg) ? shoulderLine[index] : angleDeg,
    );
    const armAngles = {
        leftShoulder: subtractAngles(directions.leftUpperArm, torsoAxis),
        rightShoulder: subtractAngles(directions.rightUpperArm, torsoAxis),
        leftElbow: subtractAngles(directions.leftForearm, directions.leftUpperArm),
        rightElbow: subtractAngles(directions.rightForearm, directions.rightUpperArm),
    };

    yield;

    return {
        ...armAngles,
        leftHip: subtractAngles(directions.leftThigh, spine),
        rightHip: subtractAngles(directions.rightThigh, spine),
        leftKnee: subtractAngles(directions.leftShin, directions.leftThigh),
        rightKnee: subtractAngles(directions.rightShin, directions.rightThigh),
        spine,
        shoulderLine,
    };
}
