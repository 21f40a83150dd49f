import { QueryClientProvider } from '@tanstack/react-query';
import { type FC, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useForegroundListener } from '@/hooks/use-app-state';
import { useServices } from '@/services/context';

import { AppearanceProvider } from './appearance-provider';
import { createQueryClient, refreshStoredData } from './query-client';
import { RootNavigator } from './root-navigator';
import { StartupGate } from './startup-gate';

export const RootLayout: FC = () => {
    const { dialogs } = useServices();
    const [queryClient] = useState(() => createQueryClient(dialogs));

    // Videos can be deleted from the photo library while the app is in the background.
    useForegroundListener(() => refreshStoredData(queryClient));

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
