import { PART_ANGLE_NAMES } from '../angles';
import { SAMPLE_INTERVAL_MS } from '../pose-track';
import { PART_NAMES, type PartName } from '../types';
import { computeJointRotation, type TrackPair } from './track-pair';
import { getWindowFrameIndices, MIN_FRAME_COUNT } from './weak-moments';

/** Smallest first, so that it wins a tie. */
const FRAME_SHIFTS = [1, -1, 2, -2, 3, -3, 4, -4, 5, -5];

/** The fraction of the weak part's error that may remain after the shift. */
const MAX_PART_RESIDUAL_RATIO = 0.5;

/** The whole body must improve too: on its own, a rising arm that is too low also looks late. */
const MAX_BODY_RESIDUAL_RATIO = 0.8;

/** One limb can be late on its own, but only a near-exact fit shows it. */
const MAX_LONE_PART_RESIDUAL_RATIO = 0.15;

/** Returns the mean angle difference of `parts` at `frameShift`; NaN when too little is measured. */
function computeMeanError(
    pair: TrackPair,
    parts: readonly PartName[],
    frameIndices: number[],
    frameShift: number,
): number {
    let sum = 0;
    let count = 0;

    for (const angleName of parts.flatMap((part) => PART_ANGLE_NAMES[part])) {
        for (const frameIndex of frameIndices) {
            const rotationDeg = computeJointRotation(pair, angleName, frameIndex, frameShift);

            if (!Number.isNaN(rotationDeg)) {
                sum += Math.abs(rotationDeg);
                count++;
            }
        }
    }

    return count >= 2 * MIN_FRAME_COUNT ? sum / count : NaN;
}

/** Returns how far the user is behind the reference, or null when no shift explains the gap. */
export function findTimeShiftMs(
    pair: TrackPair,
    part: PartName,
    centreIndex: number,
): number | null {
    const frameIndices = getWindowFrameIndices(pair.series[part], centreIndex);
    const partErrorDeg = computeMeanError(pair, [part], frameIndices, 0);
    const bodyErrorDeg = computeMeanError(pair, PART_NAMES, frameIndices, 0);
    const [bestFit] = FRAME_SHIFTS.flatMap((frameShift) => {
        const partRatio = computeMeanError(pair, [part], frameIndices, frameShift) / partErrorDeg;

        if (Number.isNaN(partRatio) || partRatio > MAX_PART_RESIDUAL_RATIO) {
            return [];
        }

        const bodyRatio =
            computeMeanError(pair, PART_NAMES, frameIndices, frameShift) / bodyErrorDeg;
        const isExplained =
            bodyRatio <= MAX_BODY_RESIDUAL_RATIO || partRatio <= MAX_LONE_PART_RESIDUAL_RATIO;

        return isExplained ? { frameShift, residual: partRatio * bodyRatio } : [];
    }).sort((first, second) => first.residual - second.residual);

    return bestFit ? bestFit.frameShift * SAMPLE_INTERVAL_MS : null;
}
