import { type AnalysisOptions, analyseVideo } from '@/analysis/analyse-video';
import { runInSlices } from '@/analysis/run-in-slices';
import { findPoseTrack, savePoseTrack } from '@/crud/pose-tracks';
import type { Database } from '@/db';
import type { Video } from '@/db/schema';
import { findLesson, loadLessonTrack } from '@/lessons';
import {
    type FrameRect,
    getDancerBounds,
    hasPerson,
    type PoseTrack,
    type PreparedTrack,
    prepareTrack,
} from '@/scoring';
import type { Services } from '@/services';
import { PoseDetectorError } from '@/services/pose-detector';

import { getVideoUri } from './files';

export interface PlayableVideo extends Video {
    uri: string;
}

/** A video that is ready to be played and, unless `poses` is null, scored. */
export interface LoadedVideo extends PlayableVideo {
    poses: PreparedTrack | null;
    /** Why `poses` is null. */
    problem: 'noPerson' | 'detectorFailed' | null;
    dancerBounds: FrameRect | null;
}

export type DetectionOptions = Pick<
    AnalysisOptions,
    'signal' | 'onProgress' | 'waitUntilResumable'
>;

/** Returns a lesson's bundled track or a video's cached one. */
export function findStoredTrack(database: Database, videoId: string): PoseTrack | null {
    const lesson = findLesson(videoId);

    return lesson ? loadLessonTrack(lesson) : findPoseTrack(database, videoId);
}

/** Analyses `video` and caches its track. Resolves to null when the detector does not work. */
export async function detectTrack(
    { database, poseDetector, videoStorage }: Services,
    video: Video,
    options: DetectionOptions,
): Promise<PoseTrack | null> {
    const videoUri = await getVideoUri(videoStorage, video);

    try {
        const track = await analyseVideo({ ...options, poseDetector, videoUri, dimensions: video });

        savePoseTrack(database, video.id, track);

        return track;
    } catch (error) {
        if (error instanceof PoseDetectorError) {
            return null;
        }
        throw error;
    }
}

export async function loadVideo(
    { videoStorage }: Services,
    video: Video,
    track: PoseTrack | null,
    signal: AbortSignal,
): Promise<LoadedVideo> {
    const uri = await getVideoUri(videoStorage, video);

    if (track === null || !hasPerson(track)) {
        const problem = track === null ? 'detectorFailed' : 'noPerson';

        return { ...video, uri, poses: null, problem, dancerBounds: null };
    }

    const poses = await runInSlices(prepareTrack(track), signal);

    return { ...video, uri, poses, problem: null, dancerBounds: getDancerBounds(poses) };
}
