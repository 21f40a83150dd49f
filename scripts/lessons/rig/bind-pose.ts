import { MathUtils, Vector3 } from 'three';

import {
    ANKLE_HEIGHT,
    type BoneName,
    FOREARM_LENGTH,
    SHIN_LENGTH,
    THIGH_LENGTH,
    TOE_HEIGHT,
    UPPER_ARM_LENGTH,
} from './skeleton';

export const BIND_ARM_ABDUCTION_DEG = 62;
export const BIND_LEG_ABDUCTION_DEG = 7;

function extendLimb(origin: Vector3, abductionDeg: number, length: number): Vector3 {
    const abduction = MathUtils.degToRad(abductionDeg);

    return new Vector3(Math.sin(abduction), -Math.cos(abduction), 0)
        .multiplyScalar(length)
        .add(origin);
}

function mirrorPosition({ x, y, z }: Vector3): Vector3 {
    return new Vector3(-x, y, z);
}

const clavicle = new Vector3(0.03, 1.405, -0.005);
const shoulder = new Vector3(0.158, 1.392, -0.01);
const elbow = extendLimb(shoulder, BIND_ARM_ABDUCTION_DEG, UPPER_ARM_LENGTH);
const wrist = extendLimb(elbow, BIND_ARM_ABDUCTION_DEG, FOREARM_LENGTH);
const hip = new Vector3(0.085, 0.94, 0);
const knee = extendLimb(hip, BIND_LEG_ABDUCTION_DEG, THIGH_LENGTH);
const ankle = extendLimb(knee, BIND_LEG_ABDUCTION_DEG, SHIN_LENGTH);
const toe = new Vector3(0, TOE_HEIGHT - ANKLE_HEIGHT, 0.115).add(ankle);

/** World position of each bone in the pose in which the mesh is modelled. */
export const BIND_POSITIONS: Record<BoneName, Vector3> = {
    pelvis: new Vector3(0, 0.97, 0),
    spine: new Vector3(0, 1.08, 0),
    chest: new Vector3(0, 1.22, 0),
    neck: new Vector3(0, 1.45, -0.012),
    head: new Vector3(0, 1.54, 0),
    leftClavicle: clavicle,
    leftUpperArm: shoulder,
    leftForearm: elbow,
    leftHand: wrist,
    leftThigh: hip,
    leftShin: knee,
    leftFoot: ankle,
    leftToe: toe,
    rightClavicle: mirrorPosition(clavicle),
    rightUpperArm: mirrorPosition(shoulder),
    rightForearm: mirrorPosition(elbow),
    rightHand: mirrorPosition(wrist),
    rightThigh: mirrorPosition(hip),
    rightShin: mirrorPosition(knee),
    rightFoot: mirrorPosition(ankle),
    rightToe: mirrorPosition(toe),
    ponytail0: new Vector3(0, 1.735, -0.065),
    ponytail1: new Vector3(0, 1.785, -0.125),
    ponytail2: new Vector3(0, 1.74, -0.195),
    ponytail3: new Vector3(0, 1.64, -0.215),
    ponytail4: new Vector3(0, 1.54, -0.2),
    ponytail5: new Vector3(0, 1.44, -0.205),
};
