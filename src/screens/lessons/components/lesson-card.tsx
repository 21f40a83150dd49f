import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/feedback/badge';
import { PressableCard } from '@/components/layout/pressable-card';
import { Column } from '@/components/layout/stacks';
import { ScoreRing } from '@/components/scores/score-ring';
import { Text } from '@/components/text';
import { Thumbnail } from '@/components/thumbnail';
import type { Lesson } from '@/lessons';
import { t } from '@/locale';
import { joinDetails } from '@/locale/format';
import type { Score } from '@/scoring';
import { describeLesson } from '@/videos/descriptions';

interface LessonCardProps {
    lesson: Lesson;
    bestScore: Score;
    onPress: () => void;
}

const styles = StyleSheet.create({
    poster: { width: 76, height: 96, borderRadius: 20 },
});

export const LessonCard: FC<LessonCardProps> = ({ lesson, bestScore, onPress }) => (
    <PressableCard onPress={onPress}>
        <Thumbnail source={lesson.posterAsset} style={styles.poster} />
        <Column gap={0.5} isFlexible>
            <Text variant="subheading" isNarrow>
                {lesson.title}
            </Text>
            <Text variant="smallBody" isNarrow>
                {describeLesson(lesson)}
            </Text>
            <Text variant="caption" color="secondaryText" isNarrow>
                {joinDetails(lesson.genre, t('lessons.tempo', { tempoBpm: lesson.tempoBpm }))}
            </Text>
        </Column>
        {bestScore === null ? (
            <Badge label={t('lessons.new')} />
        ) : (
            <Column gap={1} align="center">
                <ScoreRing score={bestScore} label={t('lessons.best')} />
                <Text variant="caption" color="secondaryText" isCompact aria-hidden>
                    {t('lessons.best')}
                </Text>
            </Column>
        )}
    </PressableCard>
);
