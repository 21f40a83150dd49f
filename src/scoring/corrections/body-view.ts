import { SEGMENT_NAMES, type SegmentName } from '../directions';
import { computeMedian, DEGREES_PER_RADIAN } from '../math';
import type { JointName } from '../pose-track';
import type { PreparedTrack } from '../prepare-track';

/** Below this fraction of its usual length, a segment points too nearly at the camera to measure. */
const MIN_LENGTH_RATIO = 0.35;

/** The shoulders are this wide when the dancer is turned 60 degrees from the camera. */
const SIDE_ON_WIDTH_RATIO = 0.5;

/** The ends of each segment and its usual length in torso lengths. */
const SEGMENTS: Record<SegmentName, { start: JointName; end: JointName; usualLength: number }> = {
    leftUpperArm: { start: 'leftShoulder', end: 'leftElbow', usualLength: 0.52 },
    rightUpperArm: { start: 'rightShoulder', end: 'rightElbow', usualLength: 0.52 },
    leftForearm: { start: 'leftElbow', end: 'leftWrist', usualLength: 0.45 },
    rightForearm: { start: 'rightElbow', end: 'rightWrist', usualLength: 0.45 },
    leftThigh: { start: 'leftHip', end: 'leftKnee', usualLength: 0.75 },
    rightThigh: { start: 'rightHip', end: 'rightKnee', usualLength: 0.75 },
    leftShin: { start: 'leftKnee', end: 'leftAnkle', usualLength: 0.75 },
    rightShin: { start: 'rightKnee', end: 'rightAnkle', usualLength: 0.75 },
    spine: { start: 'leftShoulder', end: 'leftHip', usualLength: 1 },
    shoulderLine: { start: 'rightShoulder', end: 'leftShoulder', usualLength: 0.65 },
};

/**
 * How the camera sees the dancer in one frame. A sign is 1 for screen right and -1 for screen left,
 * with the picture turned so that the spine is upright.
 */
export interface BodyView {
    foreshortenedSegments: SegmentName[];
    /** The direction of the spine; upright when the hips are out of view. */
    spineDeg: number;
    /** Where the dancer's left side is; 0 when they are side-on. */
    leftSign: number;
    /** Where the dancer faces when side-on; otherwise 0. */
    forwardSign: number;
}

export function getBodyView({ joints, directions }: PreparedTrack, frameIndex: number): BodyView {
    const spineDeg = directions.spine[frameIndex] || 0;
    const spineRad = spineDeg / DEGREES_PER_RADIAN;
    const getX = (name: JointName): number => joints[name].x[frameIndex];
    const getY = (name: JointName): number => joints[name].y[frameIndex];
    const getUprightX = (name: JointName): number =>
        getX(name) * Math.cos(spineRad) - getY(name) * Math.sin(spineRad);

    // Each segment gives an estimate of the torso length, so hips out of view do not matter.
    const scales = SEGMENT_NAMES.map((name) => {
        const { start, end, usualLength } = SEGMENTS[name];

        return Math.hypot(getX(end) - getX(start), getY(end) - getY(start)) / usualLength;
    });
    const bodyScale = computeMedian(new Float32Array(scales));
    const foreshortenedSegments = SEGMENT_NAMES.filter(
        (_, index) => scales[index] < MIN_LENGTH_RATIO * bodyScale,
    );
    const isSideOn =
        scales[SEGMENT_NAMES.indexOf('shoulderLine')] < SIDE_ON_WIDTH_RATIO * bodyScale;
    const leftX = getUprightX('leftShoulder');
    const rightX = getUprightX('rightShoulder');

    return {
        foreshortenedSegments,
        spineDeg,
        leftSign: isSideOn ? 0 : Math.sign(leftX - rightX) || 0,
        forwardSign: isSideOn ? Math.sign(getUprightX('nose') - (leftX + rightX) / 2) || 0 : 0,
    };
}
