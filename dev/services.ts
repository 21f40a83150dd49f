import { t } from '@/locale';
import type { Services } from '@/services';
import type { Dialogs } from '@/services/dialogs';
import { createAudio } from '@/services/players/audio';
import type { PoseDetector } from '@/services/pose-detector';
import { createMMKV } from 'react-native-mmkv';

import { createBlazePoseDetector } from './blaze-pose-detector';
import { createClipPlayer, parseClipUri } from './clips';
import { openPreviewDatabase } from './database';
import { createFakeCamera } from './fakes/camera';
import { createFakeMusicPicker } from './fakes/music-picker';
import { createFakePoseDetector } from './fakes/pose-detector';
import { createFakeVideoLibrary } from './fakes/video-library';
import { createFakeVideoStorage } from './fakes/video-storage';
import { showPrompt } from './prompt';
import { hasScenario } from './scenarios';
import { seedHistory } from './seed-history';

const dialogs: Dialogs = {
    showAlert: (options) => showPrompt(options, [{ label: t('common.ok'), value: undefined }]),
    showConfirmation: (options) =>
        showPrompt(options, [
            { label: options.confirmLabel, value: true },
            { label: t('common.cancel'), value: false },
        ]),
};

/** Samples have scripted tracks. A file from disk goes to a real model. */
function createPreviewPoseDetector(): PoseDetector {
    const blazePoseDetector = createBlazePoseDetector();
    const fakeDetector = createFakePoseDetector(
        (videoUri) =>
            hasScenario('detectorFailure') ? undefined : parseClipUri(videoUri).sample?.loadTrack(),
        hasScenario('slowDetector') ? 60 : 5,
    );

    function selectDetector(videoUri: string): PoseDetector {
        return parseClipUri(videoUri).sample ? fakeDetector : blazePoseDetector;
    }

    return {
        detect: (videoUri, tMs) =>
            selectDetector(videoUri).detect(videoUri, tMs + parseClipUri(videoUri).startMs),
        releaseDecoder: (videoUri) => selectDetector(videoUri).releaseDecoder(videoUri),
    };
}

export async function createPreviewServices(): Promise<Services> {
    const services: Services = {
        database: await openPreviewDatabase(),
        keyValueStorage: createMMKV(),
        poseDetector: createPreviewPoseDetector(),
        videoLibrary: createFakeVideoLibrary(),
        videoStorage: createFakeVideoStorage(),
        camera: createFakeCamera(),
        musicPicker: createFakeMusicPicker(),
        audio: createAudio(),
        createVideoPlayer: createClipPlayer,
        dialogs,
        systemSettings: {
            setAppearance(appearance) {
                document.body.style.colorScheme =
                    appearance === 'system' ? 'light dark' : appearance;
            },
            openAppSettings: () =>
                dialogs.showAlert({
                    title: 'System settings',
                    message: 'A phone opens its settings for Instep here.',
                }),
        },
    };

    if (hasScenario('history')) {
        await seedHistory(services);
    }

    return services;
}
