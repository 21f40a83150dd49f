import { computeVideoLayout } from './layout';

const PANE = { width: 200, height: 400 };
const LANDSCAPE = { width: 2000, height: 1000 };
const PORTRAIT = { width: 500, height: 1000 };

test('letterboxes a landscape video without a dancer', () => {
    expect(computeVideoLayout(PANE, LANDSCAPE, null)).toEqual({
        left: 0,
        top: 150,
        width: 200,
        height: 100,
    });
});

test('gives the dancers of a landscape and a portrait video the same height', () => {
    const landscapeLayout = computeVideoLayout(PANE, LANDSCAPE, {
        x: 0.4,
        y: 0.2,
        width: 0.1,
        height: 0.5,
    });
    const portraitLayout = computeVideoLayout(PANE, PORTRAIT, {
        x: 0.2,
        y: 0.1,
        width: 0.6,
        height: 0.8,
    });

    expect([landscapeLayout.height * 0.5, portraitLayout.height * 0.8]).toEqual([400, 400]);
});

test('leaves no gap beside a dancer at the edge of the frame', () => {
    expect(computeVideoLayout(PANE, LANDSCAPE, { x: 0, y: 0, width: 0.1, height: 1 }).left).toBe(0);
});

test('crops a tenth of the width rather than letterboxing', () => {
    expect(computeVideoLayout({ width: 180, height: 400 }, PORTRAIT, null)).toEqual({
        left: -10,
        top: 0,
        width: 200,
        height: 400,
    });
});
