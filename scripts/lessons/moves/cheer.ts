import { createArmMove, poseBothArms } from './arm-move';
import {
    AT_SHOULDER,
    BROKEN_T,
    CLAP,
    HIGH_V,
    LOW_OPEN,
    LOW_V,
    ON_HIP,
    OPEN,
    OVERHEAD,
    SIDE,
} from './arm-poses';
import {
    DIP,
    FEET_TOGETHER,
    KNEE_UP,
    NARROW_X,
    ON_BALL,
    ON_LEFT,
    ON_TIPTOE,
    WIDE_X,
} from './stances';
import { createArmPose } from '../rig/arm-pose';
import { alternateSides, type Move, setTransitionBeats } from '../rig/move';

const MOTION_TIMING = { transitionBeats: 0.8 };
const LOW_ACROSS = createArmPose([-22, 44], [-48, 26], { palmDeg: 60 });

export const V_AND_T_MOTIONS = createArmMove(
    [CLAP, HIGH_V, BROKEN_T, SIDE, AT_SHOULDER, OVERHEAD, AT_SHOULDER, LOW_V],
    MOTION_TIMING,
);

/** Punch, broken T, L, clasp. */
export const L_MOTIONS = alternateSides(
    createArmMove([[OVERHEAD, ON_HIP], BROKEN_T, [OVERHEAD, SIDE], CLAP], MOTION_TIMING),
);

/** A lunge with the arms in a K, then the opposite diagonal. */
export const K_LUNGES = alternateSides(
    setTransitionBeats(MOTION_TIMING.transitionBeats, {
        beatCount: 4,
        keyframes: [
            { beat: 0, leftFoot: { x: WIDE_X }, torso: DIP, ...poseBothArms(AT_SHOULDER) },
            {
                beat: 1,
                leftFoot: { x: WIDE_X, turnoutDeg: 45 },
                rightFoot: { ...ON_BALL, x: -0.5 },
                torso: { x: 0.1, y: -0.14, hipYawDeg: 20, chestYawDeg: 14 },
                leftArm: HIGH_V,
                rightArm: LOW_ACROSS,
            },
            {
                beat: 2,
                leftFoot: { x: WIDE_X },
                rightFoot: { x: -WIDE_X },
                torso: { x: 0.07, y: -0.03 },
                ...poseBothArms(BROKEN_T),
            },
            { beat: 3, torso: { ...ON_LEFT, x: 0.14 }, leftArm: LOW_V, rightArm: HIGH_V },
        ],
    }),
);

/** A liberty (one knee up), then a high kick with the other leg. */
export const LIBERTY_AND_KICK: Move = {
    beatCount: 4,
    keyframes: [
        { beat: 0, leftFoot: { x: NARROW_X }, torso: { ...DIP, x: -0.02 }, ...poseBothArms(CLAP) },
        {
            beat: 1,
            rightFoot: { ...KNEE_UP, x: -0.08, lift: 0.4 },
            torso: { x: 0.08, hipRollDeg: -4 },
            ...poseBothArms(HIGH_V),
        },
        { beat: 2, rightFoot: { x: -NARROW_X }, torso: DIP, ...poseBothArms(BROKEN_T) },
        {
            beat: 2.55,
            transitionBeats: 0.75,
            leftFoot: { x: 0.52, z: 0.42, lift: 0.26, heelDeg: 25, turnoutDeg: 25 },
        },
        {
            beat: 3,
            leftFoot: { x: 0.7, z: 0.66, lift: 0.86, heelDeg: -10, turnoutDeg: 50 },
            torso: { x: -0.07, hipRollDeg: 12, leanDeg: -6 },
            ...poseBothArms(OVERHEAD),
        },
        { beat: 3.5, leftFoot: { x: 0.52, z: 0.42, lift: 0.26, heelDeg: 25, turnoutDeg: 25 } },
    ],
};

/** Clasp, high V, wind up, star jump, land, stand and two claps. */
export const STAR_JUMP: Move = {
    beatCount: 8,
    keyframes: [
        { beat: 0, leftFoot: { x: NARROW_X }, torso: { y: -0.03 }, ...poseBothArms(CLAP) },
        { beat: 1, ...ON_TIPTOE, ...poseBothArms(HIGH_V) },
        {
            beat: 2.1,
            ...FEET_TOGETHER,
            torso: { y: -0.2, z: -0.08, leanDeg: 22 },
            ...poseBothArms(LOW_OPEN),
        },
        {
            beat: 3,
            transitionBeats: 0.8,
            leftFoot: { x: 0.56, lift: 0.32, heelDeg: 50 },
            rightFoot: { x: -0.56, lift: 0.32, heelDeg: 50 },
            torso: { y: 0.28 },
            ...poseBothArms(HIGH_V),
        },
        { beat: 3.7, ...FEET_TOGETHER },
        { beat: 4, torso: { y: -0.2, z: -0.08, leanDeg: 22 }, ...poseBothArms(LOW_V) },
        { beat: 5, torso: {}, ...poseBothArms(CLAP) },
        { beat: 6, ...poseBothArms(OPEN) },
        { beat: 7, torso: { ...DIP, x: -0.04 }, ...poseBothArms(CLAP) },
    ],
};
