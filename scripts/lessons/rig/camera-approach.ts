import { createArmPose, RELAXED } from './arm-pose';
import { convertMsToBeats, FINAL_POSE_BEATS } from './choreography';
import { type Keyframe, mirrorKeyframe, type Move } from './move';

const STEP_COUNT = 7;
const STEP_DURATION_MS = 540;
const STEP_LENGTH_M = 0.52;
/** Above 1, the trailing heel rises before the leading foot lands. */
const TRANSITION_STEP_RATIO = 1.3;
const FOOT_X = 0.1;
const SWUNG_FORWARDS = createArmPose([14, 16], [8, 38]);
const SWUNG_BACK = createArmPose([14, -16], [12, 0]);

/** A step of the left foot that lands at `z`, with the pelvis between the feet. */
function createLeftStep(beat: number, z: number): Keyframe {
    return {
        beat,
        leftFoot: { x: FOOT_X, z },
        torso: { x: 0.015, y: -0.02, z: z - STEP_LENGTH_M * 0.45, leanDeg: 3, hipYawDeg: -5 },
        leftArm: SWUNG_BACK,
        rightArm: SWUNG_FORWARDS,
    };
}

/** Replaces the part of `routine` after `startBeat` with a walk towards the camera. */
export function appendCameraApproach(routine: Move, startBeat: number, tempoBpm: number): Move {
    const stepBeats = convertMsToBeats(STEP_DURATION_MS, tempoBpm);
    const steps = Array.from({ length: STEP_COUNT }, (_, stepIndex) => {
        const step = createLeftStep(
            startBeat + (stepIndex + 1) * stepBeats,
            (stepIndex + 1) * STEP_LENGTH_M,
        );

        return stepIndex % 2 === 0 ? step : mirrorKeyframe(step);
    });
    const closingStep = {
        beat: startBeat + (STEP_COUNT + 1) * stepBeats,
        rightFoot: { x: -FOOT_X, z: STEP_COUNT * STEP_LENGTH_M },
        torso: { z: STEP_COUNT * STEP_LENGTH_M },
        leftArm: RELAXED,
        rightArm: RELAXED,
    };

    return {
        // The bounce fades out `FINAL_POSE_BEATS` before `beatCount`, which is as the walk starts.
        beatCount: Math.min(routine.beatCount, startBeat + FINAL_POSE_BEATS),
        keyframes: [
            ...routine.keyframes.filter(({ beat }) => beat <= startBeat),
            ...[...steps, closingStep].map((step) => ({
                ...step,
                transitionBeats: stepBeats * TRANSITION_STEP_RATIO,
            })),
        ],
    };
}
