import { runInSlices } from '@/analysis/run-in-slices';
import type { Video } from '@/db/schema';
import {
    type FrameRect,
    getDancerBounds,
    hasPerson,
    type PoseTrack,
    type PreparedTrack,
    prepareTrack,
} from '@/scoring';
import type { Services } from '@/services';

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
