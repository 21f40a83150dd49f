import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const DEVELOPMENT_SOURCE_PATTERN =
    /^\/(dev|test|e2e|scripts)\/|node_modules\/(sql\.js|@mediapipe)\//;

function readBundledSources(platform: string): string[] {
    const directory = path.join(BUNDLE_DIRECTORY, platform);

    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap(
            (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
        );
}

for (const platform of ['ios', 'android']) {
    const sources = readBundledSources(platform);

    assert.ok(sources.includes('/src/app-root.tsx'), `${platform} bundle lacks /src/app-root.tsx`);
    assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
    );
    console.log(`${platform}: ${sources.length} modules, none from development code`);
}
