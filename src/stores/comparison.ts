import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand';

import type { Session } from '@/db/schema';
import { compareTracks, type Sync } from '@/scoring';
import type { LoadedPair } from '@/videos/load-pair';

/** The pair that Compare, Sync and Review show. */
export interface ActiveComparison extends LoadedPair {
    /** The id and date under which this visit is, or was, saved as a session. */
    sessionId: string;
    createdAt: string;
    isReopened: boolean;
}

export interface ComparisonState {
    active: ActiveComparison | null;
    /** A moment that Compare loops when it next has the focus. */
    requestedLoopTMs: number | null;
    /** `session` is the saved session that is being reopened, if any. */
    openComparison: (pair: LoadedPair, session: Session | null) => void;
    /** Null returns to the automatic sync. */
    setManualSync: (manualSync: Sync | null) => void;
    requestLoop: (tMs: number | null) => void;
}

function applyManualSync(active: ActiveComparison, manualSync: Sync | null): ActiveComparison {
    const { reference, mine, section, automaticSync } = active;
    const sync = manualSync ?? automaticSync;
    const comparison =
        reference.poses && mine.poses && compareTracks(reference.poses, mine.poses, sync, section);

    return { ...active, manualSync, sync, comparison };
}

export function createComparisonStore(): StoreApi<ComparisonState> {
    return createStore((set) => ({
        active: null,
        requestedLoopTMs: null,

        openComparison(pair, session) {
            const sessionId = session?.id ?? nanoid();
            const createdAt = session?.createdAt ?? new Date().toISOString();

            set({ active: { ...pair, sessionId, createdAt, isReopened: session !== null } });
        },

        setManualSync(manualSync) {
            set(({ active }) => ({ active: active && applyManualSync(active, manualSync) }));
        },

        requestLoop: (requestedLoopTMs) => set({ requestedLoopTMs }),
    }));
}
