import { poseBothArms } from '../moves/arm-move';
import { FOREARM_UP } from '../moves/arm-poses';
import { STANDING_COUNT_IN } from '../moves/count-ins';
import { BODYWEIGHT_SQUAT, OVERHEAD_SQUAT, PRISONER_SQUAT, SQUAT_SET_UP } from '../moves/squats';
import { defineChoreography } from '../rig/choreography';

export const SQUAT_FORM_LESSON = defineChoreography({
    id: 'squat-form',
    title: 'Squat form',
    level: 'beginner',
    genre: 'Strength',
    tempoBpm: 88,
    musicStyle: 'funk',
    bounceDepthM: 0,
    posterBeat: 14,
    countIn: STANDING_COUNT_IN,
    phrases: [[SQUAT_SET_UP], [BODYWEIGHT_SQUAT], [PRISONER_SQUAT], [OVERHEAD_SQUAT]],
    finalPose: poseBothArms(FOREARM_UP),
});
