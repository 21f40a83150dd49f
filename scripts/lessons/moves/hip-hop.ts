import { createArmMove } from './arm-move';
import { FOREARM_UP, PUMP_FRONT, RELAXED } from './arm-poses';
import { TOE_TOUCH, WIDE_X } from './stances';
import { createArmPose } from '../rig/arm-pose';
import { alternateSides } from '../rig/move';

const LOOSE_GUARD = createArmPose([30, 10], [-120, 42], { palmDeg: 20 });
const ELBOW_OUT = createArmPose([62, -4], [-30, 34], { palmDeg: 50 });
const PRESS_LOW = createArmPose([74, 14], [172, 10], { hand: [112, -10], palmDeg: -60 });
const PRESS_HIGH = createArmPose([138, 10], [170, 8], { hand: [108, -10], palmDeg: -60 });
const CIRCLE_OUT = createArmPose([62, 18], [10, 62], { palmDeg: 70 });
const CIRCLE_FRONT = createArmPose([20, 48], [-60, 58], { palmDeg: 80 });
const CIRCLE_ACROSS = createArmPose([8, 40], [-82, 34], { palmDeg: 80 });
const CIRCLE_BACK = createArmPose([54, -12], [-84, 52], { palmDeg: 80 });

/** The knees drop on every count while the shoulders rock twice to each side. */
export const BOUNCE_AND_ROCK = alternateSides({
    beatCount: 2,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: WIDE_X, kneeDeg: 12 },
            torso: { x: 0.06, y: -0.11, leanDeg: 12, chestRollDeg: -7 },
        },
        { beat: 0.5, torso: { x: 0.11, y: -0.04, leanDeg: 5, chestRollDeg: -6 } },
        {
            beat: 1,
            rightFoot: { x: -WIDE_X, kneeDeg: 12 },
            torso: { x: 0.09, y: -0.12, leanDeg: 12, chestRollDeg: -15, chestYawDeg: 14 },
        },
        { beat: 1.5, torso: { y: -0.03, leanDeg: 4 } },
    ],
});

export const ROCKING_ARMS = alternateSides(createArmMove([LOOSE_GUARD, [PUMP_FRONT, ELBOW_OUT]]));

/** A low step touch in which the shoulders lead. */
export const TWO_STEP = alternateSides({
    beatCount: 2,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: WIDE_X, kneeDeg: 14 },
            torso: { x: 0.03, y: -0.14, z: -0.04, leanDeg: 16, chestRollDeg: -8, chestYawDeg: 12 },
        },
        { beat: 0.55, torso: { x: 0.15, y: -0.02, leanDeg: 4, chestRollDeg: -8 } },
        {
            beat: 1,
            rightFoot: { ...TOE_TOUCH, x: 0.02, kneeDeg: 6 },
            torso: { x: 0.19, y: -0.06, leanDeg: 10, chestRollDeg: 6, chestYawDeg: -10 },
        },
        { beat: 1.5, torso: { x: 0.13, y: -0.02, leanDeg: 6, chestRollDeg: 8 } },
    ],
});

export const ELBOW_PULLS = createArmMove([ELBOW_OUT, LOOSE_GUARD]);

/** The arms open on the step, then drive down as the feet close. */
export const OPEN_AND_DROP = createArmMove([FOREARM_UP, RELAXED]);

/** Both hands stir a horizontal circle in front of the chest. */
export const CABBAGE_PATCH = createArmMove(
    [[CIRCLE_ACROSS, CIRCLE_OUT], CIRCLE_FRONT, [CIRCLE_OUT, CIRCLE_ACROSS], CIRCLE_BACK],
    { beatsPerPose: 0.5 },
);

export const RAISE_THE_ROOF = createArmMove([PRESS_LOW, PRESS_HIGH]);
