import { poseBothArms } from '../moves/arm-move';
import { ON_HIP } from '../moves/arm-poses';
import {
    HANDS_AT_CHEST,
    LOW_GLIDES,
    LUNGE_COUNT_IN,
    SIDE_LUNGE,
    SKATER_ARMS,
    SKATER_BOUNDS,
    SKATER_STEPS,
    WIDE_SKATER_ARMS,
} from '../moves/skaters';
import { ON_BALL } from '../moves/stances';
import { defineChoreography } from '../rig/choreography';
import { alternateSides } from '../rig/move';

export const SPEED_SKATERS_LESSON = defineChoreography({
    id: 'speed-skaters',
    title: 'Lunges and skaters',
    level: 'intermediate',
    genre: 'Agility',
    tempoBpm: 100,
    musicStyle: 'funk',
    bounceDepthM: 0,
    posterBeat: 37,
    countIn: LUNGE_COUNT_IN,
    phrases: [
        [alternateSides(SIDE_LUNGE)],
        [LOW_GLIDES, SKATER_ARMS],
        [SKATER_STEPS, HANDS_AT_CHEST],
        [SKATER_STEPS, SKATER_ARMS],
        [SKATER_BOUNDS, WIDE_SKATER_ARMS],
    ],
    finalPose: {
        leftFoot: { ...ON_BALL, x: 0.05, z: -0.25 },
        torso: { x: -0.22, z: -0.05 },
        ...poseBothArms(ON_HIP),
    },
});
