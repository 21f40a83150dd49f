import { getScoreBand } from './score-band';

test.each([
    [80, 'green'],
    [79, 'blue'],
    [60, 'blue'],
    [59, 'yellow'],
    [40, 'yellow'],
    [39, 'red'],
    [0, 'red'],
    [null, 'grey'],
])('score %p is %s', (score, expectedBand) => {
    expect(getScoreBand(score)).toBe(expectedBand);
});
