import { poseBothArms } from '../moves/arm-move';
import { HIGH_V } from '../moves/arm-poses';
import {
    SIDE_ANGLE_AND_STAR,
    STAR_AND_GODDESS,
    STRADDLE_COUNT_IN,
    WARRIOR_AND_REVERSE,
} from '../moves/yoga';
import { defineChoreography } from '../rig/choreography';
import { mirrorMove } from '../rig/move';

export const WARRIOR_FLOW_LESSON = defineChoreography({
    id: 'warrior-flow',
    title: 'Warrior flow',
    level: 'intermediate',
    genre: 'Yoga',
    tempoBpm: 75,
    musicStyle: 'ambient',
    bounceDepthM: 0,
    posterBeat: 15,
    countIn: STRADDLE_COUNT_IN,
    phrases: [
        [STAR_AND_GODDESS],
        [WARRIOR_AND_REVERSE],
        [SIDE_ANGLE_AND_STAR],
        [mirrorMove(WARRIOR_AND_REVERSE)],
        [mirrorMove(SIDE_ANGLE_AND_STAR)],
    ],
    finalPose: poseBothArms(HIGH_V),
});
