import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { PressableCard } from '@/components/layout/pressable-card';
import { Column, Row } from '@/components/layout/stacks';
import { ScoreRing } from '@/components/scores/score-ring';
import { Text } from '@/components/text';
import { useGoBack } from '@/components/use-go-back';
import { t } from '@/locale';
import { formatDuration, joinDetails } from '@/locale/format';
import type { Correction } from '@/scoring/corrections';
import { useComparison } from '@/stores';
import type { ActiveComparison } from '@/stores/comparison';

import { describeCorrectedPart, describeCorrection } from '../describe-review';
import { MomentFrame } from './moment-frame';

interface CorrectionCardProps {
    active: ActiveComparison;
    correction: Correction;
}

interface CorrectionListProps {
    active: ActiveComparison;
    corrections: Correction[];
}

const styles = StyleSheet.create({
    frames: { width: '33%', height: 90 },
});

const CorrectionCard: FC<CorrectionCardProps> = ({ active, correction }) => {
    const { tMs, part, score } = correction;
    const { requestLoop } = useComparison();
    const goBack = useGoBack();

    return (
        <PressableCard
            accessibilityHint={t('review.loopHint')}
            onPress={() => {
                requestLoop(tMs);
                goBack();
            }}
        >
            <Row gap={0.5} align="stretch" style={styles.frames}>
                <MomentFrame active={active} role="reference" tMs={tMs} />
                <MomentFrame active={active} role="mine" tMs={tMs} />
            </Row>
            <Column isFlexible>
                <Text variant="label" isNarrow>
                    {describeCorrection(correction)}
                </Text>
                <Text variant="smallBody" color="secondaryText" isNarrow>
                    {joinDetails(formatDuration(tMs), describeCorrectedPart(correction))}
                </Text>
            </Column>
            <ScoreRing score={score} label={t(`scores.parts.${part}`)} />
        </PressableCard>
    );
};

export const CorrectionList: FC<CorrectionListProps> = ({ active, corrections }) => (
    <Column gap={2}>
        <Text variant="heading" role="heading">
            {t('review.workOnThese')}
        </Text>
        {corrections.map((correction) => (
            <CorrectionCard key={correction.tMs} active={active} correction={correction} />
        ))}
    </Column>
);
