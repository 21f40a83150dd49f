import { ON_HIP, OVERHEAD } from '../moves/arm-poses';
import { HANDS_ON_HIPS } from '../moves/basic-arms';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import {
    CUMBIA,
    HAIR_COMBS,
    OPENING_ARMS,
    SALSA_ARMS,
    SALSA_BASIC,
    SALSA_SIDE_BASIC,
} from '../moves/latin';
import { NARROW_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';

export const SALSA_BASIC_LESSON = defineChoreography({
    id: 'salsa-basic',
    title: 'Salsa basic',
    level: 'intermediate',
    genre: 'Salsa',
    tempoBpm: 148,
    musicStyle: 'latin',
    bounceDepthM: 0.006,
    posterBeat: 53.3,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [SALSA_BASIC, HANDS_ON_HIPS],
        [SALSA_BASIC, SALSA_ARMS],
        [SALSA_SIDE_BASIC, SALSA_ARMS],
        [SALSA_SIDE_BASIC, OPENING_ARMS],
        [CUMBIA, SALSA_ARMS],
        [CUMBIA, OPENING_ARMS],
        [SALSA_SIDE_BASIC, HAIR_COMBS],
        [SALSA_BASIC, OPENING_ARMS],
    ],
    finalPose: { ...NARROW_FINISH, leftArm: ON_HIP, rightArm: OVERHEAD },
});
