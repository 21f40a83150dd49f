import { createDifferenceReader, type FramePairing } from '../differences';
import { type Directions, SEGMENT_NAMES } from '../directions';
import { computeMean } from '../math';
import { SAMPLE_INTERVAL_MS } from '../pose-track';
import type { Task } from '../task';
import { getFrameOverlap, sampleFrames } from './sampling';

const MAX_SAMPLE_COUNT = 60;
const REFINEMENT_STEPS_MS = [100, 50, 20, 10];
/** A step must reduce the difference to this ratio; a smaller gain is detector noise. */
const MAX_DIFFERENCE_RATIO = 0.98;

function sampleOverlap(reference: Directions, mine: Directions, offsetMs: number): number[] {
    const lag = Math.round(offsetMs / SAMPLE_INTERVAL_MS);

    return sampleFrames(
        getFrameOverlap(reference.spine.length, mine.spine.length, lag),
        MAX_SAMPLE_COUNT,
    );
}

/** Returns the mean absolute difference of the segment directions; NaN when none is in both videos. */
export function computePoseDifferenceDeg(
    reference: Directions,
    mine: Directions,
    pairing: FramePairing,
    frameIndices = sampleOverlap(reference, mine, pairing.offsetMs),
): number {
    const segmentDifferences = SEGMENT_NAMES.map((name) =>
        computeMean(
            frameIndices.map(createDifferenceReader(reference, mine, name, pairing)).map(Math.abs),
        ),
    );

    return computeMean(segmentDifferences);
}

/**
 * Moves `offsetMs` to the nearby minimum of the pose difference. Unlike the correlation's peak,
 * that minimum stays with the majority of the frames when a few of them are late.
 */
export function* refineOffsetMs(
    reference: Directions,
    mine: Directions,
    pairing: FramePairing,
): Task<number> {
    const frameIndices = sampleOverlap(reference, mine, pairing.offsetMs);
    let bestOffsetMs = pairing.offsetMs;
    let bestDifferenceDeg = computePoseDifferenceDeg(reference, mine, pairing, frameIndices);

    for (const stepMs of REFINEMENT_STEPS_MS) {
        yield;
        for (const offsetMs of [bestOffsetMs - stepMs, bestOffsetMs + stepMs]) {
            const differenceDeg = computePoseDifferenceDeg(
                reference,
                mine,
                { ...pairing, offsetMs },
                frameIndices,
            );

            if (differenceDeg < MAX_DIFFERENCE_RATIO * bestDifferenceDeg) {
                bestOffsetMs = offsetMs;
                bestDifferenceDeg = differenceDeg;
            }
        }
    }

    return bestOffsetMs;
}
