import { markVideoDeleted } from '@/crud/videos';
import type { Video } from '@/db/schema';
import { findLesson } from '@/lessons';
import { SAMPLE_INTERVAL_MS } from '@/scoring';
import type { Services } from '@/services';
import type { StorageDirectory, VideoFileInfo, VideoStorage } from '@/services/video-storage';

/** Keeps the extension of `sourceUri`, from which iOS infers the container format. */
export function createVideoPath(
    directory: StorageDirectory,
    videoId: string,
    sourceUri: string,
): string {
    const extension = /\.(\w{2,4})$/.exec(sourceUri)?.[1].toLowerCase() ?? 'mp4';

    return `${directory}/${videoId}.${extension}`;
}

/** Resolves to null for a file that is unreadable or holds no frame. */
export async function findVideoFileInfo(
    videoStorage: VideoStorage,
    fileUri: string,
): Promise<VideoFileInfo | null> {
    const fileInfo = await videoStorage.inspectVideo(fileUri).catch(() => null);

    return fileInfo && fileInfo.durationMs > 0 ? fileInfo : null;
}

export function getThumbnailPath(videoId: string): string {
    return `thumbnails/${videoId}.jpg`;
}

/** A sample time a third of the way in, past a title card or a walk away from the phone. */
export function getThumbnailTimeMs(durationMs: number): number {
    return Math.floor(durationMs / 3 / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
}

export function getThumbnailSource(videoStorage: VideoStorage, videoId: string): string | number {
    return findLesson(videoId)?.posterAsset ?? videoStorage.getFileUri(getThumbnailPath(videoId));
}

export async function getVideoUri(videoStorage: VideoStorage, video: Video): Promise<string> {
    const lesson = findLesson(video.id);

    if (lesson) {
        return videoStorage.getAssetUri(lesson.videoAsset);
    }
    if (video.relativePath === null) {
        throw new Error(`video ${video.id} has no relativePath`);
    }

    return videoStorage.getFileUri(video.relativePath);
}

export async function writeThumbnail(videoStorage: VideoStorage, video: Video): Promise<void> {
    try {
        const videoUri = await getVideoUri(videoStorage, video);
        const imageUri = await videoStorage.extractFrame(
            videoUri,
            getThumbnailTimeMs(video.durationMs),
        );

        await videoStorage.moveFile(imageUri, getThumbnailPath(video.id));
    } catch {
        // The video is usable without a thumbnail; an icon is shown instead.
    }
}

/** The files go first: if the app is killed in between, the video can be deleted again. */
export function deleteVideo({ database, videoStorage }: Services, video: Video): void {
    if (video.relativePath !== null) {
        videoStorage.deleteFile(videoStorage.getFileUri(video.relativePath));
    }
    videoStorage.deleteFile(videoStorage.getFileUri(getThumbnailPath(video.id)));
    markVideoDeleted(database, video.id);
}
