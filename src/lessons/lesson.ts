import { createPoseTrack, type PoseTrack, type VideoDimensions } from '@/scoring';

export const LESSON_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;

export type LessonLevel = (typeof LESSON_LEVELS)[number];

export interface LessonMetadata extends VideoDimensions {
    /** Kebab-case and permanent: stored sessions and progress refer to it. */
    id: string;
    title: string;
    level: LessonLevel;
    /** One or two words for the list, such as "Disco" or "Stretch". */
    genre: string;
    tempoBpm: number;
    fps: number;
}

/** A `PoseTrack` as bundled JSON. */
export interface LessonTrackData extends VideoDimensions {
    values: number[];
}

export interface Lesson extends LessonMetadata {
    /** Metro asset module. */
    videoAsset: number;
    /** Metro asset module. */
    posterAsset: number;
    /** Evaluates the track's JSON module on the first call, so that launch reads no track. */
    loadTrackData: () => LessonTrackData;
}

/** Frames that `values` does not reach have no person. */
export function createPoseTrackFromData(trackData: LessonTrackData): PoseTrack {
    const track = createPoseTrack(trackData);

    track.values.set(trackData.values);

    return track;
}
