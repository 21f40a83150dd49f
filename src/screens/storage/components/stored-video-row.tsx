import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Row } from '@/components/layout/stacks';
import { TitleBlock } from '@/components/layout/title-block';
import { Thumbnail } from '@/components/thumbnail';
import type { Video } from '@/db/schema';
import { useThumbnailSource } from '@/hooks/use-videos';
import { t } from '@/locale';
import { formatFileSize, joinDetails } from '@/locale/format';
import { describeVideo } from '@/videos/descriptions';
import { getVideoTitle } from '@/videos/names';

interface StoredVideoRowProps {
    video: Video;
    onDelete: () => void;
}

const styles = StyleSheet.create((theme) => ({
    row: {
        padding: theme.spacing(2),
        borderRadius: theme.radius.large,
        backgroundColor: theme.colors.surface,
    },
    thumbnail: { width: 52, height: 64, borderRadius: theme.radius.medium },
}));

export const StoredVideoRow: FC<StoredVideoRowProps> = ({ video, onDelete }) => {
    const thumbnailSource = useThumbnailSource(video.id);
    const title = getVideoTitle(video);

    return (
        <Row gap={3} style={styles.row}>
            <Thumbnail source={thumbnailSource} style={styles.thumbnail} />
            <TitleBlock
                title={title}
                subtitle={joinDetails(describeVideo(video), formatFileSize(video.sizeBytes))}
            />
            <IconButton
                icon="trash"
                label={t('settings.storage.deleteVideo', { title })}
                variant="plain"
                onPress={onDelete}
            />
        </Row>
    );
};
