import { createArmMove } from './arm-move';
import { BROKEN_T, OVERHEAD_CLAP, PRAYER, SIDE } from './arm-poses';
import { WIDE_X } from './stances';
import { createArmPose, createContactPose } from '../rig/arm-pose';
import { alternateSides, type Move, setTransitionBeats } from '../rig/move';

// Each name gives the direction of the forearm, then of the hand. The upper arm is horizontal.
export const UP_OUT = createArmPose([90, 8], [180, 6], { hand: [90, 4], palmDeg: 62 });
export const UP_IN = createArmPose([90, 8], [180, 6], { hand: [-90, 4], palmDeg: 62 });
const UP_UP = createArmPose([90, 8], [180, 6], { palmDeg: 90 });
const DOWN_OUT = createArmPose([90, 6], [0, 8], { hand: [90, 4], palmDeg: 62 });
const DOWN_IN = createArmPose([90, 6], [0, 8], { hand: [-90, 4], palmDeg: 62 });
const OUT_UP = createArmPose([90, 6], [90, 6], { hand: [176, 4], palmDeg: 150 });
const OUT_DOWN = createArmPose([90, 6], [90, 6], { hand: [4, 4], palmDeg: 20 });
const IN_UP = createArmPose([88, 20], [-94, 30], { hand: [-174, 10], palmDeg: 25 });

const BOX_TOP = createContactPose({
    wrist: [0.03, 1.44, 0.26],
    elbowDirection: [1, 0.15, 0],
    hand: [-90, 0],
    palmDeg: 62,
});
const BOX_BOTTOM = createContactPose({
    wrist: [0.02, 1.17, 0.22],
    elbowDirection: [1, -0.75, 0.2],
    hand: [-90, 0],
    palmDeg: 62,
});

const WAVE_WRIST = createArmPose([80, 8], [116, 10], { hand: [44, 6], palmDeg: 70 });
const WAVE_ELBOW = createArmPose([110, 8], [58, 10], { hand: [100, 6], palmDeg: 90 });

const HIT_TIMING = { transitionBeats: 0.7 };

export const KING_TUT = createArmMove(
    [PRAYER, IN_UP, UP_UP, UP_OUT, UP_IN, [UP_OUT, UP_IN], [UP_IN, UP_OUT], UP_OUT],
    HIT_TIMING,
);

export const HIEROGLYPHS = alternateSides(
    createArmMove(
        [
            [UP_OUT, DOWN_OUT],
            [UP_IN, DOWN_IN],
            [OUT_UP, OUT_DOWN],
            [OUT_UP, IN_UP],
        ],
        HIT_TIMING,
    ),
);

export const BOXES = alternateSides(
    createArmMove(
        [
            [BOX_TOP, BOX_BOTTOM],
            [UP_IN, BOX_BOTTOM],
            [UP_IN, BROKEN_T],
            [IN_UP, DOWN_IN],
        ],
        HIT_TIMING,
    ),
);

/** A wave travels from the left fingertips to the right, and ends in a right angle. */
export const ARM_WAVE = createArmMove(
    [
        SIDE,
        [WAVE_WRIST, SIDE],
        [WAVE_ELBOW, SIDE],
        [SIDE, WAVE_ELBOW],
        [SIDE, WAVE_WRIST],
        SIDE,
        OUT_UP,
    ],
    { beatsPerPose: 0.5, beatCount: 4 },
);

/** The right arm repeats each shape of the left one count later. */
export const ANGLE_CANON = createArmMove(
    [
        [DOWN_OUT, OUT_UP],
        [DOWN_IN, DOWN_OUT],
        [IN_UP, DOWN_IN],
        [UP_IN, IN_UP],
        [UP_OUT, UP_IN],
        [UP_UP, UP_OUT],
        OVERHEAD_CLAP,
        UP_UP,
    ],
    HIT_TIMING,
);

/** Slides between side lunges and a low centre, with level shoulders. */
export const LEVEL_CHANGES = alternateSides(
    setTransitionBeats(HIT_TIMING.transitionBeats, {
        beatCount: 4,
        keyframes: [
            {
                beat: 0,
                leftFoot: { x: WIDE_X, turnoutDeg: 35 },
                torso: { x: 0.13, y: -0.1, headYawDeg: 30 },
            },
            { beat: 1, rightFoot: { x: -WIDE_X, heelDeg: 45, turnoutDeg: 35 } },
            { beat: 2, rightFoot: { x: -WIDE_X, turnoutDeg: 35 }, torso: { y: -0.2 } },
            { beat: 3, torso: { y: -0.03 } },
        ],
    }),
);

/** The ribcage follows `ARM_WAVE` across. */
export const CHEST_WAVE: Move = {
    beatCount: 4,
    keyframes: [
        { beat: 0, leftFoot: { x: WIDE_X }, torso: { y: -0.04 } },
        {
            beat: 1,
            rightFoot: { x: -WIDE_X },
            torso: { x: 0.03, y: -0.07, chestRollDeg: 6, headYawDeg: 25 },
        },
        { beat: 2, torso: { x: -0.03, y: -0.07, chestRollDeg: -6, headYawDeg: -25 } },
        { beat: 3, torso: { y: -0.14 } },
    ],
};
