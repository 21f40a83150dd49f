import { findLatestSession } from '@/crud/sessions';
import { findVideo } from '@/crud/videos';
import type { Session, Video } from '@/db/schema';
import { findLesson } from '@/lessons';
import type { Services } from '@/services';

export interface AvailableSession {
    session: Session;
    reference: Video;
    mine: Video;
}

export class VideoUnavailableError extends Error {}

/** Returns the video if it can be played, and null otherwise. */
export async function findAvailableVideo(
    { database, videoStorage, videoLibrary }: Services,
    videoId: string,
): Promise<Video | null> {
    const video = findVideo(database, videoId);

    if (findLesson(videoId)) {
        return video;
    }
    if (!video?.relativePath || !videoStorage.hasFile(video.relativePath)) {
        return null;
    }
    if (video.assetId !== null && (await videoLibrary.isAssetDeleted(video.assetId))) {
        return null;
    }

    return video;
}

export async function getAvailableVideo(services: Services, videoId: string): Promise<Video> {
    const video = await findAvailableVideo(services, videoId);

    if (video === null) {
        throw new VideoUnavailableError(`videoId ${videoId} is unavailable`);
    }

    return video;
}

export async function findLatestAvailableSession(
    services: Services,
    unavailableVideoIds: string[] = [],
): Promise<AvailableSession | null> {
    const session = findLatestSession(services.database, unavailableVideoIds);

    if (session === null) {
        return null;
    }

    const reference = await findAvailableVideo(services, session.referenceId);
    const mine = await findAvailableVideo(services, session.mineId);

    if (reference && mine) {
        return { session, reference, mine };
    }

    const unavailableVideoId = reference ? session.mineId : session.referenceId;

    return findLatestAvailableSession(services, [...unavailableVideoIds, unavailableVideoId]);
}
