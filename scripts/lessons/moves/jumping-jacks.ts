import { createArmMove, poseBothArms } from './arm-move';
import { RELAXED, SIDE } from './arm-poses';
import { DIP, NARROW_X, ON_BALL } from './stances';
import { createArmPose } from '../rig/arm-pose';
import { alternateSides, concatMoves, type Move, type Posture } from '../rig/move';

const JACK_X = 0.38;
const LANDING: Posture = { y: -0.08, leanDeg: 5 };
const JACK_TOP = createArmPose([160, 8], [-172, 8], { palmDeg: 90 });

/** A jump that lands on beat 0 with each foot `footX` from the centre line. */
function createJump(footX: number): Move {
    return {
        beatCount: 1,
        keyframes: [
            { beat: -0.38, torso: { y: 0.09 } },
            {
                beat: 0,
                leftFoot: { x: footX, heelDeg: 8, turnoutDeg: 20 },
                rightFoot: { x: -footX, heelDeg: 8, turnoutDeg: 20 },
            },
            { beat: 0.1, torso: LANDING },
        ],
    };
}

export const JACK_JUMPS = concatMoves(createJump(JACK_X), createJump(NARROW_X));

/** The low-impact jack: one foot taps out while the other stays planted. */
export const STEP_JACKS = alternateSides({
    beatCount: 2,
    keyframes: [
        { beat: 0, leftFoot: { ...ON_BALL, x: 0.5 }, torso: { ...DIP, x: -0.02 } },
        { beat: 1, leftFoot: { x: NARROW_X }, torso: { y: -0.03 } },
    ],
});

export const HALF_JACK_ARMS = createArmMove([SIDE, RELAXED]);

export const FULL_JACK_ARMS: Move = {
    beatCount: 2,
    keyframes: [
        { beat: -0.5, ...poseBothArms(SIDE) },
        { beat: 0, ...poseBothArms(JACK_TOP) },
        { beat: 0.5, ...poseBothArms(SIDE) },
        { beat: 1, ...poseBothArms(RELAXED) },
    ],
};
