import { type Directions, SEGMENT_NAMES, type SegmentName } from '../directions';
import { clamp, computeMean, DEGREES_PER_RADIAN, wrapAngle } from '../math';
import { getOppositeName } from '../sides';
import type { Task } from '../task';

/** Weight of each new frame in a segment's moving mean, which gives it a memory of about 0.5 s. */
const SMOOTHING_FACTOR = 0.2;
/** The mean of this many frames leads a steady rotation by as much as the moving mean trails it. */
const EXTRAPOLATION_FRAME_COUNT = 2 / SMOOTHING_FACTOR;
/** Faster movement changes direction too often to be extrapolated. */
const MAX_EXTRAPOLATION_DEG = 5;
/** Deviations beyond this length (about 14°) saturate, so that no single limb dominates. */
const SATURATION_LENGTH = 0.25;
/** A segment visible in less than this share of a video's usable frames is left out of both. */
const MIN_VISIBLE_RATIO = 0.25;

/** Added to a summed energy before dividing by it, so that rounding noise does not correlate. */
export const MIN_ENERGY = 0.01;

/** One vector per frame; zero where the segment is still or missing. */
export interface MotionChannel {
    x: Float32Array;
    y: Float32Array;
}

/** How each segment moves, without the pose, build and camera angle that differ between dancers. */
export interface Motion {
    channels: MotionChannel[];
    /** For each of `channels`, the index of the other side's. */
    oppositeIndices: number[];
    /** Per frame, the summed squared lengths of all channels. */
    energies: Float32Array;
    /** Per frame, 1 when any segment is visible, else 0. */
    visibilities: Float32Array;
}

function findVisibleSegments(directions: Directions): SegmentName[] {
    const counts = SEGMENT_NAMES.map((name) => directions[name].filter(Number.isFinite).length);
    const minCount = MIN_VISIBLE_RATIO * Math.max(...counts);

    return SEGMENT_NAMES.filter((_, index) => counts[index] > minCount).flatMap((name) => [
        name,
        getOppositeName(name),
    ]);
}

/** Returns the segments that both videos show on at least one side. */
export function* findSharedSegments(reference: Directions, mine: Directions): Task<SegmentName[]> {
    const referenceNames = findVisibleSegments(reference);

    yield;

    const mineNames = findVisibleSegments(mine);

    return SEGMENT_NAMES.filter(
        (name) => referenceNames.includes(name) && mineNames.includes(name),
    );
}

/**
 * Estimates the moving mean before the first frame by continuing the first movement backwards.
 * Starting from the first direction would make a clip that begins in mid-move look late.
 */
function estimateInitialMeanDeg(directionsDeg: Float32Array): number {
    const startIndex = directionsDeg.findIndex(Number.isFinite);
    const firstDeg = directionsDeg[startIndex];
    const rotationsDeg = directionsDeg
        .subarray(startIndex, startIndex + EXTRAPOLATION_FRAME_COUNT)
        .map((directionDeg) => wrapAngle(directionDeg - firstDeg));

    return (
        firstDeg - clamp(computeMean(rotationsDeg), -MAX_EXTRAPOLATION_DEG, MAX_EXTRAPOLATION_DEG)
    );
}

/** Appends the deviation of a segment's unit vector from its own moving mean to `motion`. */
function addChannel(
    { channels, energies, visibilities }: Motion,
    directionsDeg: Float32Array,
): void {
    const x = new Float32Array(directionsDeg.length);
    const y = new Float32Array(directionsDeg.length);
    const initialRad = estimateInitialMeanDeg(directionsDeg) / DEGREES_PER_RADIAN;
    let meanX = Math.sin(initialRad);
    let meanY = Math.cos(initialRad);

    directionsDeg.forEach((directionDeg, index) => {
        const deviationX = Math.sin(directionDeg / DEGREES_PER_RADIAN) - meanX;
        const deviationY = Math.cos(directionDeg / DEGREES_PER_RADIAN) - meanY;
        const squaredLength = deviationX * deviationX + deviationY * deviationY;

        if (squaredLength >= 0) {
            const divisor = Math.sqrt(squaredLength + SATURATION_LENGTH * SATURATION_LENGTH);

            x[index] = deviationX / divisor;
            y[index] = deviationY / divisor;
            energies[index] += squaredLength / (divisor * divisor);
            visibilities[index] = 1;
            meanX += SMOOTHING_FACTOR * deviationX;
            meanY += SMOOTHING_FACTOR * deviationY;
        }
    });
    channels.push({ x, y });
}

export function* computeMotion(directions: Directions, segmentNames: SegmentName[]): Task<Motion> {
    const frameCount = directions.spine.length;
    const motion: Motion = {
        channels: [],
        oppositeIndices: segmentNames.map((name) => segmentNames.indexOf(getOppositeName(name))),
        energies: new Float32Array(frameCount),
        visibilities: new Float32Array(frameCount),
    };

    for (const name of segmentNames) {
        yield;
        addChannel(motion, directions[name]);
    }

    return motion;
}
