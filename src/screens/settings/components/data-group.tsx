import { router } from 'expo-router';
import type { FC } from 'react';

import { useDeleteAllHistory } from '@/hooks/use-sessions';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useStoredVideos } from '@/hooks/use-videos';
import { getMessage, t } from '@/locale';
import { useServices } from '@/services/context';
import { describeTotalSize } from '@/videos/descriptions';

import { LinkRow, SettingsGroup } from './settings-group';

export const DataGroup: FC = () => {
    const { dialogs } = useServices();
    const videos = useStoredVideos();
    const deleteAllHistory = useDeleteAllHistory();

    const confirmDeletion = useSingleFlight(async () => {
        const isConfirmed = await dialogs.showConfirmation({
            ...getMessage('settings.deleteHistory'),
            confirmLabel: t('settings.deleteHistory.confirm'),
            isDestructive: true,
        });

        if (isConfirmed) {
            deleteAllHistory();
        }
    });

    return (
        <SettingsGroup title={t('settings.groups.data')}>
            <LinkRow
                label={t('settings.storage.title')}
                value={videos && describeTotalSize(videos)}
                onPress={() => router.navigate('/storage')}
            />
            <LinkRow
                label={t('settings.deleteHistory.label')}
                isDestructive
                onPress={confirmDeletion}
            />
        </SettingsGroup>
    );
};
