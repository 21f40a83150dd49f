import { poseBothArms } from './arm-move';
import {
    FOREARM_UP,
    HIGH_V,
    OVERHEAD_CLAP,
    PRAYER,
    PRAYER_AT_FACE,
    SIDE,
    SIDE_PALM_UP,
} from './arm-poses';
import { createBreathingCountIn } from './count-ins';
import { NARROW_X } from './stances';
import { createArmPose } from '../rig/arm-pose';
import { type FootPlacement, type KeyPose, type Posture, setTransitionBeats } from '../rig/move';

/** Distance of each foot from the centre line in the wide standing poses. */
const STRADDLE_X = 0.6;
const FLOW_BEATS = 2.4;

const ON_BACK_LEG = createArmPose([44, 14], [52, 14]);
const ON_FRONT_THIGH = createArmPose([46, 18], [-30, 42]);
const OVER_EAR = createArmPose([172, 12], [-172, 10], { palmDeg: 45 });

/** The arms sweep up through the sides, and the joined palms come down to the chest. */
export const UPWARD_SALUTE = setTransitionBeats(FLOW_BEATS, {
    beatCount: 8,
    keyframes: [
        { beat: 1.5, ...poseBothArms(SIDE_PALM_UP) },
        {
            beat: 3.5,
            torso: { chestPitchDeg: -8, headPitchDeg: -14 },
            ...poseBothArms(OVERHEAD_CLAP),
        },
        { beat: 4.5, ...poseBothArms(OVERHEAD_CLAP) },
        { beat: 5.75, ...poseBothArms(PRAYER_AT_FACE) },
        { beat: 7, torso: {}, ...poseBothArms(PRAYER) },
    ],
});

const ON_STANDING_LEG: Posture = { x: -0.075, hipRollDeg: 4, hipYawDeg: 8 };
const TURNED_OUT_ON_BALL: FootPlacement = { x: NARROW_X, heelDeg: 55, turnoutDeg: 60 };

/** The left foot turns out on its ball, then rises to the inside of the right thigh. */
export const TREE_ENTRY = setTransitionBeats(FLOW_BEATS, {
    beatCount: 8,
    keyframes: [
        { beat: 1, transitionBeats: 1.5, leftFoot: TURNED_OUT_ON_BALL, torso: ON_STANDING_LEG },
        { beat: 3.5, leftFoot: { x: -0.01, z: -0.06, lift: 0.44, heelDeg: 88, turnoutDeg: 68 } },
        { beat: 4.5, ...poseBothArms(PRAYER) },
        { beat: 5.75, ...poseBothArms(PRAYER_AT_FACE) },
        {
            beat: 7,
            torso: { ...ON_STANDING_LEG, chestPitchDeg: -4 },
            ...poseBothArms(OVERHEAD_CLAP),
        },
    ],
});

/** The arms open like branches, then the hands and the left foot return. */
export const TREE_EXIT = setTransitionBeats(FLOW_BEATS, {
    beatCount: 8,
    keyframes: [
        {
            beat: 2,
            transitionBeats: 2,
            torso: { ...ON_STANDING_LEG, chestRollDeg: -4 },
            ...poseBothArms(HIGH_V),
        },
        { beat: 3.5, ...poseBothArms(HIGH_V) },
        { beat: 6, leftFoot: TURNED_OUT_ON_BALL, ...poseBothArms(PRAYER) },
        { beat: 7.25, transitionBeats: 1.25, leftFoot: { x: NARROW_X }, torso: {} },
    ],
});

const STAR_STANCE: KeyPose = {
    leftFoot: { x: STRADDLE_X, turnoutDeg: 45, kneeDeg: 15 },
    rightFoot: { x: -STRADDLE_X, turnoutDeg: 45, kneeDeg: 15 },
    torso: { y: -0.11 },
};

export const STRADDLE_COUNT_IN = createBreathingCountIn({
    ...STAR_STANCE,
    ...poseBothArms(PRAYER),
});

export const STAR_AND_GODDESS = setTransitionBeats(2, {
    beatCount: 8,
    keyframes: [
        { beat: 2, ...poseBothArms(HIGH_V) },
        { beat: 6, torso: { y: -0.29, z: -0.02 }, ...poseBothArms(FOREARM_UP) },
    ],
});

const WARRIOR_LUNGE: Posture = { x: 0.05, y: -0.21, hipYawDeg: 12 };

/** Warrior II to the left, then reverse warrior. */
export const WARRIOR_AND_REVERSE = setTransitionBeats(2, {
    beatCount: 8,
    keyframes: [
        {
            beat: 2,
            leftFoot: { x: STRADDLE_X, turnoutDeg: 85 },
            rightFoot: { x: -STRADDLE_X, turnoutDeg: 0 },
            torso: { ...WARRIOR_LUNGE, headYawDeg: 45 },
            ...poseBothArms(SIDE),
        },
        {
            beat: 6,
            torso: {
                ...WARRIOR_LUNGE,
                hipRollDeg: 8,
                chestRollDeg: 28,
                headYawDeg: 25,
                headPitchDeg: -12,
            },
            leftArm: OVER_EAR,
            rightArm: ON_BACK_LEG,
        },
    ],
});

/** Extended side angle to the left, then back up to star pose. */
export const SIDE_ANGLE_AND_STAR = setTransitionBeats(FLOW_BEATS, {
    beatCount: 8,
    keyframes: [
        { beat: 1.2, transitionBeats: 1.2, leftArm: FOREARM_UP, rightArm: SIDE },
        {
            beat: 2.4,
            torso: {
                ...WARRIOR_LUNGE,
                hipYawDeg: 0,
                hipRollDeg: -26,
                chestRollDeg: -48,
                headRollDeg: -14,
            },
            leftArm: ON_FRONT_THIGH,
            rightArm: OVER_EAR,
        },
        { beat: 7.2, ...STAR_STANCE, ...poseBothArms(HIGH_V) },
    ],
});
