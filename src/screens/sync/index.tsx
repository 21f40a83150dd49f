import { Redirect } from 'expo-router';
import type { FC } from 'react';

import { Sheet } from '@/components/layout/sheet';
import { t } from '@/locale';
import { useComparison } from '@/stores';

import { SyncControls } from './components/sync-controls';

/** Covers only Compare's controls: the two panes above it show both frames as they change. */
const SyncScreen: FC = () => {
    const { active } = useComparison();

    if (active === null) {
        return <Redirect href="/" />;
    }

    return (
        <Sheet
            title={t('compare.sync.title')}
            subtitle={t('compare.sync.hint')}
            hasBackdrop={false}
        >
            <SyncControls active={active} />
        </Sheet>
    );
};

export default SyncScreen;
