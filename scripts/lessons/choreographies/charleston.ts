import { poseBothArms } from '../moves/arm-move';
import { JAZZ_HAND } from '../moves/arm-poses';
import {
    BEES_KNEES,
    CHARLESTON_ARMS,
    CHARLESTON_BASIC,
    CHARLESTON_KICK,
    HEEL_FLICKS,
    HEEL_REACHES,
    FOREARM_SWAYS,
} from '../moves/charleston';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { NARROW_FINISH, NARROW_X } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';

export const CHARLESTON_LESSON = defineChoreography({
    id: 'charleston',
    title: 'Charleston',
    level: 'intermediate',
    genre: 'Swing',
    tempoBpm: 120,
    musicStyle: 'swing',
    bounceDepthM: 0.024,
    posterBeat: 21.05,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [CHARLESTON_BASIC, CHARLESTON_ARMS],
        [CHARLESTON_BASIC, FOREARM_SWAYS],
        [HEEL_FLICKS, HEEL_REACHES],
        [CHARLESTON_KICK, CHARLESTON_ARMS],
        [BEES_KNEES],
        [HEEL_FLICKS, FOREARM_SWAYS],
    ],
    finalPose: { ...NARROW_FINISH, rightFoot: { x: -NARROW_X }, ...poseBothArms(JAZZ_HAND) },
});
