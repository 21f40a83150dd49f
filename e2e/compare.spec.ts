import { expect } from '@playwright/test';

import { test } from './preview';

test.beforeEach(async ({ page, preview }) => {
    await page.goto('/');
    await preview.compareSample();
});

test('compares a video with a lesson without a request leaving the dev server', async ({
    page,
}) => {
    await expect(page.getByText('Synced +0.3 s · Mirrored')).toBeVisible();
    await expect(page.getByLabel(/^Left arm \d+$/)).toBeVisible();
});

test('repeats the biggest gap in both videos', async ({ preview }) => {
    const getTimesMs = () => preview.getVideoTimesMs();
    const pollOptions = { intervals: [100] };

    await preview.pressControl('Jump to biggest gap');

    await expect
        .poll(async () => Math.min(...(await getTimesMs())), pollOptions)
        .toBeGreaterThan(12_500);
    await expect
        .poll(async () => Math.max(...(await getTimesMs())), pollOptions)
        .toBeLessThan(12_000);
});

test('stops a dragged handle B 500 ms after handle A', async ({ page, preview }) => {
    await preview.dragControl(preview.getControl('Loop end B', 'slider'), -360);

    await expect(page.getByText('Loop 0:00.0 – 0:00.5')).toBeVisible();
});

test('names the lazy left arm in Review', async ({ page, preview }) => {
    await preview.pressControl('Review');

    await expect(page.getByText('Raise your left arm higher')).toBeVisible();
});

test('keeps the played session after a reload', async ({ page, preview }) => {
    await preview.pressControl('Play');
    await expect.poll(async () => (await preview.getVideoTimesMs())[0]).toBeGreaterThan(4000);
    await preview.pressControl('Back');
    await preview.pressControl('History', 'tab');
    await page.getByLabel(/^Latest score/).waitFor();
    await page.reload();

    await expect(page.getByLabel(/^Latest score \d+$/)).toBeVisible();
});

test('fits a 360 × 640 screen with the delay slider showing', async ({ page, preview }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await preview.pressControl('Delay', 'switch');

    await expect(preview.getControl('Jump to biggest gap')).toBeInViewport({ ratio: 1 });
});

test('gives the videos over 40% of the height of a 360 × 640 screen', async ({ page }) => {
    const pane = page.getByTestId('pane-content').first();

    await page.setViewportSize({ width: 360, height: 640 });

    await expect.poll(async () => (await pane.boundingBox())?.height).toBeGreaterThan(256);
});
