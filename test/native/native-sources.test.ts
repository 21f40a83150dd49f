import fs from 'node:fs';
import path from 'node:path';

import { JOINT_NAMES } from '@/scoring';

import { PROJECT_DIRECTORY } from './generate-native-projects';
import { expo } from '../../package.json';

/** Returns the capture groups of each match in the files under `directory`. */
function findMatches(directory: string, extension: string, pattern: RegExp): string[][] {
    const absoluteDirectory = path.join(PROJECT_DIRECTORY, directory);

    return fs
        .readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
        .filter((filePath) => filePath.endsWith(extension))
        .map((filePath) => fs.readFileSync(path.join(absoluteDirectory, filePath), 'utf8'))
        .flatMap((source) => [...source.matchAll(pattern)].map((match) => match.slice(1)));
}

test('maps each joint of the track format to the Vision joint of the same name', () => {
    const pairs = findMatches('modules/pose-detector/ios', '.swift', /\.(\w+): "(\w+)"/g);

    expect(pairs).toEqual(JOINT_NAMES.map((name) => [name, name]));
});

test('maps each joint of the track format to the ML Kit landmark of the same name', () => {
    const pairs = findMatches('modules/pose-detector', '.kt', /PoseLandmark\.(\w+) to "(\w+)"/g);

    expect(pairs).toEqual(
        JOINT_NAMES.map((name) => [name.replace(/[A-Z]/, '_$&').toUpperCase(), name]),
    );
});

test('uses the same Media3 version as expo-video', () => {
    const [[playerVersion]] = findMatches(
        'node_modules/expo-video/android',
        'build.gradle',
        /androidxMedia3Version = "(.+)"/g,
    );

    expect(findMatches('modules', 'build.gradle', /androidx\.media3:.+:(.+)'/g)).toEqual([
        [playerVersion],
    ]);
});

test('builds each package with patched Swift from source, since a binary ignores the patch', () => {
    const patchedPackages = findMatches(
        'patches',
        '.patch',
        /^\+\+\+ b\/node_modules\/(.+?)\/ios\//gm,
    );

    expect(patchedPackages.flat()).toEqual(expo.autolinking.ios.buildFromSource);
});
