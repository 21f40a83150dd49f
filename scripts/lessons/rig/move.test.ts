import { RELAXED } from './arm-pose';
import { concatMoves, mirrorMove, type Move, setTransitionBeats } from './move';

const LEFT_STEP: Move = {
    beatCount: 2,
    keyframes: [
        {
            beat: 1,
            leftFoot: { x: 0.3 },
            leftArm: RELAXED,
            torso: { x: 0.2, hipRollDeg: 10, leanDeg: 5 },
        },
    ],
};

test('mirrorMove exchanges the left and right limbs', () => {
    expect(mirrorMove(LEFT_STEP).keyframes[0]).toMatchObject({
        leftFoot: undefined,
        leftArm: undefined,
        rightFoot: { x: -0.3 },
        rightArm: RELAXED,
    });
});

test('mirrorMove negates only the lateral channels of the torso', () => {
    expect(mirrorMove(LEFT_STEP).keyframes[0].torso).toMatchObject({
        x: -0.2,
        hipRollDeg: -10,
        leanDeg: 5,
    });
});

test('concatMoves starts each move at the end of the previous one', () => {
    expect(concatMoves(LEFT_STEP, LEFT_STEP)).toMatchObject({
        beatCount: 4,
        keyframes: [{ beat: 1 }, { beat: 3 }],
    });
});

test('setTransitionBeats keeps an explicit transitionBeats', () => {
    const move = setTransitionBeats(2, {
        beatCount: 4,
        keyframes: [{ beat: 0 }, { beat: 3, transitionBeats: 0.5 }],
    });

    expect(move.keyframes.map(({ transitionBeats }) => transitionBeats)).toEqual([2, 0.5]);
});
