import { poseBothArms } from './arm-move';
import { LOW_OPEN, RELAXED } from './arm-poses';
import { FEET_TOGETHER, OVER_LEFT, OVER_RIGHT } from './stances';
import type { KeyPose, Move } from '../rig/move';

/** Marks time and ends on the right foot, so that the left is free for count 1. */
export const SWAY_COUNT_IN: Move = {
    beatCount: 4,
    keyframes: [
        { beat: 0, ...FEET_TOGETHER, ...poseBothArms(RELAXED), torso: {} },
        { beat: 1, torso: { ...OVER_RIGHT, x: -0.03 } },
        { beat: 2, torso: { ...OVER_LEFT, x: 0.03 } },
        { beat: 3, ...poseBothArms(LOW_OPEN), torso: { ...OVER_RIGHT, x: -0.06 } },
    ],
};

/** One breath in and out, standing in `stance`. */
export function createBreathingCountIn(stance: KeyPose): Move {
    const { torso = {} } = stance;

    return {
        beatCount: 4,
        keyframes: [
            { beat: 0, ...poseBothArms(RELAXED), ...stance, torso },
            {
                beat: 1.5,
                transitionBeats: 1.5,
                torso: { ...torso, chestPitchDeg: -5, headPitchDeg: -4 },
            },
            { beat: 3, transitionBeats: 1.5, torso },
        ],
    };
}

export const STANDING_COUNT_IN = createBreathingCountIn(FEET_TOGETHER);
