import { findVideo, saveVideo } from '@/crud/videos';
import type { Database } from '@/db';
import type { Video } from '@/db/schema';
import type { Lesson } from '@/lessons';
import type { Services } from '@/services';
import type { PickedVideo } from '@/services/video-library';

import { createVideoPath, writeThumbnail } from './files';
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
    const fileInfo = await videoStorage.inspectVideo(uri).catch(() => null);

    if (fileInfo === null || fileInfo.durationMs <= 0) {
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

/** Gives a bundled lesson the row to which slots, pairs and sessions refer. */
export function saveLessonVideo(database: Database, lesson: Lesson): Video {
    const { id, title, durationMs, width, height, fps } = lesson;

    return saveVideo(database, {
        id,
        source: 'lesson',
        name: title,
        durationMs,
        width,
        height,
        fps,
        sizeBytes: 0,
        createdAt: new Date().toISOString(),
    });
}
