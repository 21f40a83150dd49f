import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PLAYBACK_SPEEDS, type PlaybackSpeed } from '@/playback/options';
import { type ColorName, MIN_TOUCH_SIZE } from '@/theme';

import { Text } from '../text';
import { OptionButton } from './option-button';

interface SpeedControlProps {
    label: string;
    speed: PlaybackSpeed;
    onChange: (speed: PlaybackSpeed) => void;
    trackColor?: ColorName;
}

const styles = StyleSheet.create((theme) => ({
    track: (color: ColorName) => ({
        flexGrow: 1,
        flexDirection: 'row',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[color],
    }),
    segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
    thumb: (isSelected: boolean) => ({
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: isSelected ? theme.colors.primary : 'transparent',
    }),
}));

export const SpeedControl: FC<SpeedControlProps> = ({
    label,
    speed,
    onChange,
    trackColor = 'surface',
}) => (
    <View role="radiogroup" aria-label={label} style={styles.track(trackColor)}>
        {PLAYBACK_SPEEDS.map((option) => (
            <OptionButton
                key={option}
                style={styles.segment}
                isSelected={option === speed}
                onSelect={() => onChange(option)}
            >
                <View style={styles.thumb(option === speed)} collapsable={false}>
                    <Text
                        variant="smallLabel"
                        color={option === speed ? 'onPrimary' : 'text'}
                        isCompact
                        maxFontSizeMultiplier={1}
                    >
                        {`${option}×`}
                    </Text>
                </View>
            </OptionButton>
        ))}
    </View>
);
