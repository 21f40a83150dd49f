import { type Arrangement, ARRANGEMENTS } from './arrangements';
import {
    type DrumName,
    DRUMS,
    type Instrument,
    RELEASE_S,
    SAMPLE_RATE_HZ,
    SYNTHS,
} from './instruments';
import { BEATS_PER_BAR, parsePattern } from './pattern';
import { type Choreography, FINAL_POSE_BEATS } from '../rig/choreography';

const MIDDLE_C_HZ = 261.63;
const OCTAVE_SEMITONES = 12;
const BASS_SEMITONES = -2 * OCTAVE_SEMITONES;
/** The melody rests and plays for this many bars in turn, which marks each eight-count. */
const BARS_PER_PHRASE = 2;
const FADE_OUT_S = 0.25;
const PEAK_AMPLITUDE = 0.7;

interface BackingTrackOptions extends Pick<
    Choreography,
    'musicStyle' | 'tempoBpm' | 'countInBeats' | 'totalBeats'
> {
    /** Tonic, in semitones from middle C. */
    keySemitones: number;
    durationMs: number;
}

interface ScheduledNote {
    instrument: Instrument;
    /** Onset; the count-in has negative beats. */
    beat: number;
    beatCount: number;
    /** Pitch, from the tonic. */
    semitones: number;
}

function arrangeBar(arrangement: Arrangement, barIndex: number): ScheduledNote[] {
    const chord = arrangement.progression[barIndex % arrangement.progression.length];
    const hasMelody = Math.floor(barIndex / BARS_PER_PHRASE) % 2 === 1;

    const schedulePattern = (
        instrument: Instrument,
        pattern: string,
        getSemitones: (toneIndex: number) => number,
    ): ScheduledNote[] =>
        parsePattern(pattern, arrangement.swingBeats).map(({ symbol, beat, beatCount }) => ({
            instrument,
            beat: barIndex * BEATS_PER_BAR + beat,
            beatCount,
            semitones: getSemitones(Number(symbol)),
        }));

    return [
        ...Object.entries(arrangement.drumPatterns).flatMap(([drumName, pattern]) =>
            schedulePattern(DRUMS[drumName as DrumName], pattern, () => 0),
        ),
        ...chord.flatMap((tone) =>
            schedulePattern(SYNTHS[arrangement.chordSynth], arrangement.chordPattern, () => tone),
        ),
        ...schedulePattern(
            SYNTHS.bass,
            arrangement.bassPattern,
            (toneIndex) => chord[toneIndex] + BASS_SEMITONES,
        ),
        ...schedulePattern(
            SYNTHS.marimba,
            hasMelody ? arrangement.melodyPattern : '',
            (toneIndex) => chord[toneIndex] + OCTAVE_SEMITONES,
        ),
    ];
}

/** One click per beat; the last is an octave higher. */
function arrangeCountIn(countInBeats: number): ScheduledNote[] {
    return Array.from({ length: countInBeats }, (_, index) => index - countInBeats).flatMap(
        (beat) =>
            [DRUMS.clave, DRUMS.conga, SYNTHS.marimba].map((instrument) => ({
                instrument,
                beat,
                beatCount: 0.25,
                semitones: OCTAVE_SEMITONES * (beat === -1 ? 2 : 1),
            })),
    );
}

function arrangeClosingChord(arrangement: Arrangement, beat: number): ScheduledNote[] {
    return [
        { instrument: DRUMS.frameDrum, semitones: 0 },
        { instrument: SYNTHS.bass, semitones: BASS_SEMITONES },
        ...arrangement.progression[0].map((semitones) => ({
            instrument: SYNTHS.electricPiano,
            semitones,
        })),
    ].map((voice) => ({ ...voice, beat, beatCount: BEATS_PER_BAR }));
}

function mixNote(
    samples: Float32Array,
    { instrument, beat, beatCount, semitones }: ScheduledNote,
    { tempoBpm, keySemitones, countInBeats }: BackingTrackOptions,
): void {
    const beatDurationS = 60 / tempoBpm;
    const note = {
        frequencyHz: MIDDLE_C_HZ * 2 ** ((keySemitones + semitones) / OCTAVE_SEMITONES),
        durationS: beatCount * beatDurationS,
    };
    const startIndex = Math.round((countInBeats + beat) * beatDurationS * SAMPLE_RATE_HZ);
    const noteSamples = samples.subarray(
        startIndex,
        startIndex + (note.durationS + RELEASE_S) * SAMPLE_RATE_HZ,
    );

    for (let index = 0; index < noteSamples.length; index++) {
        noteSamples[index] += instrument(index / SAMPLE_RATE_HZ, note);
    }
}

/** Returns mono samples at `SAMPLE_RATE_HZ`. */
export function synthesiseBackingTrack(options: BackingTrackOptions): Float32Array {
    const { musicStyle, countInBeats, totalBeats, durationMs } = options;
    const arrangement = ARRANGEMENTS[musicStyle];
    const finalPoseBeat = totalBeats - countInBeats - FINAL_POSE_BEATS;
    const samples = new Float32Array(Math.round((durationMs / 1000) * SAMPLE_RATE_HZ));
    const bars = Array.from({ length: finalPoseBeat / BEATS_PER_BAR }, (_, barIndex) =>
        arrangeBar(arrangement, barIndex),
    );
    const notes = [
        ...arrangeCountIn(countInBeats),
        ...bars.flat(),
        ...arrangeClosingChord(arrangement, finalPoseBeat),
    ];

    for (const note of notes) {
        mixNote(samples, note, options);
    }

    return samples.map((sample, index) => {
        const fadeGain = Math.min(1, (samples.length - index) / (FADE_OUT_S * SAMPLE_RATE_HZ));

        return PEAK_AMPLITUDE * Math.tanh(sample) * fadeGain;
    });
}
