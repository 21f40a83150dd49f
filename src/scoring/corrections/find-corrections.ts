import { SAMPLE_INTERVAL_MS } from '../pose-track';
import type { PreparedTrack } from '../prepare-track';
import { getOppositeName } from '../sides';
import type { Comparison } from '../types';
import { findShapeFaults } from './shape';
import { findTimeShiftMs } from './timing';
import type { TrackPair } from './track-pair';
import type { Correction } from './types';
import { findWeakMoments, MIN_CLEAN_SCORE, type WeakMoment } from './weak-moments';

const MAX_CORRECTION_COUNT = 3;

/** These bound the work on a long video: the moments examined, and the corrections chosen from. */
const MAX_EXAMINED_COUNT = 20;
const MAX_CANDIDATE_COUNT = 6;

const MIN_SEPARATION_MS = 1500;

/** The same advice is one fault when both moments fit in one 3 s loop. */
const MIN_REPEAT_SEPARATION_MS = 3000;

/** Repeated advice gives way to different advice that scores up to this much higher. */
const REPEAT_PENALTY = 15;

/** Advice names both limbs only when the other one's fault is at least this fraction as large. */
const MIN_BILATERAL_RATIO = 0.5;

function findTimingCorrection(
    pair: TrackPair,
    { part, frameIndex, score }: WeakMoment,
): Correction | null {
    const shiftMs = findTimeShiftMs(pair, part, frameIndex);

    if (shiftMs === null) {
        return null;
    }

    const tMs = frameIndex * SAMPLE_INTERVAL_MS;
    const correctionType = shiftMs > 0 ? 'late' : 'early';

    return { tMs, part, correctionType, isBilateral: false, score, shiftMs };
}

function findShapeCorrection(
    pair: TrackPair,
    { part, frameIndex, score }: WeakMoment,
): Correction | null {
    const [fault] = score < MIN_CLEAN_SCORE ? findShapeFaults(pair, part, frameIndex) : [];

    if (!fault) {
        return null;
    }

    const { correctionType } = fault;
    const tMs = fault.frameIndex * SAMPLE_INTERVAL_MS;
    const isBilateral =
        part !== 'torso' &&
        findShapeFaults(pair, getOppositeName(part), frameIndex).some(
            (oppositeFault) =>
                oppositeFault.correctionType === correctionType &&
                oppositeFault.priority >= MIN_BILATERAL_RATIO * fault.priority,
        );

    return { tMs, part, correctionType, isBilateral, score, shiftMs: null };
}

function isSameAdvice(first: Correction, second: Correction): boolean {
    const isAboutOneLimb = first.shiftMs === null && !first.isBilateral && !second.isBilateral;

    return (
        first.correctionType === second.correctionType &&
        (first.part === second.part || !isAboutOneLimb)
    );
}

function isSeparateMoment(first: Correction, second: Correction): boolean {
    const minSeparationMs = isSameAdvice(first, second)
        ? MIN_REPEAT_SEPARATION_MS
        : MIN_SEPARATION_MS;

    return Math.abs(first.tMs - second.tMs) >= minSeparationMs;
}

/** Returns a correction for each of the first separate `moments` that has a clear cause. */
function findCandidates(pair: TrackPair, moments: WeakMoment[]): Correction[] {
    const candidates: Correction[] = [];
    let examinedCount = 0;

    for (const moment of moments) {
        const momentMs = moment.frameIndex * SAMPLE_INTERVAL_MS;

        if (candidates.some(({ tMs }) => Math.abs(tMs - momentMs) < MIN_SEPARATION_MS)) {
            continue;
        }

        const correction = findTimingCorrection(pair, moment) ?? findShapeCorrection(pair, moment);

        examinedCount++;
        if (correction && candidates.every((other) => isSeparateMoment(other, correction))) {
            candidates.push(correction);
        }
        if (candidates.length === MAX_CANDIDATE_COUNT || examinedCount === MAX_EXAMINED_COUNT) {
            break;
        }
    }

    return candidates;
}

/** Keeps the order of `candidates`, which is worst first. */
function selectVariedCorrections(candidates: Correction[]): Correction[] {
    return candidates
        .map((correction, index) => {
            const repeats = candidates
                .slice(0, index)
                .filter((other) => isSameAdvice(other, correction));

            return { index, rank: correction.score + REPEAT_PENALTY * repeats.length };
        })
        .sort((first, second) => first.rank - second.rank)
        .slice(0, MAX_CORRECTION_COUNT)
        .sort((first, second) => first.index - second.index)
        .map(({ index }) => candidates[index]);
}

/**
 * Returns up to three separate weak moments, worst first, each with one correction. A weak moment
 * without a clear cause is left out, so an empty result does not imply `isCleanComparison`.
 */
export function findCorrections(
    reference: PreparedTrack,
    mine: PreparedTrack,
    comparison: Comparison,
): Correction[] {
    const moments = comparison.isAligned ? findWeakMoments(comparison) : [];

    return selectVariedCorrections(findCandidates({ reference, mine, comparison }, moments));
}
