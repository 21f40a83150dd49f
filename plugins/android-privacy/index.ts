import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
} from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

/** Without this service, the library that uploads ML Kit's metrics discards them. */
const TELEMETRY_SERVICE =
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

const withMainManifest: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        const otherServices = (application.service ?? []).filter(
            (service) => service.$['android:name'] !== TELEMETRY_SERVICE,
        );
        const removalAttributes = { 'android:name': TELEMETRY_SERVICE, 'tools:node': 'remove' };

        application.service = [...otherServices, { $: removalAttributes }];
        application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';

        return modConfig;
    });

/** Copies the release manifest and the backup rules into android/app/src. */
const withSourceFiles: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        (modConfig) => {
            const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');

            fs.cpSync(path.join(__dirname, 'src'), outputDirectory, { recursive: true });

            return modConfig;
        },
    ]);

const withAndroidPrivacy: ConfigPlugin = (config) => withSourceFiles(withMainManifest(config));

export default withAndroidPrivacy;
