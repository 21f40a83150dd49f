import { Redirect } from 'expo-router';
import type { FC } from 'react';

import { Button } from '@/components/buttons/button';
import { Header } from '@/components/layout/header';
import { Screen, ScreenFooter, ScrollContent } from '@/components/layout/screen';
import { useOpenRecording } from '@/hooks/use-open-recording';
import { t } from '@/locale';
import { joinDetails } from '@/locale/format';
import { findCorrections } from '@/scoring/corrections';
import { useComparison } from '@/stores';
import { getVideoTitle } from '@/videos/names';

import { CorrectionList } from './components/correction-list';
import { NoCorrections } from './components/no-corrections';
import { SummaryCard } from './components/summary-card';

const ReviewScreen: FC = () => {
    const { active } = useComparison();
    const openRecording = useOpenRecording(active?.reference.id);

    if (!active?.comparison || !active.reference.poses || !active.mine.poses) {
        return <Redirect href="/" />;
    }

    const { comparison, section } = active;
    const corrections = findCorrections(active.reference.poses, active.mine.poses, comparison);
    const scope = t(section ? 'review.section' : 'review.wholeTake');
    const previousSectionScore = section && comparison.isAligned ? comparison.overall : null;

    return (
        <Screen>
            <Header
                title={t('review.title')}
                subtitle={joinDetails(getVideoTitle(active.reference), scope)}
                isModal
            />
            <ScrollContent gap={5}>
                <SummaryCard active={active} comparison={comparison} corrections={corrections} />
                {corrections.length > 0 ? (
                    <CorrectionList active={active} corrections={corrections} />
                ) : (
                    <NoCorrections comparison={comparison} />
                )}
            </ScrollContent>
            <ScreenFooter>
                <Button
                    label={t('review.recordAgain')}
                    icon="record"
                    onPress={() =>
                        openRecording({ section, previousSectionScore, shouldReplace: true })
                    }
                />
            </ScreenFooter>
        </Screen>
    );
};

export default ReviewScreen;
