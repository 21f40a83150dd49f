import { createArmMove } from './arm-move';
import { BESIDE_HEAD, HIGH_V, LOW_OPEN, ON_HIP, OPEN, SIDE } from './arm-poses';
import { NARROW_X, ON_BALL, OVER_LEFT, OVER_RIGHT } from './stances';
import { createArmPose } from '../rig/arm-pose';
import {
    alternateSides,
    concatMoves,
    type FootPlacement,
    type Keyframe,
    mirrorMove,
    mirrorPosture,
    type Move,
    type Posture,
} from '../rig/move';

const CARRIAGE = createArmPose([52, 6], [-104, 44], { palmDeg: 45 });
const CARRIAGE_FORWARDS = createArmPose([34, 24], [-138, 32], { palmDeg: 20 });
const CARRIAGE_BACK = createArmPose([66, -12], [-22, 40], { palmDeg: 60 });
const EXTENDED = createArmPose([60, 8], [86, 30], { hand: [70, 20], palmDeg: 45 });
const HAIR_COMB = createArmPose([152, 14], [-118, 6], { palmDeg: 10 });

const QUICK_STEP_BEATS = 0.7;

/** Cuban motion: the hip settles out and back over the straight leg, against the ribcage. */
const LEFT_HIP_SETTLED: Posture = {
    hipRollDeg: 15,
    hipYawDeg: 16,
    chestRollDeg: -8,
    chestYawDeg: -10,
};
const RIGHT_HIP_SETTLED = mirrorPosture(LEFT_HIP_SETTLED);

/** Break, replace, close, hold: the quick-quick-slow bar of salsa, led by the left foot. */
function createSalsaBar(breakFoot: FootPlacement, breakPosture: Posture): Move {
    return {
        beatCount: 4,
        keyframes: [
            { beat: 0, leftFoot: breakFoot, torso: breakPosture },
            { beat: 0.3, rightFoot: { ...ON_BALL, x: -NARROW_X } },
            { beat: 1, leftFoot: { ...breakFoot, ...ON_BALL }, rightFoot: { x: -NARROW_X } },
            { beat: 1.15, torso: { ...RIGHT_HIP_SETTLED, x: -0.09 } },
            { beat: 2, leftFoot: { x: NARROW_X } },
            {
                beat: 2.7,
                transitionBeats: 1.2,
                rightFoot: { ...ON_BALL, x: -NARROW_X },
                torso: { ...LEFT_HIP_SETTLED, x: 0.11 },
            },
        ],
    };
}

export const SALSA_BASIC = concatMoves(
    createSalsaBar(
        { x: 0.1, z: 0.36, turnoutDeg: 22 },
        { ...LEFT_HIP_SETTLED, x: 0.05, z: 0.2, hipYawDeg: -6, chestYawDeg: 10 },
    ),
    mirrorMove(
        createSalsaBar(
            { x: 0.12, z: -0.36, heelDeg: 16 },
            { ...LEFT_HIP_SETTLED, x: 0.05, z: -0.18, hipYawDeg: 16 },
        ),
    ),
);

export const SALSA_SIDE_BASIC = alternateSides(
    createSalsaBar(
        { x: 0.42, turnoutDeg: 22 },
        { ...LEFT_HIP_SETTLED, x: 0.17, y: -0.04, chestRollDeg: 2 },
    ),
);

/** The break goes behind the standing foot and opens the body to that side. */
export const CUMBIA = alternateSides(
    createSalsaBar(
        { x: 0.02, z: -0.38, heelDeg: 22, turnoutDeg: 60 },
        { ...OVER_LEFT, x: -0.05, y: -0.03, z: -0.14, hipYawDeg: 42, chestYawDeg: 26 },
    ),
);

export const SALSA_ARMS = alternateSides(
    createArmMove([
        [CARRIAGE_BACK, CARRIAGE_FORWARDS],
        [CARRIAGE_FORWARDS, CARRIAGE_BACK],
        CARRIAGE,
        [CARRIAGE_BACK, CARRIAGE_FORWARDS],
    ]),
);

