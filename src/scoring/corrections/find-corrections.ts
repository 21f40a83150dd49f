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
const MAX_MOMENT_COUNT = 60;
const MAX_CANDIDATE_COUNT = 8;

const MIN_SEPARATION_MS = 1500;

/** The same advice is one fault when both moments fit in one 3 s loop. */
const MIN_REPEAT_SEPARATION_MS = 3000;

/** Repeated advice gives way to different advice that scores up to this much higher. */
const REPEAT_PENALTY = 15;

function explainMoment(pair: TrackPair, moment: WeakMoment): Correction | null {
    const { part, frameIndex, score } = moment;
    const shiftMs = findTimeShiftMs(pair, moment);

    if (shiftMs !== null) {
        const tMs = frameIndex * SAMPLE_INTERVAL_MS;
        const correctionType = shiftMs > 0 ? 'late' : 'early';

        return { tMs, part, correctionType, isBilateral: false, score, shiftMs };
    }

    const [fault] = findShapeFaults(pair, part, frameIndex);

    if (!fault || score >= MIN_CLEAN_SCORE) {
        return null;
    }

    const { correctionType } = fault;
    const tMs = fault.frameIndex * SAMPLE_INTERVAL_MS;
    const isBilateral =
        part !== 'torso' &&
        findShapeFaults(pair, getOppositeName(part), frameIndex).some(
            (oppositeFault) => oppositeFault.correctionType === correctionType,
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
    const { series, offsetMs, isMirrored, isAligned } = comparison;

    if (!isAligned) {
        return [];
    }

    const frameOffset = Math.round(offsetMs / SAMPLE_INTERVAL_MS);
    const pair = { reference, mine, series, isMirrored, frameOffset };
    const candidates: Correction[] = [];

    for (const moment of findWeakMoments(comparison).slice(0, MAX_MOMENT_COUNT)) {
        const correction = explainMoment(pair, moment);

        if (correction && candidates.every((other) => isSeparateMoment(other, correction))) {
            candidates.push(correction);
        }
        if (candidates.length === MAX_CANDIDATE_COUNT) {
            break;
        }
    }

    return selectVariedCorrections(candidates);
}
