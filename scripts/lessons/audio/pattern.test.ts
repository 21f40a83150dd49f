import { parsePattern } from './pattern';

test('reads each step as a quarter of a beat', () => {
    expect(parsePattern('x..x....x').map(({ beat }) => beat)).toEqual([0, 0.75, 2]);
});

test('sustains a note over the dashes that follow it', () => {
    expect(parsePattern('....2--.')).toEqual([{ symbol: '2', beat: 1, beatCount: 0.75 }]);
});

test('delays only the offbeats by swingBeats', () => {
    expect(parsePattern('x.x.x.x.', 0.125).map(({ beat }) => beat)).toEqual([0, 0.625, 1, 1.625]);
});
