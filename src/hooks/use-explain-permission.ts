import { t } from '@/locale';
import { useServices } from '@/services/context';
import type { AlertOptions } from '@/services/dialogs';

/** Returns a function that explains a denied permission and offers the system settings. */
export function useExplainPermission(): (explanation: AlertOptions) => Promise<void> {
    const { dialogs, systemSettings } = useServices();

    return async (explanation) => {
        const confirmLabel = t('common.openSettings');

        if (await dialogs.showConfirmation({ ...explanation, confirmLabel })) {
            await systemSettings.openAppSettings();
        }
    };
}
