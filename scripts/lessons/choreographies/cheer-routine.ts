import { ON_HIP, OVERHEAD } from '../moves/arm-poses';
import { DIAGONAL_REACHES } from '../moves/basic-arms';
import { KNEE_LIFT, MARCH, POWER_STANCE, V_STEP } from '../moves/basic-steps';
import { K_LUNGES, L_MOTIONS, LIBERTY_AND_KICK, STAR_JUMP, V_AND_T_MOTIONS } from '../moves/cheer';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { NARROW_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';

export const CHEER_ROUTINE_LESSON = defineChoreography({
    id: 'cheer-routine',
    title: 'Cheer routine',
    level: 'advanced',
    genre: 'Cheer',
    tempoBpm: 128,
    musicStyle: 'house',
    bounceDepthM: 0.014,
    posterBeat: 29.1,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [POWER_STANCE, V_AND_T_MOTIONS],
        [K_LUNGES],
        [V_STEP, L_MOTIONS],
        [LIBERTY_AND_KICK],
        [KNEE_LIFT, DIAGONAL_REACHES],
        [MARCH, V_AND_T_MOTIONS],
        [STAR_JUMP],
    ],
    finalPose: { ...NARROW_FINISH, leftArm: ON_HIP, rightArm: OVERHEAD },
});
