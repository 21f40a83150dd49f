import type { JointName, PartName } from '@/scoring';

import type { VideoLayout } from './layout';
import type { Point, PosePoints } from './pose-sampling';

export type Segment = [JointName, JointName];

export const PART_SEGMENTS: Record<PartName, Segment[]> = {
    leftArm: [
        ['leftShoulder', 'leftElbow'],
        ['leftElbow', 'leftWrist'],
    ],
    rightArm: [
        ['rightShoulder', 'rightElbow'],
        ['rightElbow', 'rightWrist'],
    ],
    torso: [
        ['leftShoulder', 'rightShoulder'],
        ['leftShoulder', 'leftHip'],
        ['rightShoulder', 'rightHip'],
        ['leftHip', 'rightHip'],
    ],
    leftLeg: [
        ['leftHip', 'leftKnee'],
        ['leftKnee', 'leftAnkle'],
    ],
    rightLeg: [
        ['rightHip', 'rightKnee'],
        ['rightKnee', 'rightAnkle'],
    ],
};

export const ALL_SEGMENTS = Object.values(PART_SEGMENTS).flat();

/** Segments of zero length, which a round line cap draws as dots. */
export const JOINT_DOTS = [...new Set(ALL_SEGMENTS.flat())].map((name): Segment => [name, name]);

function formatPoint({ x, y }: Point, { left, top, width, height }: VideoLayout): string {
    'worklet';

    return `${(left + x * width).toFixed(1)} ${(top + y * height).toFixed(1)}`;
}

/** Returns the SVG path of those `segments` whose joints are both visible. */
export function buildPosePath(pose: PosePoints, segments: Segment[], layout: VideoLayout): string {
    'worklet';

    // A path is never empty, because a native view ignores an empty `d` and keeps its last path.
    let path = 'M0 0';

    for (const [fromName, toName] of segments) {
        const from = pose[fromName];
        const to = pose[toName];

        if (from && to) {
            path += `M${formatPoint(from, layout)}L${formatPoint(to, layout)}`;
        }
    }

    return path;
}
