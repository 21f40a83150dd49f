import { createCurve, sampleSpring } from './curve';

const curve = createCurve([
    { beat: 0, value: 0 },
    { beat: 1, value: 10 },
    { beat: 3, value: 10 },
    { beat: 4, value: 30 },
]);

test('passes through its keys', () => {
    expect([0, 1, 3, 4].map(curve)).toEqual([0, 10, 10, 30]);
});

test('is constant between equal keys', () => {
    expect([1.1, 2, 2.9].map(curve)).toEqual([10, 10, 10]);
});

test('holds its first and last values outside the keys', () => {
    expect([-5, 9].map(curve)).toEqual([0, 30]);
});

test('eases out of a key at rest', () => {
    expect(curve(0.25)).toBeCloseTo(1.5625);
});

test('a spring overshoots after the curve stops', () => {
    expect(sampleSpring(curve, 1.05)).toBeGreaterThan(10);
});

test('a spring settles within one beat', () => {
    expect(sampleSpring(curve, 2)).toBeCloseTo(10);
});
