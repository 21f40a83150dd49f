import { type Angles, PART_ANGLE_NAMES } from '../angles';
import { SAMPLE_INTERVAL_MS } from '../pose-track';
import { PART_NAMES, type PartName } from '../types';
import { computeWindowDifferences, type TrackPair } from './track-pair';
import { getWindowFrameIndices, MIN_FRAME_COUNT } from './weak-moments';

/** Smallest first, so that it wins a tie. */
const FRAME_SHIFTS = [1, -1, 2, -2, 3, -3, 4, -4, 5, -5];

/** The fraction of the weak part's error that may remain after the shift. */
const MAX_PART_RESIDUAL_RATIO = 0.6;

/** The whole body must improve too: on its own, a rising arm that is too low also looks late. */
const MAX_BODY_RESIDUAL_RATIO = 0.7;

/** One limb can be late on its own, but only a near-exact fit shows it. */
const MAX_LONE_PART_RESIDUAL_RATIO = 0.15;

/** The best of FRAME_SHIFTS removes up to this much of a part's error from detector jitter alone. */
const MAX_CHANCE_GAIN_DEG = 5;

/** Returns the mean absolute angle difference of `parts`; NaN when too little is measured. */
function computeMeanError(differences: Angles, parts: readonly PartName[]): number {
    let sumDeg = 0;
    let valueCount = 0;

    for (const angleName of parts.flatMap((part) => PART_ANGLE_NAMES[part])) {
        for (const differenceDeg of differences[angleName]) {
            if (!Number.isNaN(differenceDeg)) {
                sumDeg += Math.abs(differenceDeg);
                valueCount++;
            }
        }
    }

    return valueCount >= 2 * MIN_FRAME_COUNT ? sumDeg / valueCount : NaN;
}

/** Returns how far the user is behind the reference, or null when no shift explains the gap. */
export function findTimeShiftMs(
    pair: TrackPair,
    part: PartName,
    centerIndex: number,
): number | null {
    const frameIndices = getWindowFrameIndices(pair.comparison.series[part], centerIndex);
    const differences = computeWindowDifferences(pair, frameIndices).angles;
    const partErrorDeg = computeMeanError(differences, [part]);
    const bodyErrorDeg = computeMeanError(differences, PART_NAMES);
    let lowestResidual = Infinity;
    let shiftMs = null;

    for (const frameShift of FRAME_SHIFTS) {
        const { angles } = computeWindowDifferences(pair, frameIndices, frameShift);
        const residualDeg = computeMeanError(angles, [part]);
        const partRatio = residualDeg / partErrorDeg;
        const gainDeg = partErrorDeg - residualDeg;

        if (partRatio <= MAX_PART_RESIDUAL_RATIO && gainDeg > MAX_CHANCE_GAIN_DEG) {
            const bodyRatio = computeMeanError(angles, PART_NAMES) / bodyErrorDeg;
            const isExplained =
                bodyRatio <= MAX_BODY_RESIDUAL_RATIO || partRatio <= MAX_LONE_PART_RESIDUAL_RATIO;

            if (isExplained && partRatio * bodyRatio < lowestResidual) {
                lowestResidual = partRatio * bodyRatio;
                shiftMs = frameShift * SAMPLE_INTERVAL_MS;
            }
        }
    }

    return shiftMs;
}
