import type { FrameRange } from '../frame-range';

/** Torso length, as a ratio of its median, beyond which the person is not at their dancing distance. */
const MAX_SIZE_RATIO = 1.4;
/** Further from 1 than MAX_SIZE_RATIO, because crouches and turns also shorten the torso. */
const MIN_SIZE_RATIO = 0.6;
const MIN_WALK_FRAME_COUNT = 3;
/** This many frames of ordinary size end the walk. */
const MAX_ORDINARY_FRAME_COUNT = 5;
/** One step of a walk indoors, at 100 steps a minute. */
const STEP_FRAME_COUNT = 6;
/** Each step of a walk changes the size ratio by at least this. */
const MIN_STEP_CHANGE = 0.03;

function countLeadingWalkFrames(sizeRatios: Float32Array): number {
    let endIndex = 0;
    let outlierCount = 0;
    let ordinaryCount = 0;

    for (
        let index = 0;
        index < sizeRatios.length && ordinaryCount < MAX_ORDINARY_FRAME_COUNT;
        index++
    ) {
        if (sizeRatios[index] > MAX_SIZE_RATIO || sizeRatios[index] < MIN_SIZE_RATIO) {
            endIndex = index + 1;
            outlierCount++;
        } else if (!Number.isNaN(sizeRatios[index])) {
            ordinaryCount++;
        }
    }
    if (outlierCount < MIN_WALK_FRAME_COUNT) {
        return 0;
    }

    const getDeviation = (index: number): number => Math.abs(sizeRatios[index] - 1);

    while (getDeviation(endIndex) - getDeviation(endIndex + STEP_FRAME_COUNT) > MIN_STEP_CHANGE) {
        endIndex++;
    }

    // The step next to the dance changes the pose but not yet the size.
    return endIndex + STEP_FRAME_COUNT;
}

/** Returns the walk from the phone at the start and the walk to it at the end; either can be empty. */
export function findWalkRanges(
    torsoLengths: Float32Array,
    medianTorsoLength: number,
): FrameRange[] {
    const frameCount = torsoLengths.length;
    const sizeRatios = torsoLengths.map((torsoLength) => torsoLength / medianTorsoLength);
    const leadingCount = countLeadingWalkFrames(sizeRatios);
    const trailingCount = countLeadingWalkFrames(sizeRatios.reverse());

    return [
        { startIndex: 0, endIndex: leadingCount },
        { startIndex: Math.max(frameCount - trailingCount, 0), endIndex: frameCount },
    ];
}
