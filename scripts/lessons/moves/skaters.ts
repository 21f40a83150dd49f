import { createArmPose } from '../rig/arm-pose';
import {
    alternateSides,
    concatMoves,
    mirrorMove,
    type Move,
    setTransitionBeats,
} from '../rig/move';
import { createArmMove, poseBothArms } from './arm-move';
import { CLAP, LOW_OPEN, LOW_V, ON_HIP } from './arm-poses';
import { DIP } from './stances';

const LUNGE_WIDTH = 0.46;
const TRAILING_ARM = createArmPose([68, -14], [74, -4], { palmDeg: 60 });
const LEADING_ARM = createArmPose([2, 46], [-52, 40], { palmDeg: 20 });
const TUCKED_ARM = createArmPose([34, -24], [24, 0], { palmDeg: 40 });

/** Steps the feet wide apart. */
const LUNGE_SET_UP: Move = {
    beatCount: 4,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: LUNGE_WIDTH },
            torso: { ...DIP, x: 0.18 },
            ...poseBothArms(ON_HIP),
        },
        { beat: 1, torso: { ...DIP, x: 0.28 } },
        { beat: 2, rightFoot: { x: -LUNGE_WIDTH } },
        { beat: 3, transitionBeats: 1.6, torso: { y: -0.07 } },
    ],
};

/** Sits back over the left foot with the right leg straight, then returns to the centre. */
export const SIDE_LUNGE = setTransitionBeats(1.6, {
    beatCount: 4,
    keyframes: [
        { beat: 1, torso: { x: 0.27, y: -0.29, z: -0.14, leanDeg: 30 }, ...poseBothArms(CLAP) },
        { beat: 3, torso: { y: -0.07 }, ...poseBothArms(LOW_V) },
    ],
});

export const STEP_OUT_AND_LUNGE = concatMoves(LUNGE_SET_UP, mirrorMove(SIDE_LUNGE));

/** Lands on the left foot and sweeps the right behind it. `travelY` is the height between sides. */
function createSkaterStride(travelY: number, trailingLift: number): Move {
    return alternateSides({
        beatCount: 2,
        keyframes: [
            {
                beat: -0.45,
                transitionBeats: 0.55,
                leftFoot: { x: 0.08, z: -0.3, lift: 0.1, heelDeg: 35 },
            },
            { beat: -0.2, torso: { y: travelY, leanDeg: 14 } },
            { beat: 0, leftFoot: { x: 0.36 } },
            {
                beat: 0.55,
                transitionBeats: 0.75,
                rightFoot: { x: 0, z: -0.36, lift: 0.08 + trailingLift, heelDeg: 45 },
            },
            {
                beat: 1,
                rightFoot: { x: 0.4, z: -0.5, lift: trailingLift, heelDeg: 55 },
                torso: {
                    x: 0.29,
                    y: -0.16,
                    z: -0.12,
                    leanDeg: 28,
                    hipYawDeg: -18,
                    chestYawDeg: 14,
                },
            },
        ],
    });
}

export const SKATER_STEPS = createSkaterStride(-0.07, 0);

export const SKATER_BOUNDS = createSkaterStride(0.02, 0.14);

export const SKATER_ARMS = alternateSides(createArmMove([LOW_OPEN, [TUCKED_ARM, LEADING_ARM]]));

export const WIDE_SKATER_ARMS = alternateSides(createArmMove([LOW_V, [LEADING_ARM, TRAILING_ARM]]));

export const HANDS_AT_CHEST = createArmMove([CLAP]);
