import type { MMKV } from 'react-native-mmkv';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import { DELAY_STEP_MS, MAX_DELAY_MS, MIN_DELAY_MS, PLAYBACK_SPEEDS } from '@/playback/options';
import { TIMER_OPTIONS_SECONDS } from '@/recording/countdown';

import { createPersistOptions } from './persistence';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

const settingsSchema = z.object({
    defaultDelayMs: z
        .number()
        .min(MIN_DELAY_MS)
        .max(MAX_DELAY_MS)
        .multipleOf(DELAY_STEP_MS)
        .catch(500),
    defaultSpeed: z.literal(PLAYBACK_SPEEDS).catch(1),
    overlay: z.boolean().catch(true),
    appearance: z.enum(APPEARANCES).catch('dark'),
    timerSeconds: z.literal(TIMER_OPTIONS_SECONDS).catch(0),
    safetyNoteSeen: z.boolean().catch(false),
    libraryNoteSeen: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
    updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(keyValueStorage: MMKV): StoreApi<SettingsState> {
    return createStore(
        persist<SettingsState, [], [], Settings>(
            (set) => ({ ...settingsSchema.parse({}), updateSettings: (changes) => set(changes) }),
            createPersistOptions(keyValueStorage, 'settings', settingsSchema),
        ),
    );
}
