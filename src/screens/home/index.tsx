import { router } from 'expo-router';
import type { FC } from 'react';

import { Button } from '@/components/buttons/button';
import { PrivacyNote } from '@/components/feedback/privacy-note';
import { ScrollContent } from '@/components/layout/screen';
import { Column, Row } from '@/components/layout/stacks';
import { TabScreen } from '@/components/layout/tab-screen';
import { getAnalysisHref } from '@/hooks/route-params';
import { useOpenRecording } from '@/hooks/use-open-recording';
import { useIsImporting } from '@/hooks/use-pick-video';
import { useSlotVideo } from '@/hooks/use-videos';
import { t } from '@/locale';

import { MusicBar } from './components/music-bar';
import { ReferenceSlot } from './components/reference-slot';
import { Suggestion } from './components/suggestion';
import { VideoSlot } from './components/video-slot';

const HomeScreen: FC = () => {
    const reference = useSlotVideo('reference');
    const mine = useSlotVideo('mine');
    const isImporting = useIsImporting();
    const openRecording = useOpenRecording(reference?.id);
    const analysisHref =
        reference && mine && getAnalysisHref({ referenceId: reference.id, mineId: mine.id });

    return (
        <TabScreen title={t('common.appName')}>
            <ScrollContent>
                <Row gap={2} align="stretch">
                    <ReferenceSlot video={reference} />
                    <VideoSlot
                        role="mine"
                        video={mine}
                        onPress={() => router.navigate('/mine-source')}
                    />
                </Row>
                <Row gap={2}>
                    <Column isFlexible>
                        <Button
                            label={t('recording.record')}
                            icon="record"
                            variant="secondary"
                            isDisabled={isImporting}
                            onPress={() => openRecording()}
                        />
                    </Column>
                    <Column isFlexible>
                        <Button
                            label={t('home.compare')}
                            isDisabled={!analysisHref || isImporting}
                            onPress={() => analysisHref && router.navigate(analysisHref)}
                        />
                    </Column>
                </Row>
                <MusicBar />
                <Suggestion reference={reference} />
                <PrivacyNote text={t('home.privacy')} />
            </ScrollContent>
        </TabScreen>
    );
};

export default HomeScreen;
