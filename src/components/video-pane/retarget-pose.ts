import { getOppositeName, JOINT_NAMES, type PoseTrack } from '@/scoring';

import { PART_SEGMENTS } from './pose-paths';
import { interpolatePoints, type Point, type PosePoints, samplePose } from './pose-sampling';

const TORSO_JOINT_NAMES = ['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip'] as const;

/** Ordered from the torso outwards. */
const LIMB_SEGMENTS = [
    ...PART_SEGMENTS.leftArm,
    ...PART_SEGMENTS.rightArm,
    ...PART_SEGMENTS.leftLeg,
    ...PART_SEGMENTS.rightLeg,
];

const MEASURED_POSE_COUNT = 60;
/** A limb has its true length only when parallel to the image, so its longer views are used. */
const LENGTH_PERCENTILE = 0.8;

/** What is constant when poses of the reference are fitted to the user. */
export interface Retargeting {
    referenceAspectRatio: number;
    mineAspectRatio: number;
    /** For each limb segment, its share of the user's torso length over that of the reference's. */
    limbRatios: number[];
}

interface Torso {
    hipCenter: Point;
    length: number;
}

/** Multiplies every x by `factor`. A negative `factor` mirrors the pose, so its sides swap. */
function scalePoseX(pose: PosePoints, factor: number): PosePoints {
    'worklet';

    const scaledPose: PosePoints = {};

    for (const name of JOINT_NAMES) {
        const point = pose[factor < 0 ? getOppositeName(name) : name];

        scaledPose[name] = point && { x: point.x * factor, y: point.y };
    }

    return scaledPose;
}

function getDistance(from: Point, to: Point): number {
    'worklet';

    return Math.hypot(to.x - from.x, to.y - from.y);
}

function measureTorso({
    leftShoulder,
    rightShoulder,
    leftHip,
    rightHip,
}: PosePoints): Torso | null {
    'worklet';

    if (!leftShoulder || !rightShoulder || !leftHip || !rightHip) {
        return null;
    }

    const hipCenter = interpolatePoints(leftHip, rightHip, 0.5);
    const length = getDistance(hipCenter, interpolatePoints(leftShoulder, rightShoulder, 0.5));

    return length > 0 ? { hipCenter, length } : null;
}

/** Returns the length of each limb segment in torso lengths; NaN for one that is never visible. */
function measureLimbs(track: PoseTrack): number[] {
    const poses = Array.from({ length: MEASURED_POSE_COUNT }, (_, index) => {
        const pose = samplePose(track, (index * track.durationMs) / MEASURED_POSE_COUNT);

        return scalePoseX(pose, track.width / track.height);
    });

    return LIMB_SEGMENTS.map(([fromName, toName]) => {
        const lengths = poses.flatMap((pose) => {
            const [from, to, torso] = [pose[fromName], pose[toName], measureTorso(pose)];

            return from && to && torso ? [getDistance(from, to) / torso.length] : [];
        });

        return lengths.sort((a, b) => a - b)[Math.floor(lengths.length * LENGTH_PERCENTILE)] ?? NaN;
    });
}

export function createRetargeting(referenceTrack: PoseTrack, mineTrack: PoseTrack): Retargeting {
    const referenceLengths = measureLimbs(referenceTrack);
    const ratios = measureLimbs(mineTrack).map((length, index) => length / referenceLengths[index]);

    return {
        referenceAspectRatio: referenceTrack.width / referenceTrack.height,
        mineAspectRatio: mineTrack.width / mineTrack.height,
        limbRatios: ratios.map((ratio) => (Number.isFinite(ratio) ? ratio : 1)),
    };
}

/** Returns `origin` plus the vector from `from` to `to`, multiplied by `scale`. */
function addVector(scale: number, origin?: Point, from?: Point, to?: Point): Point | undefined {
    'worklet';

    return (
        origin &&
        from &&
        to && { x: origin.x + (to.x - from.x) * scale, y: origin.y + (to.y - from.y) * scale }
    );
}

/**
 * Returns `referencePose` in the frame of Mine, at the user's hips and with the user's limb
 * lengths. The result is empty when either torso is not visible.
 */
export function retargetPose(
    referencePose: PosePoints,
    minePose: PosePoints,
    { referenceAspectRatio, mineAspectRatio, limbRatios }: Retargeting,
    isMirrored: boolean,
): PosePoints {
    'worklet';

    const source = scalePoseX(
        referencePose,
        isMirrored ? -referenceAspectRatio : referenceAspectRatio,
    );
    const sourceTorso = measureTorso(source);
    const mineTorso = measureTorso(scalePoseX(minePose, mineAspectRatio));
    const target: PosePoints = {};

    if (!sourceTorso || !mineTorso) {
        return target;
    }

    const scale = mineTorso.length / sourceTorso.length;

    for (const name of TORSO_JOINT_NAMES) {
        target[name] = addVector(scale, mineTorso.hipCenter, sourceTorso.hipCenter, source[name]);
    }
    LIMB_SEGMENTS.forEach(([from, to], index) => {
        target[to] = addVector(scale * limbRatios[index], target[from], source[from], source[to]);
    });

    return scalePoseX(target, 1 / mineAspectRatio);
}
