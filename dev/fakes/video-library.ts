import { t } from '@/locale';
import type { VideoLibrary, VideoPickResult } from '@/services/video-library';

import { createClipUri } from '../clips';
import { showPrompt } from '../prompt';
import { SAMPLE_VIDEOS } from '../samples';
import { hasScenario } from '../scenarios';

const PROMPT = { title: 'Photo library', message: 'Choose a sample or a video of your own.' };

function createPickResult(uri: string, fileName: string): VideoPickResult {
    return { status: 'picked', video: { uri, fileName, assetId: null } };
}

function pickFileFromDisk(): Promise<VideoPickResult> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'video/*',
    });

    return new Promise((resolve) => {
        input.oncancel = () => resolve({ status: 'cancelled' });
        input.onchange = () => {
            const [file] = Array.from(input.files ?? []);

            resolve(createPickResult(URL.createObjectURL(file), file.name));
        };
        input.click();
    });
}

export function createFakeVideoLibrary(): VideoLibrary {
    const sampleChoices = SAMPLE_VIDEOS.filter((sample) => sample.isInLibrary).map((sample) => ({
        label: sample.title,
        value: createPickResult(createClipUri(sample), `${sample.title}.mp4`),
    }));

    return {
        async pickVideo() {
            if (hasScenario('libraryDenied')) {
                return { status: 'denied' };
            }

            const choice = await showPrompt<VideoPickResult | 'disk'>(PROMPT, [
                ...sampleChoices,
                { label: 'File from disk…', value: 'disk' },
                { label: t('common.cancel'), value: { status: 'cancelled' } },
            ]);

            return choice === 'disk' ? pickFileFromDisk() : choice;
        },

        saveVideo: async () => (hasScenario('librarySaveDenied') ? 'denied' : 'saved'),
        isAssetDeleted: async () => false,
    };
}
