import { type Comparison, getScoresAt, SAMPLE_INTERVAL_MS, type Scores } from '@/scoring';

/** Returns the scores at `tMs`, holding the last scored frame up to the end of the scored range. */
export function getDisplayedScores({ series, scoredRange }: Comparison, tMs: number): Scores {
    'worklet';

    const endIndex = Math.ceil((scoredRange?.endMs ?? 0) / SAMPLE_INTERVAL_MS);
    const isAtEnd = Math.round(tMs / SAMPLE_INTERVAL_MS) === endIndex;

    return getScoresAt(series, isAtEnd ? tMs - SAMPLE_INTERVAL_MS : tMs);
}
