import type { FC } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { Column, Row } from '@/components/layout/stacks';
import { useIsShortWindow } from '@/components/use-is-short-window';
import { useOpenRecording } from '@/hooks/use-open-recording';
import { t } from '@/locale';
import { getLoopSection } from '@/playback/loop-range';
import type { PlaybackController } from '@/playback/playback-controller';
import type { ActiveComparison } from '@/stores/comparison';
import { getSectionScore } from '@/videos/section-score';

interface CompareActionsProps {
    active: ActiveComparison;
    controller: PlaybackController;
}

export const CompareActions: FC<CompareActionsProps> = ({ active, controller }) => {
    const { reference, comparison } = active;
    const openRecording = useOpenRecording(reference.id);
    const section = getLoopSection(useStore(controller.store, (state) => state.loop));
    const worstTMs = comparison?.worstTMs ?? null;
    const isShortWindow = useIsShortWindow();
    const { fontScale } = useWindowDimensions();
    // With enlarged text, only the small buttons fit side by side.
    const isSmall = isShortWindow || fontScale > 1;

    return (
        <Row gap={2}>
            <Column isFlexible>
                <Button
                    label={t('compare.jumpToGap')}
                    icon={section ? undefined : 'target'}
                    isSmall={isSmall}
                    isDisabled={worstTMs === null}
                    onPress={() => worstTMs !== null && controller.playLoopAround(worstTMs)}
                />
            </Column>
            {section && (
                <Button
                    label={t('recording.recordPartShort')}
                    aria-label={t('recording.recordPart')}
                    icon="record"
                    variant="secondary"
                    isSmall={isSmall}
                    onPress={() =>
                        openRecording({
                            section,
                            previousSectionScore: getSectionScore(comparison, section),
                        })
                    }
                />
            )}
        </Row>
    );
};
