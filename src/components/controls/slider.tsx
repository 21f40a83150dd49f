import { selectionAsync } from 'expo-haptics';
import type { FC } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { clamp } from '@/scoring';
import { MIN_TOUCH_SIZE } from '@/theme';

import { useLayoutSize } from '../use-layout-size';
import { createAdjustableProps } from './adjustable-props';

const THUMB_SIZE = 22;
/** Horizontal movement after which a drag belongs to the slider rather than to a scroll view. */
const ACTIVATION_DISTANCE = 4;

interface SliderProps {
    label: string;
    value: number;
    valueText: string;
    min: number;
    max: number;
    step: number;
    onChange: (value: number) => void;
}

const styles = StyleSheet.create((theme) => ({
    slider: { flexGrow: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
    track: { height: 4, borderRadius: 2, backgroundColor: theme.colors.track },
    fill: { height: 4, borderRadius: 2, backgroundColor: theme.colors.accentText },
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.primary,
    },
}));

export const Slider: FC<SliderProps> = (props) => {
    const { value, min, max, step, onChange } = props;
    const [{ width }, onLayout] = useLayoutSize();
    const thumbTravel = Math.max(width - THUMB_SIZE, 1);
    const thumbX = clamp((value - min) / (max - min), 0, 1) * thumbTravel;

    function changeValue(requestedValue: number): void {
        const steppedValue = clamp(Math.round(requestedValue / step) * step, min, max);

        if (steppedValue !== value) {
            selectionAsync();
            onChange(steppedValue);
        }
    }

    function moveThumb({ x }: { x: number }): void {
        changeValue(min + ((x - THUMB_SIZE / 2) / thumbTravel) * (max - min));
    }

    const gesture = Gesture.Race(
        Gesture.Pan()
            .runOnJS(true)
            .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
            .onUpdate((event) => moveThumb(event)),
        Gesture.Tap()
            .runOnJS(true)
            .onStart((event) => moveThumb(event)),
    );

    return (
        <GestureDetector gesture={gesture}>
            <View
                style={styles.slider}
                onLayout={onLayout}
                {...createAdjustableProps({
                    ...props,
                    onAdjust: (direction) => changeValue(value + direction * step),
                })}
            >
                <View style={styles.track}>
                    <View style={[styles.fill, { width: thumbX + THUMB_SIZE / 2 }]} />
                </View>
                <View style={[styles.thumb, { left: thumbX }]} />
            </View>
        </GestureDetector>
    );
};
