import type { FramePairing } from '../differences';
import { clamp } from '../math';
import { SAMPLE_FPS } from '../pose-track';

/** The confidence from which two videos count as aligned. */
export const MIN_CONFIDENCE = 1.7;

/** Share of frames that are independent in brisk dancing; smoother motion is discounted against it. */
const TYPICAL_INDEPENDENT_RATIO = 0.3;
const MAX_AUTOCORRELATION = 0.95;
const TYPICAL_LAG_COUNT = 100;
/** Repeating a step adds no evidence beyond this many frames. */
const MAX_REPETITIVE_FRAME_COUNT = 6 * SAMPLE_FPS;

export interface Match extends FramePairing {
    confidence: number;
}

/** What makes unrelated videos match by chance. */
interface ChanceFactors {
    /** Each video's correlation with itself one frame later. */
    autocorrelations: number[];
    /** Number of lags that match about as well as the best one. */
    repetitionCount: number;
    searchedLagCount: number;
    sharedFrameCount: number;
}

/** Discounts `evidence` so that one threshold separates matches from chance for any pair. */
export function computeConfidence(evidence: number, factors: ChanceFactors): number {
    const [first, second] = factors.autocorrelations.map((value) =>
        clamp(value, 0, MAX_AUTOCORRELATION),
    );
    // Bartlett's effective sample size for two first-order autoregressive series.
    const independentRatio = (1 - first * second) / (1 + first * second);
    const smoothnessDiscount = Math.min(independentRatio / TYPICAL_INDEPENDENT_RATIO, 1);
    const repetitionDiscount = clamp(
        MAX_REPETITIVE_FRAME_COUNT / factors.sharedFrameCount,
        1 / factors.repetitionCount,
        1,
    );
    // The maximum of n normal samples grows with √(ln n).
    const searchDiscount =
        Math.log(TYPICAL_LAG_COUNT) / Math.log(Math.max(factors.searchedLagCount, SAMPLE_FPS));

    return evidence * Math.sqrt(smoothnessDiscount * repetitionDiscount * searchDiscount);
}
