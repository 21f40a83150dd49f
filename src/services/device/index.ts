import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';
import { Appearance, Linking } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import type { Services } from '..';
import { createDeviceCamera } from './camera';
import { createDeviceDialogs } from './dialogs';
import { createDeviceMusicPicker } from './music-picker';
import { createDevicePoseDetector } from './pose-detector';
import { createDeviceVideoLibrary } from './video-library';
import {
    createDeviceVideoStorage,
    deleteExtractedFrames,
    excludeDocumentsFromBackup,
} from './video-storage';
import { createAudio } from '../players/audio';
import { createVideoPlayer } from '../players/video-player';

export function createDeviceServices(): Services {
    const database = drizzle(openDatabaseSync('instep.db'));
    const keyValueStorage = createMMKV();

    void excludeDocumentsFromBackup();
    deleteExtractedFrames();

    return {
        database,
        keyValueStorage,
        poseDetector: createDevicePoseDetector(keyValueStorage),
        videoLibrary: createDeviceVideoLibrary(),
        videoStorage: createDeviceVideoStorage(),
        camera: createDeviceCamera(),
        musicPicker: createDeviceMusicPicker(),
        audio: createAudio(),
        systemSettings: {
            openAppSettings: () => Linking.openSettings(),
            setAppearance: (appearance) =>
                Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
        },
        dialogs: createDeviceDialogs(),
        createVideoPlayer,
    };
}
