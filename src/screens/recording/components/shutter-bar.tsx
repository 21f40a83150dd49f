import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/pressable';
import { Text } from '@/components/text';
import { t } from '@/locale';
import { formatTimecode } from '@/locale/format';
import type { TimeRange } from '@/scoring';

import { SHUTTER_BAR_HEIGHT } from '../inset-layout';
import type { RecordingPhase } from '../record-video';

const SHUTTER_SIZE = 80;

const SHUTTER_LABELS = {
    idle: 'recording.start',
    countdown: 'recording.cancelCountdown',
    recording: 'recording.stop',
    saving: 'recording.stop',
} as const;

interface ShutterBarProps {
    phase: RecordingPhase;
    section: TimeRange | null;
    /** Whether the camera and the reference have loaded. */
    isReady: boolean;
    onPress: () => void;
}

const styles = StyleSheet.create((theme, runtime) => ({
    hint: {
        position: 'absolute',
        bottom: runtime.insets.bottom + SHUTTER_BAR_HEIGHT,
        alignSelf: 'center',
        maxWidth: 270,
        paddingVertical: theme.spacing(2),
        paddingHorizontal: theme.spacing(4),
        pointerEvents: 'none',
        borderRadius: theme.radius.large,
        backgroundColor: theme.colors.videoScrim,
    },
    shutter: {
        position: 'absolute',
        bottom: runtime.insets.bottom + (SHUTTER_BAR_HEIGHT - SHUTTER_SIZE) / 2,
        alignSelf: 'center',
        width: SHUTTER_SIZE,
        height: SHUTTER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 4,
        borderRadius: theme.radius.pill,
        borderColor: theme.colors.onVideo,
        backgroundColor: theme.colors.videoDim,
    },
    symbol: (isIdle: boolean, isDisabled: boolean) => ({
        width: isIdle ? 62 : 30,
        height: isIdle ? 62 : 30,
        borderRadius: isIdle ? theme.radius.pill : 8,
        backgroundColor: isDisabled ? theme.colors.grey : theme.colors.record,
    }),
}));

function getHint({ phase, section, isReady }: ShutterBarProps): string | null {
    if (phase.name !== 'idle') {
        return phase.name === 'saving' ? t('recording.saving') : null;
    }
    if (!isReady) {
        return t('recording.startingCamera');
    }
    if (section) {
        return t('recording.sectionHint', {
            start: formatTimecode(section.startMs),
            end: formatTimecode(section.endMs),
        });
    }

    return t('recording.framingHint');
}

export const ShutterBar: FC<ShutterBarProps> = (props) => {
    const { phase, isReady, onPress } = props;
    const hint = getHint(props);
    const isIdle = phase.name === 'idle';
    const isDisabled = isIdle ? !isReady : phase.name === 'saving';

    return (
        <>
            {hint !== null && (
                <View style={styles.hint} role="status">
                    <Text variant="smallLabel" color="onVideo" isCentered isNarrow>
                        {hint}
                    </Text>
                </View>
            )}
            <Pressable
                style={styles.shutter}
                aria-label={t(SHUTTER_LABELS[phase.name])}
                disabled={isDisabled}
                onPress={onPress}
            >
                <View style={styles.symbol(isIdle, isDisabled)} />
            </Pressable>
        </>
    );
};
