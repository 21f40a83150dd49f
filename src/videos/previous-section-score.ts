import { runInSlices } from '@/analysis/run-in-slices';
import { listSessions } from '@/crud/sessions';
import type { Database } from '@/db';
import { compareTracks, prepareTrack, type Score, type TimeRange } from '@/scoring';

import { findStoredTrack } from './load-video';

/** Scores `section` in the latest session of a reference. Null when that session did not cover it. */
export async function findPreviousSectionScore(
    database: Database,
    referenceId: string,
    section: TimeRange,
    signal: AbortSignal,
): Promise<Score> {
    const [session] = listSessions(database, { referenceId, offset: 0, limit: 1 });

    if (!session?.isAligned) {
        return null;
    }

    const referenceTrack = findStoredTrack(database, referenceId);
    const mineTrack = findStoredTrack(database, session.mineId);

    if (referenceTrack === null || mineTrack === null) {
        return null;
    }

    const reference = await runInSlices(prepareTrack(referenceTrack), signal);
    const mine = await runInSlices(prepareTrack(mineTrack), signal);

    return compareTracks(reference, mine, session, section).overall;
}
