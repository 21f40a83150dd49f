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
    scores: { paddingVertical: theme.spacing(3), paddingHorizontal: theme.spacing(2) },
    reviewButton: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing(1),
        paddingHorizontal: theme.spacing(1.5),
        backgroundColor: theme.colors.raised,
    },
}));

const CurrentScores: FC<ScorePanelProps> = ({ comparison, controller }) => {
    const sampleTimeMs = useStore(controller.store, (state) => state.sampleTimeMs);
    const { overall, parts } = getDisplayedScores(comparison, sampleTimeMs);

    return (
        <Row gap={2} isFlexible style={styles.scores}>
            <ScoreRing score={overall} label={t('scores.overall')} size="medium" />
            <Column isFlexible>
                <PartScoreRow parts={parts} />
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
