import { poseBothArms } from '../moves/arm-move';
import { ON_HIP } from '../moves/arm-poses';
import { SWAY_COUNT_IN } from '../moves/count-ins';
import {
    HANDS_AT_CHEST,
    SIDE_LUNGE,
    SKATER_ARMS,
    SKATER_BOUNDS,
    SKATER_STEPS,
    STEP_OUT_AND_LUNGE,
    WIDE_SKATER_ARMS,
} from '../moves/skaters';
import { defineChoreography } from '../rig/choreography';
import { alternateSides } from '../rig/move';

export const SPEED_SKATERS_LESSON = defineChoreography({
    id: 'speed-skaters',
    title: 'Lunges and skaters',
    level: 'intermediate',
    genre: 'Agility',
    tempoBpm: 100,
    musicStyle: 'funk',
    bounceDepth: 0,
    posterBeat: 37,
    countIn: SWAY_COUNT_IN,
    phrases: [
        [STEP_OUT_AND_LUNGE],
        [alternateSides(SIDE_LUNGE)],
        [SKATER_STEPS, HANDS_AT_CHEST],
        [SKATER_STEPS, SKATER_ARMS],
        [SKATER_BOUNDS, WIDE_SKATER_ARMS],
    ],
    finalPose: {
        leftFoot: { x: 0.2, z: -0.2 },
        torso: { x: -0.1, z: -0.08 },
        ...poseBothArms(ON_HIP),
    },
});
