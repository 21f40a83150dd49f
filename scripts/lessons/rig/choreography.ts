import type { LessonMetadata } from '@/lessons/lesson';

import { concatMoves, type KeyPose, type Move, repeatMove } from './move';

export const FINAL_POSE_BEATS = 4;

const PHRASE_BEATS = 8;
const MS_PER_MINUTE = 60_000;

export type MusicStyle =
    'pop' | 'disco' | 'funk' | 'latin' | 'swing' | 'hipHop' | 'house' | 'ambient';

/** An eight-count: simultaneous moves for different body parts, each repeated to fill it. */
export type Phrase = Move[];

interface ChoreographyDefinition extends Pick<
    LessonMetadata,
    'id' | 'title' | 'level' | 'genre' | 'tempoBpm'
> {
    musicStyle: MusicStyle;
    /** Distance by which the pelvis dips on every beat. */
    bounceDepthM: number;
    /** Beat of the poster frame, from the start of the video. */
    posterBeat: number;
    /** Sets every body part at its beat 0. */
    countIn: Move;
    phrases: Phrase[];
    /** Reached on the beat after the last phrase and held for `FINAL_POSE_BEATS`. */
    finalPose: KeyPose;
}

export interface Choreography extends ChoreographyDefinition {
    /** Beats before count 1 of the first phrase. Beat 0 is at 0 ms. */
    countInBeats: number;
    /** Length of the video, including the count-in and the held final pose. */
    totalBeats: number;
    /** The count-in, the phrases and the final pose as one move. */
    routine: Move;
}

export function convertBeatsToMs(beats: number, tempoBpm: number): number {
    return (beats * MS_PER_MINUTE) / tempoBpm;
}

export function convertMsToBeats(timeMs: number, tempoBpm: number): number {
    return (timeMs * tempoBpm) / MS_PER_MINUTE;
}

function mergePhrase(phrase: Phrase): Move {
    const keyframes = phrase.flatMap((move) => {
        if (PHRASE_BEATS % move.beatCount !== 0) {
            throw new Error(
                `beatCount ${move.beatCount} does not divide PHRASE_BEATS ${PHRASE_BEATS}`,
            );
        }

        return repeatMove(move, PHRASE_BEATS / move.beatCount).keyframes;
    });

    return { beatCount: PHRASE_BEATS, keyframes };
}

export function defineChoreography(definition: ChoreographyDefinition): Choreography {
    const { countIn, phrases, finalPose } = definition;
    const ending = { beatCount: FINAL_POSE_BEATS, keyframes: [{ ...finalPose, beat: 0 }] };
    const routine = concatMoves(countIn, ...phrases.map(mergePhrase), ending);

    return {
        ...definition,
        countInBeats: countIn.beatCount,
        totalBeats: routine.beatCount,
        routine,
    };
}
