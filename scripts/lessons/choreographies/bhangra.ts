import { poseBothArms } from '../moves/arm-move';
import { HIGH_V } from '../moves/arm-poses';
import { HEEL_DIGS } from '../moves/basic-steps';
import {
    DHAMAAL,
    DIAGONAL_KICKS,
    HAND_AT_EAR_PUMPS,
    LOW_AND_HIGH_CLAPS,
    RAISED_PUMPS,
    SQUAT_AND_RISE,
    SWEEP_AND_REACH,
    SIDE_PUMPS,
} from '../moves/bhangra';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { TWO_STEP } from '../moves/hip-hop';
import { HEEL_DIG, NARROW_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';

export const BHANGRA_LESSON = defineChoreography({
    id: 'bhangra',
    title: 'Bhangra',
    level: 'advanced',
    genre: 'Bhangra',
    tempoBpm: 120,
    musicStyle: 'hipHop',
    bounceDepthM: 0.034,
    posterBeat: 13.2,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [HEEL_DIGS, SIDE_PUMPS],
        [DHAMAAL, RAISED_PUMPS],
        [DIAGONAL_KICKS, SWEEP_AND_REACH],
        [TWO_STEP, HAND_AT_EAR_PUMPS],
        [SQUAT_AND_RISE, LOW_AND_HIGH_CLAPS],
        [DIAGONAL_KICKS, SIDE_PUMPS],
        [DHAMAAL, HAND_AT_EAR_PUMPS],
    ],
    finalPose: { ...NARROW_FINISH, leftFoot: { ...HEEL_DIG, x: 0.36 }, ...poseBothArms(HIGH_V) },
});
