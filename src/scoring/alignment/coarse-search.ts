import { listFrameIndices } from '../frame-range';
import { clamp, createRangeSum } from '../math';
import { SAMPLE_FPS } from '../pose-track';
import type { Task } from '../task';
import { crossCorrelate } from './cross-correlation';
import { MIN_ENERGY, type Motion } from './motion';

/** Each such length of the shorter video adds a frame to the bins; long videos have evidence to spare. */
const FRAME_COUNT_PER_BIN_FRAME = 40 * SAMPLE_FPS;
const MAX_BIN_SIZE = 3;

/** Pairs reference frame `index` with Mine's frame `index + lag`. */
export interface Candidate {
    lag: number;
    isMirrored: boolean;
}

export interface Peak extends Candidate {
    /** Roughly proportional to correlation × √(overlap frame count). */
    strength: number;
}

export interface LagRange {
    minLag: number;
    maxLag: number;
}

function findLocalMaxima(values: Float32Array): number[] {
    const indices: number[] = [];

    values.forEach((value, index) => {
        if (value > 0 && value > (values[index - 1] ?? 0) && value >= (values[index + 1] ?? 0)) {
            indices.push(index);
        }
    });

    return indices;
}

/** Returns every positive local maximum of the correlation, in both mirror states, strongest first. */
export function* findPeaks(
    reference: Motion,
    mine: Motion,
    { minLag, maxLag }: LagRange,
): Task<Peak[]> {
    const referenceCount = reference.energies.length;
    const mineCount = mine.energies.length;
    const binSize = clamp(
        Math.ceil(Math.min(referenceCount, mineCount) / FRAME_COUNT_PER_BIN_FRAME),
        1,
        MAX_BIN_SIZE,
    );
    // Lags outside the range are never read, so the circular correlation may wrap them together.
    const paddedCount = Math.max(
        referenceCount + Math.max(maxLag, 0),
        mineCount - Math.min(minLag, 0),
    );
    const readProduct = yield* crossCorrelate(reference, mine, binSize, paddedCount / binSize);

    yield;

    const sumReferenceEnergy = createRangeSum(reference.energies);
    const sumMineEnergy = createRangeSum(mine.energies);
    const lags = listFrameIndices({ startIndex: minLag, endIndex: maxLag + 1 }).filter(
        (lag) => lag % binSize === 0,
    );

    yield;

    const norms = Float32Array.from(lags, (lag) =>
        Math.sqrt(
            sumReferenceEnergy(-lag, mineCount - lag) +
                sumMineEnergy(lag, referenceCount + lag) +
                MIN_ENERGY,
        ),
    );
    const peaks: Peak[] = [];

    for (const isMirrored of [false, true]) {
        yield;

        const strengths = norms.map(
            (norm, index) => readProduct(lags[index] / binSize, isMirrored) / norm,
        );

        for (const index of findLocalMaxima(strengths)) {
            peaks.push({ lag: lags[index], isMirrored, strength: strengths[index] });
        }
    }
    yield;

    return peaks.sort((first, second) => second.strength - first.strength);
}
