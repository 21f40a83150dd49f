import {
    DIP,
    HEEL_DIG,
    KNEE_UP,
    NARROW_X,
    ON_LEFT,
    OVER_LEFT,
    OVER_RIGHT,
    TOE_POINT,
    TOE_TOUCH,
    WIDE_X,
} from './stances';
import { alternateSides, concatMoves, type Move, setTransitionBeats } from '../rig/move';

// Most footwork places the left foot on count 1, then the right, and ends with the left foot
// free, so that one move can follow another without a linking step.

export const STEP_TOUCH = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: WIDE_X }, torso: { ...DIP, x: 0.04, chestRollDeg: 6 } },
        { beat: 1, rightFoot: { ...TOE_TOUCH, x: 0.05 }, torso: { ...ON_LEFT, x: 0.21 } },
    ],
});

/** Dips through the centre and rises on to one leg while the other taps in place. */
export const SIDE_TAP = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: WIDE_X }, torso: { ...DIP, y: -0.12 } },
        {
            beat: 1,
            rightFoot: { ...TOE_POINT, x: -WIDE_X },
            torso: { ...ON_LEFT, x: 0.16, chestYawDeg: 8 },
        },
    ],
});

export const HIP_SWAY = alternateSides({
    beatCount: 1,
    keyframes: [{ beat: 0, leftFoot: { x: WIDE_X }, torso: { ...ON_LEFT, x: 0.08, y: -0.04 } }],
});

/** Feet apart and still, with a dip that accents every other count. */
export const POWER_STANCE: Move = {
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: WIDE_X }, torso: { ...DIP, x: 0.05, y: -0.09 } },
        { beat: 1, rightFoot: { x: -WIDE_X }, torso: {} },
    ],
};

export const MARCH = alternateSides(
    setTransitionBeats(0.75, {
        beatCount: 1,
        keyframes: [
            { beat: -0.5, leftFoot: { x: NARROW_X, z: 0.05, lift: 0.15, heelDeg: 40 } },
            { beat: 0, leftFoot: { x: NARROW_X } },
            { beat: 0.4, torso: { ...OVER_LEFT, x: 0.04 } },
        ],
    }),
);

export const KNEE_LIFT = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: NARROW_X }, torso: { ...DIP, x: 0.01, y: -0.04 } },
        {
            beat: 1,
            rightFoot: { ...KNEE_UP, x: -0.1 },
            torso: { x: 0.08, hipRollDeg: -4, chestRollDeg: 3, chestYawDeg: -12 },
        },
    ],
});

export const HEEL_DIGS = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: NARROW_X }, torso: { x: 0.01 } },
        {
            beat: 1,
            rightFoot: { ...HEEL_DIG, x: -0.4 },
            torso: { ...DIP, x: 0.06, hipYawDeg: -12, chestRollDeg: 7, chestYawDeg: -12 },
        },
    ],
});

/** Out, out, in, in: forwards to the corners of a V and back to its point. */
export const V_STEP: Move = {
    beatCount: 4,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: 0.33, z: 0.28, turnoutDeg: 26 },
            torso: { ...ON_LEFT, x: 0.15, y: -0.08, z: 0.15 },
        },
        {
            beat: 1,
            rightFoot: { x: -0.33, z: 0.28, turnoutDeg: 26 },
            torso: { ...OVER_RIGHT, x: -0.04, y: -0.13, z: 0.24, leanDeg: 8 },
        },
        { beat: 2, leftFoot: { x: NARROW_X }, torso: { ...OVER_LEFT, x: 0.02, y: -0.04, z: 0.07 } },
        { beat: 3, rightFoot: { x: -NARROW_X }, torso: { ...OVER_RIGHT, x: -0.04 } },
    ],
};

/** Side, behind, side, touch. */
export const GRAPEVINE = alternateSides({
    beatCount: 4,
    keyframes: [
        { beat: 0, leftFoot: { x: 0.04, z: 0.04 }, torso: { ...DIP, x: -0.1, y: -0.04 } },
        {
            beat: 0.65,
            transitionBeats: 0.65,
            rightFoot: { x: -0.12, z: -0.25, lift: 0.06, heelDeg: 35 },
        },
        {
            beat: 1,
            rightFoot: { x: 0.17, z: -0.24, heelDeg: 25 },
            torso: { ...DIP, x: 0.12, y: -0.04, z: -0.07, hipYawDeg: -32, chestYawDeg: -18 },
        },
        { beat: 2, leftFoot: { x: 0.48, z: 0.04 }, torso: { ...DIP, x: 0.31, y: -0.04 } },
        { beat: 3, rightFoot: { ...TOE_TOUCH, x: 0.26 }, torso: { ...ON_LEFT, x: 0.41, z: 0.02 } },
    ],
});

/** Returns to the centre from the right-hand end of `GRAPEVINE`. */
export const SIDE_CLOSE: Move = {
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: NARROW_X }, torso: { ...DIP, x: -0.1, chestRollDeg: 5 } },
        { beat: 1, rightFoot: { x: -NARROW_X }, torso: { x: 0.01, y: 0.01 } },
    ],
};

/** Side, close, side, touch. Covers the same floor as `GRAPEVINE`. */
export const DOUBLE_SIDE_STEP = alternateSides(
    concatMoves(SIDE_CLOSE, {
        beatCount: 2,
        keyframes: [
            {
                beat: 0,
                leftFoot: { x: 0.48, z: 0.04 },
                torso: { ...DIP, x: 0.23, chestRollDeg: 5 },
            },
            {
                beat: 1,
                rightFoot: { ...TOE_TOUCH, x: 0.26 },
                torso: { ...ON_LEFT, x: 0.41, z: 0.02 },
            },
        ],
    }),
);
