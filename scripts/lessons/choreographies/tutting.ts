import { HEEL_DIGS, POWER_STANCE, SIDE_TAP } from '../moves/basic-steps';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import { NARROW_FINISH } from '../moves/stances';
import {
    ANGLE_CANON,
    ARM_WAVE,
    BOXES,
    CHEST_WAVE,
    HIEROGLYPHS,
    KING_TUT,
    LEVEL_CHANGES,
    UP_IN,
    UP_OUT,
} from '../moves/tutting';
import { defineChoreography } from '../rig/choreography';
import { alternateSides } from '../rig/move';

export const TUTTING_LESSON = defineChoreography({
    id: 'tutting',
    title: 'Tutting angles',
    level: 'advanced',
    genre: 'Tutting',
    tempoBpm: 108,
    musicStyle: 'funk',
    bounceDepthM: 0.008,
    posterBeat: 12.2,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [POWER_STANCE, KING_TUT],
        [LEVEL_CHANGES, HIEROGLYPHS],
        [SIDE_TAP, BOXES],
        [alternateSides(CHEST_WAVE), alternateSides(ARM_WAVE)],
        [LEVEL_CHANGES, ANGLE_CANON],
        [HEEL_DIGS, HIEROGLYPHS],
    ],
    finalPose: { ...NARROW_FINISH, leftArm: UP_OUT, rightArm: UP_IN },
});
