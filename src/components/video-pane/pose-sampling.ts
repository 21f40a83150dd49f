import {
    clamp,
    isJointVisible,
    JOINT_NAMES,
    type JointName,
    type PoseTrack,
    SAMPLE_INTERVAL_MS,
    VALUES_PER_FRAME,
    VALUES_PER_JOINT,
} from '@/scoring';

/** In fractions of the video frame. */
export interface Point {
    x: number;
    y: number;
}

/** The visible joints of one person. */
export type PosePoints = Partial<Record<JointName, Point>>;

function readPoint(
    { values }: PoseTrack,
    frameIndex: number,
    jointIndex: number,
): Point | undefined {
    'worklet';

    const index = frameIndex * VALUES_PER_FRAME + jointIndex * VALUES_PER_JOINT;
    const point = { x: values[index], y: values[index + 1] };

    return isJointVisible(point.x, point.y, values[index + 2]) ? point : undefined;
}

export function interpolatePoints(from: Point, to: Point, ratio: number): Point {
    'worklet';

    return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** Interpolates between samples. A joint that either sample lacks follows the nearer sample. */
export function samplePose(track: PoseTrack, timeMs: number): PosePoints {
    'worklet';

    const position = clamp(timeMs / SAMPLE_INTERVAL_MS, 0, track.frameCount - 1);
    const ratio = position % 1;
    const pose: PosePoints = {};

    JOINT_NAMES.forEach((jointName, jointIndex) => {
        const previous = readPoint(track, Math.floor(position), jointIndex);
        const next = readPoint(track, Math.ceil(position), jointIndex);
        const nearest = ratio < 0.5 ? previous : next;

        pose[jointName] = previous && next ? interpolatePoints(previous, next, ratio) : nearest;
    });

    return pose;
}
