import type { BodyPose } from './body-pose';
import type { BodyBoneName, BoneTransform } from './skeleton';
import { solveArm } from './solve-arm';
import { solveLeg } from './solve-leg';
import { solveTorso } from './solve-torso';

export type BodyBones = Record<BodyBoneName, BoneTransform>;

export function solveBody(pose: BodyPose): BodyBones {
    const torso = solveTorso(pose);
    const leftArm = solveArm('left', pose.leftArm, torso);
    const rightArm = solveArm('right', pose.rightArm, torso);
    const leftLeg = solveLeg('left', pose.leftFoot, torso.pelvis);
    const rightLeg = solveLeg('right', pose.rightFoot, torso.pelvis);

    return {
        ...torso,
        leftClavicle: leftArm.clavicle,
        leftUpperArm: leftArm.upperArm,
        leftForearm: leftArm.forearm,
        leftHand: leftArm.hand,
        leftThigh: leftLeg.thigh,
        leftShin: leftLeg.shin,
        leftFoot: leftLeg.foot,
        leftToe: leftLeg.toe,
        rightClavicle: rightArm.clavicle,
        rightUpperArm: rightArm.upperArm,
        rightForearm: rightArm.forearm,
        rightHand: rightArm.hand,
        rightThigh: rightLeg.thigh,
        rightShin: rightLeg.shin,
        rightFoot: rightLeg.foot,
        rightToe: rightLeg.toe,
    };
}
