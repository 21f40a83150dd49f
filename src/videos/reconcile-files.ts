import { listStoredVideos, listUnusedImports } from '@/crud/videos';
import type { Video } from '@/db/schema';
import type { Services } from '@/services';
import type { StorageDirectory } from '@/services/video-storage';

import { deleteVideo, getThumbnailPath } from './files';
import { storeRecording } from './store-recording';

/** Returns the URIs of the files in `directory` to which no row refers. */
function listOrphanFiles(
    { database, videoStorage }: Services,
    directory: StorageDirectory,
): string[] {
    const referencedPaths = new Set(
        listStoredVideos(database).flatMap((video) => [
            video.relativePath,
            getThumbnailPath(video.id),
        ]),
    );

    return videoStorage
        .listFiles(directory)
        .filter((relativePath) => !referencedPaths.has(relativePath))
        .map((relativePath) => videoStorage.getFileUri(relativePath));
}

/** Stores the finished recordings that have no row because the app was killed or the disk full. */
export async function recoverRecordings(services: Services): Promise<Video[]> {
    const fileUris = [
        ...listOrphanFiles(services, 'recordings'),
        ...services.videoStorage.listTemporaryFiles('camera'),
    ];
    const videos = await Promise.all(fileUris.map((uri) => storeRecording(services, uri)));

    return videos.filter((video) => video !== null);
}

/** Must run after `recoverRecordings` has succeeded: it deletes the camera files that remain. */
export function deleteUnusedFiles(services: Services, slotVideoIds: (string | null)[]): void {
    const { database, videoStorage } = services;

    listUnusedImports(database)
        .filter((video) => !slotVideoIds.includes(video.id))
        .forEach((video) => deleteVideo(services, video));

    const unusedFileUris = [
        ...listOrphanFiles(services, 'imports'),
        ...listOrphanFiles(services, 'thumbnails'),
        ...videoStorage.listTemporaryFiles('picker'),
        ...videoStorage.listTemporaryFiles('camera'),
    ];

    unusedFileUris.forEach((uri) => videoStorage.deleteFile(uri));
}
