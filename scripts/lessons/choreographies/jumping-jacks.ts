import { poseBothArms } from '../moves/arm-move';
import { ON_HIP } from '../moves/arm-poses';
import { HANDS_ON_HIPS } from '../moves/basic-arms';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { FULL_JACK_ARMS, HALF_JACK_ARMS, JACK_JUMPS, STEP_JACKS } from '../moves/jumping-jacks';
import { FEET_TOGETHER } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';

export const JUMPING_JACKS_LESSON = defineChoreography({
    id: 'jumping-jacks',
    title: 'Jumping jacks',
    level: 'beginner',
    genre: 'Cardio',
    tempoBpm: 116,
    musicStyle: 'house',
    bounceDepthM: 0.008,
    posterBeat: 38.05,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [STEP_JACKS, HALF_JACK_ARMS],
        [STEP_JACKS, FULL_JACK_ARMS],
        [JACK_JUMPS, HANDS_ON_HIPS],
        [JACK_JUMPS, HALF_JACK_ARMS],
        [JACK_JUMPS, FULL_JACK_ARMS],
    ],
    finalPose: { ...FEET_TOGETHER, torso: {}, ...poseBothArms(ON_HIP) },
});
