import { createArmMove } from './arm-move';
import { AT_SHOULDER, BROKEN_T, HIGH_V, JAZZ_HAND, LOW_OPEN, LOW_V, OVERHEAD } from './arm-poses';
import {
    DIP,
    NARROW_X,
    ON_BALL,
    ON_LEFT,
    ON_RIGHT,
    OVER_LEFT,
    OVER_RIGHT,
    TOE_POINT,
} from './stances';
import { createArmPose } from '../rig/arm-pose';
import { alternateSides, type Move, setTransitionBeats } from '../rig/move';

const LONG_SIDE = createArmPose([72, 12], [88, 30], { palmDeg: 80 });

/** Cross, back, side, forwards. */
export const JAZZ_SQUARE: Move = {
    beatCount: 4,
    keyframes: [
        {
            beat: -0.35,
            transitionBeats: 0.65,
            leftFoot: { x: 0.1, z: 0.25, lift: 0.07, heelDeg: 30 },
        },
        {
            beat: 0,
            leftFoot: { x: -0.14, z: 0.3 },
            torso: {
                ...DIP,
                x: -0.12,
                y: -0.05,
                z: 0.15,
                hipYawDeg: -28,
                chestYawDeg: -12,
                chestRollDeg: -5,
            },
        },
        {
            beat: 1,
            rightFoot: { x: -0.33, z: -0.16, heelDeg: 10 },
            torso: { ...ON_RIGHT, x: -0.21, z: -0.02 },
        },
        {
            beat: 2,
            leftFoot: { x: 0.22, z: -0.1 },
            torso: { ...ON_LEFT, x: 0.02, y: -0.06, z: -0.11 },
        },
        { beat: 3, rightFoot: { x: -NARROW_X }, torso: { ...OVER_RIGHT, z: -0.03 } },
    ],
};

export const JAZZ_SQUARE_ARMS = createArmMove([BROKEN_T, LOW_V, HIGH_V, JAZZ_HAND]);

/** Steps under the body, then points the other foot far to the side. */
export const STEP_AND_POINT = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: NARROW_X, turnoutDeg: 26 }, torso: { x: 0.01, y: -0.02 } },
        {
            beat: 1,
            rightFoot: { ...TOE_POINT, x: -0.54 },
            torso: { x: 0.05, y: -0.07, hipRollDeg: -4, chestRollDeg: -6, headYawDeg: -18 },
        },
    ],
});

/** The arms continue the line of the pointed leg. */
export const DIAGONAL_LINES = alternateSides(createArmMove([BROKEN_T, [HIGH_V, LOW_V]]));

export const KICK_BALL_CHANGE = setTransitionBeats(0.75, {
    beatCount: 4,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: 0.66, z: 0.5, lift: 0.36, heelDeg: 25, turnoutDeg: 40 },
            torso: { x: -0.08, y: -0.02, hipRollDeg: 6, leanDeg: -3 },
        },
        { beat: 0.6, leftFoot: { ...ON_BALL, x: 0.16, z: -0.16 }, torso: { y: 0.01, z: -0.04 } },
        { beat: 0.75, transitionBeats: 0.35, rightFoot: { x: -NARROW_X, lift: 0.03, heelDeg: 24 } },
        { beat: 1.05, rightFoot: { x: -NARROW_X }, torso: { ...DIP, x: -0.05 } },
        { beat: 2, leftFoot: { x: NARROW_X }, torso: { ...OVER_LEFT, x: 0.02 } },
        {
            beat: 3,
            rightFoot: { ...ON_BALL, x: -NARROW_X },
            torso: { ...ON_LEFT, x: 0.08, y: -0.05 },
        },
    ],
});

export const KICK_ARMS = createArmMove([LONG_SIDE, LOW_OPEN, AT_SHOULDER, JAZZ_HAND]);

/** Both hands burst overhead and fan down to the sides. */
export const SUNBURST = createArmMove([AT_SHOULDER, OVERHEAD, HIGH_V, JAZZ_HAND]);
