import type { MMKV } from 'react-native-mmkv';
import type { ZodType } from 'zod';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

const STORED_FORMAT_VERSION = 1;

/**
 * Persists the fields that `schema` declares under the key `name`. Every field of `schema` needs a
 * `.catch()` default, so that one invalid value does not discard the others.
 */
export function createPersistOptions<State extends Stored, Stored>(
    keyValueStorage: MMKV,
    name: string,
    schema: ZodType<Stored>,
): PersistOptions<State, Stored> {
    return {
        name,
        version: STORED_FORMAT_VERSION,
        storage: createJSONStorage(() => ({
            getItem: (key) => keyValueStorage.getString(key) ?? null,
            setItem: (key, value) => keyValueStorage.set(key, value),
            removeItem: (key) => keyValueStorage.remove(key),
        })),
        partialize: (state) => schema.parse(state),
        merge: (storedState, state) => ({ ...state, ...schema.safeParse(storedState).data }),
    };
}
