import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Spinner } from '@/components/feedback/spinner';
import { IconTile } from '@/components/icon/icon-tile';
import { Column } from '@/components/layout/stacks';
import { Pressable } from '@/components/pressable';
import { Text } from '@/components/text';
import { PaneLabel } from '@/components/video-pane/pane-label';
import type { Video } from '@/db/schema';
import { useIsImporting } from '@/hooks/use-pick-video';
import { t } from '@/locale';
import { getVideoTitle } from '@/videos/names';
import type { VideoRole } from '@/videos/roles';

import { SlotPoster } from './slot-poster';

interface VideoSlotProps extends PropsWithChildren {
    role: VideoRole;
    /** Null when the slot is empty; undefined while it loads. */
    video: Video | null | undefined;
    onPress: () => void;
}

const styles = StyleSheet.create((theme, runtime) => ({
    container: { flex: 1 },
    slot: {
        flexGrow: 1,
        minHeight: Math.max(runtime.screen.height * 0.31, 208),
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: theme.radius.row,
        backgroundColor: theme.colors.surface,
    },
    prompt: {
        paddingHorizontal: theme.spacing(4),
        paddingTop: theme.spacing(11),
        paddingBottom: theme.spacing(6),
    },
}));

const ChoosePrompt: FC<{ role: VideoRole }> = ({ role }) => (
    <Column gap={3} align="center" style={styles.prompt}>
        <IconTile name="plus" fill="primary" color="onPrimary" />
        <Column gap={1}>
            <Text variant="label" isCentered isNarrow>
                {t('home.choose')}
            </Text>
            <Text variant="smallBody" color="secondaryText" isCentered isNarrow>
                {t(`home.hint.${role}`)}
            </Text>
        </Column>
    </Column>
);

const ImportProgress: FC = () => (
    <Column gap={3} align="center" style={styles.prompt}>
        <Spinner label={t('home.importing')} />
        <Text variant="label" isCompact>
            {t('home.importing')}
        </Text>
    </Column>
);

export const VideoSlot: FC<VideoSlotProps> = ({ role, video, onPress, children }) => {
    const isImporting = useIsImporting(role);
    const isAnyImporting = useIsImporting();
    const shownVideo = isImporting ? undefined : video;
    const roleLabel = t(`videos.role.${role}`);
    const title = video ? getVideoTitle(video) : t('home.choose');

    return (
        <View style={styles.container}>
            <Pressable
                style={styles.slot}
                aria-label={`${roleLabel}: ${title}`}
                aria-busy={isImporting}
                disabled={isAnyImporting}
                onPress={onPress}
            >
                {isImporting && <ImportProgress />}
                {shownVideo === null && <ChoosePrompt role={role} />}
                {shownVideo && <SlotPoster video={shownVideo} />}
                <PaneLabel label={roleLabel} tone={shownVideo ? 'overVideo' : 'neutral'} />
            </Pressable>
            {shownVideo && children}
        </View>
    );
};
