import { router } from 'expo-router';
import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout/stacks';
import { Pressable } from '@/components/pressable';
import { getDisplayedScores } from '@/components/scores/get-displayed-scores';
import { PartScoreRow } from '@/components/scores/part-score-row';
import { ScoreRing } from '@/components/scores/score-ring';
import { Text } from '@/components/text';
import { useIsShortWindow } from '@/components/use-is-short-window';
import { t } from '@/locale';
import type { PlaybackController } from '@/playback/playback-controller';
import type { Comparison } from '@/scoring';

interface ScorePanelProps {
    comparison: Comparison;
    controller: PlaybackController;
}

const styles = StyleSheet.create((theme) => ({
    panel: {
        overflow: 'hidden',
        borderRadius: theme.radius.large,
        backgroundColor: theme.colors.surface,
    },
    scores: (isShortWindow: boolean) => ({
        paddingVertical: theme.spacing(isShortWindow ? 1.75 : 3),
        paddingLeft: theme.spacing(2.5),
        paddingRight: theme.spacing(2),
    }),
    reviewButton: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing(1),
        paddingHorizontal: theme.spacing(2),
        backgroundColor: theme.colors.raised,
    },
}));

const CurrentScores: FC<ScorePanelProps> = ({ comparison, controller }) => {
    const sampleTimeMs = useStore(controller.store, (state) => state.sampleTimeMs);
    const { overall, parts } = getDisplayedScores(comparison, sampleTimeMs);
    const isShortWindow = useIsShortWindow();

    return (
        <Row gap={2} isFlexible style={styles.scores(isShortWindow)}>
            <ScoreRing
                score={overall}
                label={t('scores.overall')}
                size={isShortWindow ? 'small' : 'medium'}
            />
            <Column isFlexible>
                <PartScoreRow parts={parts} allowFontScaling={false} />
            </Column>
        </Row>
    );
};

export const ScorePanel: FC<ScorePanelProps> = (props) => (
    <Row align="stretch" style={styles.panel}>
        <CurrentScores {...props} />
        <Pressable style={styles.reviewButton} onPress={() => router.navigate('/review')}>
            <Icon name="checklist" color="accentText" />
            <Text variant="captionLabel" allowFontScaling={false}>
                {t('review.title')}
            </Text>
        </Pressable>
    </Row>
);
