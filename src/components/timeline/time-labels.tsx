import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { t } from '@/locale';
import { formatTimecode } from '@/locale/format';
import type { PlaybackController } from '@/playback/playback-controller';
import type { TimeRange } from '@/scoring';

import { Row, Spacer } from '../layout/stacks';
import { Text } from '../text';

interface TimeLabelsProps {
    controller: PlaybackController;
    durationMs: number;
    loopSection: TimeRange | null;
    scoredRange: TimeRange | null;
}

const styles = StyleSheet.create((theme) => ({
    labels: { paddingHorizontal: theme.spacing(6.5) },
}));

function formatRange({ startMs, endMs }: TimeRange): { start: string; end: string } {
    return { start: formatTimecode(startMs), end: formatTimecode(endMs) };
}

const CurrentTimeLabel: FC<{ controller: PlaybackController }> = ({ controller }) => {
    const sampleTimeMs = useStore(controller.store, (state) => state.sampleTimeMs);

    return (
        <Text variant="captionLabel" isNumeric isCompact testID="current-time">
            {formatTimecode(sampleTimeMs)}
        </Text>
    );
};

export const TimeLabels: FC<TimeLabelsProps> = ({
    controller,
    durationMs,
    loopSection,
    scoredRange,
}) => (
    <Row gap={1} style={styles.labels}>
        <CurrentTimeLabel controller={controller} />
        <Text variant="caption" color="secondaryText" isNumeric isCompact>
            {`/ ${formatTimecode(durationMs)}`}
        </Text>
        <Spacer />
        {loopSection ? (
            <Text variant="captionLabel" color="accentText" isNumeric isCompact>
                {t('playback.loopRange', formatRange(loopSection))}
            </Text>
        ) : (
            <Text variant="caption" color="secondaryText" isNumeric isCompact>
                {scoredRange
                    ? t('playback.scoredRange', formatRange(scoredRange))
                    : t('playback.dragHint')}
            </Text>
        )}
    </Row>
);
