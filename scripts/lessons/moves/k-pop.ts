import { createArmMove, poseBothArms } from './arm-move';
import {
    AT_SHOULDER,
    BROKEN_T,
    HIGH_CURVE,
    FOREARM_UP,
    HIGH_V,
    JAZZ_HAND,
    LOW_V,
    ON_HIP,
    OPEN,
    FOREARM_DOWN,
    SIDE,
    SWING_IN,
} from './arm-poses';
import { DIP, ON_BALL, ON_LEFT, ON_RIGHT, TOE_TOUCH, WIDE_X } from './stances';
import { createArmPose, createContactPose } from '../rig/arm-pose';
import { alternateSides, concatMoves, setTransitionBeats } from '../rig/move';

export const HEART = createContactPose({
    wrist: [0.15, 1.86, 0.04],
    elbowDirection: [1, 0, 0],
    hand: [-62, 4],
    palmDeg: 90,
});
const FLOWER = createContactPose({
    wrist: [0.045, 1.46, 0.15],
    elbowDirection: [0.5, -1, 0.2],
    hand: [138, 0],
    palmDeg: -20,
});
const CROSS_INNER = createContactPose({
    wrist: [-0.03, 1.35, 0.18],
    elbowDirection: [0.7, -1, 0.4],
    hand: [-135, 0],
});
const CROSS_OUTER = createContactPose({
    wrist: [-0.03, 1.35, 0.27],
    elbowDirection: [0.7, -1, 0.5],
    hand: [-135, 4],
});
const SALUTE = createArmPose([92, 26], [-140, 14], { hand: [-120, 4], palmDeg: 120 });

const HIT_BEATS = 0.8;

/** Cross, open, then a diagonal to each side. */
export const CROSS_AND_SLASH = setTransitionBeats(HIT_BEATS, {
    beatCount: 4,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: WIDE_X },
            torso: { ...DIP, x: 0.1, headPitchDeg: 12 },
            leftArm: CROSS_OUTER,
            rightArm: CROSS_INNER,
        },
        {
            beat: 1,
            rightFoot: { x: -WIDE_X },
            torso: { y: -0.16, leanDeg: 6 },
            ...poseBothArms(LOW_V),
        },
        {
            beat: 2,
            torso: { ...ON_LEFT, x: 0.1, headYawDeg: 22 },
            leftArm: HIGH_V,
            rightArm: BROKEN_T,
        },
        {
            beat: 3,
            torso: { ...ON_RIGHT, x: -0.1, y: -0.1, headYawDeg: -22 },
            leftArm: BROKEN_T,
            rightArm: LOW_V,
        },
    ],
});

/** Draws a bow in a lunge, then salutes over two hip pops. */
export const ARROW_AND_HIP_POPS = setTransitionBeats(HIT_BEATS, {
    beatCount: 4,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: WIDE_X },
            rightFoot: { x: -WIDE_X },
            torso: { ...DIP, x: 0.03, chestYawDeg: 20, headYawDeg: 20 },
            leftArm: SIDE,
            rightArm: SWING_IN,
        },
        {
            beat: 1,
            torso: { x: -0.14, y: -0.13, chestRollDeg: 12, headYawDeg: 30 },
            rightArm: BROKEN_T,
        },
        {
            beat: 2,
            leftFoot: { ...ON_BALL, x: WIDE_X },
            torso: { ...ON_RIGHT, x: -0.15 },
            leftArm: SALUTE,
            rightArm: ON_HIP,
        },
        { beat: 2.5, torso: { x: -0.06, y: -0.06 } },
        { beat: 3, torso: { ...ON_RIGHT, x: -0.15, headRollDeg: 8 }, leftArm: HIGH_V },
    ],
});

/** Each knee twists in under a swinging forearm, then a body roll rises through the chest. */
export const KNEE_TWISTS_AND_ROLL = setTransitionBeats(HIT_BEATS, {
    beatCount: 4,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: WIDE_X, heelDeg: 42, turnoutDeg: -24 },
            rightFoot: { x: -WIDE_X },
            torso: { x: -0.07, y: -0.11, hipYawDeg: -18, chestRollDeg: -8 },
            leftArm: FOREARM_DOWN,
            rightArm: FOREARM_UP,
        },
        {
            beat: 1,
            leftFoot: { x: WIDE_X },
            rightFoot: { x: -WIDE_X, heelDeg: 42, turnoutDeg: -24 },
            torso: { x: 0.07, y: -0.11, hipYawDeg: 18, chestRollDeg: 8 },
            leftArm: FOREARM_UP,
            rightArm: FOREARM_DOWN,
        },
        {
            beat: 2,
            transitionBeats: 1,
            rightFoot: { x: -WIDE_X },
            torso: { z: -0.04, leanDeg: 12, chestPitchDeg: -24 },
            ...poseBothArms(HIGH_CURVE),
        },
        {
            beat: 2.5,
            torso: { y: -0.08, z: 0.06, leanDeg: -14, chestPitchDeg: 8 },
            ...poseBothArms(FOREARM_UP),
        },
        {
            beat: 3,
            torso: { y: -0.2, z: -0.08, leanDeg: 12, chestPitchDeg: 10 },
            ...poseBothArms(OPEN),
        },
    ],
});

/** Cups the face, then makes a heart overhead, tilting each to both sides. */
export const FLOWER_AND_HEART = createArmMove([FLOWER, HEART], {
    beatsPerPose: 4,
    transitionBeats: 1,
});

export const SHOULDER_TILTS = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: WIDE_X }, torso: { ...DIP, y: -0.1 } },
        {
            beat: 1,
            rightFoot: { ...TOE_TOUCH, x: -WIDE_X },
            torso: { x: 0.13, chestRollDeg: -16, headRollDeg: -8 },
        },
    ],
});

/** Two quick punches and a held line, on counts 1-and-2, then a wrap and a reach. */
export const SYNCOPATED_PUNCHES = alternateSides(
    concatMoves(
        createArmMove([[LOW_V, AT_SHOULDER], JAZZ_HAND, [AT_SHOULDER, HIGH_V]], {
            beatsPerPose: 0.5,
            beatCount: 2,
        }),
        createArmMove([BROKEN_T, [LOW_V, SALUTE]], { transitionBeats: HIT_BEATS }),
    ),
);
