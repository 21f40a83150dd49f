import { convertBeatsToMs } from '../rig/choreography';
import {
    measureFootSlipM,
    measureForeshortenedFraction,
    measureFrameMargin,
    measureRotationDeg,
    type MotionFrame,
    sampleMotionFrames,
} from './checks/motion-metrics';
import { findPenetrations } from './checks/penetration';
import { CHOREOGRAPHIES } from './index';

test('every lesson has a unique id', () => {
    expect(new Set(CHOREOGRAPHIES.map(({ id }) => id)).size).toBe(CHOREOGRAPHIES.length);
});

describe.each(CHOREOGRAPHIES)('$id', (choreography) => {
    let frames: MotionFrame[];

    function findBeats(predicate: (frame: MotionFrame) => boolean): number[] {
        return frames.filter(predicate).map(({ beat }) => beat);
    }

    beforeAll(() => {
        frames = sampleMotionFrames(choreography);
    });

    test('lasts 20 to 40 s', () => {
        const durationMs = convertBeatsToMs(choreography.totalBeats, choreography.tempoBpm);

        expect(durationMs).toBeGreaterThanOrEqual(20_000);
        expect(durationMs).toBeLessThanOrEqual(40_000);
    });

    test('has at least four different eight-counts', () => {
        const distinctPhrases = new Set(
            choreography.phrases.map((phrase) => JSON.stringify(phrase)),
        );

        expect(distinctPhrases.size).toBeGreaterThanOrEqual(4);
    });

    test('moves a planted foot by at most 2 mm per frame', () => {
        expect(findBeats((frame) => measureFootSlipM(frame) > 0.002)).toEqual([]);
    });

    test('keeps a margin of 2% to every edge of the frame', () => {
        expect(Math.min(...frames.map(measureFrameMargin))).toBeGreaterThanOrEqual(0.02);
    });

    test('rotates no bone by more than 35° per frame', () => {
        expect(findBeats((frame) => measureRotationDeg(frame) > 35)).toEqual([]);
    });

    test('overlaps no two body parts by more than 12 mm', () => {
        const penetrations = frames.flatMap(({ beat, bones }) =>
            findPenetrations(bones, 0.012).map((penetration) => ({ beat, ...penetration })),
        );

        expect(penetrations).toEqual([]);
    });

    test('foreshortens at most 15% of arm segments', () => {
        expect(measureForeshortenedFraction(frames)).toBeLessThanOrEqual(0.15);
    });
});
