import { type PerspectiveCamera, Vector3 } from 'three';

import type { LessonTrackData } from '@/lessons/lesson';
import { JOINT_NAMES, type JointName, SAMPLE_INTERVAL_MS, type VideoDimensions } from '@/scoring';

import { projectToFrame } from '../rig/camera';
import type { BoneTransform, PoseSampler, SkeletonPose } from '../rig/skeleton';

/** The tip of the nose, from the head bone. */
const NOSE_OFFSET = new Vector3(0, 0.056, 0.1);
/** BlazePose's joint spacing relative to the rig's, measured on rendered frames. */
const HIP_SPACING_RATIO = 1.06;
const SHOULDER_SPACING_RATIO = 0.98;
const DECIMAL_COUNT = 3;

function scaleSpacing(joint: BoneTransform, oppositeJoint: BoneTransform, ratio: number): Vector3 {
    return joint.position.clone().lerp(oppositeJoint.position, (1 - ratio) / 2);
}

function getJointPositions({ bones }: SkeletonPose): Record<JointName, Vector3> {
    return {
        nose: NOSE_OFFSET.clone().applyQuaternion(bones.head.rotation).add(bones.head.position),
        leftShoulder: scaleSpacing(bones.leftUpperArm, bones.rightUpperArm, SHOULDER_SPACING_RATIO),
        rightShoulder: scaleSpacing(
            bones.rightUpperArm,
            bones.leftUpperArm,
            SHOULDER_SPACING_RATIO,
        ),
        leftElbow: bones.leftForearm.position,
        rightElbow: bones.rightForearm.position,
        leftWrist: bones.leftHand.position,
        rightWrist: bones.rightHand.position,
        leftHip: scaleSpacing(bones.leftThigh, bones.rightThigh, HIP_SPACING_RATIO),
        rightHip: scaleSpacing(bones.rightThigh, bones.leftThigh, HIP_SPACING_RATIO),
        leftKnee: bones.leftShin.position,
        rightKnee: bones.rightShin.position,
        leftAnkle: bones.leftFoot.position,
        rightAnkle: bones.rightFoot.position,
    };
}

/** Returns the pose of each frame of a track. */
export function sampleTrackPoses(samplePose: PoseSampler, durationMs: number): SkeletonPose[] {
    return Array.from({ length: durationMs / SAMPLE_INTERVAL_MS }, (_, frameIndex) =>
        samplePose(frameIndex * SAMPLE_INTERVAL_MS),
    );
}

/**
 * Projects the rig's joints, with a confidence of 1, as a pose detector would report them.
 * Frames after the last of `poses` have no person.
 */
export function createRigTrack(
    poses: SkeletonPose[],
    camera: PerspectiveCamera,
    { width, height, durationMs }: VideoDimensions,
): LessonTrackData {
    const values = poses.map(getJointPositions).flatMap((positions) =>
        JOINT_NAMES.flatMap((jointName) => {
            const { x, y } = projectToFrame(positions[jointName], camera);

            return [x, y, 1].map((value) => Number(value.toFixed(DECIMAL_COUNT)));
        }),
    );

    return { width, height, durationMs, values };
}
