import { expect } from '@playwright/test';

import { test } from './preview';

test('deletes a session with a swipe', async ({ page, preview }) => {
    await page.goto('/history?scenario=history');
    await preview.dragControl(preview.getControl(/Overall score 70/), -160);
    await preview.pressControl('Delete session');

    await expect(page.getByLabel('Latest score 62')).toBeVisible();
});

test('scrolls a selected filter chip fully into view', async ({ page, preview }) => {
    const chip = preview.getControl('March and V-step', 'radio');

    await page.goto('/history?scenario=history');
    await chip.dispatchEvent('click');

    await expect(chip).toBeInViewport({ ratio: 1 });
});
