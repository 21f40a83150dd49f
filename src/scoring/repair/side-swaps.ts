import { type FrameRange, getRangeLength, listFrameIndices, splitFrames } from '../frame-range';
import { computeMean, computeMedian, computeQuantiles } from '../math';
import { type JointName, SAMPLE_FPS } from '../pose-track';
import { getOppositeName } from '../sides';
import { computeSeparations, type Trajectories, type Trajectory } from '../trajectories';

/** A swap starts at some joint and includes every joint distal to it. Proximal chains come first. */
export const SWAP_CHAINS: JointName[][] = [
    ['leftShoulder', 'leftElbow', 'leftWrist'],
    ['leftHip', 'leftKnee', 'leftAnkle'],
    ['leftKnee', 'leftAnkle'],
];

const MAX_SWAP_FRAME_COUNT = 1.5 * SAMPLE_FPS;
/** Frames on each side of a suspected swap that show which way the dancer faces. */
const CONTEXT_FRAME_COUNT = 5 * SAMPLE_FPS;
/** The dancer is taken to face the camera unless this share of the context says otherwise. */
const MIN_FACING_AWAY_FRACTION = 0.75;
/** In torso lengths; joints closer than this cross by noise alone. */
const MIN_WIDTH = 0.1;
const MIN_WIDTH_TO_NEIGHBOURS_RATIO = 0.75;
const MAX_SWAPPED_DISPLACEMENT_RATIO = 0.85;

type JointPair = [left: Trajectory, right: Trajectory];

/** True when frame `index` continues the previous frame more smoothly with its sides exchanged. */
function isSmootherSwapped(pairs: JointPair[], index: number): boolean {
    const getStep = (from: Trajectory, to: Trajectory): number =>
        Math.hypot(to.x[index] - from.x[index - 1], to.y[index] - from.y[index - 1]);
    const gains = pairs.map(
        ([left, right]) =>
            MAX_SWAPPED_DISPLACEMENT_RATIO * (getStep(left, left) + getStep(right, right)) -
            (getStep(left, right) + getStep(right, left)),
    );

    return gains.reduce((sum, gain) => sum + (gain || 0), 0) > 0;
}

/** A real turn or crossing narrows the pair before it changes sides; a swap does not. */
function isAbrupt([left, right]: JointPair, index: number, torsoLength: number): boolean {
    const [before, last, first, after] = [index - 2, index - 1, index, index + 1].map(
        (frameIndex) => Math.abs(left.x[frameIndex] - right.x[frameIndex]),
    );
    const neighbourWidth = computeMean([before, after]) || 0;

    return (
        Math.min(last, first) > MIN_WIDTH * torsoLength &&
        (last + first) / 2 > MIN_WIDTH_TO_NEIGHBOURS_RATIO * neighbourWidth
    );
}

function isReversed(separations: Float32Array, { startIndex, endIndex }: FrameRange): boolean {
    const context = separations.subarray(
        Math.max(startIndex - CONTEXT_FRAME_COUNT, 0),
        endIndex + CONTEXT_FRAME_COUNT,
    );
    const [facing] = computeQuantiles(context, [MIN_FACING_AWAY_FRACTION]);

    return computeMedian(separations.subarray(startIndex, endIndex)) * facing < 0;
}

function findSwappedRanges(pairs: JointPair[], torsoLength: number): FrameRange[] {
    const separations = computeSeparations(...pairs[0]);
    const reversalIndices: number[] = [];

    separations.forEach((separation, index) => {
        if (
            separation * separations[index - 1] < 0 &&
            isAbrupt(pairs[0], index, torsoLength) &&
            isSmootherSwapped(pairs, index)
        ) {
            reversalIndices.push(index);
        }
    });

    return splitFrames(separations.length, reversalIndices).filter(
        (range) => getRangeLength(range) <= MAX_SWAP_FRAME_COUNT && isReversed(separations, range),
    );
}

/** Undoes brief left-right swaps of one of SWAP_CHAINS. Returns the indices of the changed frames. */
export function repairSideSwaps(
    joints: Trajectories,
    chain: JointName[],
    torsoLength: number,
): number[] {
    const pairs = chain.map((leftName): JointPair => [
        joints[leftName],
        joints[getOppositeName(leftName)],
    ]);
    const frameIndices = findSwappedRanges(pairs, torsoLength).flatMap(listFrameIndices);

    for (const [left, right] of pairs) {
        for (const index of frameIndices) {
            [left.x[index], right.x[index]] = [right.x[index], left.x[index]];
            [left.y[index], right.y[index]] = [right.y[index], left.y[index]];
        }
    }

    return frameIndices;
}
