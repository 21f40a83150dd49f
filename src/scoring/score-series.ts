import { getFrameRange } from './frame-range';
import { clamp, computeMean } from './math';
import { SAMPLE_INTERVAL_MS } from './pose-track';
import type { Score, Scores, ScoreSeries, TimeRange } from './types';

/** False for the NaN of an unscored frame, and for an index outside the series. */
export function isScored(value: number): boolean {
    'worklet';

    return value >= 0;
}

/** Returns 1 for a score and 0 for the NaN of an unscored frame. */
export function countScore(value: number): number {
    return value >= 0 ? 1 : 0;
}

function roundScore(value: number): Score {
    'worklet';

    return isScored(value) ? Math.round(value) : null;
}

function reduceSeries(series: ScoreSeries, reduceValues: (values: Float32Array) => number): Scores {
    'worklet';

    return {
        overall: roundScore(reduceValues(series.overall)),
        parts: {
            leftArm: roundScore(reduceValues(series.leftArm)),
            rightArm: roundScore(reduceValues(series.rightArm)),
            torso: roundScore(reduceValues(series.torso)),
            leftLeg: roundScore(reduceValues(series.leftLeg)),
            rightLeg: roundScore(reduceValues(series.rightLeg)),
        },
    };
}

/** Returns the scores of the frame nearest to `tMs`. */
export function getScoresAt(series: ScoreSeries, tMs: number): Scores {
    'worklet';

    const frameIndex = clamp(Math.round(tMs / SAMPLE_INTERVAL_MS), 0, series.overall.length - 1);

    return reduceSeries(series, (values) => values[frameIndex]);
}

/** Each mean covers those of `frameIndices` in which that score exists. */
export function getMeanScores(
    series: ScoreSeries,
    frameIndices: Iterable<number>,
): Scores & { scoredFrameCount: number } {
    const scoredIndices = [...frameIndices].filter((index) => isScored(series.overall[index]));
    const scores = reduceSeries(series, (values) =>
        computeMean(Float32Array.from(scoredIndices, (index) => values[index])),
    );

    return { ...scores, scoredFrameCount: scoredIndices.length };
}

/** Returns the means over the frames from `startMs` up to, but excluding, `endMs`. */
export function getRangeScores(series: ScoreSeries, range: TimeRange): Scores {
    const { startIndex, endIndex } = getFrameRange(range);

    return reduceSeries(series, (values) => computeMean(values.subarray(startIndex, endIndex)));
}
