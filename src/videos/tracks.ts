import { type AnalysisOptions, analyseVideo } from '@/analysis/analyse-video';
import { findPoseTrack, savePoseTrack } from '@/crud/pose-tracks';
import type { Database } from '@/db';
import type { Video } from '@/db/schema';
import { findLesson, loadLessonTrack } from '@/lessons';
import { getMessage } from '@/locale';
import type { PoseTrack } from '@/scoring';
import type { Services } from '@/services';
import { PoseDetectorError } from '@/services/pose-detector';

import { getVideoUri } from './files';

export type DetectionOptions = Pick<
    AnalysisOptions,
    'signal' | 'onProgress' | 'waitUntilResumable'
>;

/** Returns a lesson's bundled track or a video's cached one. */
export function findStoredTrack(database: Database, videoId: string): PoseTrack | null {
    const lesson = findLesson(videoId);

    return lesson ? loadLessonTrack(lesson) : findPoseTrack(database, videoId);
}

/** A failure, as on a full disk, is reported but does not discard the finished analysis. */
function cacheTrack({ database, dialogs }: Services, videoId: string, track: PoseTrack): void {
    try {
        savePoseTrack(database, videoId, track);
    } catch {
        dialogs.showAlert(getMessage('analysis.notCached'));
    }
}

/** Analyses `video` and caches its track. Resolves to null when the detector does not work. */
export async function detectTrack(
    services: Services,
    video: Video,
    options: DetectionOptions,
): Promise<PoseTrack | null> {
    const { poseDetector, videoStorage } = services;
    const videoUri = await getVideoUri(videoStorage, video);

    try {
        const track = await analyseVideo({ ...options, poseDetector, videoUri, dimensions: video });

        cacheTrack(services, video.id, track);

        return track;
    } catch (error) {
        if (error instanceof PoseDetectorError) {
            return null;
        }
        throw error;
    }
}
