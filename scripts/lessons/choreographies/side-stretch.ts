import { poseBothArms } from '../moves/arm-move';
import { LOW_OPEN } from '../moves/arm-poses';
import { STANDING_COUNT_IN } from '../moves/count-ins';
import { CHEST_OPENER, FULL_REACH, LUNGE_AND_REACH, SIDE_BEND } from '../moves/stretches';
import { defineChoreography } from '../rig/choreography';
import { mirrorMove } from '../rig/move';

export const SIDE_STRETCH_LESSON = defineChoreography({
    id: 'side-stretch',
    title: 'Standing side stretch',
    level: 'beginner',
    genre: 'Stretch',
    tempoBpm: 80,
    musicStyle: 'ambient',
    bounceDepthM: 0,
    posterBeat: 17,
    countIn: STANDING_COUNT_IN,
    phrases: [
        [FULL_REACH],
        [SIDE_BEND],
        [mirrorMove(SIDE_BEND)],
        [LUNGE_AND_REACH],
        [CHEST_OPENER],
    ],
    finalPose: { transitionBeats: 2, torso: {}, ...poseBothArms(LOW_OPEN) },
});
