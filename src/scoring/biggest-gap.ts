import { SAMPLE_FPS, SAMPLE_INTERVAL_MS } from './pose-track';
import { countScore, getRangeScores, isScored } from './score-series';
import { type Comparison, PART_NAMES, type PartName } from './types';

/** Half of the 1 s window, in frames. */
const WINDOW_RADIUS = SAMPLE_FPS / 2;
/** A frame that scores this much less than both of its neighbours is a detector glitch. */
const MIN_GLITCH_DEPTH = 5;
/** Averages closer than this differ by rounding only. */
const TIE_TOLERANCE = 0.01;

/** Catches the glitches that track repair cannot tell from fast movement. */
function removeGlitches(scores: Float32Array): Float32Array {
    const getNeighbour = (index: number, step: number): number =>
        scores[isScored(scores[index + step]) ? index + step : index + 2 * step];

    return scores.map((score, index) => {
        const previous = getNeighbour(index, -1);
        const next = getNeighbour(index, 1);
        const isSupported = previous < score + MIN_GLITCH_DEPTH || next < score + MIN_GLITCH_DEPTH;

        return isSupported || !isScored(score) ? score : Math.min(previous, next);
    });
}

/** Sums each centred window. Its two end frames count half, so that it spans exactly 1 s. */
function sumWindows(values: Float32Array): Float32Array {
    let innerSum = values.subarray(0, WINDOW_RADIUS).reduce((sum, value) => sum + value, 0);

    return values.map((_, index) => {
        const change = (values[index + WINDOW_RADIUS] ?? 0) - (values[index - WINDOW_RADIUS] ?? 0);

        innerSum += change;

        return innerSum - change / 2;
    });
}

/**
 * Returns the centre of the lowest 1 s moving average of `overall`, among windows with at least
 * half their frames scored. Of a run of equal averages it returns the middle.
 */
export function findWorstFrameIndex(overall: Float32Array): number | null {
    const scores = removeGlitches(overall);
    const scoreSums = sumWindows(scores.map((score) => score || 0));
    const averages = sumWindows(scores.map(countScore)).map((scoredCount, index) =>
        scoredCount >= WINDOW_RADIUS ? scoreSums[index] / scoredCount : Infinity,
    );
    const tieLimit = Math.min(...averages) + TIE_TOLERANCE;
    const firstIndex = averages.findIndex((average) => average < tieLimit);
    let lastIndex = firstIndex;

    while (averages[lastIndex + 1] < tieLimit) {
        lastIndex++;
    }

    return firstIndex < 0 ? null : Math.ceil((firstIndex + lastIndex) / 2);
}

/** Returns the part with the lowest mean score in the biggest gap's window; null without a gap. */
export function findWorstPart({ series, worstTMs }: Comparison): PartName | null {
    if (worstTMs === null) {
        return null;
    }

    const { parts } = getRangeScores(series, {
        startMs: worstTMs - WINDOW_RADIUS * SAMPLE_INTERVAL_MS,
        endMs: worstTMs + WINDOW_RADIUS * SAMPLE_INTERVAL_MS,
    });
    const lowestScore = Math.min(...PART_NAMES.map((name) => parts[name] ?? Infinity));

    return PART_NAMES.find((name) => parts[name] === lowestScore) ?? null;
}