export const OPENING_ARMS = alternateSides(
    createArmMove([[EXTENDED, CARRIAGE_FORWARDS], CARRIAGE], { beatsPerPose: 2 }),
);

export const HAIR_COMBS = alternateSides(
    createArmMove([[HIGH_V, ON_HIP], [HAIR_COMB, ON_HIP], [BESIDE_HEAD, ON_HIP], CARRIAGE]),
);

/** Side, rock, replace, cha-cha: the chassé ends on count 1 of the next bar. */
function createChaChaBar(rockKeyframes: Keyframe[]): Move {
    return {
        beatCount: 4,
        keyframes: [
            {
                beat: 0,
                transitionBeats: QUICK_STEP_BEATS,
                leftFoot: { x: 0.32, turnoutDeg: 24 },
                torso: { ...LEFT_HIP_SETTLED, x: 0.17 },
            },
            ...rockKeyframes,
            {
                beat: 1.25,
                transitionBeats: QUICK_STEP_BEATS,
                leftFoot: { x: 0.32, heelDeg: 32, turnoutDeg: 30 },
            },
            {
                beat: 2,
                leftFoot: { x: 0.32, turnoutDeg: 24 },
                torso: { ...LEFT_HIP_SETTLED, x: 0.23 },
            },
            { beat: 3, rightFoot: { x: -NARROW_X }, torso: { ...OVER_RIGHT, x: 0.03, y: -0.05 } },
            {
                beat: 3.5,
                transitionBeats: QUICK_STEP_BEATS,
                leftFoot: { x: NARROW_X },
                torso: { ...OVER_LEFT, x: -0.02 },
            },
        ],
    };
}

const BACK_ROCK_BAR = createChaChaBar([
    {
        beat: 1,
        rightFoot: { x: 0.08, z: -0.32, heelDeg: 18, turnoutDeg: 30 },
        torso: { ...RIGHT_HIP_SETTLED, x: 0.16, z: -0.16, hipYawDeg: -16, chestYawDeg: 0 },
    },
]);

const FORWARD_ROCK_BAR = createChaChaBar([
    {
        beat: 1,
        rightFoot: { x: 0.08, z: 0.32 },
        torso: { ...RIGHT_HIP_SETTLED, x: 0.15, z: 0.17, hipYawDeg: 10 },
    },
]);

export const CHA_CHA_BASIC = concatMoves(BACK_ROCK_BAR, mirrorMove(FORWARD_ROCK_BAR));

/** The rock step crosses in front, with the body turned towards it. */
export const NEW_YORKER = alternateSides(
    createChaChaBar([
        {
            beat: 1,
            rightFoot: { x: 0.3, z: 0.33, turnoutDeg: -35 },
            torso: { x: 0.25, y: -0.02, z: 0.17, hipYawDeg: 46, chestYawDeg: 30, chestRollDeg: -4 },
        },
    ]),
);

/** The rock step goes behind, with the body opened away from the standing foot. */
export const HAND_TO_HAND = alternateSides(
    createChaChaBar([
        {
            beat: 1,
            rightFoot: { x: 0.14, z: -0.36, heelDeg: 22, turnoutDeg: 55 },
            torso: { ...OVER_RIGHT, x: 0.22, z: -0.14, hipYawDeg: -42, chestYawDeg: -28 },
        },
    ]),
);

export const CHA_CHA_ARMS = alternateSides(
    createArmMove([
        CARRIAGE,
        [CARRIAGE_FORWARDS, CARRIAGE_BACK],
        [CARRIAGE_BACK, CARRIAGE_FORWARDS],
        LOW_OPEN,
    ]),
);

export const NEW_YORKER_ARMS = alternateSides(
    createArmMove([CARRIAGE, [ON_HIP, HIGH_V], [ON_HIP, EXTENDED], CARRIAGE]),
);

export const HAND_TO_HAND_ARMS = alternateSides(
    createArmMove([CARRIAGE, [CARRIAGE_FORWARDS, SIDE], [CARRIAGE, EXTENDED], OPEN]),
);
