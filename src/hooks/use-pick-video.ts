import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { getMessage, t } from '@/locale';
import { useServices } from '@/services/context';
import type { AlertOptions } from '@/services/dialogs';
import { useSlots } from '@/stores';
import { importVideo } from '@/videos/import-video';
import { MAX_VIDEO_DURATION_MS } from '@/videos/limits';
import type { VideoRole } from '@/videos/roles';

import { useExplainPermission } from './use-explain-permission';

const PICK_MUTATION_KEY = 'pickVideo';
const MS_PER_MINUTE = 60_000;

function getTooLongMessage(durationMs: number): AlertOptions {
    const minutes = Math.round(durationMs / MS_PER_MINUTE);
    const isJustOver = minutes * MS_PER_MINUTE <= MAX_VIDEO_DURATION_MS;

    return {
        title: t('videos.tooLong.title'),
        message: isJustOver
            ? t('videos.tooLong.justOverMessage')
            : t('videos.tooLong.message', { minutes }),
    };
}

/** Without `role`, whether either slot is importing. */
export function useIsImporting(role?: VideoRole): boolean {
    const mutationKey = role ? [PICK_MUTATION_KEY, role] : [PICK_MUTATION_KEY];

    return useIsMutating({ mutationKey }) > 0;
}

/** Returns a function that fills a slot from the photo library, or explains why it could not. */
export function usePickVideo(role: VideoRole, onImported?: () => void): () => void {
    const services = useServices();
    const queryClient = useQueryClient();
    const explainPermission = useExplainPermission();
    const { fillSlot } = useSlots();

    const { mutate } = useMutation({
        mutationKey: [PICK_MUTATION_KEY, role],
        mutationFn: () => importVideo(services),
        onSuccess: (result) => {
            if (result.status === 'imported') {
                fillSlot(role, result.video.id);
                onImported?.();
            } else if (result.status === 'denied') {
                explainPermission(getMessage('videos.denied'));
            } else if (result.status === 'tooLong') {
                services.dialogs.showAlert(getTooLongMessage(result.durationMs));
            } else if (result.status !== 'cancelled') {
                services.dialogs.showAlert(getMessage(`videos.${result.status}`));
            }
        },
    });

    return () => {
        // The system picker serves one request at a time, for either slot.
        if (queryClient.isMutating({ mutationKey: [PICK_MUTATION_KEY] }) === 0) {
            mutate();
        }
    };
}
