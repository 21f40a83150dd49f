import type { PoseTrack, VideoDimensions } from '@/scoring';

export interface SampleMetadata extends VideoDimensions {
    id: string;
    title: string;
    /** The lesson for which the fake camera returns this sample. */
    lessonId: string | null;
    /** Whether the fake photo library offers this sample. */
    isInLibrary: boolean;
    fps: number;
}

export interface SampleVideo extends SampleMetadata {
    /** Metro asset module. */
    videoAsset: number;
    loadTrack: () => PoseTrack;
}
