import { expect, type Locator, type Page, test as baseTest } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview by accessible names. */
class Preview {
    constructor(readonly page: Page) {}

    getControl(name: string | RegExp, role: Role = 'button'): Locator {
        return this.page.getByRole(role, { name, exact: true }).last();
    }

    async pressControl(name: string | RegExp, role?: Role): Promise<void> {
        await this.getControl(name, role).click();
    }

    async dragControl(control: Locator, deltaX: number, deltaY = 0): Promise<void> {
        await control.hover();

        const { x, y, width, height } = (await control.boundingBox())!;

        await this.page.mouse.down();
        await this.page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
        await this.page.mouse.up();
    }

    async chooseLesson(title: string): Promise<void> {
        await this.pressControl('Lessons', 'tab');
        await this.pressControl(new RegExp(`^${title}`));
    }

    async chooseMineSample(title: string): Promise<void> {
        await this.pressControl(/^Mine:/);
        await this.pressControl('Choose from library');
        await this.pressControl(title);
        await this.getControl(`Mine: ${title}`).waitFor();
    }

    /** Opens Compare on the Disco points lesson and its late, mirrored sample. */
    async compareSample(): Promise<void> {
        await this.chooseLesson('Disco points');
        await this.chooseMineSample('Disco points at home');
        await this.pressControl('Compare');
        await this.waitForCompare();
    }

    async waitForCompare(): Promise<void> {
        await this.getControl('Jump to biggest gap').waitFor({ timeout: 60_000 });
    }

    async startRecording(): Promise<void> {
        await this.pressControl('Got it');
        await this.pressControl('Start recording');
        await this.getControl('Stop recording').waitFor();
    }

    /** Returns the position of each video element, the reference's first. */
    getVideoTimesMs(): Promise<number[]> {
        return this.page.evaluate(() =>
            Array.from(document.querySelectorAll('video'), (video) => video.currentTime * 1000),
        );
    }
}

/** Fails on any uncaught error, and on any request that leaves the dev server. */
export const test = baseTest.extend<{ preview: Preview }>({
    preview: async ({ page, baseURL }, runTest) => {
        const problems: string[] = [];

        page.on('pageerror', (error) => problems.push(error.message));
        await page.route(
            (url) => url.origin !== baseURL,
            (route) => {
                problems.push(`request to ${route.request().url()}`);

                return route.abort();
            },
        );
        // Without its sockets, the page does not reload when a file is edited during a run.
        await page.routeWebSocket(/\/(hot|message)/, () => {});

        await runTest(new Preview(page));

        expect(problems).toEqual([]);
    },
});
