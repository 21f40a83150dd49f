import { PermissionsAndroid } from 'react-native';

import { createDeviceMusicPicker } from './music-picker';
import { musicPickerModule } from '../../../modules/music-picker';
import { setAndroidApiLevel } from '../../../test/native/fakes/platform';
import type { Song } from '../music-picker';

jest.mock('../../../modules/music-picker', () => ({ musicPickerModule: {} }));

const LIBRARY_SONGS = [
    { persistentId: '1', title: 'Local song', uri: 'library://1' },
    { persistentId: '2', title: 'Cloud song' },
];
const PICKED_RESULT = {
    status: 'picked',
    song: { persistentId: '1', title: 'Local song', artist: null },
};

function createPicker(overrides: Partial<typeof musicPickerModule> = {}) {
    const defaults: typeof musicPickerModule = {
        hasPermission: async () => true,
        requestPermission: async () => true,
        presentPicker: async () => null,
        listSongs: async () => LIBRARY_SONGS,
        findSong: async (id) => LIBRARY_SONGS.find((song) => song.persistentId === id) ?? null,
    };

    Object.assign(musicPickerModule, defaults, overrides);

    return createDeviceMusicPicker();
}

const selectFirstSong = async (songs: Song[]) => songs[0];

afterEach(() => jest.restoreAllMocks());

describe('pickSong on iOS', () => {
    test.each([
        { pickedId: '1', expected: PICKED_RESULT },
        { pickedId: '2', expected: { status: 'notPlayable' } },
        { pickedId: null, expected: { status: 'cancelled' } },
    ])('gives $expected.status for the selection $pickedId', async ({ pickedId, expected }) => {
        const picker = createPicker({ presentPicker: async () => pickedId });

        expect(await picker.pickSong(selectFirstSong)).toEqual(expected);
    });

    test('gives denied without permission', async () => {
        const picker = createPicker({ requestPermission: async () => false });

        expect(await picker.pickSong(selectFirstSong)).toEqual({ status: 'denied' });
    });
});

describe('pickSong on Android', () => {
    beforeEach(() => {
        setAndroidApiLevel(33);
        jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    });

    test("gives the song chosen from the app's list", async () => {
        expect(await createPicker().pickSong(selectFirstSong)).toEqual(PICKED_RESULT);
    });

    test('gives cancelled when the list is closed', async () => {
        expect(await createPicker().pickSong(async () => null)).toEqual({ status: 'cancelled' });
    });

    test('gives denied without permission', async () => {
        jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');

        expect(await createPicker().pickSong(selectFirstSong)).toEqual({ status: 'denied' });
    });

    test.each([
        [32, 'android.permission.READ_EXTERNAL_STORAGE'],
        [33, 'android.permission.READ_MEDIA_AUDIO'],
    ])('at API level %i requests %s', async (apiLevel, permission) => {
        setAndroidApiLevel(apiLevel);

        await createPicker().pickSong(selectFirstSong);

        expect(PermissionsAndroid.request).toHaveBeenCalledWith(permission);
    });
});

describe('findSong', () => {
    test.each([
        { persistentId: '1', expected: { status: 'found', uri: 'library://1' } },
        { persistentId: '2', expected: { status: 'missing' } },
        { persistentId: '3', expected: { status: 'missing' } },
    ])('gives $expected.status for song $persistentId', async ({ persistentId, expected }) => {
        expect(await createPicker().findSong(persistentId)).toEqual(expected);
    });

    test('gives denied after the permission is revoked', async () => {
        const picker = createPicker({ hasPermission: async () => false });

        expect(await picker.findSong('1')).toEqual({ status: 'denied' });
    });
});
