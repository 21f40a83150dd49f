import { MathUtils, Vector3 } from 'three';

import {
    ANKLE_HEIGHT_M,
    type BoneName,
    FOREARM_LENGTH_M,
    HAND_LENGTH_M,
    SHIN_LENGTH_M,
    type Side,
    THIGH_LENGTH_M,
    TOE_HEIGHT_M,
    UPPER_ARM_LENGTH_M,
} from './skeleton';

export const BIND_ARM_ABDUCTION_DEG = 62;
export const BIND_LEG_ABDUCTION_DEG = 7;

function extendLimb(origin: Vector3, abductionDeg: number, length: number): Vector3 {
    const abductionRad = MathUtils.degToRad(abductionDeg);

    return new Vector3(Math.sin(abductionRad), -Math.cos(abductionRad), 0)
        .multiplyScalar(length)
        .add(origin);
}

function mirrorPosition({ x, y, z }: Vector3): Vector3 {
    return new Vector3(-x, y, z);
}

const CLAVICLE = new Vector3(0.03, 1.405, -0.005);
const SHOULDER = new Vector3(0.158, 1.392, -0.01);
const ELBOW = extendLimb(SHOULDER, BIND_ARM_ABDUCTION_DEG, UPPER_ARM_LENGTH_M);
const WRIST = extendLimb(ELBOW, BIND_ARM_ABDUCTION_DEG, FOREARM_LENGTH_M);
const HIP = new Vector3(0.085, 0.94, 0);
const KNEE = extendLimb(HIP, BIND_LEG_ABDUCTION_DEG, THIGH_LENGTH_M);
const ANKLE = extendLimb(KNEE, BIND_LEG_ABDUCTION_DEG, SHIN_LENGTH_M);
const TOE = new Vector3(0, TOE_HEIGHT_M - ANKLE_HEIGHT_M, 0.115).add(ANKLE);

/** World position of each bone in the pose in which the mesh is modelled. */
export const BIND_POSITIONS: Record<BoneName, Vector3> = {
    pelvis: new Vector3(0, 0.97, 0),
    spine: new Vector3(0, 1.08, 0),
    chest: new Vector3(0, 1.22, 0),
    neck: new Vector3(0, 1.45, -0.012),
    head: new Vector3(0, 1.54, 0),
    leftClavicle: CLAVICLE,
    leftUpperArm: SHOULDER,
    leftForearm: ELBOW,
    leftHand: WRIST,
    leftThigh: HIP,
    leftShin: KNEE,
    leftFoot: ANKLE,
    leftToe: TOE,
    rightClavicle: mirrorPosition(CLAVICLE),
    rightUpperArm: mirrorPosition(SHOULDER),
    rightForearm: mirrorPosition(ELBOW),
    rightHand: mirrorPosition(WRIST),
    rightThigh: mirrorPosition(HIP),
    rightShin: mirrorPosition(KNEE),
    rightFoot: mirrorPosition(ANKLE),
    rightToe: mirrorPosition(TOE),
    ponytail0: new Vector3(0, 1.735, -0.065),
    ponytail1: new Vector3(0, 1.785, -0.125),
    ponytail2: new Vector3(0, 1.74, -0.195),
    ponytail3: new Vector3(0, 1.64, -0.215),
    ponytail4: new Vector3(0, 1.54, -0.2),
    ponytail5: new Vector3(0, 1.44, -0.205),
};

export function computeBindFingertip(side: Side): Vector3 {
    const fingertip = extendLimb(WRIST, BIND_ARM_ABDUCTION_DEG, HAND_LENGTH_M);

    return side === 'left' ? fingertip : mirrorPosition(fingertip);
}
