import { createArmMove, poseBothArms } from './arm-move';
import { HIGH_V, JAZZ_HAND, LOW_OPEN } from './arm-poses';
import { DIP, NARROW_X } from './stances';
import { createArmPose } from '../rig/arm-pose';
import type { FootPose } from '../rig/body-pose';
import { alternateSides, type FootPlacement, type Move, setTransitionBeats } from '../rig/move';

const BENT_WRIST_LOW = createArmPose([30, -18], [32, -6], { hand: [90, 0], palmDeg: 60 });
const BENT_WRIST_HIGH = createArmPose([52, 22], [168, 20], { hand: [130, 16], palmDeg: 60 });
const FOREARM_OUT = createArmPose([52, 12], [128, 16], { palmDeg: 45 });
const FOREARM_IN = createArmPose([34, 28], [-148, 26], { palmDeg: 110 });
const ON_OWN_KNEE = createArmPose([26, 44], [16, 54], { palmDeg: 80 });
const CROSSED_UNDER = createArmPose([-14, 50], [-52, 50], { palmDeg: 70 });
const CROSSED_OVER = createArmPose([-20, 62], [-66, 56], { palmDeg: 70 });

/** The standing heel swivels out between counts and in on each count. */
const HEEL_IN: Partial<FootPose> = { heelDeg: 12, turnoutDeg: 32 };
const HEEL_OUT: Partial<FootPose> = { heelDeg: 16, turnoutDeg: -8, kneeDeg: 10 };
const PASSING: Partial<FootPose> = { lift: 0.09, heelDeg: 36, turnoutDeg: -10, kneeDeg: 6 };

/** Step, forwards, step, touch back. `forwardFoot` is where the right foot goes on count 2. */
function createCharleston(forwardFoot: FootPlacement): Move {
    return setTransitionBeats(0.75, {
        beatCount: 4,
        keyframes: [
            { beat: -0.45, leftFoot: { ...PASSING, x: 0.24, z: -0.1 } },
            {
                beat: 0,
                leftFoot: { ...HEEL_IN, x: NARROW_X },
                torso: { ...DIP, x: 0.01, y: -0.04 },
            },
            {
                beat: 0.5,
                leftFoot: { ...HEEL_OUT, x: NARROW_X },
                rightFoot: { ...PASSING, x: -0.24 },
            },
            {
                beat: 1,
                leftFoot: { ...HEEL_IN, x: NARROW_X },
                rightFoot: forwardFoot,
                torso: {
                    x: 0.06,
                    y: -0.02,
                    z: 0.04,
                    leanDeg: -4,
                    hipYawDeg: 8,
                    chestYawDeg: -14,
                    chestRollDeg: -5,
                },
            },
            {
                beat: 1.55,
                leftFoot: { ...HEEL_OUT, x: NARROW_X },
                rightFoot: { ...PASSING, x: -0.24, z: 0.1 },
            },
            {
                beat: 2,
                leftFoot: { ...HEEL_IN, x: NARROW_X },
                rightFoot: { ...HEEL_IN, x: -NARROW_X },
                torso: { ...DIP, x: -0.01, y: -0.04 },
            },
            {
                beat: 2.55,
                leftFoot: { ...PASSING, x: 0.24, z: -0.18 },
                rightFoot: { ...HEEL_OUT, x: -NARROW_X },
            },
            {
                beat: 3,
                leftFoot: { x: 0.12, z: -0.46, heelDeg: 50 },
                rightFoot: { ...HEEL_IN, x: -NARROW_X },
                torso: {
                    x: -0.06,
                    y: -0.07,
                    z: -0.08,
                    leanDeg: 18,
                    chestYawDeg: 14,
                    chestRollDeg: 5,
                },
            },
        ],
    });
}

export const CHARLESTON_BASIC = createCharleston({ x: -0.06, z: 0.4, heelDeg: 30, turnoutDeg: 30 });

export const CHARLESTON_KICK = createCharleston({
    x: -0.46,
    z: 0.76,
    lift: 0.42,
    heelDeg: 5,
    turnoutDeg: 25,
});

/** The knees stay close while one heel flicks out to the side. */
export const HEEL_FLICKS = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { ...HEEL_IN, x: NARROW_X }, torso: DIP },
        {
            beat: 1,
            leftFoot: { ...HEEL_OUT, x: NARROW_X },
            rightFoot: { x: -0.44, z: -0.26, lift: 0.26, heelDeg: 60, turnoutDeg: -35 },
            torso: { x: 0.1, y: -0.02, hipRollDeg: -4, chestRollDeg: 10, headYawDeg: -16 },
        },
    ],
});

/** The knees open and close in a crouch, and the hands cross as they close. */
export const BEES_KNEES: Move = {
    beatCount: 2,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: NARROW_X, heelDeg: 16, turnoutDeg: 24, kneeDeg: 24 },
            rightFoot: { x: -NARROW_X, heelDeg: 16, turnoutDeg: 24, kneeDeg: 24 },
            torso: { y: -0.22, z: -0.16, leanDeg: 50 },
            ...poseBothArms(ON_OWN_KNEE),
        },
        {
            beat: 1,
            leftFoot: { x: NARROW_X, heelDeg: 10, turnoutDeg: -4 },
            rightFoot: { x: -NARROW_X, heelDeg: 10, turnoutDeg: -4 },
            torso: { y: -0.19, z: -0.17, leanDeg: 52 },
            leftArm: CROSSED_OVER,
            rightArm: CROSSED_UNDER,
        },
    ],
};

/** Each arm swings against the opposite leg. */
export const CHARLESTON_ARMS = alternateSides(
    createArmMove([LOW_OPEN, [BENT_WRIST_HIGH, BENT_WRIST_LOW]]),
);

export const FOREARM_SWAYS = alternateSides(createArmMove([[FOREARM_OUT, FOREARM_IN]]));

/** One hand reaches for the flicked heel while the other flies up. */
export const HEEL_REACHES = alternateSides(createArmMove([JAZZ_HAND, [HIGH_V, BENT_WRIST_LOW]]));
