import { defineConfig } from '@playwright/test';

const PORT = 8391;

export default defineConfig({
    testDir: 'e2e',
    projects: [
        { name: 'flows', testMatch: '*.spec.ts' },
        { name: 'benchmarks', testMatch: '*.bench.ts', timeout: 600_000 },
    ],
    // Playback is measured in real time, so tests do not compete for the processor.
    workers: 1,
    // The first navigation waits for a cold bundle.
    timeout: 300_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        baseURL: `http://localhost:${PORT}`,
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        launchOptions: { executablePath: process.env.CHROMIUM_PATH },
    },
    webServer: {
        command: `npm run dev -- --localhost --port ${PORT}`,
        url: `http://localhost:${PORT}/status`,
        env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        reuseExistingServer: !process.env.CI,
    },
});
