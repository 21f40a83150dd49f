import { type FC, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Badge } from '@/components/feedback/badge';
import { Column, Row } from '@/components/layout/stacks';
import { useGoBack } from '@/components/use-go-back';
import { t } from '@/locale';
import { formatDuration } from '@/locale/format';
import { useMusic } from '@/stores';

import type { RecordingPhase } from '../record-video';
import { TimerButton } from './timer-button';

interface TopBarProps {
    phase: RecordingPhase;
    /** Planned length of the recording. */
    durationMs: number;
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        position: 'absolute',
        top: runtime.insets.top + theme.spacing(2),
        left: theme.gutter,
        right: theme.gutter,
    },
}));

/** Counts from the moment at which it mounts. */
const ElapsedTime: FC<{ durationMs: number }> = ({ durationMs }) => {
    const [elapsedMs, setElapsedMs] = useState(0);

    useEffect(() => {
        const startedAtMs = Date.now();
        const intervalId = setInterval(() => setElapsedMs(Date.now() - startedAtMs), 1000);

        return () => clearInterval(intervalId);
    }, []);

    const label = `${formatDuration(Math.min(elapsedMs, durationMs))} / ${formatDuration(durationMs)}`;

    return <Badge label={label} tone="recording" textVariant="heading" />;
};

export const TopBar: FC<TopBarProps> = ({ phase, durationMs }) => {
    const { song } = useMusic();
    const goBack = useGoBack();
    const isRecording = phase.name === 'recording';

    return (
        <Row gap={2} style={styles.bar}>
            <Column isFlexible>
                <IconButton
                    icon="close"
                    label={t('common.close')}
                    variant="overVideo"
                    isDisabled={phase.name === 'saving'}
                    onPress={goBack}
                />
            </Column>
            {isRecording && <ElapsedTime durationMs={durationMs} />}
            {!isRecording && song && (
                <Badge icon="music" label={t('recording.musicPaused')} tone="overVideo" />
            )}
            <Column align="flex-end" isFlexible>
                {phase.name === 'idle' && <TimerButton />}
            </Column>
        </Row>
    );
};
