import type { FC } from 'react';

import { t } from '@/locale';
import { describeScore, formatScore } from '@/locale/format';
import { getScoreBand, PART_NAMES, type PartName, type PartScores, type Score } from '@/scoring';

import { ProgressBar } from '../feedback/progress-bar';
import { Column, Row } from '../layout/stacks';
import { Text } from '../text';

const PartScore: FC<{ part: PartName; score: Score }> = ({ part, score }) => {
    const band = getScoreBand(score);

    return (
        <Column
            gap={0.5}
            isFlexible
            accessible
            role="img"
            aria-label={describeScore(t(`scores.parts.${part}`), score)}
        >
            <Text variant="caption" color="secondaryText" isCompact maxFontSizeMultiplier={1.1}>
                {t(`scores.shortParts.${part}`)}
            </Text>
            <Text
                variant="subheading"
                color={band === 'red' ? 'destructive' : 'text'}
                isNumeric
                isCompact
            >
                {formatScore(score)}
            </Text>
            <ProgressBar percent={score ?? 0} color={band} height={4} />
        </Column>
    );
};

export const PartScoreRow: FC<{ parts: PartScores }> = ({ parts }) => (
    <Row gap={2}>
        {PART_NAMES.map((part) => (
            <PartScore key={part} part={part} score={parts[part]} />
        ))}
    </Row>
);
