import type { Video, VideoPairIds } from '@/db/schema';
import type { PoseTrack } from '@/scoring';
import type { Services } from '@/services';

import { getAvailableVideo } from './availability';
import { VIDEO_ROLES, type VideoRole } from './roles';
import { type DetectionOptions, detectTrack, findStoredTrack } from './tracks';

export interface VideoProgress {
    video: Video;
    analysedMs: number;
    /** Filled up to `analysedMs`. */
    track: PoseTrack | null;
}

export interface PairProgress extends Record<VideoRole, VideoProgress> {
    /** Estimated time until both videos are analysed; null until the speed is known. */
    remainingMs: number | null;
}

export interface PairAnalysisOptions extends Omit<DetectionOptions, 'onProgress'> {
    onProgress: (progress: PairProgress) => void;
}

async function getInitialProgress(services: Services, videoId: string): Promise<VideoProgress> {
    const video = await getAvailableVideo(services, videoId);
    const track = findStoredTrack(services.database, videoId);

    return { video, track, analysedMs: track ? video.durationMs : 0 };
}

export function getUnanalysedMs({ reference, mine }: PairProgress): number {
    return (
        reference.video.durationMs - reference.analysedMs + mine.video.durationMs - mine.analysedMs
    );
}

/** Analyses the videos that have no stored track, one after the other. */
export async function analysePair(
    services: Services,
    { referenceId, mineId }: VideoPairIds,
    options: PairAnalysisOptions,
): Promise<PairProgress> {
    const progress: PairProgress = {
        reference: await getInitialProgress(services, referenceId),
        mine: await getInitialProgress(services, mineId),
        remainingMs: null,
    };

    options.onProgress({ ...progress });

    for (const role of VIDEO_ROLES.filter((role) => progress[role].track === null)) {
        const { video } = progress[role];
        const startedAtMs = Date.now();

        const onProgress = (analysedMs: number, partialTrack: PoseTrack): void => {
            progress[role] = { video, analysedMs, track: partialTrack };
            progress.remainingMs =
                (getUnanalysedMs(progress) * (Date.now() - startedAtMs)) / analysedMs;
            options.onProgress({ ...progress });
        };

        // If both slots hold the same video, its track has just been stored.
        const track =
            findStoredTrack(services.database, video.id) ??
            (await detectTrack(services, video, { ...options, onProgress }));

        progress[role] = { video, analysedMs: video.durationMs, track };
        options.onProgress({ ...progress });
    }

    return progress;
}
