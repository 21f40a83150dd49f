import { runInSlices } from '@/analysis/run-in-slices';
import { findVideoPair } from '@/crud/video-pairs';
import type { Video, VideoPair, VideoPairIds } from '@/db/schema';
import { findAlignment, type PoseTrack, type Sync } from '@/scoring';
import type { Services } from '@/services';

import { getAvailableVideo } from './availability';
import {
    type DetectionOptions,
    detectTrack,
    findStoredTrack,
    type LoadedVideo,
    loadVideo,
} from './load-video';

export const VIDEO_ROLES = ['reference', 'mine'] as const;

export type VideoRole = (typeof VIDEO_ROLES)[number];

export interface VideoProgress {
    video: Video;
    analysedMs: number;
    /** Filled up to `analysedMs`. */
    track: PoseTrack | null;
}

export interface ComparisonProgress extends Record<VideoRole, VideoProgress> {
    /** Estimated time until both videos are analysed; null until the speed is known. */
    remainingMs: number | null;
}

export interface LoadedPair
    extends
        Record<VideoRole, LoadedVideo>,
        Pick<VideoPair, 'section' | 'previousSectionScore' | 'manualSync'> {
    automaticSync: Sync;
}

interface LoadOptions extends Omit<DetectionOptions, 'onProgress'> {
    onProgress: (progress: ComparisonProgress) => void;
}

async function getInitialProgress(services: Services, videoId: string): Promise<VideoProgress> {
    const video = await getAvailableVideo(services, videoId);
    const track = findStoredTrack(services.database, videoId);

    return { video, track, analysedMs: track ? video.durationMs : 0 };
}

function getUnanalysedMs({ reference, mine }: ComparisonProgress): number {
    return (
        reference.video.durationMs - reference.analysedMs + mine.video.durationMs - mine.analysedMs
    );
}

/** Analyses the videos that have no stored track, one after the other. */
async function analyseVideos(
    services: Services,
    { referenceId, mineId }: VideoPairIds,
    options: LoadOptions,
): Promise<ComparisonProgress> {
    const progress: ComparisonProgress = {
        reference: await getInitialProgress(services, referenceId),
        mine: await getInitialProgress(services, mineId),
        remainingMs: null,
    };

    options.onProgress({ ...progress });

    for (const role of VIDEO_ROLES.filter((role) => progress[role].track === null)) {
        const { video } = progress[role];
        const startedAtMs = Date.now();
        const track = await detectTrack(services, video, {
            ...options,
            onProgress: (analysedMs, partialTrack) => {
                progress[role] = { video, analysedMs, track: partialTrack };
                progress.remainingMs =
                    (getUnanalysedMs(progress) * (Date.now() - startedAtMs)) / analysedMs;
                options.onProgress({ ...progress });
            },
        });

        progress[role] = { video, analysedMs: video.durationMs, track };
        options.onProgress({ ...progress });
    }

    return progress;
}

/** Analyses and aligns two videos. Rejects with a VideoUnavailableError when either is gone. */
export async function loadPair(
    services: Services,
    ids: VideoPairIds,
    options: LoadOptions,
): Promise<LoadedPair> {
    const { signal } = options;
    const analysed = await analyseVideos(services, ids, options);
    const reference = await loadVideo(
        services,
        analysed.reference.video,
        analysed.reference.track,
        signal,
    );
    const mine = await loadVideo(services, analysed.mine.video, analysed.mine.track, signal);
    const {
        expectedOffsetMs = 0,
        section = null,
        previousSectionScore = null,
        manualSync = null,
    } = findVideoPair(services.database, ids) ?? {};

    let automaticSync: Sync = { offsetMs: expectedOffsetMs, isMirrored: false, isAligned: false };

    if (reference.poses && mine.poses) {
        const task = findAlignment(reference.poses, mine.poses, { expectedOffsetMs, section });
        const { offsetMs, isMirrored, isAligned } = await runInSlices(task, signal);

        automaticSync = { offsetMs, isMirrored, isAligned };
    }

    return { reference, mine, section, previousSectionScore, manualSync, automaticSync };
}
