import { selectionAsync } from 'expo-haptics';
import type { FC } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE, TRANSITION_DURATION_MS } from '@/theme';

import { Pressable } from '../pressable';
import { Text } from '../text';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface SwitchRowProps {
    label: string;
    /** For a row of fixed size: a smaller label on one line. */
    isCompact?: boolean;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

const styles = StyleSheet.create((theme) => ({
    row: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.spacing(2),
    },
    track: (isOn: boolean) => ({
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
        alignItems: 'flex-start',
        padding: TRACK_PADDING,
        borderRadius: theme.radius.pill,
        backgroundColor: isOn ? theme.colors.accent : theme.colors.track,
    }),
    thumb: (isOn: boolean) => ({
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: theme.radius.pill,
        backgroundColor: isOn ? theme.colors.onAccent : theme.colors.onVideo,
    }),
}));

/** A label and a switch that form one touch target. */
export const SwitchRow: FC<SwitchRowProps> = ({ label, isCompact, isOn, onChange }) => {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
                    duration: TRANSITION_DURATION_MS,
                }),
            },
        ],
    }));

    return (
        <Pressable
            role="switch"
            aria-checked={isOn}
            style={styles.row}
            onPress={() => {
                selectionAsync();
                onChange(!isOn);
            }}
        >
            <Text variant={isCompact ? 'smallLabel' : 'rowLabel'} isCompact={isCompact}>
                {label}
            </Text>
            <View style={styles.track(isOn)}>
                <Animated.View style={thumbStyle}>
                    <View style={styles.thumb(isOn)} />
                </Animated.View>
            </View>
        </Pressable>
    );
};
