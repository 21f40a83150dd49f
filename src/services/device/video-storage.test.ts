import { File, Paths } from 'expo-file-system';

import {
    createDeviceVideoStorage,
    deleteExtractedFrames,
    excludeDocumentsFromBackup,
} from './video-storage';
import { videoStorageModule } from '../../../modules/video-storage';

// jest-expo supplies expo-file-system's own in-memory implementation.
jest.mock('../../../modules/video-storage', () => ({
    videoStorageModule: { excludeFromBackup: jest.fn(), writeFrame: jest.fn() },
}));

const storage = createDeviceVideoStorage();

function writeCacheFile(relativePath: string, content = 'video'): string {
    const file = new File(Paths.cache, relativePath);

    file.create({ intermediates: true });
    file.write(content);

    return file.uri;
}

afterEach(() => {
    [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

test('excludes videos, thumbnails and both databases from iOS backups', async () => {
    await excludeDocumentsFromBackup();

    expect(jest.mocked(videoStorageModule.excludeFromBackup).mock.calls.flat()).toEqual([
        'file:///mock/document/imports',
        'file:///mock/document/recordings',
        'file:///mock/document/thumbnails',
        'file:///mock/document/SQLite',
        'file:///mock/document/mmkv',
    ]);
});

test('lists no files on a fresh install', () => {
    expect(storage.listFiles('imports')).toEqual([]);
});

test('moves a file into a directory that does not exist yet', async () => {
    await storage.moveFile(writeCacheFile('ImagePicker/1.mov'), 'imports/a.mov');

    expect(storage.listFiles('imports')).toEqual(['imports/a.mov']);
    expect(storage.listTemporaryFiles('picker')).toEqual([]);
});

test('replaces the file at the destination', async () => {
    await storage.moveFile(writeCacheFile('1.mov', 'old'), 'imports/a.mov');
    await storage.moveFile(writeCacheFile('2.mov', 'new'), 'imports/a.mov');

    expect(await new File(storage.getFileUri('imports/a.mov')).text()).toBe('new');
});

test("lists the camera's temporary files without the picker's", () => {
    writeCacheFile('ImagePicker/1.mov');
    writeCacheFile('Camera/2.mov');

    expect(storage.listTemporaryFiles('camera')).toEqual(['file:///mock/cache/Camera/2.mov']);
});

test('deletes a file, and ignores a repeated deletion', async () => {
    await storage.moveFile(writeCacheFile('1.mov'), 'imports/a.mov');

    storage.deleteFile(storage.getFileUri('imports/a.mov'));
    storage.deleteFile(storage.getFileUri('imports/a.mov'));

    expect(storage.hasFile('imports/a.mov')).toBe(false);
});

describe('extracted frames', () => {
    beforeEach(() => {
        jest.mocked(videoStorageModule.writeFrame).mockImplementation(
            async (_videoUri, tMs, jpegUri) => new File(jpegUri).write(`frame ${tMs}`),
        );
    });

    test('do not overwrite each other', async () => {
        const firstUri = await storage.extractFrame('file:///dance.mp4', 100);

        await storage.extractFrame('file:///dance.mp4', 200);

        expect(await new File(firstUri).text()).toBe('frame 100');
    });

    test('are removed by deleteExtractedFrames', async () => {
        const jpegUri = await storage.extractFrame('file:///dance.mp4', 100);

        deleteExtractedFrames();

        expect(new File(jpegUri).exists).toBe(false);
    });
});
