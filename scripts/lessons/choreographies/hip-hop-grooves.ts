import { BESIDE_HEAD, LOW_V } from '../moves/arm-poses';
import { HIP_SWAY } from '../moves/basic-steps';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import {
    BOUNCE_AND_ROCK,
    CABBAGE_PATCH,
    ELBOW_PULLS,
    OPEN_AND_DROP,
    RAISE_THE_ROOF,
    ROCKING_ARMS,
    TWO_STEP,
} from '../moves/hip-hop';
import { WIDE_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';

export const HIP_HOP_GROOVES_LESSON = defineChoreography({
    id: 'hip-hop-grooves',
    title: 'Hip-hop grooves',
    level: 'beginner',
    genre: 'Hip-hop',
    tempoBpm: 92,
    musicStyle: 'hipHop',
    bounceDepthM: 0.03,
    posterBeat: 37,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [BOUNCE_AND_ROCK, ROCKING_ARMS],
        [TWO_STEP, ELBOW_PULLS],
        [HIP_SWAY, CABBAGE_PATCH],
        [TWO_STEP, OPEN_AND_DROP],
        [BOUNCE_AND_ROCK, RAISE_THE_ROOF],
    ],
    finalPose: { ...WIDE_FINISH, leftArm: LOW_V, rightArm: BESIDE_HEAD },
});
