import { computeGraphPoints } from './graph-points';

test('centres a single score', () => {
    expect(computeGraphPoints([70], 300)).toEqual([{ x: 150, y: 68 }]);
});

test('draws equal scores level', () => {
    expect(computeGraphPoints([70, 70], 300)).toEqual([
        { x: 75, y: 68 },
        { x: 225, y: 68 },
    ]);
});

test('spreads a wide range of scores over the whole height', () => {
    expect(computeGraphPoints([10, 90], 300).map(({ y }) => y)).toEqual([108, 28]);
});
