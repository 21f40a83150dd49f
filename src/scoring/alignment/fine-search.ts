import { getRangeLength } from '../frame-range';
import type { Candidate, LagRange } from './coarse-search';
import { MIN_ENERGY, type Motion } from './motion';
import { getFrameOverlap, sampleFrames } from './sampling';

const MAX_SAMPLE_COUNT = 120;

export interface CorrelationPeak extends Candidate {
    /** From -1 to 1. It is 1 only when both dancers make the same moves at the same size. */
    correlation: number;
    /** Position of the maximum between frames, relative to `lag`, from -0.5 to 0.5. */
    lagFraction: number;
    /** Frames in which both dancers are visible. */
    sharedFrameCount: number;
}

function filterSharedFrames(
    reference: Motion,
    mine: Motion,
    lag: number,
    frameIndices: number[],
): number[] {
    return frameIndices.filter(
        (index) => reference.visibilities[index] && mine.visibilities[index + lag],
    );
}

function computeCorrelation(
    reference: Motion,
    mine: Motion,
    { lag, isMirrored }: Candidate,
    sampledIndices: number[],
): number {
    const frameIndices = filterSharedFrames(reference, mine, lag, sampledIndices);
    const referenceSign = isMirrored ? -1 : 1;
    const energy = frameIndices.reduce(
        (sum, index) => sum + reference.energies[index] + mine.energies[index + lag],
        MIN_ENERGY,
    );
    let product = 0;

    mine.channels.forEach(({ x: mineX, y: mineY }, channelIndex) => {
        const { x, y } =
            reference.channels[isMirrored ? reference.oppositeIndices[channelIndex] : channelIndex];

        product += frameIndices.reduce(
            (sum, index) =>
                sum + referenceSign * x[index] * mineX[index + lag] + y[index] * mineY[index + lag],
            0,
        );
    });

    return (2 * product) / energy;
}

/** Returns the correlation of `motion` with itself one frame later. */
export function computeAutocorrelation(motion: Motion): number {
    const sampledIndices = sampleFrames(
        { startIndex: 0, endIndex: motion.energies.length },
        MAX_SAMPLE_COUNT,
    );

    return computeCorrelation(motion, motion, { lag: 1, isMirrored: false }, sampledIndices);
}

/** Climbs from `candidate` to the nearest maximum of the correlation at the full frame rate. */
export function refinePeak(
    reference: Motion,
    mine: Motion,
    candidate: Candidate,
    { minLag, maxLag }: LagRange,
): CorrelationPeak {
    const { isMirrored } = candidate;
    const overlap = getFrameOverlap(reference.energies.length, mine.energies.length, candidate.lag);
    const sampledIndices = sampleFrames(overlap, MAX_SAMPLE_COUNT);
    const correlateAt = (lag: number): number =>
        computeCorrelation(reference, mine, { lag, isMirrored }, sampledIndices);
    let { lag } = candidate;
    let [previous, current, next] = [lag - 1, lag, lag + 1].map(correlateAt);

    while (next > Math.max(current, previous) && lag < maxLag) {
        lag++;
        [previous, current, next] = [current, next, correlateAt(lag + 1)];
    }
    while (previous > current && lag > minLag) {
        lag--;
        [previous, current, next] = [correlateAt(lag - 1), previous, current];
    }

    // The vertex of the parabola through the three correlations.
    const isMaximum = current >= Math.max(previous, next) && current > Math.min(previous, next);
    const lagFraction = isMaximum ? (next - previous) / (2 * (2 * current - previous - next)) : 0;

    return {
        lag,
        isMirrored,
        lagFraction,
        correlation: current + ((next - previous) * lagFraction) / 4,
        sharedFrameCount:
            (getRangeLength(overlap) *
                filterSharedFrames(reference, mine, lag, sampledIndices).length) /
            sampledIndices.length,
    };
}
