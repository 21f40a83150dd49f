import { router } from 'expo-router';
import { type FC, useState } from 'react';

import { ChipGroup } from '@/components/controls/chip-group';
import { List } from '@/components/layout/list';
import { Column } from '@/components/layout/stacks';
import { TabScreen } from '@/components/layout/tab-screen';
import { useBestScores } from '@/hooks/use-sessions';
import { useSelectLesson } from '@/hooks/use-videos';
import { LESSON_LEVELS, type LessonLevel, LESSONS } from '@/lessons';
import { t } from '@/locale';

import { LessonCard } from './components/lesson-card';

type LevelFilter = LessonLevel | 'all';

const LEVEL_FILTERS: LevelFilter[] = ['all', ...LESSON_LEVELS];

const LessonsScreen: FC = () => {
    const [levelFilter, setLevelFilter] = useState<LevelFilter>('all');
    const bestScores = useBestScores();
    const selectLesson = useSelectLesson(() => router.navigate('/'));
    const scoredCount = LESSONS.filter((lesson) => lesson.id in bestScores).length;

    return (
        <TabScreen
            title={t('lessons.title')}
            detail={t('lessons.scoredCount', { scoredCount, lessonCount: LESSONS.length })}
        >
            <Column gap={3} isFlexible>
                <ChipGroup
                    label={t('lessons.filter')}
                    options={LEVEL_FILTERS.map((value) => ({
                        value,
                        label: t(`lessons.level.${value}`),
                    }))}
                    value={levelFilter}
                    onChange={setLevelFilter}
                />
                <List
                    key={levelFilter}
                    data={LESSONS.filter(
                        ({ level }) => levelFilter === 'all' || level === levelFilter,
                    )}
                    keyExtractor={(lesson) => lesson.id}
                    renderItem={({ item: lesson }) => (
                        <LessonCard
                            lesson={lesson}
                            bestScore={bestScores[lesson.id] ?? null}
                            onPress={() => selectLesson(lesson)}
                        />
                    )}
                />
            </Column>
        </TabScreen>
    );
};

export default LessonsScreen;
