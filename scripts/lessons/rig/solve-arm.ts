import { MathUtils, Quaternion, type Vector3 } from 'three';

import {
    computeElevationDeg,
    convertSwingToDirection,
    createHandOnHipPose,
    FORWARD,
    ON_HIP,
} from './arm-pose';
import { BIND_ARM_ABDUCTION_DEG, BIND_POSITIONS } from './bind-pose';
import { type ArmPose, mapChannels } from './body-pose';
import { createRotation, transformBindPoint } from './kinematics';
import { type BoneTransform, type Side, SIDE_SIGNS } from './skeleton';

const CLAVICLE_RAISE_DEG = 20;
const CLAVICLE_RAISE_ELEVATION_RANGE_DEG = [55, 170] as const;
const CLAVICLE_DROP_DEG = 6;
const CLAVICLE_DROP_ELEVATION_RANGE_DEG = [25, 70] as const;
const CLAVICLE_PROTRACTION_DEG = 7;

type ArmBones = Record<'clavicle' | 'upperArm' | 'forearm' | 'hand', BoneTransform>;
type ArmParents = Record<'pelvis' | 'chest', BoneTransform>;

/** Corrects `pose` for the rotation of the pelvis relative to the chest, by its `hipWeight`. */
function attachToHip(side: Side, pose: ArmPose, { pelvis, chest }: ArmParents): ArmPose {
    const reflection = { x: SIDE_SIGNS[side], y: 1, z: 1 };
    const attachedPose = createHandOnHipPose((bindPoint) =>
        transformBindPoint(bindPoint.multiply(reflection), 'pelvis', pelvis)
            .sub(chest.position)
            .applyQuaternion(chest.rotation.clone().invert())
            .add(BIND_POSITIONS.chest)
            .multiply(reflection),
    );

    return mapChannels(
        pose,
        (value, channel) => value + pose.hipWeight * (attachedPose[channel] - ON_HIP[channel]),
    );
}

function computeClavicleRotation(
    sign: number,
    elevationDeg: number,
    forwardReach: number,
): Quaternion {
    const raiseWeight = MathUtils.smoothstep(elevationDeg, ...CLAVICLE_RAISE_ELEVATION_RANGE_DEG);
    const dropWeight = 1 - MathUtils.smoothstep(elevationDeg, ...CLAVICLE_DROP_ELEVATION_RANGE_DEG);
    const rollDeg = CLAVICLE_RAISE_DEG * raiseWeight - CLAVICLE_DROP_DEG * dropWeight;

    return createRotation(0, -sign * CLAVICLE_PROTRACTION_DEG * forwardReach, sign * rollDeg);
}

/** Points the bind-pose hand forwards, twists it by `palmDeg`, then swings it to `direction`. */
function computeHandRotation(sign: number, direction: Vector3, palmDeg: number): Quaternion {
    return new Quaternion()
        .setFromUnitVectors(FORWARD, direction)
        .multiply(createRotation(0, 0, sign * palmDeg))
        .multiply(createRotation(-90, 0, -sign * BIND_ARM_ABDUCTION_DEG));
}

function computeChestSpaceRotations(side: Side, pose: ArmPose): Record<keyof ArmBones, Quaternion> {
    const sign = SIDE_SIGNS[side];
    const bindDirection = BIND_POSITIONS[`${side}Forearm`]
        .clone()
        .sub(BIND_POSITIONS[`${side}UpperArm`])
        .normalize();
    const upperArm = convertSwingToDirection(sign * pose.upperArmOutDeg, pose.upperArmUpDeg);
    const forearm = convertSwingToDirection(sign * pose.forearmOutDeg, pose.forearmUpDeg);
    const hand = convertSwingToDirection(sign * pose.handOutDeg, pose.handUpDeg);
    const shoulderRotation = new Quaternion().setFromUnitVectors(bindDirection, upperArm);

    return {
        clavicle: computeClavicleRotation(sign, computeElevationDeg(pose), upperArm.z),
        upperArm: shoulderRotation,
        forearm: new Quaternion().setFromUnitVectors(upperArm, forearm).multiply(shoulderRotation),
        hand: computeHandRotation(sign, hand, pose.palmDeg),
    };
}

export function solveArm(side: Side, pose: ArmPose, parents: ArmParents): ArmBones {
    const { chest } = parents;
    const rotations = computeChestSpaceRotations(side, attachToHip(side, pose, parents));

    const clavicle = {
        position: transformBindPoint(BIND_POSITIONS[`${side}Clavicle`], 'chest', chest),
        rotation: rotations.clavicle.premultiply(chest.rotation),
    };
    const upperArm = {
        position: transformBindPoint(
            BIND_POSITIONS[`${side}UpperArm`],
            `${side}Clavicle`,
            clavicle,
        ),
        rotation: rotations.upperArm.premultiply(chest.rotation),
    };
    const forearm = {
        position: transformBindPoint(BIND_POSITIONS[`${side}Forearm`], `${side}UpperArm`, upperArm),
        rotation: rotations.forearm.premultiply(chest.rotation),
    };
    const hand = {
        position: transformBindPoint(BIND_POSITIONS[`${side}Hand`], `${side}Forearm`, forearm),
        rotation: rotations.hand.premultiply(chest.rotation),
    };

    return { clavicle, upperArm, forearm, hand };
}
