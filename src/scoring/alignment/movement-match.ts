import type { Directions } from '../directions';
import { clamp, findMaxBy } from '../math';
import { SAMPLE_INTERVAL_MS } from '../pose-track';
import type { Task } from '../task';
import { type Candidate, findPeaks, type LagRange, type Peak } from './coarse-search';
import { computeConfidence, type Match } from './confidence';
import { computeAutocorrelation, type CorrelationPeak, refinePeak } from './fine-search';
import { computeMotion, findSharedSegments } from './motion';
import { computePoseDifferenceDeg, refineOffsetMs } from './pose-difference';

/** This many of the strongest peaks are refined, and as many of those nearest the expected lag. */
const CANDIDATE_COUNT = 5;
const MIN_CANDIDATE_STRENGTH_RATIO = 0.5;
/** Higher correlations differ by sampling error only. */
const MAX_CORRELATION = 0.95;
/** Mean difference between random directions. */
const UNRELATED_POSE_DIFFERENCE_DEG = 90;
const PLAUSIBLE_EVIDENCE_RATIO = 0.6;
const NEAR_EQUAL_EVIDENCE_RATIO = 0.85;
/** A near-equal match may have this multiple of the lowest pose difference, plus the margin. */
const NEAR_EQUAL_DIFFERENCE_RATIO = 1.5;
const NEAR_EQUAL_DIFFERENCE_MARGIN_DEG = 2.5;
/** A mirrored match counts as this many frames further from the expected lag. */
const MIRROR_PENALTY_FRAME_COUNT = 3;
/** A peak with this share of the strongest one's strength is a repeat of the same step. */
const REPETITION_STRENGTH_RATIO = 0.7;

interface RatedPeak extends CorrelationPeak {
    poseDifferenceDeg: number;
    /** Fisher-transformed correlation × √(shared frame count) × pose similarity. */
    evidence: number;
}

function ratePeak(reference: Directions, mine: Directions, peak: CorrelationPeak): RatedPeak {
    const offsetMs = (peak.lag + peak.lagFraction) * SAMPLE_INTERVAL_MS;
    const poseDifferenceDeg = computePoseDifferenceDeg(reference, mine, { ...peak, offsetMs });
    const poseSimilarity = Math.max(1 - poseDifferenceDeg / UNRELATED_POSE_DIFFERENCE_DEG, 0) || 0;
    const fisherZ = Math.atanh(clamp(peak.correlation, 0, MAX_CORRELATION));

    return {
        ...peak,
        poseDifferenceDeg,
        evidence: fisherZ * Math.sqrt(peak.sharedFrameCount) * poseSimilarity,
    };
}

function sortByExpectation<Item extends Candidate>(
    candidates: Item[],
    expectedLag: number,
): Item[] {
    const getDistance = ({ lag, isMirrored }: Candidate): number =>
        Math.abs(lag - expectedLag) + (isMirrored ? MIRROR_PENALTY_FRAME_COUNT : 0);

    return [...candidates].sort((first, second) => getDistance(first) - getDistance(second));
}

function filterPeaks(peaks: Peak[], minStrengthRatio: number): Peak[] {
    return peaks.filter((peak) => peak.strength >= minStrengthRatio * peaks[0].strength);
}

function selectCandidates(peaks: Peak[], expectedLag: number): Set<Peak> {
    const strongPeaks = filterPeaks(peaks, MIN_CANDIDATE_STRENGTH_RATIO);

    return new Set([
        ...strongPeaks.slice(0, CANDIDATE_COUNT),
        ...sortByExpectation(strongPeaks, expectedLag).slice(0, CANDIDATE_COUNT),
    ]);
}

function filterByEvidence(peaks: RatedPeak[], minEvidenceRatio: number): RatedPeak[] {
    const maxEvidence = Math.max(...peaks.map((peak) => peak.evidence));

    return peaks.filter((peak) => peak.evidence >= minEvidenceRatio * maxEvidence);
}

/** Chooses between the repeats of a step: by clearly closer poses, else by `expectedLag`. */
function selectPeak(peaks: RatedPeak[], expectedLag: number): RatedPeak {
    const plausiblePeaks = filterByEvidence(peaks, PLAUSIBLE_EVIDENCE_RATIO);
    const minDifferenceDeg = Math.min(...plausiblePeaks.map((peak) => peak.poseDifferenceDeg));
    const maxDifferenceDeg =
        NEAR_EQUAL_DIFFERENCE_RATIO * minDifferenceDeg + NEAR_EQUAL_DIFFERENCE_MARGIN_DEG;
    const closestPeaks = plausiblePeaks.filter(
        (peak) => peak.poseDifferenceDeg <= maxDifferenceDeg,
    );

    return sortByExpectation(
        filterByEvidence(closestPeaks, NEAR_EQUAL_EVIDENCE_RATIO),
        expectedLag,
    )[0];
}

/** Returns the pairing within `lagRange` under which the two dancers move most alike, if any. */
export function* matchMovement(
    reference: Directions,
    mine: Directions,
    lagRange: LagRange,
    expectedLag: number,
): Task<Match | null> {
    const segmentNames = yield* findSharedSegments(reference, mine);
    const referenceMotion = yield* computeMotion(reference, segmentNames);
    const mineMotion = yield* computeMotion(mine, segmentNames);
    const peaks = yield* findPeaks(referenceMotion, mineMotion, lagRange);
    const ratedPeaks: RatedPeak[] = [];

    for (const candidate of selectCandidates(peaks, expectedLag)) {
        yield;
        ratedPeaks.push(
            ratePeak(reference, mine, refinePeak(referenceMotion, mineMotion, candidate, lagRange)),
        );
    }
    if (!ratedPeaks.some((peak) => peak.evidence > 0)) {
        return null;
    }

    const best = findMaxBy(ratedPeaks, (peak) => peak.evidence);
    const { lag, isMirrored } = selectPeak(ratedPeaks, expectedLag);
    const offsetMs = yield* refineOffsetMs(reference, mine, {
        offsetMs: lag * SAMPLE_INTERVAL_MS,
        isMirrored,
    });
    const confidence = computeConfidence(best.evidence, {
        autocorrelations: [referenceMotion, mineMotion].map(computeAutocorrelation),
        repetitionCount: filterPeaks(peaks, REPETITION_STRENGTH_RATIO).length,
        searchedLagCount: lagRange.maxLag - lagRange.minLag + 1,
        sharedFrameCount: best.sharedFrameCount,
    });

    return { offsetMs, isMirrored, confidence };
}
