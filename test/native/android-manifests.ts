import { AndroidConfig } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './generate-native-projects';
import { dependencies } from '../../package.json';

/** Declared by Media3 and WorkManager, whose manifests only Gradle downloads. */
const MAVEN_PERMISSIONS = [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
];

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

/** Merges the permissions of the app, its dependencies and modules/, as Gradle does. */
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
    const names = new Set([
        ...MAVEN_PERMISSIONS,
        ...elements.map((element) => element.$['android:name']),
    ]);

    elements
        .filter((element) => element.$['tools:node'] === 'remove')
        .forEach((element) => names.delete(element.$['android:name']));

    return [...names].map((name) => name.replace('android.permission.', '')).sort();
}
