import type { FrameRange } from './frame-range';
import { DEGREES_PER_RADIAN, wrapLineAngle } from './math';
import { buildRecord, createRecord } from './records';
import type { Task } from './task';
import { computeMidpoints, type Trajectories, type Trajectory } from './trajectories';

export const SEGMENT_NAMES = [
    'leftUpperArm',
    'rightUpperArm',
    'leftForearm',
    'rightForearm',
    'leftThigh',
    'rightThigh',
    'leftShin',
    'rightShin',
    'spine',
    'shoulderLine',
] as const;

export type SegmentName = (typeof SEGMENT_NAMES)[number];

/**
 * The direction of each segment in each frame, in degrees anticlockwise on screen; NaN where a
 * joint is missing. Limb segments point away from the torso and the spine points to the hips:
 * 0 is down, 90 is screen right and ±180 is up. The shoulder line is undirected: 0 is level, and
 * it stays within ±90. Directions do not depend on the dancer's position or size.
 */
export type Directions = Record<SegmentName, Float32Array>;

function computeDirection({ x, y }: Trajectory, { x: endX, y: endY }: Trajectory): Float32Array {
    return x.map(
        (startX, index) =>
            Math.atan2(endX[index] - startX, endY[index] - y[index]) * DEGREES_PER_RADIAN,
    );
}

export function* computeDirections(joints: Trajectories): Task<Directions> {
    const endpoints: Record<SegmentName, [Trajectory, Trajectory]> = {
        leftUpperArm: [joints.leftShoulder, joints.leftElbow],
        rightUpperArm: [joints.rightShoulder, joints.rightElbow],
        leftForearm: [joints.leftElbow, joints.leftWrist],
        rightForearm: [joints.rightElbow, joints.rightWrist],
        leftThigh: [joints.leftHip, joints.leftKnee],
        rightThigh: [joints.rightHip, joints.rightKnee],
        leftShin: [joints.leftKnee, joints.leftAnkle],
        rightShin: [joints.rightKnee, joints.rightAnkle],
        spine: [
            computeMidpoints(joints.leftShoulder, joints.rightShoulder),
            computeMidpoints(joints.leftHip, joints.rightHip),
        ],
        shoulderLine: [joints.rightShoulder, joints.leftShoulder],
    };
    const directions = yield* buildRecord(SEGMENT_NAMES, (name) =>
        computeDirection(...endpoints[name]),
    );

    return {
        ...directions,
        shoulderLine: directions.shoulderLine.map((angleDeg) => wrapLineAngle(angleDeg - 90)),
    };
}

export function sliceDirections(
    directions: Directions,
    { startIndex, endIndex }: FrameRange,
): Directions {
    return createRecord(SEGMENT_NAMES, (name) => directions[name].subarray(startIndex, endIndex));
}
