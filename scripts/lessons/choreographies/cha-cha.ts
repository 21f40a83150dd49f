import { HIGH_CURVE, SIDE } from '../moves/arm-poses';
import { HANDS_ON_HIPS } from '../moves/basic-arms';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import {
    CHA_CHA_ARMS,
    CHA_CHA_BASIC,
    HAIR_COMBS,
    HAND_TO_HAND,
    HAND_TO_HAND_ARMS,
    NEW_YORKER,
    NEW_YORKER_ARMS,
} from '../moves/latin';
import { NARROW_FINISH } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';
import { mirrorMove } from '../rig/move';

export const CHA_CHA_LESSON = defineChoreography({
    id: 'cha-cha',
    title: 'Cha-cha and New Yorkers',
    level: 'intermediate',
    genre: 'Cha-cha',
    tempoBpm: 116,
    musicStyle: 'latin',
    bounceDepthM: 0.006,
    posterBeat: 21.1,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [CHA_CHA_BASIC, HANDS_ON_HIPS],
        [CHA_CHA_BASIC, CHA_CHA_ARMS],
        [NEW_YORKER, NEW_YORKER_ARMS],
        [HAND_TO_HAND, HAND_TO_HAND_ARMS],
        [CHA_CHA_BASIC, mirrorMove(HAIR_COMBS)],
        [NEW_YORKER, NEW_YORKER_ARMS],
    ],
    finalPose: { ...NARROW_FINISH, transitionBeats: 0.75, leftArm: SIDE, rightArm: HIGH_CURVE },
});
