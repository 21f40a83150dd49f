import { findVideo, saveVideo } from '@/crud/videos';
import type { Video } from '@/db/schema';
import type { Services } from '@/services';
import type { PickedVideo } from '@/services/video-library';

import { createVideoPath, findVideoFileInfo, writeThumbnail } from './files';
import { FREE_SPACE_MARGIN_BYTES, MAX_VIDEO_DURATION_MS } from './limits';
import { createDefaultVideoName } from './names';

export type ImportResult =
    | { status: 'imported'; video: Video }
    | { status: 'tooLong'; durationMs: number }
    | { status: 'cancelled' | 'denied' | 'unreadable' | 'noSpace' | 'notCopied' };

async function storePickedVideo(
    { database, videoStorage }: Services,
    { uri, fileName, assetId }: PickedVideo,
): Promise<ImportResult> {
    const fileInfo = await findVideoFileInfo(videoStorage, uri);

    if (fileInfo === null) {
        return { status: 'unreadable' };
    }
    if (fileInfo.durationMs > MAX_VIDEO_DURATION_MS) {
        return { status: 'tooLong', durationMs: fileInfo.durationMs };
    }

    const { contentHash: id, ...fileColumns } = fileInfo;
    const createdAt = new Date().toISOString();
    const name = createDefaultVideoName(fileName, createdAt);
    const relativePath =
        findVideo(database, id)?.relativePath ?? createVideoPath('imports', id, uri);

    if (!videoStorage.hasFile(relativePath)) {
        await videoStorage.moveFile(uri, relativePath);
    }

    const video = saveVideo(database, {
        ...fileColumns,
        id,
        source: 'library',
        name,
        relativePath,
        assetId,
        createdAt,
    });

    await writeThumbnail(videoStorage, video);

    return { status: 'imported', video };
}

/** Lets the user pick a video and stores it. Equal content reuses the stored file and its track. */
export async function importVideo(services: Services): Promise<ImportResult> {
    const { videoLibrary, videoStorage } = services;

    try {
        const pickResult = await videoLibrary.pickVideo();

        if (pickResult.status !== 'picked') {
            return pickResult;
        }

        return await storePickedVideo(services, pickResult.video).finally(() =>
            videoStorage.deleteFile(pickResult.video.uri),
        );
    } catch {
        const isDiskFull = videoStorage.getFreeBytes() < FREE_SPACE_MARGIN_BYTES;

        return { status: isDiskFull ? 'noSpace' : 'notCopied' };
    }
}
