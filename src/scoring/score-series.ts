import { clamp } from './math';
import { getFrameCount, SAMPLE_INTERVAL_MS } from './pose-track';
import type { Score, Scores, ScoreSeries, TimeRange } from './types';

function roundScore(value: number): Score {
    'worklet';

    return value >= 0 ? Math.round(value) : null;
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

function computeMeanScore(values: Float32Array, frameIndices: number[]): number {
    const frameCount = frameIndices.length;
    let sum = 0;
    let scoredCount = 0;

    for (let index = 0; index < frameCount; index++) {
        const score = values[frameIndices[index]];

        if (score >= 0) {
            sum += score;
            scoredCount++;
        }
    }

    return sum / scoredCount;
}

/** Each mean covers those of `frameIndices` in which that score exists. */
export function getMeanScores(
    series: ScoreSeries,
    frameIndices: Iterable<number>,
): Scores & { scoredFrameCount: number } {
    const scoredIndices = Array.from(frameIndices).filter((index) => series.overall[index] >= 0);

    return {
        ...reduceSeries(series, (values) => computeMeanScore(values, scoredIndices)),
        scoredFrameCount: scoredIndices.length,
    };
}

/** Returns the means over the frames from `startMs` up to, but excluding, `endMs`. */
export function getRangeScores(series: ScoreSeries, { startMs, endMs }: TimeRange): Scores {
    const endIndex = Math.min(getFrameCount(endMs), series.overall.length);
    const frameIndices: number[] = [];

    for (let index = getFrameCount(startMs); index < endIndex; index++) {
        frameIndices.push(index);
    }

    return reduceSeries(series, (values) => computeMeanScore(values, frameIndices));
}
