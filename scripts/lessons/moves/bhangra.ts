import { type ArmPair, createArmMove } from './arm-move';
import { BESIDE_HEAD, CLAP, HIGH_V, OVERHEAD_CLAP, SWING_OUT } from './arm-poses';
import { DIP, KNEE_UP, NARROW_X, OVER_LEFT, TOE_POINT, WIDE_X } from './stances';
import { createArmPose } from '../rig/arm-pose';
import { alternateSides, type Move } from '../rig/move';

const RAISED_LOW = createArmPose([104, 10], [158, 10], { palmDeg: 70 });
const RAISED_HIGH = createArmPose([128, 8], [156, 8], { palmDeg: 20 });
const BENT_SIDE_LOW = createArmPose([62, 8], [112, 24], { hand: [150, 14], palmDeg: 70 });
const BENT_SIDE_HIGH = createArmPose([82, 8], [122, 22], { hand: [160, 14], palmDeg: 70 });

/** Pumps the shoulders: the arms drop into the low pair on each count and rise between counts. */
function createShoulderPumps(lowPair: ArmPair, highPair: ArmPair): Move {
    return createArmMove([lowPair, highPair, lowPair, highPair, lowPair, highPair, lowPair], {
        beatsPerPose: 0.5,
        beatCount: 4,
    });
}

export const RAISED_PUMPS = createShoulderPumps(RAISED_LOW, RAISED_HIGH);

export const SIDE_PUMPS = createShoulderPumps(BENT_SIDE_LOW, BENT_SIDE_HIGH);

export const HAND_AT_EAR_PUMPS = alternateSides(
    createShoulderPumps([BESIDE_HEAD, RAISED_LOW], [BESIDE_HEAD, HIGH_V]),
);

export const SWEEP_AND_REACH = alternateSides(createArmMove([CLAP, [HIGH_V, BENT_SIDE_LOW]]));

export const LOW_AND_HIGH_CLAPS = createArmMove([SWING_OUT, CLAP, BENT_SIDE_HIGH, OVERHEAD_CLAP]);

/** A high, turned-out knee over a hop on the standing foot. */
export const DHAMAAL = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: NARROW_X }, torso: { ...DIP, x: 0.02 } },
        { beat: 0.55, leftFoot: { x: NARROW_X, heelDeg: 30 }, torso: { x: 0.07, y: 0.04 } },
        {
            beat: 1,
            leftFoot: { x: NARROW_X },
            rightFoot: { ...KNEE_UP, x: -0.16, lift: 0.42, turnoutDeg: 55 },
            torso: { x: 0.08, y: -0.03, hipRollDeg: -7, chestRollDeg: 6 },
        },
        { beat: 1.5, torso: { x: 0.06, y: 0.01 } },
    ],
});

export const DIAGONAL_KICKS = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { x: NARROW_X }, torso: { ...DIP, x: 0.02 } },
        { beat: 0.55, transitionBeats: 0.75, rightFoot: { ...KNEE_UP, x: -0.18, lift: 0.22 } },
        {
            beat: 1,
            rightFoot: { x: -0.7, z: 0.36, lift: 0.3, heelDeg: -25, turnoutDeg: 45 },
            torso: { x: 0.08, y: -0.03, hipRollDeg: -9, chestRollDeg: -3, headYawDeg: -15 },
        },
    ],
});

/** Drops into a wide squat and springs up on to one leg. */
export const SQUAT_AND_RISE = alternateSides({
    beatCount: 2,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: WIDE_X, turnoutDeg: 38 },
            torso: { y: -0.26, z: -0.05, leanDeg: 12 },
        },
        { beat: 1, rightFoot: { ...TOE_POINT, x: -WIDE_X }, torso: { ...OVER_LEFT, x: 0.14 } },
    ],
});
