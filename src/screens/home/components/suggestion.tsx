import { router } from 'expo-router';
import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { IconTile } from '@/components/icon/icon-tile';
import { PressableCard } from '@/components/layout/pressable-card';
import { Column } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { Thumbnail } from '@/components/thumbnail';
import type { Video } from '@/db/schema';
import { getAnalysisHref, getPracticeHref } from '@/hooks/route-params';
import { useLatestAvailableSession } from '@/hooks/use-sessions';
import { useSelectLesson, useThumbnailSource } from '@/hooks/use-videos';
import { LESSONS } from '@/lessons';
import { t } from '@/locale';
import { formatDateTime, formatDuration, joinDetails } from '@/locale/format';
import { createLoopAround } from '@/playback/loop-range';
import { getOverlap } from '@/scoring';
import type { AvailableSession } from '@/videos/availability';
import { describeLesson } from '@/videos/descriptions';
import { getVideoTitle } from '@/videos/names';

interface SuggestionCardProps {
    videoId: string;
    prompt: string;
    title: string;
    detail: string;
    onPress: () => void;
}

const styles = StyleSheet.create((theme) => ({
    thumbnail: { width: 64, height: 84, margin: theme.spacing(1), borderRadius: 18 },
}));

const SuggestionCard: FC<SuggestionCardProps> = ({ videoId, prompt, title, detail, onPress }) => {
    const thumbnailSource = useThumbnailSource(videoId);

    return (
        <PressableCard fill="accent" onPress={onPress}>
            <Thumbnail source={thumbnailSource} style={styles.thumbnail} />
            <Column isFlexible>
                <Text variant="smallLabel" color="onAccentSecondary" isNarrow>
                    {prompt}
                </Text>
                <Text variant="heading" color="onAccent" isNarrow numberOfLines={2}>
                    {title}
                </Text>
                <Text variant="smallBody" color="onAccentSecondary" isNarrow>
                    {detail}
                </Text>
            </Column>
            <IconTile name="play" fill="onAccent" color="onVideo" />
        </PressableCard>
    );
};

function describeBiggestGap({ session, reference, mine }: AvailableSession): string {
    if (session.worstTMs === null || session.worstPart === null) {
        return formatDateTime(session.createdAt);
    }

    const overlap = getOverlap(reference.durationMs, mine.durationMs, session.offsetMs);
    const { aMs, bMs } = createLoopAround(session.worstTMs, overlap);

    return joinDetails(
        t(`scores.parts.${session.worstPart}`),
        `${formatDuration(aMs)}–${formatDuration(bMs)}`,
    );
}

const ContinueCard: FC<{ latest: AvailableSession }> = ({ latest }) => {
    const { id: sessionId, referenceId, mineId, referenceName, worstTMs } = latest.session;
    const href = getAnalysisHref({ referenceId, mineId, sessionId, loopTMs: worstTMs?.toString() });

    return (
        <SuggestionCard
            videoId={referenceId}
            prompt={t('home.continue')}
            title={referenceName}
            detail={describeBiggestGap(latest)}
            onPress={() => router.navigate(href)}
        />
    );
};

const FirstLessonCard: FC = () => {
    const [lesson] = LESSONS;
    const selectLesson = useSelectLesson(() => router.navigate(getPracticeHref(lesson.id)));

    return (
        <SuggestionCard
            videoId={lesson.id}
            prompt={t('home.startHere')}
            title={lesson.title}
            detail={describeLesson(lesson)}
            onPress={() => selectLesson(lesson)}
        />
    );
};

const PracticeCard: FC<{ reference: Video }> = ({ reference }) => (
    <SuggestionCard
        videoId={reference.id}
        prompt={t('home.learnFirst')}
        title={getVideoTitle(reference)}
        detail={t('home.practiceHint')}
        onPress={() => router.navigate(getPracticeHref(reference.id))}
    />
);

/** The next step: continue the latest session, practise the reference, or try the first lesson. */
export const Suggestion: FC<{ reference: Video | null | undefined }> = ({ reference }) => {
    const latest = useLatestAvailableSession();

    if (latest) {
        return <ContinueCard latest={latest} />;
    }
    if (latest === undefined || reference === undefined) {
        return null;
    }

    return reference ? <PracticeCard reference={reference} /> : <FirstLessonCard />;
};
