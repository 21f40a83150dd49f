import { createArmMove, poseBothArms } from './arm-move';
import { CLAP, LOW_OPEN, LOW_V, ON_HIP } from './arm-poses';
import { createBreathingCountIn } from './count-ins';
import { createArmPose } from '../rig/arm-pose';
import { alternateSides, type Move, setTransitionBeats } from '../rig/move';

const LUNGE_X = 0.46;
const TRAILING_ARM = createArmPose([62, -30], [52, -20], { palmDeg: 60 });
const LEADING_ARM = createArmPose([0, 44], [-104, 30], { palmDeg: 20 });
const TUCKED_ARM = createArmPose([48, -14], [34, 0], { palmDeg: 40 });

export const LUNGE_COUNT_IN = createBreathingCountIn({
    leftFoot: { x: LUNGE_X },
    rightFoot: { x: -LUNGE_X },
    torso: { y: -0.07 },
    ...poseBothArms(ON_HIP),
});

/** Sits back over the left foot with the right leg straight, then returns to the centre. */
export const SIDE_LUNGE = setTransitionBeats(1.6, {
    beatCount: 4,
    keyframes: [
        { beat: 1, torso: { x: 0.27, y: -0.29, z: -0.14, leanDeg: 30 }, ...poseBothArms(CLAP) },
        { beat: 3, torso: { y: -0.07 }, ...poseBothArms(LOW_V) },
    ],
});

/** Stays low while the weight glides from foot to foot. */
export const LOW_GLIDES = alternateSides({
    beatCount: 2,
    keyframes: [
        {
            beat: 1,
            transitionBeats: 2,
            torso: { x: 0.24, y: -0.24, z: -0.12, leanDeg: 28, chestYawDeg: 16 },
        },
    ],
});

/** Lands on one foot and sweeps the other behind. `travelY` is the torso's y between sides. */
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
            { beat: 0, leftFoot: { x: 0.31, turnoutDeg: 4 } },
            { beat: 0.35, torso: { x: 0.2, y: -0.11, z: -0.07, leanDeg: 20, hipYawDeg: -10 } },
            {
                beat: 0.55,
                transitionBeats: 0.75,
                rightFoot: { x: 0, z: -0.36, lift: 0.08 + trailingLift, heelDeg: 45 },
            },
            {
                beat: 1,
                rightFoot: { x: 0.58, z: -0.5, lift: trailingLift, heelDeg: 55, turnoutDeg: 30 },
                torso: {
                    x: 0.27,
                    y: -0.15,
                    z: -0.12,
                    leanDeg: 24,
                    hipYawDeg: -28,
                    chestYawDeg: 4,
                },
            },
        ],
    });
}

export const SKATER_STEPS = createSkaterStride(-0.07, 0);

export const SKATER_BOUNDS = createSkaterStride(0.02, 0.14);

export const SKATER_ARMS = alternateSides(createArmMove([LOW_OPEN, [TUCKED_ARM, LEADING_ARM]]));

export const WIDE_SKATER_ARMS = alternateSides(createArmMove([LOW_V, [TRAILING_ARM, LEADING_ARM]]));

export const HANDS_AT_CHEST = createArmMove([CLAP]);
