import type { MMKV } from 'react-native-mmkv';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import type { VideoRole } from '@/videos/roles';

import { createPersistOptions } from './persistence';

const videoIdSchema = z.string().nullable().catch(null);
const slotsSchema = z.object({ reference: videoIdSchema, mine: videoIdSchema });

type Slots = z.infer<typeof slotsSchema>;

/** The ids of the videos in Home's two slots. */
export interface SlotsState extends Slots {
    fillSlot: (role: VideoRole, videoId: string) => void;
}

export function createSlotsStore(keyValueStorage: MMKV): StoreApi<SlotsState> {
    return createStore(
        persist<SlotsState, [], [], Slots>(
            (set) => ({
                ...slotsSchema.parse({}),
                fillSlot: (role, videoId) => set({ [role]: videoId }),
            }),
            createPersistOptions(keyValueStorage, 'slots', slotsSchema),
        ),
    );
}
