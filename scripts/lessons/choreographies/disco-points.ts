import { HIGH_V, ON_HIP } from '../moves/arm-poses';
import { SIDE_TAP, STEP_TOUCH } from '../moves/basic-steps';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { DISCO_POINT, HITCHHIKES, ROLL_AND_POINT, SKY_POINTS } from '../moves/disco';
import { WIDE_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';
import { alternateSides, mirrorMove, repeatMove } from '../rig/move';

export const DISCO_POINTS_LESSON = defineChoreography({
    id: 'disco-points',
    title: 'Disco points',
    level: 'beginner',
    genre: 'Disco',
    tempoBpm: 112,
    musicStyle: 'disco',
    bounceDepthM: 0.024,
    posterBeat: 6.1,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [DISCO_POINT],
        [mirrorMove(DISCO_POINT)],
        [SIDE_TAP, SKY_POINTS],
        [STEP_TOUCH, ROLL_AND_POINT],
        [SIDE_TAP, HITCHHIKES],
        [alternateSides(repeatMove(DISCO_POINT, 2))],
    ],
    finalPose: { ...WIDE_FINISH, leftArm: HIGH_V, rightArm: ON_HIP },
});
