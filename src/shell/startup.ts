import { loadAsync } from 'expo-font';

import { prepareDatabase } from '@/db';
import type { Services } from '@/services';
import type { Stores } from '@/stores';
import { fontAssets } from '@/theme';
import { deleteUnusedFiles, recoverRecordings } from '@/videos/reconcile-files';

async function reconcileFiles(services: Services, { slots }: Stores): Promise<void> {
    const [recording] = await recoverRecordings(services);

    if (recording) {
        slots.getState().fillSlot('mine', recording.id);
    }

    const { reference, mine } = slots.getState();

    deleteUnusedFiles(services, [reference, mine]);
}

/** Everything that happens behind the splash screen. Rejects when the app cannot run. */
export async function runStartup(services: Services, stores: Stores): Promise<void> {
    await loadAsync(fontAssets);
    await prepareDatabase(services.database);
    // A full disk must not lock the user out of Storage; the next launch tries again.
    await reconcileFiles(services, stores).catch(() => undefined);
}
