import { findLesson, LESSONS } from '@/lessons';
import type { MusicPicker, Song } from '@/services/music-picker';

import { getAssetUrl } from '../clips';
import { hasScenario } from '../scenarios';

const CLOUD_SONG: Song = { persistentId: 'cloud', title: 'Cloud-only song', artist: null };

/** Offers the soundtracks of the lessons, and one song that cannot be played. */
export function createFakeMusicPicker(): MusicPicker {
    const songs = LESSONS.map(({ id, title }) => ({
        persistentId: id,
        title: `${title} beat`,
        artist: 'Instep',
    }));

    return {
        async pickSong(presentSongList) {
            if (hasScenario('musicDenied')) {
                return { status: 'denied' };
            }

            const song = await presentSongList([CLOUD_SONG, ...songs]);

            if (song === null) {
                return { status: 'cancelled' };
            }

            return song === CLOUD_SONG ? { status: 'notPlayable' } : { status: 'picked', song };
        },

        async findSong(persistentId) {
            const lesson = hasScenario('songDeleted') ? undefined : findLesson(persistentId);

            return lesson
                ? { status: 'found', uri: getAssetUrl(lesson.videoAsset) }
                : { status: 'missing' };
        },
    };
}
