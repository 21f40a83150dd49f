import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { saveVideoPair } from '@/crud/video-pairs';
import { useLeaveListener } from '@/hooks/use-app-state';
import type { Sync } from '@/scoring';
import { useServices } from '@/services/context';
import { useComparison } from '@/stores';
import type { ActiveComparison } from '@/stores/comparison';

/**
 * Returns a function that applies a manual sync, or the automatic one for null. The choice is
 * stored for the pair when the sheet closes, rather than at each step of a drag.
 */
export function useChangeSync({
    reference,
    mine,
    manualSync,
}: ActiveComparison): (manualSync: Sync | null) => void {
    const { database } = useServices();
    const savedSyncRef = useRef(manualSync);
    const { mutate: saveManualSync } = useMutation({
        mutationFn: async () =>
            saveVideoPair(database, { referenceId: reference.id, mineId: mine.id, manualSync }),
    });

    useLeaveListener(() => {
        if (manualSync !== savedSyncRef.current) {
            savedSyncRef.current = manualSync;
            saveManualSync();
        }
    });

    return useComparison().setManualSync;
}
