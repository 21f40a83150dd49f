import type { FC } from 'react';
import { FlatList } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from '@/components/layout/stacks';
import { Pressable } from '@/components/pressable';
import { Text } from '@/components/text';
import { Thumbnail } from '@/components/thumbnail';
import type { Video } from '@/db/schema';
import { useStoredVideos, useThumbnailSource } from '@/hooks/use-videos';
import { t } from '@/locale';
import { useSlots } from '@/stores';
import { getVideoTitle } from '@/videos/names';

interface RecordingStripProps {
    onSelected: () => void;
}

const styles = StyleSheet.create((theme) => ({
    item: { width: 96, gap: theme.spacing(1), marginRight: theme.spacing(2) },
    thumbnail: { height: 120, borderRadius: theme.radius.medium },
}));

const RecordingItem: FC<RecordingStripProps & { video: Video }> = ({ video, onSelected }) => {
    const thumbnailSource = useThumbnailSource(video.id);
    const { fillSlot } = useSlots();

    return (
        <Pressable
            style={styles.item}
            onPress={() => {
                fillSlot('mine', video.id);
                onSelected();
            }}
        >
            <Thumbnail source={thumbnailSource} style={styles.thumbnail} />
            <Text variant="caption" isCentered isNarrow>
                {getVideoTitle(video)}
            </Text>
        </Pressable>
    );
};

/** The app's own recordings, which the photo library may not have. */
export const RecordingStrip: FC<RecordingStripProps> = ({ onSelected }) => {
    const recordings = useStoredVideos()?.filter((video) => video.source === 'recording') ?? [];

    if (recordings.length === 0) {
        return null;
    }

    return (
        <Column gap={2}>
            <Text variant="smallBody" color="secondaryText" role="heading" isNarrow>
                {t('home.mineSource.recordings')}
            </Text>
            <FlatList
                horizontal
                showsHorizontalScrollIndicator={false}
                data={recordings}
                renderItem={({ item }) => <RecordingItem video={item} onSelected={onSelected} />}
            />
        </Column>
    );
};
