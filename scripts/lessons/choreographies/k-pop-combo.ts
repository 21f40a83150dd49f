import { poseBothArms } from '../moves/arm-move';
import { KNEE_LIFT } from '../moves/basic-steps';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { TWO_STEP } from '../moves/hip-hop';
import { DIAGONAL_LINES } from '../moves/jazz';
import {
    ARROW_AND_HIP_POPS,
    CROSS_AND_SLASH,
    FLOWER_AND_HEART,
    HEART,
    KNEE_TWISTS_AND_ROLL,
    SHOULDER_TILTS,
    SYNCOPATED_PUNCHES,
} from '../moves/k-pop';
import { WIDE_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';
import { alternateSides, concatMoves } from '../rig/move';

export const K_POP_COMBO_LESSON = defineChoreography({
    id: 'k-pop-combo',
    title: 'K-pop combination',
    level: 'advanced',
    genre: 'K-pop',
    tempoBpm: 122,
    musicStyle: 'pop',
    bounceDepthM: 0.018,
    posterBeat: 33.1,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [alternateSides(CROSS_AND_SLASH)],
        [alternateSides(ARROW_AND_HIP_POPS)],
        [alternateSides(KNEE_TWISTS_AND_ROLL)],
        [SHOULDER_TILTS, FLOWER_AND_HEART],
        [TWO_STEP, SYNCOPATED_PUNCHES],
        [KNEE_LIFT, DIAGONAL_LINES],
        [concatMoves(CROSS_AND_SLASH, KNEE_TWISTS_AND_ROLL)],
    ],
    finalPose: { ...WIDE_FINISH, ...poseBothArms(HEART) },
});
