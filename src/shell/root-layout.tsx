import { QueryClientProvider } from '@tanstack/react-query';
import { type FC, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useServices } from '@/services/context';

import { AppearanceProvider } from './appearance-provider';
import { createQueryClient, refreshStoredData } from './query-client';
import { RootNavigator } from './root-navigator';
import { StartupGate } from './startup-gate';

export const RootLayout: FC = () => {
    const { dialogs } = useServices();
    const [queryClient] = useState(() => createQueryClient(dialogs));

    // Videos can be deleted from the photo library while the app is in the background.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (status) => {
            if (status === 'active') {
                refreshStoredData(queryClient);
            }
        });

        return () => subscription.remove();
    }, [queryClient]);

    return (
        <GestureHandlerRootView>
            <QueryClientProvider client={queryClient}>
                <AppearanceProvider>
                    <StartupGate>
                        <RootNavigator />
                    </StartupGate>
                </AppearanceProvider>
            </QueryClientProvider>
        </GestureHandlerRootView>
    );
};
