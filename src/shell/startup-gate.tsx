import { useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type FC, type PropsWithChildren, useEffect } from 'react';

import { MessageScreen } from '@/components/feedback/message-screen';
import { queryKeys } from '@/hooks/query-keys';
import { getMessage, t } from '@/locale';
import { useServices } from '@/services/context';
import { useStores } from '@/stores';

import { runStartup } from './startup';

SplashScreen.preventAutoHideAsync();

/** Renders `children` once the fonts are loaded and the stored data is ready. */
export const StartupGate: FC<PropsWithChildren> = ({ children }) => {
    const services = useServices();
    const stores = useStores();
    const { status, refetch } = useQuery({
        queryKey: queryKeys.startup,
        queryFn: () => runStartup(services, stores).then(() => true),
    });

    useEffect(() => {
        if (status !== 'pending') {
            SplashScreen.hide();
        }
    }, [status]);

    if (status === 'error') {
        return (
            <MessageScreen
                icon="alert"
                {...getMessage('common.startupFailed')}
                action={{ label: t('common.retry'), onPress: refetch }}
            />
        );
    }

    return status === 'success' && children;
};
