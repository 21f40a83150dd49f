import type { FC } from 'react';

import { t } from '@/locale';
import { describeScore, formatScore } from '@/locale/format';
import { getScoreBand, PART_NAMES, type PartName, type PartScores, type Score } from '@/scoring';

import { ProgressBar } from '../feedback/progress-bar';
import { Column, Row } from '../layout/stacks';
import { Text } from '../text';

interface PartScoreProps {
    part: PartName;
    score: Score;
    allowFontScaling: boolean;
}

interface PartScoreRowProps {
    parts: PartScores;
    /** False where the row is too narrow for an enlarged "100". */
    allowFontScaling?: boolean;
}

const PartScore: FC<PartScoreProps> = ({ part, score, allowFontScaling }) => {
    const band = getScoreBand(score);

    return (
        <Column
            gap={0.5}
            isFlexible
            accessible
            role="img"
            aria-label={describeScore(t(`scores.parts.${part}`), score)}
        >
            <Text
                variant="caption"
                color="secondaryText"
                isCompact
                allowFontScaling={allowFontScaling}
            >
                {t(`scores.shortParts.${part}`)}
            </Text>
            <Text
                variant="subheading"
                color={band === 'red' ? 'destructive' : 'text'}
                isNumeric
                isCompact
                allowFontScaling={allowFontScaling}
            >
                {formatScore(score)}
            </Text>
            <ProgressBar percent={score ?? 0} color={band} height={4} />
        </Column>
    );
};

export const PartScoreRow: FC<PartScoreRowProps> = ({ parts, allowFontScaling = true }) => (
    <Row gap={1.5}>
        {PART_NAMES.map((part) => (
            <PartScore
                key={part}
                part={part}
                score={parts[part]}
                allowFontScaling={allowFontScaling}
            />
        ))}
    </Row>
);
