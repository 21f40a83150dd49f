import { saveVideoPair } from '@/crud/video-pairs';
import { saveVideo } from '@/crud/videos';
import type { Video, VideoPair } from '@/db/schema';
import { computeExpectedOffsetMs, type Capture } from '@/recording/capture';
import type { Services } from '@/services';

import { createVideoPath, findVideoFileInfo, writeThumbnail } from './files';

export type RecordingTarget = Pick<VideoPair, 'referenceId' | 'section' | 'previousSectionScore'>;

interface RecordingOrigin {
    capture: Capture;
    target: RecordingTarget;
}

/**
 * Moves a camera file into the app's directory and writes its rows. Resolves to null, and leaves
 * the file, when it holds no video. `origin` is unknown for a file that is recovered at launch.
 */
export async function storeRecording(
    { database, videoStorage }: Services,
    fileUri: string,
    origin?: RecordingOrigin,
): Promise<Video | null> {
    const fileInfo = await findVideoFileInfo(videoStorage, fileUri);

    if (fileInfo === null) {
        return null;
    }

    const { contentHash, ...fileColumns } = fileInfo;
    // The prefix keeps the recording apart from an import of its photo library copy.
    const id = `recording-${contentHash}`;
    const relativePath = createVideoPath('recordings', id, fileUri);
    const createdAt = new Date().toISOString();

    if (!videoStorage.hasFile(relativePath)) {
        await videoStorage.moveFile(fileUri, relativePath);
    }

    const video = database.transaction((transaction) => {
        const row = saveVideo(transaction, {
            ...fileColumns,
            id,
            source: 'recording',
            relativePath,
            createdAt,
        });

        if (origin) {
            const expectedOffsetMs = computeExpectedOffsetMs(origin.capture, row.durationMs);

            saveVideoPair(transaction, { ...origin.target, mineId: id, expectedOffsetMs });
        }

        return row;
    });

    await writeThumbnail(videoStorage, video);

    return video;
}
