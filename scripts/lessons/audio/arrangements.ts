import type { DrumName, SynthName } from './instruments';
import type { MusicStyle } from '../rig/choreography';

/** Root, third, fifth and top note, in semitones from the tonic. */
type Chord = readonly [number, number, number, number];

/** Patterns are in the notation of `parsePattern`; a digit is an index into the bar's chord. */
export interface Arrangement {
    /** One chord per bar, repeated. The first is the tonic, on which the track also ends. */
    progression: Chord[];
    drumPatterns: Partial<Record<DrumName, string>>;
    bassPattern: string;
    chordPattern: string;
    chordSynth: SynthName;
    melodyPattern: string;
    swingBeats?: number;
}

const createMajor = (root: number): Chord => [root, root + 4, root + 7, root + 12];
const createMinor = (root: number): Chord => [root, root + 3, root + 7, root + 12];
const createMajor7 = (root: number): Chord => [root, root + 4, root + 7, root + 11];
const createMinor7 = (root: number): Chord => [root, root + 3, root + 7, root + 10];
const createDominant7 = (root: number): Chord => [root, root + 4, root + 7, root + 10];

const QUARTER_NOTES = 'x...x...x...x...';
const EIGHTH_NOTES = 'x.x.x.x.x.x.x.x.';
const BACKBEATS = '....x.......x...';
const OFFBEATS = '..x...x...x...x.';

export const ARRANGEMENTS: Record<MusicStyle, Arrangement> = {
    pop: {
        progression: [createMajor(0), createMajor(-5), createMinor7(-3), createMajor7(-7)],
        drumPatterns: { kick: QUARTER_NOTES, clap: BACKBEATS, closedHat: EIGHTH_NOTES },
        bassPattern: '0--0--0.0--0--2.',
        chordPattern: 'x--x--x---x-x---',
        chordSynth: 'electricPiano',
        melodyPattern: '2-..1-2-..3-2-..',
    },
    disco: {
        progression: [createMinor(0), createMajor(-4), createMajor(-2), createMinor(-5)],
        drumPatterns: { kick: QUARTER_NOTES, snare: BACKBEATS, openHat: OFFBEATS },
        bassPattern: '0-3.0-3.0-3.0-33',
        chordPattern: 'x-.x..x-..x..x..',
        chordSynth: 'brass',
        melodyPattern: '3-2-1-2-....1232',
    },
    funk: {
        progression: [createMinor7(0), createDominant7(5)],
        drumPatterns: { kick: 'x..x....x.x.....', snare: BACKBEATS, closedHat: 'x.xxx.x.x.xxx.xx' },
        bassPattern: '0-.0..3.0.2..23.',
        chordPattern: '..x.x..x..x.x-..',
        chordSynth: 'brass',
        melodyPattern: '........3.2.10-.',
    },
    hipHop: {
        progression: [createMinor7(0), createMinor7(0), createMajor7(-4), createMinor7(-5)],
        drumPatterns: { kick: 'x......xx.x.....', snare: BACKBEATS, closedHat: EIGHTH_NOTES },
        bassPattern: '0-----.00-2---..',
        chordPattern: 'x-----x-------..',
        chordSynth: 'electricPiano',
        melodyPattern: '..3-2-....1-..0-',
        swingBeats: 0.04,
    },
    house: {
        progression: [createMinor7(0), createMajor7(-4), createMajor(3), createMajor(-2)],
        drumPatterns: {
            kick: QUARTER_NOTES,
            clap: BACKBEATS,
            openHat: OFFBEATS,
            shaker: 'xx.xxx.xxx.xxx.x',
        },
        bassPattern: '..0-..0-..0-.02-',
        chordPattern: 'x-.x-.x-..x-.x-.',
        chordSynth: 'brass',
        melodyPattern: '0.23.20.3.23.21.',
    },
    latin: {
        progression: [createMinor(0), createMinor(-7), createDominant7(-5), createMinor(0)],
        drumPatterns: {
            frameDrum: QUARTER_NOTES,
            clave: 'x..x..x...x.x...',
            conga: '....x.......x.x.',
            shaker: EIGHTH_NOTES,
        },
        bassPattern: '0---..2-----0---',
        chordPattern: 'x-..x.x-..x-..x-',
        chordSynth: 'electricPiano',
        melodyPattern: '3-1-2-3-..1-2-3-',
    },
    swing: {
        progression: [createMajor(0), createDominant7(-3), createDominant7(2), createDominant7(-5)],
        drumPatterns: { kick: 'x.......x.......', snare: BACKBEATS, openHat: 'x...x.x.x...x.x.' },
        bassPattern: '0--.1--.2--.1--.',
        chordPattern: 'x--...x-........',
        chordSynth: 'brass',
        melodyPattern: '........2-3-2-1-',
        swingBeats: 1 / 6,
    },
    ambient: {
        progression: [createMajor7(0), createMajor7(-7), createMinor7(-3), createMajor(-5)],
        drumPatterns: { frameDrum: 'x.......x.......', shaker: QUARTER_NOTES },
        bassPattern: '0--------------.',
        chordPattern: 'x---------------',
        chordSynth: 'pad',
        melodyPattern: '0---2---3---2-1-',
    },
};
