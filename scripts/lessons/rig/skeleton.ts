import type { Quaternion, Vector3 } from 'three';

// World space is in metres: y is up, the floor is y = 0, and the figure faces +z (the camera).
// Left and right are the figure's own, so its left is +x, on the right of the image.

export const SIDES = ['left', 'right'] as const;

export type Side = (typeof SIDES)[number];

/** Sign of x on each side. */
export const SIDE_SIGNS: Record<Side, number> = { left: 1, right: -1 };

export const OPPOSITE_SIDES: Record<Side, Side> = { left: 'right', right: 'left' };

export const THIGH_LENGTH_M = 0.43;
export const SHIN_LENGTH_M = 0.42;
export const UPPER_ARM_LENGTH_M = 0.275;
export const FOREARM_LENGTH_M = 0.24;
export const HAND_LENGTH_M = 0.16;
/** Height of the ankle joint above the sole. */
export const ANKLE_HEIGHT_M = 0.095;
/** Height of the toe joint (the ball of the foot) above the sole. */
export const TOE_HEIGHT_M = 0.02;

const TORSO_BONE_NAMES = ['pelvis', 'spine', 'chest', 'neck', 'head'] as const;

const LIMB_SEGMENT_NAMES = [
    'Clavicle',
    'UpperArm',
    'Forearm',
    'Hand',
    'Thigh',
    'Shin',
    'Foot',
    'Toe',
] as const;

/** From the hair tie to the tip. */
export const PONYTAIL_BONE_NAMES = [
    'ponytail0',
    'ponytail1',
    'ponytail2',
    'ponytail3',
    'ponytail4',
    'ponytail5',
] as const;

export type TorsoBoneName = (typeof TORSO_BONE_NAMES)[number];
type LimbSegmentName = (typeof LIMB_SEGMENT_NAMES)[number];
export type PonytailBoneName = (typeof PONYTAIL_BONE_NAMES)[number];
export type BodyBoneName = TorsoBoneName | `${Side}${LimbSegmentName}`;
export type BoneName = BodyBoneName | PonytailBoneName;

export const BONE_NAMES: readonly BoneName[] = [
    ...TORSO_BONE_NAMES,
    ...SIDES.flatMap((side) => LIMB_SEGMENT_NAMES.map((segment) => `${side}${segment}` as const)),
    ...PONYTAIL_BONE_NAMES,
];

/** Maps a bind-pose point `p` to `rotation * (p - bindPosition) + position`. */
export interface BoneTransform {
    /** World position of the bone's proximal joint: `leftForearm` is at the left elbow. */
    position: Vector3;
    /** World rotation relative to the bind pose, in which it is the identity. */
    rotation: Quaternion;
}

export interface SkeletonPose {
    bones: Record<BoneName, BoneTransform>;
    isBlinking: boolean;
}

/** Deterministic and stateless, so frames can be rendered in any order. */
export type PoseSampler = (timeMs: number) => SkeletonPose;
