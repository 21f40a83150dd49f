import type { FC } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { Header } from '@/components/layout/header';
import { List } from '@/components/layout/list';
import { Screen, ScrollContent } from '@/components/layout/screen';
import { useStoredVideos } from '@/hooks/use-videos';
import { getMessage, t } from '@/locale';
import { describeTotalSize } from '@/videos/descriptions';

import { StoredVideoRow } from './components/stored-video-row';
import { useConfirmVideoDeletion } from './hooks/use-confirm-video-deletion';

const StorageScreen: FC = () => {
    const videos = useStoredVideos();
    const confirmDeletion = useConfirmVideoDeletion();

    return (
        <Screen>
            <Header
                title={t('settings.storage.title')}
                subtitle={videos && describeTotalSize(videos)}
            />
            {videos?.length === 0 ? (
                <ScrollContent>
                    <EmptyState icon="camera" {...getMessage('settings.storage.empty')} />
                </ScrollContent>
            ) : (
                <List
                    data={videos}
                    keyExtractor={(video) => video.id}
                    renderItem={({ item }) => (
                        <StoredVideoRow video={item} onDelete={() => confirmDeletion(item)} />
                    )}
                />
            )}
        </Screen>
    );
};

export default StorageScreen;
