import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand';

import type { Session } from '@/db/schema';
import { compareTracks, type Comparison, type Sync } from '@/scoring';
import type { LoadedPair } from '@/videos/load-pair';

/** The pair that Compare, Sync and Review show. */
export interface ActiveComparison extends LoadedPair {
    /** The id and date under which this visit is, or was, saved as a session. */
    sessionId: string;
    createdAt: string;
    isReopened: boolean;
    /** `manualSync` if there is one, else `automaticSync`. */
    sync: Sync;
    /** Null when either video has no poses. */
    comparison: Comparison | null;
}

export interface ComparisonState {
    active: ActiveComparison | null;
    /** A moment that Compare loops when it next has the focus. */
    requestedLoopTMs: number | null;
    /** With `session`, reopens that session as it was synced. */
    openComparison: (pair: LoadedPair, session: Session | null) => void;
    /** Null returns to the automatic sync. */
    setManualSync: (manualSync: Sync | null) => void;
    requestLoop: (tMs: number | null) => void;
}

function applyManualSync(
    { reference, mine, section, automaticSync }: LoadedPair,
    manualSync: Sync | null,
): Pick<ActiveComparison, 'manualSync' | 'sync' | 'comparison'> {
    const sync = manualSync ?? automaticSync;
    const comparison =
        reference.poses && mine.poses && compareTracks(reference.poses, mine.poses, sync, section);

    return { manualSync, sync, comparison };
}

function getManualSyncOfSession(
    { offsetMs, isMirrored, isAligned }: Session,
    automaticSync: Sync,
): Sync | null {
    const isAutomatic =
        offsetMs === automaticSync.offsetMs &&
        isMirrored === automaticSync.isMirrored &&
        isAligned === automaticSync.isAligned;

    return isAutomatic ? null : { offsetMs, isMirrored, isAligned };
}

export function createComparisonStore(): StoreApi<ComparisonState> {
    return createStore((set) => ({
        active: null,
        requestedLoopTMs: null,

        openComparison(pair, session) {
            const manualSync = session
                ? getManualSyncOfSession(session, pair.automaticSync)
                : pair.manualSync;

            set({
                requestedLoopTMs: null,
                active: {
                    ...pair,
                    ...applyManualSync(pair, manualSync),
                    sessionId: session?.id ?? nanoid(),
                    createdAt: session?.createdAt ?? new Date().toISOString(),
                    isReopened: session !== null,
                },
            });
        },

        setManualSync: (manualSync) =>
            set(({ active }) => ({
                active: active && { ...active, ...applyManualSync(active, manualSync) },
            })),

        requestLoop: (requestedLoopTMs) => set({ requestedLoopTMs }),
    }));
}
