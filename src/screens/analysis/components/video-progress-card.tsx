import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProgressBar } from '@/components/feedback/progress-bar';
import { IconTile } from '@/components/icon/icon-tile';
import { Column } from '@/components/layout/stacks';
import { Picture } from '@/components/picture';
import { Text } from '@/components/text';
import { VideoPane } from '@/components/video-pane';
import { PaneCorner } from '@/components/video-pane/pane-corner';
import { StillSkeletonOverlay } from '@/components/video-pane/skeleton-overlay';
import { useThumbnailSource } from '@/hooks/use-videos';
import { t } from '@/locale';
import type { VideoProgress } from '@/videos/analyse-pair';
import { getThumbnailTimeMs } from '@/videos/files';
import type { VideoRole } from '@/videos/roles';

import { getAnalysedPercent } from '../describe-progress';

interface VideoProgressCardProps {
    role: VideoRole;
    progress: VideoProgress;
}

const styles = StyleSheet.create({
    picture: { aspectRatio: 0.6 },
});

export const VideoProgressCard: FC<VideoProgressCardProps> = ({ role, progress }) => {
    const { video, track, analysedMs } = progress;
    const thumbnailSource = useThumbnailSource(video.id);
    const thumbnailTimeMs = getThumbnailTimeMs(video.durationMs);
    const percent = getAnalysedPercent(progress);
    const isReady = percent === 100;

    const overlay = !isReady && track && analysedMs > thumbnailTimeMs && (
        <StillSkeletonOverlay track={track} tMs={thumbnailTimeMs} comparison={null} />
    );

    return (
        <Column
            gap={3}
            isFlexible
            accessible
            role="progressbar"
            aria-label={t(`videos.role.${role}`)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
        >
            <View style={styles.picture}>
                <VideoPane
                    videoSize={video}
                    dancerBounds={null}
                    backdropSource={thumbnailSource}
                    picture={<Picture source={thumbnailSource} />}
                    overlay={overlay}
                >
                    {isReady && (
                        <PaneCorner>
                            <IconTile name="check" size={32} />
                        </PaneCorner>
                    )}
                </VideoPane>
            </View>
            <Column>
                <Text variant="label">{t(`videos.role.${role}`)}</Text>
                <Text variant="smallBody" color="secondaryText" isNumeric isCompact>
                    {isReady ? t('analysis.ready') : t('analysis.progress', { percent })}
                </Text>
            </Column>
            <ProgressBar percent={percent} color="accentText" height={6} />
        </Column>
    );
};
