import { BESIDE_HEAD, ON_HIP } from '../moves/arm-poses';
import {
    CIRCLE_TO_OVERHEAD_CLAP,
    CLAP_ON_FOUR,
    ELBOW_LIFTS_AND_CLAP,
    HANDS_ON_HIPS,
    OPEN_AND_CLAP,
} from '../moves/basic-arms';
import { DOUBLE_SIDE_STEP, GRAPEVINE, HEEL_DIGS, HIP_SWAY, SIDE_CLOSE } from '../moves/basic-steps';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { WIDE_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';
import { concatMoves } from '../rig/move';

export const GRAPEVINE_LESSON = defineChoreography({
    id: 'grapevine',
    title: 'Grapevine',
    level: 'beginner',
    genre: 'Line dance',
    tempoBpm: 108,
    musicStyle: 'pop',
    bounceDepthM: 0.02,
    posterBeat: 21,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [DOUBLE_SIDE_STEP, HANDS_ON_HIPS],
        [GRAPEVINE, HANDS_ON_HIPS],
        [GRAPEVINE, CLAP_ON_FOUR],
        [DOUBLE_SIDE_STEP, ELBOW_LIFTS_AND_CLAP],
        [GRAPEVINE, CIRCLE_TO_OVERHEAD_CLAP],
        [concatMoves(SIDE_CLOSE, HEEL_DIGS, HIP_SWAY), OPEN_AND_CLAP],
    ],
    finalPose: { ...WIDE_FINISH, leftArm: BESIDE_HEAD, rightArm: ON_HIP },
});
