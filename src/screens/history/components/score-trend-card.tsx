import type { FC } from 'react';

import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stacks';
import { ScoreChangeBadge } from '@/components/scores/score-change-badge';
import { Text } from '@/components/text';
import type { Session } from '@/db/schema';
import { t } from '@/locale';
import { describeScore, formatScoreChange } from '@/locale/format';

import { ScoreGraph } from './score-graph';

const GRAPH_SESSION_COUNT = 5;

interface ScoreTrendCardProps {
    /** Newest first; at least one. */
    sessions: Session[];
}

export const ScoreTrendCard: FC<ScoreTrendCardProps> = ({ sessions }) => {
    const [latest, previous] = sessions;
    const change = previous ? latest.overall - previous.overall : null;

    return (
        <Card gap={0}>
            <Row gap={2} align="flex-start">
                <Column
                    isFlexible
                    accessible
                    role="img"
                    aria-label={describeScore(t('history.latestScore'), latest.overall)}
                >
                    <Text variant="smallBody" color="secondaryText" isCompact>
                        {t('history.latestScore')}
                    </Text>
                    <Text variant="display" isNumeric isCompact>
                        {latest.overall}
                    </Text>
                </Column>
                {change !== null && (
                    <ScoreChangeBadge
                        change={change}
                        label={t('history.change', { change: formatScoreChange(change) })}
                    />
                )}
            </Row>
            <ScoreGraph sessions={sessions.slice(0, GRAPH_SESSION_COUNT).reverse()} />
        </Card>
    );
};
