import { HIGH_V, JAZZ_HAND } from '../moves/arm-poses';
import { HANDS_ON_HIPS, OVERHEAD_WAVES } from '../moves/basic-arms';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import {
    DIAGONAL_LINES,
    JAZZ_SQUARE,
    JAZZ_SQUARE_ARMS,
    KICK_ARMS,
    KICK_BALL_CHANGE,
    STEP_AND_POINT,
    SUNBURST,
} from '../moves/jazz';
import { NARROW_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';
import { alternateSides } from '../rig/move';

export const JAZZ_SQUARE_LESSON = defineChoreography({
    id: 'jazz-square',
    title: 'Jazz square and kicks',
    level: 'intermediate',
    genre: 'Jazz',
    tempoBpm: 116,
    musicStyle: 'swing',
    bounceDepthM: 0.014,
    posterBeat: 21.1,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [JAZZ_SQUARE, HANDS_ON_HIPS],
        [JAZZ_SQUARE, JAZZ_SQUARE_ARMS],
        [STEP_AND_POINT, DIAGONAL_LINES],
        [JAZZ_SQUARE, SUNBURST],
        [alternateSides(KICK_BALL_CHANGE), KICK_ARMS],
        [STEP_AND_POINT, OVERHEAD_WAVES],
    ],
    finalPose: { ...NARROW_FINISH, leftArm: JAZZ_HAND, rightArm: HIGH_V },
});
