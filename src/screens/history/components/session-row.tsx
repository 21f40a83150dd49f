import { router } from 'expo-router';
import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/feedback/badge';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { TitleBlock } from '@/components/layout/title-block';
import { PartScoreRow } from '@/components/scores/part-score-row';
import { ScoreRing } from '@/components/scores/score-ring';
import { Thumbnail } from '@/components/thumbnail';
import { MIN_FULL_COVERAGE_RATIO } from '@/crud/progress';
import { getAnalysisHref } from '@/hooks/route-params';
import { type ListedSession, useDeleteSession } from '@/hooks/use-sessions';
import { useThumbnailSource } from '@/hooks/use-videos';
import { t } from '@/locale';
import { describeScore, formatDateTime, formatDuration, joinDetails } from '@/locale/format';
import { PART_NAMES } from '@/scoring';

import { SwipeToDelete } from './swipe-to-delete';

const styles = StyleSheet.create((theme) => ({
    thumbnail: { width: 46, height: 46, borderRadius: theme.radius.small },
}));

function describeCoverage({ coverageRatio, referenceDurationMs }: ListedSession): string | null {
    if (coverageRatio >= MIN_FULL_COVERAGE_RATIO) {
        return null;
    }

    return t('history.coverage', {
        covered: formatDuration(coverageRatio * referenceDurationMs),
        total: formatDuration(referenceDurationMs),
    });
}

function describeSession(session: ListedSession): string {
    const details = [
        session.referenceName,
        formatDateTime(session.createdAt),
        describeCoverage(session),
        !session.isAvailable && t('videos.unavailable.title'),
        describeScore(t('scores.overall'), session.overall),
        ...PART_NAMES.map((part) => describeScore(t(`scores.parts.${part}`), session.parts[part])),
    ];

    return details.filter(Boolean).join(', ');
}

export const SessionRow: FC<{ session: ListedSession }> = ({ session }) => {
    const { id: sessionId, referenceId, mineId, isAvailable } = session;
    const thumbnailSource = useThumbnailSource(referenceId);
    const deleteSession = useDeleteSession();

    function openSession(): void {
        if (isAvailable) {
            router.navigate(getAnalysisHref({ referenceId, mineId, sessionId }));
        }
    }

    return (
        <SwipeToDelete
            itemId={sessionId}
            label={describeSession(session)}
            deleteLabel={t('history.deleteSession')}
            onPress={openSession}
            onDelete={() => deleteSession(sessionId)}
        >
            <Card gap={3}>
                <Row gap={3}>
                    <Thumbnail
                        source={isAvailable ? thumbnailSource : null}
                        style={styles.thumbnail}
                    />
                    <TitleBlock
                        title={session.referenceName}
                        subtitle={joinDetails(
                            formatDateTime(session.createdAt),
                            describeCoverage(session),
                        )}
                    />
                    <ScoreRing score={session.overall} label={t('scores.overall')} />
                </Row>
                <PartScoreRow parts={session.parts} />
                {!isAvailable && (
                    <Row>
                        <Badge icon="alert" label={t('videos.unavailable.title')} />
                    </Row>
                )}
            </Card>
        </SwipeToDelete>
    );
};
