import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/text';
import { t } from '@/locale';
import type { LoadedVideo } from '@/videos/load-video';

const styles = StyleSheet.create((theme) => ({
    problem: {
        position: 'absolute',
        right: theme.spacing(2),
        bottom: theme.spacing(2),
        left: theme.spacing(2),
        padding: theme.spacing(2),
        borderRadius: theme.radius.medium,
        backgroundColor: theme.colors.videoScrim,
    },
}));

export const PaneProblem: FC<Pick<LoadedVideo, 'problem'>> = ({ problem }) =>
    problem && (
        <View style={styles.problem}>
            <Text variant="captionLabel" color="onVideo" isCentered isCompact numberOfLines={3}>
                {t(`compare.notice.${problem}`)}
            </Text>
        </View>
    );
