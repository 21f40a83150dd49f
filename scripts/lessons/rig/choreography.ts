import type { LessonMetadata } from '@/lessons/lesson';

export type MusicStyle = 'pop' | 'disco' | 'latin' | 'swing' | 'hipHop' | 'house' | 'ambient';

export interface Choreography extends Pick<
    LessonMetadata,
    'id' | 'title' | 'level' | 'genre' | 'tempoBpm'
> {
    musicStyle: MusicStyle;
    /** Beats before count 1 of the first phrase. Beat 0 is at 0 ms. */
    countInBeats: number;
    /** Length of the video, including the count-in and the held final pose. */
    totalBeats: number;
    /** Beat of the poster frame, from the start of the video. */
    posterBeat: number;
}

export function convertBeatsToMs(beats: number, tempoBpm: number): number {
    return (beats * 60_000) / tempoBpm;
}
