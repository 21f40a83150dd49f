import { poseBothArms } from '../moves/arm-move';
import { HIGH_V } from '../moves/arm-poses';
import {
    ARM_PUMPS,
    BICEPS_CURLS,
    HANDS_ON_HIPS,
    PULL_DOWNS,
    V_REACHES,
    V_REACHES_AND_CLAP,
} from '../moves/basic-arms';
import { HEEL_DIGS, KNEE_LIFT, MARCH, V_STEP } from '../moves/basic-steps';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { NARROW_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';

export const V_STEP_LESSON = defineChoreography({
    id: 'v-step',
    title: 'March and V-step',
    level: 'beginner',
    genre: 'Aerobics',
    tempoBpm: 116,
    musicStyle: 'house',
    bounceDepthM: 0.02,
    posterBeat: 21.1,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [MARCH, ARM_PUMPS],
        [V_STEP, HANDS_ON_HIPS],
        [V_STEP, V_REACHES],
        [HEEL_DIGS, BICEPS_CURLS],
        [KNEE_LIFT, PULL_DOWNS],
        [V_STEP, V_REACHES_AND_CLAP],
    ],
    finalPose: { ...NARROW_FINISH, ...poseBothArms(HIGH_V) },
});
