import type { FC } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { getTimeX, TIMELINE_HEIGHT, type TimeScale } from './scale';

const PLAYHEAD_WIDTH = 3;

interface PlayheadProps {
    scale: TimeScale;
    timeMs: SharedValue<number>;
}

const styles = StyleSheet.create((theme) => ({
    line: {
        width: PLAYHEAD_WIDTH,
        height: TIMELINE_HEIGHT,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.text,
    },
}));

export const Playhead: FC<PlayheadProps> = ({ scale, timeMs }) => {
    const positionStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: getTimeX(scale, timeMs.get()) - PLAYHEAD_WIDTH / 2 }],
    }));

    return (
        <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, positionStyle]}>
            <View style={styles.line} />
        </Animated.View>
    );
};
