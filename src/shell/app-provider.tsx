import { type FC, type PropsWithChildren, useState } from 'react';

import type { Services } from '@/services';
import { ServicesContext } from '@/services/context';
import { createStores, StoresContext } from '@/stores';

interface AppProviderProps extends PropsWithChildren {
    services: Services;
}

/** Sits above the error boundary, so that a playing song keeps its controls after a crash. */
export const AppProvider: FC<AppProviderProps> = ({ services, children }) => {
    const [stores] = useState(() => createStores(services));

    return (
        <ServicesContext value={services}>
            <StoresContext value={stores}>{children}</StoresContext>
        </ServicesContext>
    );
};
