import { createArmMove } from './arm-move';
import { ACROSS_LOW, HIGH_V, ON_HIP, PUMP_FRONT } from './arm-poses';
import { ON_LEFT, ON_RIGHT, WIDE_X } from './stances';
import { createArmPose, createContactPose } from '../rig/arm-pose';
import type { ArmPose } from '../rig/body-pose';
import { alternateSides, concatMoves, type Move, repeatMove } from '../rig/move';

const HALF_POINT = createArmPose([112, 12], [172, 16], { palmDeg: 70 });
const THUMB_OUT = createArmPose([62, 4], [150, 8], { hand: [135, 0], palmDeg: -30 });

function createRollPose(wristY: number, wristZ: number): ArmPose {
    return createContactPose({
        wrist: [0.07, wristY, wristZ],
        elbowDirection: [1, -0.5, 0.2],
        hand: [-90, 8],
        palmDeg: 40,
    });
}

const ROLL_TOP = createRollPose(1.31, 0.26);
const ROLL_FRONT = createRollPose(1.23, 0.32);
const ROLL_BOTTOM = createRollPose(1.15, 0.26);
const ROLL_BACK = createRollPose(1.23, 0.2);

/** The left hand points up to its own corner, then down across the body. */
export const DISCO_POINT: Move = {
    beatCount: 2,
    keyframes: [
        {
            beat: 0,
            leftFoot: { x: WIDE_X },
            torso: { ...ON_LEFT, x: 0.09, chestRollDeg: 2, headYawDeg: 20, headPitchDeg: -10 },
            leftArm: HIGH_V,
            rightArm: ON_HIP,
        },
        {
            beat: 1,
            rightFoot: { x: -WIDE_X },
            torso: {
                ...ON_RIGHT,
                x: -0.08,
                y: -0.08,
                leanDeg: 8,
                chestYawDeg: -16,
                headPitchDeg: 8,
            },
            leftArm: ACROSS_LOW,
        },
    ],
};

/** Three pumps to the high corner with the right arm, then one with both arms. */
export const SKY_POINTS = concatMoves(
    repeatMove(
        createArmMove([
            [ON_HIP, HALF_POINT],
            [ON_HIP, HIGH_V],
        ]),
        3,
    ),
    createArmMove([HALF_POINT, HIGH_V]),
);

/** The forearms circle each other once. */
const FOREARM_ROLL = alternateSides(
    createArmMove(
        [
            [ROLL_TOP, ROLL_BOTTOM],
            [ROLL_FRONT, ROLL_BACK],
        ],
        { beatsPerPose: 0.25 },
    ),
);

export const ROLL_AND_POINT = concatMoves(
    repeatMove(FOREARM_ROLL, 2),
    createArmMove([
        [ROLL_TOP, ROLL_BOTTOM],
        [HIGH_V, ON_HIP],
    ]),
);

export const HITCHHIKES = alternateSides(
    repeatMove(
        createArmMove([
            [PUMP_FRONT, ON_HIP],
            [THUMB_OUT, ON_HIP],
        ]),
        2,
    ),
);
