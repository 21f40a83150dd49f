import { Alert } from 'react-native';

import { t } from '@/locale';

import type { Dialogs } from '../dialogs';

/** Android calls `onDismiss` for Back, for a tap outside and when a newer alert replaces this one. */
export function createDeviceDialogs(): Dialogs {
    return {
        showAlert({ title, message }) {
            return new Promise((resolve) => {
                const onDismiss = (): void => resolve();

                Alert.alert(title, message, [{ text: t('common.ok'), onPress: onDismiss }], {
                    cancelable: true,
                    onDismiss,
                });
            });
        },

        showConfirmation({ title, message, confirmLabel, isDestructive }) {
            return new Promise((resolve) => {
                const onDismiss = (): void => resolve(false);

                Alert.alert(
                    title,
                    message,
                    [
                        { text: t('common.cancel'), style: 'cancel', onPress: onDismiss },
                        {
                            text: confirmLabel,
                            style: isDestructive ? 'destructive' : 'default',
                            onPress: () => resolve(true),
                        },
                    ],
                    { cancelable: true, onDismiss },
                );
            });
        },
    };
}
