import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import { Platform } from 'react-native';

import { videoStorageModule } from '../../../modules/video-storage';
import { STORAGE_DIRECTORIES, type VideoStorage } from '../video-storage';

/** Where expo-sqlite and react-native-mmkv write, in the document directory. */
const DATABASE_DIRECTORIES = ['SQLite', 'mmkv'];

/** Where expo-image-picker and expo-camera write, in the cache directory. */
const TEMPORARY_DIRECTORIES = { picker: 'ImagePicker', camera: 'Camera' };

/** Where `extractFrame` writes, in the cache directory. */
const FRAME_DIRECTORY = 'frames';

/** iOS needs an attribute on each directory. Android's manifest excludes the whole app. */
export async function excludeDocumentsFromBackup(): Promise<void> {
    if (Platform.OS === 'ios') {
        await Promise.all(
            [...STORAGE_DIRECTORIES, ...DATABASE_DIRECTORIES].map((name) =>
                videoStorageModule.excludeFromBackup(new Directory(Paths.document, name).uri),
            ),
        );
    }
}

function listEntries(directory: Directory): (Directory | File)[] {
    return directory.exists ? directory.list() : [];
}

/** Called at launch, so that frames neither accumulate nor outlive a deleted video. */
export function deleteExtractedFrames(): void {
    listEntries(new Directory(Paths.cache, FRAME_DIRECTORY)).forEach((entry) => entry.delete());
}

export function createDeviceVideoStorage(): VideoStorage {
    return {
        getFileUri: (relativePath) => new File(Paths.document, relativePath).uri,
        hasFile: (relativePath) => new File(Paths.document, relativePath).exists,
        getFreeBytes: () => Paths.availableDiskSpace,
        inspectVideo: (videoUri) => videoStorageModule.inspectVideo(videoUri),

        async extractFrame(videoUri, tMs) {
            const jpegFile = new File(Paths.cache, FRAME_DIRECTORY, `${nanoid()}.jpg`);

            jpegFile.parentDirectory.create({ idempotent: true });
            await videoStorageModule.writeFrame(videoUri, tMs, jpegFile.uri);

            return jpegFile.uri;
        },

        async getAssetUri(assetModule) {
            // In a release build this reads the app package and makes no network request.
            const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();

            return localUri ?? uri;
        },

        listFiles(directoryName) {
            const entries = listEntries(new Directory(Paths.document, directoryName));

            return entries.map(({ name }) => `${directoryName}/${name}`);
        },

        listTemporaryFiles(origin) {
            const entries = listEntries(new Directory(Paths.cache, TEMPORARY_DIRECTORIES[origin]));

            return entries.map(({ uri }) => uri);
        },

        async moveFile(sourceUri, relativePath) {
            const destination = new File(Paths.document, relativePath);

            destination.parentDirectory.create({ idempotent: true });
            await new File(sourceUri).move(destination, { overwrite: true });
        },

        deleteFile(uri) {
            const file = new File(uri);

            if (file.exists) {
                file.delete();
            }
        },
    };
}
