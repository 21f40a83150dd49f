import { synthesiseBackingTrack } from './backing-track';

const samples = synthesiseBackingTrack({
    musicStyle: 'disco',
    keySemitones: 0,
    tempoBpm: 60,
    countInBeats: 4,
    totalBeats: 16,
    durationMs: 16_000,
});

function getPeakAmplitude(startS: number, endS: number): number {
    return Math.max(...samples.subarray(startS * 44_100, endS * 44_100).map(Math.abs));
}

test('lasts durationMs at 44.1 kHz', () => {
    expect(samples.length).toBe(705_600);
});

test.each([1, 2, 3])('starts a count-in click at %i s at 60 BPM', (onsetS) => {
    expect(getPeakAmplitude(onsetS - 0.05, onsetS)).toBe(0);
    expect(getPeakAmplitude(onsetS, onsetS + 0.01)).toBeGreaterThan(0.1);
});

test('does not clip', () => {
    expect(samples.every((sample) => Math.abs(sample) < 1)).toBe(true);
});

test('fades to silence', () => {
    expect(getPeakAmplitude(15.999, 16)).toBeLessThan(0.001);
});
