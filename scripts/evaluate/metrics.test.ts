import { computeAuc } from './metrics';

test('the AUC is the share of pairs in which the positive is higher', () => {
    expect(computeAuc([2, 4], [1, 3])).toBe(0.75);
});

test('a tie counts half', () => {
    expect(computeAuc([1], [1])).toBe(0.5);
});
