import { findWorstFrameIndex, findWorstPart } from './biggest-gap';
import { createDanceTrack, rotateJoint, scoreTracks } from '../../test/tracks';

const createScores = (score = 90) => new Float32Array(100).fill(score);

test.each([12_000, 800])('finds a 1 s fault centred at %i ms', (centerMs) => {
    const dance = createDanceTrack({ durationMs: 30_000 });
    const mine = rotateJoint(dance, {
        jointName: 'leftElbow',
        angleDeg: 78,
        startMs: centerMs - 500,
        endMs: centerMs + 500,
    });

    expect(scoreTracks(dance, mine).worstTMs).toBe(centerMs);
});

test('prefers the lower 1 s average to the lower minimum', () => {
    expect(findWorstFrameIndex(createScores().fill(40, 20, 23).fill(70, 55, 66))).toBe(60);
});

test('returns the middle of a gap that is longer than the window', () => {
    expect(findWorstFrameIndex(createScores().fill(50, 30, 71))).toBe(50);
});

test.each([0, 20, 99])('ignores a one-frame glitch at frame %i', (glitchIndex) => {
    const scores = createScores()
        .fill(87, 55, 66)
        .fill(0, glitchIndex, glitchIndex + 1);

    expect(findWorstFrameIndex(scores)).toBe(60);
});

test('ignores a window with less than half its frames scored', () => {
    const scores = createScores().fill(NaN, 0, 40).fill(10, 18, 22).fill(70, 55, 66);

    expect(findWorstFrameIndex(scores)).toBe(60);
});

test('accepts windows in which every other frame is scored', () => {
    const scores = createScores()
        .fill(70, 56, 65)
        .map((score, index) => (index % 2 === 0 ? score : NaN));

    expect(findWorstFrameIndex(scores)).toBe(60);
});

test('returns null when no window has enough scored frames', () => {
    expect(findWorstFrameIndex(createScores(NaN).fill(50, 10, 14))).toBeNull();
});

describe('findWorstPart', () => {
    const dance = createDanceTrack({ durationMs: 10_000 });

    test('returns the lowest part in the biggest gap, not over the whole video', () => {
        const bentKneeDance = rotateJoint(dance, { jointName: 'leftKnee', angleDeg: 20 });
        const mine = rotateJoint(bentKneeDance, {
            jointName: 'rightElbow',
            angleDeg: 60,
            startMs: 4000,
            endMs: 5000,
        });

        expect(findWorstPart(scoreTracks(dance, mine))).toBe('rightArm');
    });

    test('returns null when nothing is scored', () => {
        expect(findWorstPart(scoreTracks(dance, dance, { offsetMs: 20_000 }))).toBeNull();
    });
});
