import { getMeanScores, getRangeScores, getScoresAt } from './score-series';

const scores = Float32Array.of(10, 79.6, NaN, 40, 100);
const series = {
    overall: scores,
    leftArm: scores,
    rightArm: scores,
    torso: scores,
    leftLeg: scores,
    rightLeg: scores.map(() => NaN),
};

test.each([
    ['rounds the score of the nearest frame', 140, 80],
    ['gives null for an unscored frame', 200, null],
    ['holds the last frame at the end of the video', 500, 100],
])('getScoresAt %s', (_, tMs, expectedScore) => {
    expect(getScoresAt(series, tMs).overall).toBe(expectedScore);
});

test('getMeanScores leaves unscored frames out', () => {
    expect(getMeanScores(series, new Set([0, 2, 3, 9]))).toMatchObject({
        overall: 25,
        scoredFrameCount: 2,
    });
});

test('getMeanScores gives null for a part without a scored frame', () => {
    expect(getMeanScores(series, [0, 1]).parts.rightLeg).toBeNull();
});

test('getRangeScores includes the start and excludes the end', () => {
    expect(getRangeScores(series, { startMs: 100, endMs: 400 }).overall).toBe(60);
});
