import { formatDate, formatDuration, formatFileSize, formatOffset, formatTimecode } from './format';

test('carries a rounded second into the minutes', () => {
    expect(formatDuration(59_600)).toBe('1:00');
});

test('carries a rounded tenth into the minutes', () => {
    expect(formatTimecode(59_960)).toBe('1:00.0');
});

test.each([
    [300, '+0.3 s'],
    [-1260, '−1.3 s'],
    [-20, '0.0 s'],
])('formats an offset of %d ms as %s', (offsetMs, expectedText) => {
    expect(formatOffset(offsetMs)).toBe(expectedText);
});

test.each([
    [0, '0 MB'],
    [20_000, '0.1 MB'],
    [214_400_000, '214 MB'],
    [1_240_000_000, '1.2 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
    expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test.each([
    ['2026-01-09T00:05', 'Today'],
    ['2026-01-08T23:55', 'Yesterday'],
    ['2026-01-03T12:00', '3 Jan'],
    ['2025-12-31T12:00', '31 Dec 2025'],
])('on 9 January 2026, formats %s as %s', (isoDate, expectedText) => {
    jest.useFakeTimers({ now: new Date(2026, 0, 9, 12) });

    expect(formatDate(isoDate)).toBe(expectedText);
});
