import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './preview';

const CONTROL_SELECTOR = ['button', 'radio', 'slider', 'switch', 'tab']
    .map((role) => `[role=${role}]:visible`)
    .join();

async function expectAccessibleScreen(page: Page) {
    await page.evaluate(() =>
        Promise.all(document.getAnimations().map(({ finished }) => finished)),
    );

    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    const smallControls = await page
        .locator(CONTROL_SELECTOR)
        .evaluateAll((controls: HTMLElement[]) =>
            controls
                .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
                .map((control) => control.ariaLabel ?? control.innerText),
        );

    expect.soft([...seriousViolations, ...smallControls], page.url()).toEqual([]);
}

for (const appearance of ['Dark', 'Light']) {
    test.describe(`in the ${appearance} appearance`, () => {
        test.beforeEach(async ({ page, preview }) => {
            await page.goto('/appearance?scenario=history');
            await preview.pressControl(appearance, 'radio');
            await preview.pressControl('Close');
        });

        test('the tabs and the settings screens are accessible', async ({ page }) => {
            for (const path of [
                '',
                'lessons',
                'history',
                'settings',
                'storage',
                'privacy',
                'appearance',
                'mine-source',
                'nowhere',
            ]) {
                await page.goto(`/${path}`);
                await page.getByRole('heading').first().waitFor();
                await expectAccessibleScreen(page);
            }
        });

        test('Compare and the screens over it are accessible', async ({ page, preview }) => {
            await preview.compareSample();
            await expectAccessibleScreen(page);

            for (const controlName of ['Adjust sync', 'Done', 'Review', 'Record again', 'Got it']) {
                await preview.pressControl(controlName);
                await expectAccessibleScreen(page);
            }
        });

        test('Analysis is accessible', async ({ page, preview }) => {
            await page.goto('/?scenario=slowDetector');
            await preview.chooseLesson('Disco points');
            await preview.chooseMineSample('Disco points at home');
            await preview.pressControl('Compare');
            await page.getByText(/^Analysing \d+%$/).waitFor();

            await expectAccessibleScreen(page);
        });

        test('the rename form is accessible', async ({ page, preview }) => {
            await preview.pressControl(/^Reference:/);
            await preview.pressControl('Disco points at home');
            await preview.pressControl('Rename reference');
            await preview.getControl('Name', 'textbox').waitFor();

            await expectAccessibleScreen(page);
        });

        test('the song list and Practice are accessible', async ({ page, preview }) => {
            await preview.chooseLesson('Step touch');

            for (const controlName of [
                /^Practice with your music/,
                /^Step touch beat/,
                'Practise with the reference',
            ]) {
                await preview.pressControl(controlName);
                await expectAccessibleScreen(page);
            }
        });
    });
}
