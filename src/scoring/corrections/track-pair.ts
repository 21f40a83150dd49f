import { type Angles, computeAngles } from '../angles';
import { createDifferenceReader } from '../differences';
import { type Directions, SEGMENT_NAMES } from '../directions';
import { SAMPLE_INTERVAL_MS } from '../pose-track';
import type { PreparedTrack } from '../prepare-track';
import { createRecord } from '../records';
import { runTask } from '../task';
import type { Comparison } from '../types';

export interface TrackPair {
    reference: PreparedTrack;
    mine: PreparedTrack;
    comparison: Comparison;
}

/**
 * Returns Mine minus the reference, with one value for each of `frameIndices`. With a `frameShift`,
 * the same frames of Mine are compared with the reference of that many frames earlier.
 */
export function computeWindowDifferences(
    { reference, mine, comparison }: TrackPair,
    frameIndices: number[],
    frameShift = 0,
): { directions: Directions; angles: Angles } {
    const pairing = {
        offsetMs: comparison.offsetMs + frameShift * SAMPLE_INTERVAL_MS,
        isMirrored: comparison.isMirrored,
    };
    const referenceIndices = new Float32Array(frameIndices).map((index) => index - frameShift);
    const directions = createRecord(SEGMENT_NAMES, (name) =>
        referenceIndices.map(
            createDifferenceReader(reference.directions, mine.directions, name, pairing),
        ),
    );

    return { directions, angles: runTask(computeAngles(directions)) };
}
