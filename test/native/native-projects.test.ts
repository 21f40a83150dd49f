import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { readAndroidPermissions } from './android-manifests';
import { generateNativeProjects } from './generate-native-projects';

let outputDirectory: string;

beforeAll(() => {
    outputDirectory = generateNativeProjects();
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

function readPlist(fileName: string): Record<string, unknown> {
    return plist.parse(fs.readFileSync(path.join(outputDirectory, 'ios/Instep', fileName), 'utf8'));
}

async function readApplicationElement() {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );

    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

describe('iOS', () => {
    test('has its own usage description for each permission that it uses, and no others', () => {
        const entries = Object.entries(readPlist('Info.plist'));
        const descriptions = entries.filter(([key]) => key.endsWith('UsageDescription'));

        expect(Object.fromEntries(descriptions)).toEqual({
            NSAppleMusicUsageDescription: expect.stringMatching(/^Instep plays a song/),
            NSCameraUsageDescription: expect.stringMatching(/^Instep films you/),
            NSMicrophoneUsageDescription: expect.stringMatching(/^Instep records sound/),
            NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Instep saves the videos/),
            NSPhotoLibraryUsageDescription: expect.stringMatching(/^Instep opens the videos/),
        });
    });

    test.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not declare %s', (key) => {
        expect(readPlist('Info.plist')).not.toHaveProperty(key);
    });

    test('declares no tracking and no collected data', () => {
        expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
            NSPrivacyTracking: false,
            NSPrivacyCollectedDataTypes: [],
        });
    });
});

describe('Android', () => {
    test('a release build has only the permissions that it uses, which exclude INTERNET', async () => {
        expect(await readAndroidPermissions(outputDirectory, 'release')).toEqual([
            'ACCESS_NETWORK_STATE',
            'CAMERA',
            'MODIFY_AUDIO_SETTINGS',
            'READ_EXTERNAL_STORAGE',
            'READ_MEDIA_AUDIO',
            'RECORD_AUDIO',
            'VIBRATE',
            'WAKE_LOCK',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    test('a debug build can reach Metro', async () => {
        expect(await readAndroidPermissions(outputDirectory, 'debug')).toContain('INTERNET');
    });

    test("declares no service, and removes ML Kit's telemetry backend", async () => {
        const { service } = await readApplicationElement();

        expect(service?.map((element) => element.$)).toEqual([
            {
                'android:name':
                    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
                'tools:node': 'remove',
            },
        ]);
    });

    test('disables backups', async () => {
        const application = await readApplicationElement();

        expect(application.$).toMatchObject({
            'android:allowBackup': 'false',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
    });

    test.each(['cloud-backup', 'device-transfer'])('excludes its files from %s', async (mode) => {
        const rules = await XML.readXMLAsync({
            path: path.join(
                outputDirectory,
                'android/app/src/main/res/xml/data_extraction_rules.xml',
            ),
        });

        expect(rules).toHaveProperty(
            ['data-extraction-rules', mode, 0, 'exclude'],
            expect.arrayContaining([{ $: { domain: 'file', path: '.' } }]),
        );
    });
});
