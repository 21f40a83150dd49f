import { findLatestWholeVideoSession } from '@/crud/sessions';
import { type Comparison, getRangeScores, type Score, type TimeRange } from '@/scoring';
import type { Services } from '@/services';

import { loadPair } from './load-pair';

/** Null unless the videos are aligned, because the score would otherwise mean nothing. */
export function getSectionScore(comparison: Comparison | null, section: TimeRange): Score {
    return comparison?.isAligned ? getRangeScores(comparison.series, section).overall : null;
}

/** Scores `section` in the latest whole video of a reference. Rejects if that is unavailable. */
export async function findLatestSectionScore(
    services: Services,
    referenceId: string,
    section: TimeRange,
    signal: AbortSignal,
): Promise<Score> {
    const session = findLatestWholeVideoSession(services.database, referenceId);

    if (!session) {
        return null;
    }

    const options = { signal, onProgress: () => {}, waitUntilResumable: async () => {} };
    const { comparison } = await loadPair(services, session, session, options);

    return getSectionScore(comparison, section);
}
