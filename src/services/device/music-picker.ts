import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import { type LibrarySong, musicPickerModule } from '../../../modules/music-picker';
import type { MusicPicker, Song, SongListPresenter } from '../music-picker';

const ANDROID_13_API_LEVEL = 33;

interface PlatformPicker {
    hasPermission(): Promise<boolean>;
    requestPermission(): Promise<boolean>;
    /** Resolves to null on cancellation. */
    pickPersistentId(presentSongList: SongListPresenter): Promise<string | null>;
}

function convertToSong({ persistentId, title, artist }: LibrarySong): Song {
    return { persistentId, title, artist: artist ?? null };
}

function getAndroidPermission(): Permission {
    return Number(Platform.Version) >= ANDROID_13_API_LEVEL
        ? PermissionsAndroid.PERMISSIONS.READ_MEDIA_AUDIO
        : PermissionsAndroid.PERMISSIONS.READ_EXTERNAL_STORAGE;
}

const iosPicker: PlatformPicker = {
    hasPermission: () => musicPickerModule.hasPermission(),
    requestPermission: () => musicPickerModule.requestPermission(),
    pickPersistentId: () => musicPickerModule.presentPicker(),
};

const androidPicker: PlatformPicker = {
    hasPermission: () => PermissionsAndroid.check(getAndroidPermission()),

    async requestPermission() {
        return (await PermissionsAndroid.request(getAndroidPermission())) === 'granted';
    },

    async pickPersistentId(presentSongList) {
        const librarySongs = await musicPickerModule.listSongs();
        const song = await presentSongList(librarySongs.map(convertToSong));

        return song?.persistentId ?? null;
    },
};

export function createDeviceMusicPicker(): MusicPicker {
    const picker = Platform.OS === 'ios' ? iosPicker : androidPicker;

    return {
        async pickSong(presentSongList) {
            if (!(await picker.requestPermission())) {
                return { status: 'denied' };
            }

            const persistentId = await picker.pickPersistentId(presentSongList);

            if (!persistentId) {
                return { status: 'cancelled' };
            }

            const librarySong = await musicPickerModule.findSong(persistentId);

            return librarySong?.uri
                ? { status: 'picked', song: convertToSong(librarySong) }
                : { status: 'notPlayable' };
        },

        async findSong(persistentId) {
            if (!(await picker.hasPermission())) {
                return { status: 'denied' };
            }

            const librarySong = await musicPickerModule.findSong(persistentId);

            return librarySong?.uri
                ? { status: 'found', uri: librarySong.uri }
                : { status: 'missing' };
        },
    };
}
