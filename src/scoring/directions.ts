import { DEGREES_PER_RADIAN, wrapAngle } from './math';
import { SAMPLE_INTERVAL_MS } from './pose-track';
import { getOppositeName } from './sides';
import { buildRecord, type Task } from './task';
import { computeMidpoints, type Trajectories, type Trajectory } from './trajectories';
import type { Sync } from './types';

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

function computeDirection(start: Trajectory, end: Trajectory): Float32Array {
    return start.x.map(
        (x, index) =>
            Math.atan2(end.x[index] - x, end.y[index] - start.y[index]) * DEGREES_PER_RADIAN,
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
        shoulderLine: directions.shoulderLine.map((angleDeg) => ((angleDeg + 180) % 180) - 90),
    };
}

export function subtractDirections(
    reference: Directions,
    mine: Directions,
    { offsetMs, isMirrored }: Pick<Sync, 'offsetMs' | 'isMirrored'>,
): Task<Directions> {
    const lag = Math.round(offsetMs / SAMPLE_INTERVAL_MS);
    const sign = isMirrored ? -1 : 1;

    return buildRecord(SEGMENT_NAMES, (name) => {
        const factor = name === 'shoulderLine' ? 2 : 1;

        return reference[isMirrored ? getOppositeName(name) : name].map(
            (angleDeg, index) =>
                wrapAngle((mine[name][index + lag] - sign * angleDeg) * factor) / factor,
        );
    });
}
