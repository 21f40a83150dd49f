import { zoomToRange } from './scale';

const TEN_MINUTES = { startMs: 0, endMs: 600_000 };

test('shows a 30 s video whole around a 3 s loop', () => {
    const range = { startMs: 0, endMs: 30_000 };

    expect(zoomToRange(range, { startMs: 10_500, endMs: 13_500 })).toEqual(range);
});

test('zooms in on a 3 s loop in a 10 minute video', () => {
    expect(zoomToRange(TEN_MINUTES, { startMs: 300_000, endMs: 303_000 })).toEqual({
        startMs: 297_750,
        endMs: 305_250,
    });
});

test('keeps the zoomed span inside the video', () => {
    expect(zoomToRange(TEN_MINUTES, { startMs: 0, endMs: 3000 })).toEqual({
        startMs: 0,
        endMs: 7500,
    });
});
