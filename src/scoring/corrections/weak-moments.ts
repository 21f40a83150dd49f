import { SAMPLE_FPS } from '../pose-track';
import { isScored } from '../score-series';
import type { Comparison, PartName } from '../types';

/** Frames on each side of a window's centre. A window of 0.7 s holds about one dance move. */
const WINDOW_RADIUS = 3;

/** A majority of a window's frames; fewer are not evidence. */
export const MIN_FRAME_COUNT = WINDOW_RADIUS + 1;

/** Below this a part's two angles are about 20 degrees out between them. */
export const MIN_CLEAN_SCORE = 85;

/** A late slow move costs few points, so moments up to this score are checked for timing. */
const MAX_MOMENT_SCORE = 92;

/** Breaks ties. The torso is first because the limbs are measured against it. */
const PARTS_BY_PRIORITY: PartName[] = ['torso', 'leftArm', 'rightArm', 'leftLeg', 'rightLeg'];

/** A local minimum of one part's moving average. */
export interface WeakMoment {
    part: PartName;
    /** The reference frame at the centre of the window. */
    frameIndex: number;
    score: number;
}

/** Returns the rounded mean of the window around each frame; Infinity where too few are scored. */
function computeWindowScores(scores: Float32Array): Float32Array {
    const frameCount = scores.length;
    const windowScores = new Float32Array(frameCount).fill(Infinity);
    let sum = 0;
    let scoredCount = 0;

    for (let index = -WINDOW_RADIUS; index < frameCount; index++) {
        const addedScore = scores[index + WINDOW_RADIUS];
        const removedScore = scores[index - WINDOW_RADIUS - 1];

        if (addedScore >= 0) {
            sum += addedScore;
            scoredCount++;
        }
        if (removedScore >= 0) {
            sum -= removedScore;
            scoredCount--;
        }
        if (scoredCount >= MIN_FRAME_COUNT) {
            windowScores[index] = Math.round(sum / scoredCount);
        }
    }

    return windowScores;
}

function findPartWeakMoments(part: PartName, scores: Float32Array): WeakMoment[] {
    const windowScores = computeWindowScores(scores);
    const frameCount = scores.length;
    const moments: WeakMoment[] = [];
    let startIndex = 0;

    // Each run of equal scores, split at 1 s, is tested once and represented by its middle.
    for (let endIndex = 1; endIndex <= frameCount; endIndex++) {
        const score = windowScores[startIndex];

        if (windowScores[endIndex] === score && endIndex - startIndex < SAMPLE_FPS) {
            continue;
        }

        const hasLowerNeighbour =
            windowScores[startIndex - 1] < score || windowScores[endIndex] < score;

        if (score <= MAX_MOMENT_SCORE && !hasLowerNeighbour) {
            moments.push({ part, frameIndex: Math.floor((startIndex + endIndex) / 2), score });
        }
        startIndex = endIndex;
    }

    return moments;
}

/**
 * Returns the weak moments of every part, worst first. They may overlap in time. Part scores are
 * clamped at 0 and often tie there, so the overall score orders equal ones.
 */
export function findWeakMoments({ series }: Comparison): WeakMoment[] {
    const overallScores = computeWindowScores(series.overall);

    return PARTS_BY_PRIORITY.flatMap((part) => findPartWeakMoments(part, series[part])).sort(
        (first, second) =>
            first.score - second.score ||
            overallScores[first.frameIndex] - overallScores[second.frameIndex],
    );
}

/**
 * True when the videos are aligned and scored and no part falls below MIN_CLEAN_SCORE. It says why
 * `findCorrections` returned nothing; a slightly late slow move can be clean and still be reported.
 */
export function isCleanComparison(comparison: Comparison): boolean {
    return (
        comparison.isAligned &&
        comparison.worstTMs !== null &&
        findWeakMoments(comparison).every(({ score }) => score >= MIN_CLEAN_SCORE)
    );
}

/** Returns the frames of the window around `centerIndex` that have a score, nearest first. */
export function getWindowFrameIndices(scores: Float32Array, centerIndex: number): number[] {
    const frameIndices = [centerIndex];

    for (let distance = 1; distance <= WINDOW_RADIUS; distance++) {
        frameIndices.push(centerIndex - distance, centerIndex + distance);
    }

    return frameIndices.filter((frameIndex) => isScored(scores[frameIndex]));
}
