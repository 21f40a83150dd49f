import { router } from 'expo-router';
import type { FC } from 'react';

import { IconButton } from '@/components/buttons/icon-button';
import { Header } from '@/components/layout/header';
import { t } from '@/locale';
import { formatOffset, joinDetails } from '@/locale/format';
import type { ActiveComparison } from '@/stores/comparison';
import { getVideoTitle } from '@/videos/names';

function describeSync({ sync, manualSync }: ActiveComparison): string {
    const offset = formatOffset(sync.offsetMs);
    const syncedText = t(manualSync ? 'compare.syncedByHand' : 'compare.synced', { offset });

    return joinDetails(
        sync.isAligned ? syncedText : t('compare.notSynced'),
        sync.isMirrored && t('playback.mirrored'),
    );
}

export const CompareHeader: FC<{ active: ActiveComparison }> = ({ active }) => (
    <Header
        title={getVideoTitle(active.reference)}
        subtitle={describeSync(active)}
        action={
            <IconButton
                icon="sliders"
                label={t('compare.sync.open')}
                onPress={() => router.navigate('/sync')}
            />
        }
    />
);
