import { AppState } from 'react-native';
import type { MMKV } from 'react-native-mmkv';

import { type FrameDetection, poseDetectorModule } from '../../../modules/pose-detector';
import { type PoseDetector, PoseDetectorError } from '../pose-detector';
import { createCrashGuard } from './crash-guard';
import { hasErrorCode } from './has-error-code';
import { createPersonSelector, type PersonSelector } from './person-selector';

async function detectBodies(videoUri: string, tMs: number): Promise<FrameDetection> {
    // In the background, decoding and inference also fail with errors that do not name the cause.
    let hasLeftForeground = AppState.currentState !== 'active';
    const subscription = AppState.addEventListener('change', () => {
        hasLeftForeground = true;
    });

    try {
        return await poseDetectorModule.detectBodies(videoUri, tMs);
    } catch (error) {
        if (hasLeftForeground || hasErrorCode(error, 'ERR_DECODER_INTERRUPTED')) {
            throw new PoseDetectorError('interrupted', `Interrupted at tMs ${tMs}: ${error}`);
        }

        throw error;
    } finally {
        subscription.remove();
    }
}

export function createDevicePoseDetector(keyValueStorage: MMKV): PoseDetector {
    const runGuarded = createCrashGuard(keyValueStorage);
    const personSelectors = new Map<string, PersonSelector>();

    return {
        async detect(videoUri, tMs) {
            const selectPerson = personSelectors.get(videoUri) ?? createPersonSelector();

            personSelectors.set(videoUri, selectPerson);

            const detection = await runGuarded(() => detectBodies(videoUri, tMs));
            const joints = selectPerson(detection, tMs);

            return joints && { joints };
        },

        releaseDecoder(videoUri) {
            personSelectors.delete(videoUri);

            return poseDetectorModule.releaseDecoder(videoUri);
        },
    };
}
