import { type FrameRange, getRangeLength, listFrameIndices, splitFrames } from '../frame-range';
import { computeMedian, computeQuantiles } from '../math';
import { type JointName, SAMPLE_FPS } from '../pose-track';
import { getOppositeName } from '../sides';
import type { Trajectories } from '../trajectories';

/** A swap starts at some joint and includes every joint distal to it. Proximal chains come first. */
export const SWAP_CHAINS: JointName[][] = [
    ['leftShoulder', 'leftElbow', 'leftWrist'],
    ['leftElbow', 'leftWrist'],
    ['leftHip', 'leftKnee', 'leftAnkle'],
    ['leftKnee', 'leftAnkle'],
];

const MAX_SWAP_FRAME_COUNT = 1.5 * SAMPLE_FPS;
/** Frames on each side of a suspected swap that show which way the dancer faces. */
const CONTEXT_FRAME_COUNT = 5 * SAMPLE_FPS;
/** The dancer is taken to face the camera unless this share of the context says otherwise. */
const MIN_FACING_AWAY_FRACTION = 0.75;
/** In torso lengths; joints closer than this cross by noise alone. */
const MIN_SEPARATION = 0.12;
const MIN_RATIO_TO_MEDIAN = 0.5;
const MIN_RATIO_TO_NEIGHBOURS = 0.75;

function isReversed(separations: Float32Array, { startIndex, endIndex }: FrameRange): boolean {
    const context = separations.subarray(Math.max(startIndex - CONTEXT_FRAME_COUNT, 0), endIndex + CONTEXT_FRAME_COUNT);
    const [facing] = computeQuantiles(context, [MIN_FACING_AWAY_FRACTION]);

    return computeMedian(separations.subarray(startIndex, endIndex)) * facing < 0;
}

/** A real turn or crossing narrows the separation before it changes sign; a swap does not. */
function findAbruptReversals(separations: Float32Array, torsoLength: number): number[] {
    const widths = separations.map(Math.abs);
    const medianWidth = computeMedian(widths);
    const minWidth = Math.max(MIN_SEPARATION * torsoLength, MIN_RATIO_TO_MEDIAN * medianWidth);
    const isAbrupt = (index: number): boolean => {
        const [before, last, first, after] = [-2, -1, 0, 1].map((offset) => widths[index + offset] || medianWidth);

        return Math.min(last, first) > minWidth && last + first > MIN_RATIO_TO_NEIGHBOURS * (before + after);
    };
    const reversalIndices: number[] = [];
    let previousSeparation = NaN;

    separations.forEach((separation, index) => {
        if (separation * previousSeparation < 0 && isAbrupt(index)) {
            reversalIndices.push(index);
        }
        previousSeparation = separation;
    });

    return reversalIndices;
}

/** Undoes brief left-right swaps of one of SWAP_CHAINS. Returns the indices of the changed frames. */
export function repairSideSwaps(joints: Trajectories, chain: JointName[], torsoLength: number): number[] {
    const pairs = chain.map((leftName) => [joints[leftName], joints[getOppositeName(leftName)]]);
    const [{ x: leftX }, { x: rightX }] = pairs[0];
    const separations = leftX.map((x, index) => x - rightX[index]);
    const frameIndices = splitFrames(separations.length, findAbruptReversals(separations, torsoLength)).filter((range) => getRangeLength(range) <= MAX_SWAP_FRAME_COUNT && isReversed(separations, range)).flatMap(listFrameIndices);

    for (const [left, right] of pairs) {
        for (const index of frameIndices) {
            [left.x[index], right.x[index]] = [right.x[index], left.x[index]];
            [left.y[index], right.y[index]] = [right.y[index], left.y[index]];
        }
    }

    return frameIndices;
}
