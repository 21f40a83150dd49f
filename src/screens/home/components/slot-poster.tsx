import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { BottomScrim } from '@/components/bottom-scrim';
import { Column } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { Thumbnail } from '@/components/thumbnail';
import type { Video } from '@/db/schema';
import { useThumbnailSource } from '@/hooks/use-videos';
import { describeVideo } from '@/videos/descriptions';
import { getVideoTitle } from '@/videos/names';

const styles = StyleSheet.create((theme) => ({
    thumbnail: { ...StyleSheet.absoluteFillObject },
    caption: { position: 'absolute', right: 0, bottom: 0, left: 0, padding: theme.spacing(3.5) },
}));

export const SlotPoster: FC<{ video: Video }> = ({ video }) => {
    const thumbnailSource = useThumbnailSource(video.id);

    return (
        <>
            <Thumbnail source={thumbnailSource} style={styles.thumbnail} />
            <BottomScrim height={180} />
            <Column style={styles.caption}>
                <Text variant="label" color="onVideo" isCompact numberOfLines={2}>
                    {getVideoTitle(video)}
                </Text>
                <Text variant="smallBody" color="onVideo" isCompact numberOfLines={2}>
                    {describeVideo(video)}
                </Text>
            </Column>
        </>
    );
};
