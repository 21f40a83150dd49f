import type { FC } from 'react';

import { Badge } from '@/components/feedback/badge';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stacks';
import { PartScoreRow } from '@/components/scores/part-score-row';
import { ScoreRing } from '@/components/scores/score-ring';
import { Text } from '@/components/text';
import { useEarlierBestScore } from '@/hooks/use-sessions';
import { t } from '@/locale';
import type { Comparison } from '@/scoring';
import type { Correction } from '@/scoring/corrections';
import type { ActiveComparison } from '@/stores/comparison';

import { describeChangeFromBest, getHeadline, summariseCorrections } from '../describe-review';

interface SummaryCardProps {
    active: ActiveComparison;
    comparison: Comparison;
    corrections: Correction[];
}

const BestScoreBadge: FC<{ active: ActiveComparison; score: number }> = ({ active, score }) => {
    const earlierBestScore = useEarlierBestScore(
        active.reference.id,
        active.mine.id,
        active.createdAt,
    );

    if (earlierBestScore === undefined) {
        return null;
    }

    return (
        <Badge
            label={describeChangeFromBest(score, earlierBestScore)}
            tone={score > (earlierBestScore ?? 0) ? 'accent' : 'neutral'}
        />
    );
};

export const SummaryCard: FC<SummaryCardProps> = ({ active, comparison, corrections }) => {
    const { overall, parts, isAligned } = comparison;
    const isComparableWithBest = isAligned && active.section === null;

    return (
        <Card gap={4}>
            <Row gap={4}>
                <ScoreRing score={overall} label={t('scores.overall')} size="large" />
                <Column gap={1} align="flex-start" isFlexible>
                    {isComparableWithBest && overall !== null && (
                        <BestScoreBadge active={active} score={overall} />
                    )}
                    <Text variant="subheading" isNarrow>
                        {isAligned ? getHeadline(comparison) : t('compare.notSynced')}
                    </Text>
                    {corrections.length > 0 && (
                        <Text variant="smallBody" color="secondaryText" isNarrow>
                            {summariseCorrections(corrections)}
                        </Text>
                    )}
                </Column>
            </Row>
            <PartScoreRow parts={parts} />
        </Card>
    );
};
