import { poseBothArms } from './arm-move';
import { BESIDE_HEAD, CLAP, FOREARM_UP, LOW_OPEN, ON_HIP, RELAXED } from './arm-poses';
import { OVER_RIGHT, WIDE_X } from './stances';
import { createArmPose } from '../rig/arm-pose';
import type { FootPose } from '../rig/body-pose';
import {
    concatMoves,
    type KeyPose,
    type Move,
    type Posture,
    setTransitionBeats,
} from '../rig/move';

const SQUAT_FOOT: Partial<FootPose> = { turnoutDeg: 24, kneeDeg: 6 };
const HALF_SQUAT: Posture = { y: -0.19, z: -0.12, leanDeg: 20 };
const FULL_SQUAT: Posture = { y: -0.38, z: -0.2, leanDeg: 34 };
/** Vertical in the world while the chest leans forwards. */
const OVERHEAD_IN_SQUAT = createArmPose([148, -10], [154, -12], { palmDeg: 60 });

/** Two counts down and two counts up. */
function createSquat(bottomPose: KeyPose, topPose: KeyPose): Move {
    return setTransitionBeats(1.7, {
        beatCount: 4,
        keyframes: [
            { ...bottomPose, beat: 1.8 },
            { torso: {}, ...topPose, beat: 3.7 },
        ],
    });
}

/** Steps the feet to shoulder width, then tries a half squat. */
export const SQUAT_SET_UP = concatMoves(
    {
        beatCount: 4,
        keyframes: [
            { beat: 0, torso: { ...OVER_RIGHT, x: -0.05 } },
            {
                beat: 1,
                leftFoot: { ...SQUAT_FOOT, x: WIDE_X },
                torso: { x: 0.1, y: -0.02 },
                ...poseBothArms(LOW_OPEN),
            },
            { beat: 2, rightFoot: { ...SQUAT_FOOT, x: -WIDE_X }, ...poseBothArms(ON_HIP) },
            { beat: 2.5, torso: {} },
        ],
    },
    createSquat({ torso: HALF_SQUAT }, {}),
);

export const BODYWEIGHT_SQUAT = createSquat(
    { torso: FULL_SQUAT, ...poseBothArms(CLAP) },
    poseBothArms(RELAXED),
);

export const PRISONER_SQUAT = createSquat({ torso: FULL_SQUAT, ...poseBothArms(BESIDE_HEAD) }, {});

export const OVERHEAD_SQUAT = createSquat(
    { torso: FULL_SQUAT, ...poseBothArms(OVERHEAD_IN_SQUAT) },
    poseBothArms(FOREARM_UP),
);
