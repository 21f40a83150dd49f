import { useKeepAwake } from 'expo-keep-awake';
import type { FC } from 'react';

import { Button } from '@/components/buttons/button';
import { FailureScreen } from '@/components/feedback/failure-screen';
import { PrivacyNote } from '@/components/feedback/privacy-note';
import { Screen, ScreenFooter, ScrollContent } from '@/components/layout/screen';
import { Column, Row, Spacer } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { useGoBack } from '@/components/use-go-back';
import { getMessage, t } from '@/locale';

import { VideoProgressCard } from './components/video-progress-card';
import { describeTimeLeft } from './describe-progress';
import { useAnalysis } from './hooks/use-analysis';

const AnalysisScreen: FC = () => {
    const { progress, failure } = useAnalysis();
    const goBack = useGoBack();

    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    if (failure) {
        return <FailureScreen {...getMessage(failure)} />;
    }

    return (
        <Screen>
            <ScrollContent gap={6}>
                <Spacer />
                <Column gap={1.5}>
                    <Text variant="title" role="heading" isCompact>
                        {t('analysis.title')}
                    </Text>
                    <Text color="secondaryText" isNumeric isNarrow>
                        {describeTimeLeft(progress)}
                    </Text>
                </Column>
                {progress && (
                    <Row gap={2} align="flex-start">
                        <VideoProgressCard role="reference" progress={progress.reference} />
                        <VideoProgressCard role="mine" progress={progress.mine} />
                    </Row>
                )}
                <Spacer />
            </ScrollContent>
            <ScreenFooter>
                <PrivacyNote text={t('analysis.privacy')} />
                <Button label={t('common.cancel')} variant="secondary" onPress={goBack} />
            </ScreenFooter>
        </Screen>
    );
};

export default AnalysisScreen;
