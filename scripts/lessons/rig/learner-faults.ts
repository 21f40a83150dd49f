import { MathUtils, Vector2 } from 'three';

import { computeElevationDeg } from './arm-pose';
import type { ArmPose, BodyPose } from './body-pose';
import type { Side } from './skeleton';

/** Incommensurate, so that the drift does not repeat within a recording. */
const DRIFT_PERIODS_MS = [7300, 3100];
const DROPPED_ARM_AMPLITUDE = 0.18;
const DROPPED_ARM_FADE_MS = 400;
/** Amplitude scales only the elevation above this, which keeps a lowered arm out of the torso. */
const MIN_SCALED_ELEVATION_DEG = 30;

export interface DroppedArm {
    /** The learner's own side, after any mirroring. */
    side: Side;
    startMs: number;
    endMs: number;
}

/** Scripted deviations from a choreography. Times are those of the learner's video. */
export interface LearnerFaults {
    /** Positive when the learner is late. */
    delayMs?: number;
    /** Largest deviation of a slowly varying timing error that is added to `delayMs`. */
    timingDriftMs?: number;
    isMirrored?: boolean;
    /** Scale of arm elevation, knee bend and torso tilt; 1 is the choreography's own. */
    amplitude?: number;
    /** Intervals in which one arm barely rises. */
    droppedArms?: DroppedArm[];
    /** Time at which the learner stops dancing and walks towards the camera. */
    approachStartMs?: number;
}

/** Time in the choreography that the learner has reached at `timeMs`. */
export function computeChoreographyTimeMs(
    timeMs: number,
    { delayMs = 0, timingDriftMs = 0 }: LearnerFaults,
): number {
    const driftSum = DRIFT_PERIODS_MS.reduce(
        (sum, periodMs) => sum + Math.sin((2 * Math.PI * timeMs) / periodMs),
        0,
    );

    return timeMs - delayMs - (timingDriftMs * driftSum) / DRIFT_PERIODS_MS.length;
}

function computeDropWeight({ startMs, endMs }: DroppedArm, timeMs: number): number {
    return (
        MathUtils.smoothstep(timeMs, startMs - DROPPED_ARM_FADE_MS, startMs) -
        MathUtils.smoothstep(timeMs, endMs, endMs + DROPPED_ARM_FADE_MS)
    );
}

function computeArmAmplitude(
    side: Side,
    timeMs: number,
    { amplitude = 1, droppedArms = [] }: LearnerFaults,
): number {
    const dropWeights = droppedArms
        .filter((droppedArm) => droppedArm.side === side)
        .map((droppedArm) => computeDropWeight(droppedArm, timeMs));

    return MathUtils.lerp(amplitude, DROPPED_ARM_AMPLITUDE, Math.max(0, ...dropWeights));
}

/** Rotates the whole arm down about the shoulder, in the frontal plane. */
function scaleArmElevation(pose: ArmPose, amplitude: number): ArmPose {
    const scaledElevationDeg = Math.max(0, computeElevationDeg(pose) - MIN_SCALED_ELEVATION_DEG);
    const angleDeg = scaledElevationDeg * (amplitude - 1) * (1 - pose.hipWeight);
    const [upperArm, forearm, hand] = [
        new Vector2(pose.upperArmOutDeg, pose.upperArmUpDeg),
        new Vector2(pose.forearmOutDeg, pose.forearmUpDeg),
        new Vector2(pose.handOutDeg, pose.handUpDeg),
    ].map((swing) => swing.rotateAround({ x: 0, y: 0 }, MathUtils.degToRad(angleDeg)));

    return {
        ...pose,
        upperArmOutDeg: upperArm.x,
        upperArmUpDeg: upperArm.y,
        forearmOutDeg: forearm.x,
        forearmUpDeg: forearm.y,
        handOutDeg: hand.x,
        handUpDeg: hand.y,
    };
}

/** Applies `amplitude` and `droppedArms`. The feet are unchanged, so they stay planted. */
export function applyAmplitudeFaults(
    pose: BodyPose,
    timeMs: number,
    faults: LearnerFaults,
): BodyPose {
    const { torso, leftArm, rightArm } = pose;
    const { amplitude = 1 } = faults;

    return {
        ...pose,
        torso: {
            ...torso,
            y: torso.y * amplitude,
            hipRollDeg: torso.hipRollDeg * amplitude,
            chestRollDeg: torso.chestRollDeg * amplitude,
        },
        leftArm: scaleArmElevation(leftArm, computeArmAmplitude('left', timeMs, faults)),
        rightArm: scaleArmElevation(rightArm, computeArmAmplitude('right', timeMs, faults)),
    };
}
