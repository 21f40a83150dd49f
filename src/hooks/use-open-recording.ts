import { router, useNavigation } from 'expo-router';

import { getMessage, t } from '@/locale';
import type { Score, TimeRange } from '@/scoring';
import { useServices } from '@/services/context';

import type { RecordingParams } from './route-params';
import { useExplainPermission } from './use-explain-permission';
import { useSingleFlight } from './use-single-flight';

interface RecordingRequest {
    section?: TimeRange | null;
    previousSectionScore?: Score;
    isMirrored?: boolean;
    /** Recording replaces the calling screen instead of covering it. */
    shouldReplace?: boolean;
}

/** Returns a function that opens Recording, or explains what is missing first. */
export function useOpenRecording(
    referenceId: string | undefined,
): (request?: RecordingRequest) => void {
    const { camera, dialogs } = useServices();
    const navigation = useNavigation();
    const explainPermission = useExplainPermission();

    async function askForReference(): Promise<void> {
        const shouldOpenLessons = await dialogs.showConfirmation({
            ...getMessage('recording.needsReference'),
            confirmLabel: t('recording.needsReference.confirm'),
        });

        if (shouldOpenLessons) {
            if (router.canDismiss()) {
                router.dismissAll();
            }
            router.navigate('/lessons');
        }
    }

    return useSingleFlight(async (request: RecordingRequest = {}) => {
        if (referenceId === undefined) {
            return askForReference();
        }

        const permissionStatus = await camera.requestPermissions();

        if (permissionStatus !== 'granted') {
            return explainPermission(getMessage(`recording.${permissionStatus}`));
        }

        const params: RecordingParams = {
            referenceId,
            sectionStartMs: request.section?.startMs.toString(),
            sectionEndMs: request.section?.endMs.toString(),
            previousSectionScore: request.previousSectionScore?.toString(),
            isMirrored: request.isMirrored ? 'true' : undefined,
        };
        const openRoute = request.shouldReplace ? router.replace : router.navigate;

        if (navigation.isFocused()) {
            openRoute({ pathname: '/recording', params });
        }
    });
}
