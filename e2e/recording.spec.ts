import { expect } from '@playwright/test';

import { test } from './preview';

test.beforeEach(({ page }) => page.goto('/'));

test('goes from a recording through Analysis to Compare', async ({ page, preview }) => {
    await preview.chooseLesson('Step touch');
    await preview.pressControl('Record');
    await preview.startRecording();
    await page.getByText(/^0:1\d \/ 0:24$/).waitFor();
    await preview.pressControl('Stop recording');

    await expect(page.getByText(/^Synced/)).toBeVisible();
});

test('records the looped part and shows its score before and after', async ({ page, preview }) => {
    await preview.compareSample();
    await preview.pressControl('Jump to biggest gap');
    await preview.pressControl('Record this part');
    await preview.startRecording();

    await expect(page.getByText(/^This part: \d+ → \d+$/)).toBeVisible();
});

test('snaps a dragged reference to the nearest corner', async ({ preview }) => {
    const inset = preview.getControl('Swap reference and camera');

    await preview.chooseLesson('Step touch');
    await preview.pressControl('Record');
    await preview.pressControl('Got it');
    await preview.dragControl(inset, -190, 400);

    await expect.poll(() => inset.boundingBox()).toMatchObject({ x: 16, y: 540 });
});
