import { findFiniteRange, type FrameRange, listFrameIndices } from '../frame-range';
import { computeMean, computeQuantiles, findMaxBy } from '../math';
import { type JointName, SAMPLE_FPS } from '../pose-track';
import { getOppositeName } from '../sides';
import type { Task } from '../task';
import {
    computeSeparations,
    getPathDeviation,
    type Trajectories,
    type Trajectory,
} from '../trajectories';

/** The sets of joints whose sides a detector confuses together, by left name, proximal first. */
export const SWAP_GROUPS: JointName[][] = [
    ['leftShoulder', 'leftElbow', 'leftWrist', 'leftHip', 'leftKnee', 'leftAnkle'],
    ['leftShoulder', 'leftElbow', 'leftWrist'],
    ['leftElbow', 'leftWrist'],
    ['leftHip', 'leftKnee', 'leftAnkle'],
    ['leftKnee', 'leftAnkle'],
];

/** Exchanging the sides must divide the roughness by this. */
const MIN_SMOOTHING_FACTOR = 1.7;
const SINGLE_PAIR_WEIGHT = 0.75;
const MAX_SWAP_FRAME_COUNT = 1.5 * SAMPLE_FPS;
/** In squared torso lengths; joints that are closer together change sides by noise alone. */
const MIN_REVERSAL = 0.02;
/** Frames on each side of a suspected swap that show which way the dancer faces. */
const CONTEXT_FRAME_COUNT = 5 * SAMPLE_FPS;
/** The dancer is taken to face the camera unless this share of the context says otherwise. */
const MIN_FACING_AWAY_FRACTION = 0.75;
/** A pair narrower than this share of its usual separation is seen from the side. */
const MAX_SIDE_VIEW_RATIO = 0.3;

type JointPair = [left: Trajectory, right: Trajectory];

/** Multiplies each separation by the last visible one before it; negative where the sides changed. */
function computeAgreements(separations: Float32Array): Float32Array {
    let previousSeparation = 0;

    return separations.map((separation) => {
        const agreement = separation * previousSeparation || 0;

        previousSeparation = separation || previousSeparation;

        return agreement;
    });
}

/**
 * Returns the frames at which a swap can start or end: the ends of the visible range, and where the
 * first pair, or all pairs taken together, change sides on screen.
 */
function findBoundaries(separationsByPair: Float32Array[], torsoLength: number): number[] {
    const visibleRange = findFiniteRange(separationsByPair[0]);
    const agreements = separationsByPair.map(computeAgreements);
    const [firstAgreements] = agreements;
    const totalAgreements = agreements.reduce((sums, values) =>
        sums.map((sum, index) => sum + values[index]),
    );
    const limit = -MIN_REVERSAL * torsoLength ** 2;
    const reversalIndices = listFrameIndices(visibleRange).filter(
        (index) => firstAgreements[index] < limit || totalAgreements[index] < limit,
    );

    return [visibleRange.startIndex, ...reversalIndices, visibleRange.endIndex];
}

/** Returns the latest end of a swap from `startIndex`: the first frame that faces the usual way. */
function findMaxEndIndex(separations: Float32Array, startIndex: number): number {
    const context = separations.subarray(
        Math.max(startIndex - CONTEXT_FRAME_COUNT, 0),
        startIndex + CONTEXT_FRAME_COUNT,
    );
    const [usualSeparation] = computeQuantiles(context, [MIN_FACING_AWAY_FRACTION]);
    const frameCount = separations
        .subarray(startIndex, startIndex + MAX_SWAP_FRAME_COUNT)
        .findIndex((separation) => separation / usualSeparation > MAX_SIDE_VIEW_RATIO);

    return startIndex + (frameCount < 0 ? MAX_SWAP_FRAME_COUNT : frameCount);
}

function exchangeSides(pairs: JointPair[], { startIndex, endIndex }: FrameRange): void {
    for (const [left, right] of pairs) {
        for (const axis of ['x', 'y'] as const) {
            const leftValues = left[axis].slice(startIndex, endIndex);

            left[axis].set(right[axis].subarray(startIndex, endIndex), startIndex);
            right[axis].set(leftValues, startIndex);
        }
    }
}

/** Measures how abruptly the joints change course where `range` starts and ends. */
function measureRoughness(pairs: JointPair[], { startIndex, endIndex }: FrameRange): number {
    const frameIndices = [startIndex - 1, startIndex, endIndex - 1, endIndex];

    return computeMean(
        pairs
            .flat()
            .flatMap((joint) => frameIndices.map((index) => getPathDeviation(joint, index))),
    );
}

/** A real turn is smooth as it stands, so exchanging its sides gives a factor below 1. */
function measureSmoothingFactor(pairs: JointPair[], range: FrameRange): number {
    exchangeSides(pairs, range);

    const exchangedRoughness = measureRoughness(pairs, range);

    exchangeSides(pairs, range);

    return measureRoughness(pairs, range) / exchangedRoughness;
}

/** Fast limbs are rough with either labelling, so the first pair alone can also give the evidence. */
function rateSwap(pairs: JointPair[], range: FrameRange): number {
    return Math.max(
        measureSmoothingFactor(pairs, range),
        measureSmoothingFactor([pairs[0]], range) * SINGLE_PAIR_WEIGHT,
    );
}

/** Undoes brief left-right swaps of `group`. Returns the indices of the changed frames. */
export function* repairSideSwaps(
    joints: Trajectories,
    group: JointName[],
    torsoLength: number,
): Task<number[]> {
    const pairs = group.map((name): JointPair => [joints[name], joints[getOppositeName(name)]]);
    const separationsByPair = pairs.map((pair) => computeSeparations(...pair));
    const boundaries = findBoundaries(separationsByPair, torsoLength);
    const changedIndices: number[] = [];
    let lastEndIndex = -1;

    for (const [boundaryIndex, startIndex] of boundaries.entries()) {
        yield;

        const maxEndIndex = findMaxEndIndex(separationsByPair[0], startIndex);
        const candidates = boundaries
            .slice(boundaryIndex + 1, boundaryIndex + 1 + MAX_SWAP_FRAME_COUNT)
            .filter((endIndex) => startIndex > lastEndIndex && endIndex <= maxEndIndex)
            .map((endIndex) => ({ startIndex, endIndex }))
            .map((range) => ({ range, factor: rateSwap(pairs, range) }))
            .filter(({ factor }) => factor > MIN_SMOOTHING_FACTOR);

        if (candidates.length > 0) {
            const { range } = findMaxBy(candidates, ({ factor }) => factor);

            exchangeSides(pairs, range);
            changedIndices.push(...listFrameIndices(range));
            lastEndIndex = range.endIndex;
        }
    }

    return changedIndices;
}
