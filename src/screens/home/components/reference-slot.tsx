import { router } from 'expo-router';
import type { FC } from 'react';

import { IconButton } from '@/components/buttons/icon-button';
import { PaneCorner } from '@/components/video-pane/pane-corner';
import type { Video } from '@/db/schema';
import { getPracticeHref, getRenameHref } from '@/hooks/route-params';
import { usePickVideo } from '@/hooks/use-pick-video';
import { t } from '@/locale';

import { VideoSlot } from './video-slot';

const ReferenceActions: FC<{ video: Video }> = ({ video }) => (
    <PaneCorner>
        <IconButton
            icon="play"
            label={t('home.practise')}
            variant="overVideo"
            onPress={() => router.navigate(getPracticeHref(video.id))}
        />
        {video.source === 'library' && (
            <IconButton
                icon="edit"
                label={t('videos.rename.title')}
                variant="overVideo"
                onPress={() => router.navigate(getRenameHref(video))}
            />
        )}
    </PaneCorner>
);

export const ReferenceSlot: FC<{ video: Video | null | undefined }> = ({ video }) => {
    const pickVideo = usePickVideo('reference');

    return (
        <VideoSlot role="reference" video={video} onPress={pickVideo}>
            {video && <ReferenceActions video={video} />}
        </VideoSlot>
    );
};
