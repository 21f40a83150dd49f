import type { FootPose } from '../rig/body-pose';
import { type KeyPose, mirrorPosture, type Posture } from '../rig/move';

/** Distance of each foot from the centre line when the feet are under the hips. */
export const NARROW_X = 0.11;
/** Distance of each foot from the centre line when the feet are wider than the shoulders. */
export const WIDE_X = 0.27;

export const ON_BALL: Partial<FootPose> = { heelDeg: 34, kneeDeg: -12 };
export const TOE_TOUCH: Partial<FootPose> = { z: 0.02, heelDeg: 52, turnoutDeg: 4, kneeDeg: -12 };
export const TOE_POINT: Partial<FootPose> = { heelDeg: 55, turnoutDeg: 40 };
export const HEEL_DIG: Partial<FootPose> = { z: 0.26, heelDeg: -32, turnoutDeg: 35 };
export const KNEE_UP: Partial<FootPose> = { z: 0.14, lift: 0.34, heelDeg: 55, turnoutDeg: 35 };

/** Both knees bent, as the weight passes between the feet. */
export const DIP: Posture = { y: -0.07, leanDeg: 6 };
/** The supporting hip is raised, and the shoulders tilt the other way. */
export const ON_LEFT: Posture = {
    y: -0.015,
    leanDeg: 2,
    hipRollDeg: 10,
    hipYawDeg: 8,
    chestRollDeg: -7,
    chestYawDeg: -7,
};
export const ON_RIGHT = mirrorPosture(ON_LEFT);
/** Weight on one leg with nearly level hips, for quick steps and balances. */
export const OVER_LEFT: Posture = { y: -0.01, hipRollDeg: 4, chestRollDeg: -3 };
export const OVER_RIGHT = mirrorPosture(OVER_LEFT);

export const FEET_TOGETHER: KeyPose = { leftFoot: { x: NARROW_X }, rightFoot: { x: -NARROW_X } };

/** Final stance after a move that leaves the right foot at `-WIDE_X`. */
export const WIDE_FINISH: KeyPose = {
    leftFoot: { ...TOE_POINT, x: WIDE_X },
    torso: { ...ON_RIGHT, x: -0.15 },
};

/** Final stance after a move that leaves the right foot at about `-NARROW_X`. */
export const NARROW_FINISH: KeyPose = {
    leftFoot: { ...TOE_POINT, x: 0.38 },
    torso: { ...ON_RIGHT, x: -0.05 },
};

export const ON_TIPTOE: KeyPose = {
    leftFoot: { x: NARROW_X, heelDeg: 35 },
    rightFoot: { x: -NARROW_X, heelDeg: 35 },
    torso: { y: 0.055, z: 0.05 },
};
