import { poseBothArms } from '../moves/arm-move';
import { HIGH_V } from '../moves/arm-poses';
import { ARM_SWINGS, HANDS_ON_HIPS, OPEN_AND_CLAP, OVERHEAD_WAVES } from '../moves/basic-arms';
import { STEP_TOUCH } from '../moves/basic-steps';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { WIDE_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';

export const STEP_TOUCH_LESSON = defineChoreography({
    id: 'step-touch',
    title: 'Step touch',
    level: 'beginner',
    genre: 'Pop',
    tempoBpm: 100,
    musicStyle: 'pop',
    bounceDepthM: 0.024,
    posterBeat: 29,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [STEP_TOUCH, HANDS_ON_HIPS],
        [STEP_TOUCH, OPEN_AND_CLAP],
        [STEP_TOUCH, ARM_SWINGS],
        [STEP_TOUCH, OVERHEAD_WAVES],
    ],
    finalPose: { ...WIDE_FINISH, ...poseBothArms(HIGH_V) },
});
