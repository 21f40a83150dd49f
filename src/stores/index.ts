import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Services } from '@/services';

import { type ComparisonState, createComparisonStore } from './comparison';
import { createMusicStore, type MusicState } from './music';
import { createSettingsStore, type SettingsState } from './settings';
import { createSlotsStore, type SlotsState } from './slots';

export interface Stores {
    settings: StoreApi<SettingsState>;
    slots: StoreApi<SlotsState>;
    music: StoreApi<MusicState>;
    comparison: StoreApi<ComparisonState>;
}

export function createStores(services: Services): Stores {
    return {
        settings: createSettingsStore(services.keyValueStorage),
        slots: createSlotsStore(services.keyValueStorage),
        music: createMusicStore(services),
        comparison: createComparisonStore(),
    };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
    const stores = use(StoresContext);

    if (stores === null) {
        throw new Error('useStores was called outside StoresContext');
    }

    return stores;
}

export function useSettings(): SettingsState {
    return useStore(useStores().settings);
}

export function useSlots(): SlotsState {
    return useStore(useStores().slots);
}

export function useMusic(): MusicState {
    return useStore(useStores().music);
}

export function useComparison(): ComparisonState {
    return useStore(useStores().comparison);
}
