import { createPoseTrack, type PoseTrack } from '@/scoring';

import type { LessonTrackData } from './lesson';

export function createPoseTrackFromData(trackData: LessonTrackData): PoseTrack {
    const track = createPoseTrack(trackData);

    track.values.set(trackData.values);

    return track;
}
