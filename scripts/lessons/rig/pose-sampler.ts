import { createBodySampler } from './body-sampler';
import { appendCameraApproach } from './camera-approach';
import { type Choreography, convertMsToBeats } from './choreography';
import {
    applyAmplitudeFaults,
    computeChoreographyTimeMs,
    type LearnerFaults,
} from './learner-faults';
import { mirrorMove } from './move';
import type { BoneTransform, PoseSampler } from './skeleton';
import { solveBody } from './solve-body';
import { solvePonytail } from './solve-ponytail';
import { solveTorso } from './solve-torso';

const BLINK_INTERVAL_MS = 3370;
const BLINK_DURATION_MS = 110;

/** The sampler holds the first pose before 0 ms and the final pose after the last beat. */
export function createPoseSampler(
    choreography: Choreography,
    faults: LearnerFaults = {},
): PoseSampler {
    const { tempoBpm, bounceDepthM } = choreography;
    const computeBeat = (timeMs: number): number =>
        convertMsToBeats(computeChoreographyTimeMs(timeMs, faults), tempoBpm);

    let routine = faults.isMirrored ? mirrorMove(choreography.routine) : choreography.routine;

    if (faults.approachStartMs !== undefined) {
        routine = appendCameraApproach(routine, computeBeat(faults.approachStartMs), tempoBpm);
    }

    const sampleBody = createBodySampler({ routine, bounceDepthM });
    const sampleHead = (beat: number): BoneTransform => solveTorso(sampleBody(beat)).head;

    return (timeMs) => {
        const beat = computeBeat(timeMs);
        const pose = applyAmplitudeFaults(sampleBody(beat), timeMs, faults);

        return {
            bones: { ...solveBody(pose), ...solvePonytail(sampleHead, beat) },
            isBlinking: timeMs % BLINK_INTERVAL_MS > BLINK_INTERVAL_MS - BLINK_DURATION_MS,
        };
    };
}
