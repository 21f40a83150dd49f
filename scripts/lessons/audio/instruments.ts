import { getRandomNumber, setRandomSeed } from '../seeded-random';

export const SAMPLE_RATE_HZ = 44_100;

interface Note {
    frequencyHz: number;
    durationS: number;
}

/** Returns the amplitude `timeS` after the onset of `note`. Drums ignore the note. */
export type Instrument = (timeS: number, note: Note) => number;

/** Time after the end of a note by which every instrument is silent. */
export const RELEASE_S = 0.45;

const NOISE_SEED = 44_100;

function createWhiteNoise(sampleCount: number): Float32Array {
    setRandomSeed(NOISE_SEED);

    return Float32Array.from({ length: sampleCount }, () => getRandomNumber(-1, 1));
}

const WHITE_NOISE = createWhiteNoise(SAMPLE_RATE_HZ);

function getSine(frequencyHz: number, timeS: number, phaseRad = 0): number {
    return Math.sin(2 * Math.PI * frequencyHz * timeS + phaseRad);
}

function getDecay(timeS: number, timeConstantS: number): number {
    return Math.exp(-timeS / timeConstantS);
}

function getNoise(timeS: number): number {
    return WHITE_NOISE[Math.round(timeS * SAMPLE_RATE_HZ) % WHITE_NOISE.length];
}

function getHighPassNoise(timeS: number): number {
    return (getNoise(timeS) - getNoise(timeS + 1 / SAMPLE_RATE_HZ)) / 2;
}

/** A sine whose frequency falls exponentially from `startHz` to `endHz`, like a drum head. */
function getSweep(startHz: number, endHz: number, timeS: number): number {
    const sweepS = 0.025;
    const extraCycleCount = (startHz - endHz) * sweepS * (1 - getDecay(timeS, sweepS));

    return getSine(endHz, timeS, 2 * Math.PI * extraCycleCount);
}

function getEnvelope(timeS: number, { durationS }: Note, attackS: number, fadeS: number): number {
    return Math.min(1, timeS / attackS) * getDecay(Math.max(0, timeS - durationS), fadeS);
}

/** Two-operator frequency modulation; a higher `modulationIndex` gives a brighter tone. */
function getFmTone(
    frequencyHz: number,
    timeS: number,
    modulationIndex: number,
    modulatorRatio = 1,
): number {
    return getSine(
        frequencyHz,
        timeS,
        modulationIndex * getSine(frequencyHz * modulatorRatio, timeS),
    );
}

// Each instrument is a gain, times an oscillator or noise, times its envelopes.

export const DRUMS = {
    kick: (timeS) => 0.9 * getSweep(190, 52, timeS) * getDecay(timeS, 0.09),
    snare: (timeS) =>
        0.3 * getSweep(300, 185, timeS) * getDecay(timeS, 0.04) +
        0.36 * getNoise(timeS) * getDecay(timeS, 0.055),
    // Two 10 ms bursts, then a longer decay.
    clap: (timeS) =>
        0.36 *
        getNoise(timeS) *
        (timeS < 0.02 ? getDecay(timeS % 0.01, 0.004) : getDecay(timeS - 0.02, 0.045)),
    closedHat: (timeS) => 0.2 * getHighPassNoise(timeS) * getDecay(timeS, 0.016),
    openHat: (timeS) => 0.17 * getHighPassNoise(timeS) * getDecay(timeS, 0.075),
    shaker: (timeS) => 0.2 * getHighPassNoise(timeS) * (timeS / 0.014) * getDecay(timeS, 0.014),
    clave: (timeS) => 0.24 * getSine(2200, timeS) * getDecay(timeS, 0.016),
    conga: (timeS) => 0.32 * getSweep(300, 220, timeS) * getDecay(timeS, 0.06),
    frameDrum: (timeS) => 0.45 * getSweep(150, 92, timeS) * getDecay(timeS, 0.085),
} satisfies Record<string, Instrument>;

export const SYNTHS = {
    // The harmonics keep the bass audible on a phone speaker, which cannot play its fundamental.
    bass: (timeS, note) =>
        0.36 *
        getFmTone(note.frequencyHz, timeS, 1.1 + 2 * getDecay(timeS, 0.08)) *
        getDecay(timeS, 1.2) *
        getEnvelope(timeS, note, 0.005, 0.02),
    electricPiano: (timeS, note) =>
        0.13 *
        getFmTone(note.frequencyHz, timeS, 0.4 + 1.4 * getDecay(timeS, 0.2)) *
        getDecay(timeS, 0.9) *
        getEnvelope(timeS, note, 0.004, 0.06),
    brass: (timeS, note) =>
        0.065 *
        (getFmTone(note.frequencyHz * 0.997, timeS, 1.2 + 2 * getDecay(timeS, 0.12)) +
            getFmTone(note.frequencyHz * 1.003, timeS, 1.8)) *
        getEnvelope(timeS, note, 0.012, 0.04),
    pad: (timeS, note) =>
        0.06 *
        (getFmTone(note.frequencyHz * 0.998, timeS, 0.7) +
            getSine(note.frequencyHz * 1.002, timeS)) *
        getEnvelope(timeS, note, 0.35, 0.09),
    marimba: (timeS, note) =>
        0.17 *
        getFmTone(note.frequencyHz, timeS, 1.3 * getDecay(timeS, 0.03), 4) *
        getDecay(timeS, 0.22) *
        getEnvelope(timeS, note, 0.002, 0.09),
} satisfies Record<string, Instrument>;

export type DrumName = keyof typeof DRUMS;
export type SynthName = keyof typeof SYNTHS;
