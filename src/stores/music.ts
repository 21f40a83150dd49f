import { z } from 'zod';
import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import { SongLooper, type SongProblem } from '@/playback/song-looper';
import type { Services } from '@/services';
import type { Song } from '@/services/music-picker';

import { createPersistOptions } from './persistence';

const musicSchema = z.object({
    song: z
        .object({ persistentId: z.string(), title: z.string(), artist: z.string().nullable() })
        .nullable()
        .catch(null),
});

interface SongListRequest {
    songs: Song[];
    resolve: (song: Song | null) => void;
}

export interface MusicState {
    song: Song | null;
    state: 'idle' | 'playing' | 'pausedForRecording';
    problem: SongProblem | null;
    /** Set while the app's own song list is waiting for a choice. */
    songListRequest: SongListRequest | null;
    /** Picks a song and plays it. Calls `openSongList` when the platform has no system picker. */
    chooseSong: (openSongList: () => void) => Promise<void>;
    playSong: () => Promise<void>;
    pauseSong: () => void;
    toggleSong: () => Promise<void>;
    removeSong: () => void;
    dismissProblem: () => void;
    /** Silences and locks the music. The returned function restores the earlier state. */
    pauseForRecording: () => () => void;
}

function createMusicState(services: Services): StateCreator<MusicState> {
    return (set, get) => {
        const looper = new SongLooper(services, () => get().pauseSong());

        return {
            song: null,
            state: 'idle',
            problem: null,
            songListRequest: null,

            async chooseSong(openSongList) {
                const result = await services.musicPicker.pickSong(
                    (songs) =>
                        new Promise((resolve) => {
                            set({ songListRequest: { songs, resolve } });
                            openSongList();
                        }),
                );

                if (result.status === 'picked') {
                    looper.unload();
                    set({ song: result.song });
                    get().playSong();
                } else if (result.status !== 'cancelled') {
                    set({ problem: result.status });
                }
            },

            async playSong() {
                const { song, state } = get();

                if (song === null || state === 'pausedForRecording') {
                    return;
                }
                set({ state: 'playing', problem: null });

                const problem = await looper.play(song);

                if (problem !== null) {
                    get().pauseSong();
                    set({ problem, song: problem === 'missing' ? null : song });
                }
            },

            pauseSong() {
                looper.pause();
                if (get().state === 'playing') {
                    set({ state: 'idle' });
                }
            },

            toggleSong: async () =>
                get().state === 'playing' ? get().pauseSong() : get().playSong(),

            removeSong() {
                get().pauseSong();
                looper.unload();
                set({ song: null });
            },

            dismissProblem: () => set({ problem: null }),

            pauseForRecording() {
                const wasPlaying = get().state === 'playing';

                looper.pause();
                set({ state: 'pausedForRecording' });

                return () => {
                    set({ state: 'idle' });
                    if (wasPlaying) {
                        get().playSong();
                    }
                };
            },
        };
    };
}

export function createMusicStore(services: Services): StoreApi<MusicState> {
    return createStore(
        persist<MusicState, [], [], z.infer<typeof musicSchema>>(
            createMusicState(services),
            createPersistOptions(services.keyValueStorage, 'music', musicSchema),
        ),
    );
}
