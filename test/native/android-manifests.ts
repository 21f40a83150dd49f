import { AndroidConfig } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './generate-native-projects';
import { dependencies } from '../../package.json';

function findLibraryManifests(): string[] {
    const moduleNames = fs.readdirSync(path.join(PROJECT_DIRECTORY, 'modules'));
    const libraryDirectories = [
        ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
        ...moduleNames.map((name) => `modules/${name}`),
    ];

    return libraryDirectories
        .map((directory) =>
            path.join(PROJECT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
        )
        .filter((manifestPath) => fs.existsSync(manifestPath));
}

/**
 * Merges the permissions of the app, its npm dependencies and modules/, as Gradle does.
 * The manifests of Maven artifacts are not available without the Android SDK's build.
 */
export async function readAndroidPermissions(
    outputDirectory: string,
    buildType: 'debug' | 'release',
): Promise<string[]> {
    const appManifests = ['main', buildType].map((sourceSet) =>
        path.join(outputDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
    );
    const documents = await Promise.all(
        [...appManifests, ...findLibraryManifests()].map((manifestPath) =>
            AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath),
        ),
    );
    const elements = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const names = new Set(elements.map((element) => element.$['android:name']));

    elements
        .filter((element) => element.$['tools:node'] === 'remove')
        .forEach((element) => names.delete(element.$['android:name']));

    return [...names].map((name) => name.replace('android.permission.', '')).sort();
}
