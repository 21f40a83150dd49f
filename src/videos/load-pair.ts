import { runInSlices } from '@/analysis/run-in-slices';
import { findVideoPair } from '@/crud/video-pairs';
import type { Session, VideoPair, VideoPairIds } from '@/db/schema';
import {
    buildComparison,
    type Comparison,
    findAlignment,
    orientReference,
    type Sync,
    type Task,
} from '@/scoring';
import type { Services } from '@/services';

import { analysePair, type PairAnalysisOptions } from './analyse-pair';
import { type LoadedVideo, loadVideo } from './load-video';

type PairTiming = Omit<VideoPair, keyof VideoPairIds>;

export interface LoadedPair extends PairTiming {
    reference: LoadedVideo;
    mine: LoadedVideo;
    automaticSync: Sync;
    /** `manualSync` if there is one, else `automaticSync`. */
    sync: Sync;
    /** Null when either video has no poses. */
    comparison: Comparison | null;
}

const UNKNOWN_TIMING: PairTiming = {
    expectedOffsetMs: 0,
    section: null,
    previousSectionScore: null,
    manualSync: null,
};

function pickSync({ offsetMs, isMirrored, isAligned }: Sync): Sync {
    return { offsetMs, isMirrored, isAligned };
}

function getManualSyncOfSession(session: Session, automaticSync: Sync): Sync | null {
    const isAutomatic =
        session.offsetMs === automaticSync.offsetMs &&
        session.isMirrored === automaticSync.isMirrored &&
        session.isAligned === automaticSync.isAligned;

    return isAutomatic ? null : pickSync(session);
}

function* scorePair(
    reference: LoadedVideo,
    mine: LoadedVideo,
    timing: PairTiming,
    session: Session | null,
): Task<LoadedPair> {
    function createUnscoredPair(automaticSync: Sync): LoadedPair {
        const manualSync = session
            ? getManualSyncOfSession(session, automaticSync)
            : timing.manualSync;
        const sync = manualSync ?? automaticSync;

        return { ...timing, reference, mine, automaticSync, manualSync, sync, comparison: null };
    }

    if (reference.poses === null || mine.poses === null) {
        return createUnscoredPair({
            offsetMs: timing.expectedOffsetMs,
            isMirrored: false,
            isAligned: false,
        });
    }

    const referencePoses = yield* orientReference(reference.poses, mine.poses);
    const alignment = yield* findAlignment(referencePoses, mine.poses, timing);
    const pair = createUnscoredPair(pickSync(alignment));
    const comparison = yield* buildComparison(referencePoses, mine.poses, pair.sync, pair.section);

    return { ...pair, reference: { ...reference, poses: referencePoses }, comparison };
}

/**
 * Analyses, aligns and scores two videos; with `session`, as that session was synced.
 * Rejects with a VideoUnavailableError when either video is gone.
 */
export async function loadPair(
    services: Services,
    ids: VideoPairIds,
    session: Session | null,
    options: PairAnalysisOptions,
): Promise<LoadedPair> {
    const { signal } = options;
    const { reference, mine } = await analysePair(services, ids, options);
    const task = scorePair(
        await loadVideo(services, reference.video, reference.track, signal),
        await loadVideo(services, mine.video, mine.track, signal),
        findVideoPair(services.database, ids) ?? UNKNOWN_TIMING,
        session,
    );

    return runInSlices(task, signal);
}
