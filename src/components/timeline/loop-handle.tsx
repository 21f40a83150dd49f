import { selectionAsync } from 'expo-haptics';
import type { FC } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale';
import { formatTimecode } from '@/locale/format';
import { roundToSample } from '@/playback/playback-controller';
import { MIN_TOUCH_SIZE } from '@/theme';

import { createAdjustableProps } from '../controls/adjustable-props';
import { Text } from '../text';
import { getMsPerPoint, getTimeX, TIMELINE_HEIGHT, type TimeScale, TRACK_INSET } from './scale';

export const LOOP_HEIGHT = 44;

const HANDLE_WIDTH = 18;
/** How far the touch target reaches into the loop. The rest lies outside, so A and B never overlap. */
const INNER_TOUCH_WIDTH = MIN_TOUCH_SIZE - TRACK_INSET;
const ADJUSTMENT_STEP_MS = 500;

interface LoopHandleProps {
    name: 'A' | 'B';
    timeMs: number;
    scale: TimeScale;
    isEnabled: boolean;
    onMove: (timeMs: number) => void;
    onDragChange: (isDragging: boolean) => void;
}

const styles = StyleSheet.create((theme) => ({
    target: (name: 'A' | 'B') => ({
        position: 'absolute',
        width: MIN_TOUCH_SIZE,
        height: TIMELINE_HEIGHT,
        alignItems: name === 'A' ? 'flex-end' : 'flex-start',
        justifyContent: 'center',
        paddingHorizontal: INNER_TOUCH_WIDTH,
    }),
    handle: (name: 'A' | 'B', isEnabled: boolean) => ({
        width: HANDLE_WIDTH,
        height: LOOP_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        borderTopLeftRadius: name === 'A' ? 8 : 0,
        borderBottomLeftRadius: name === 'A' ? 8 : 0,
        borderTopRightRadius: name === 'B' ? 8 : 0,
        borderBottomRightRadius: name === 'B' ? 8 : 0,
        backgroundColor: isEnabled ? theme.colors.accent : theme.colors.raised,
    }),
}));

export const LoopHandle: FC<LoopHandleProps> = ({
    name,
    timeMs,
    scale,
    isEnabled,
    onMove,
    onDragChange,
}) => {
    const dragStartMs = useSharedValue(timeMs);
    const left = getTimeX(scale, timeMs) - (name === 'A' ? TRACK_INSET : INNER_TOUCH_WIDTH);

    const gesture = Gesture.Pan()
        .withTestId(`loop-handle-${name}`)
        .runOnJS(true)
        .minDistance(1)
        // A shared value is written asynchronously, so this happens before the drag activates.
        .onBegin(() => dragStartMs.set(timeMs))
        .onStart(() => {
            selectionAsync();
            onDragChange(true);
        })
        .onUpdate(({ translationX }) =>
            onMove(roundToSample(dragStartMs.get() + translationX * getMsPerPoint(scale))),
        )
        .onEnd(() => onDragChange(false));

    return (
        <GestureDetector gesture={gesture}>
            <View
                style={[styles.target(name), { left }]}
                {...createAdjustableProps({
                    label: t(`playback.handle.${name}`),
                    value: timeMs,
                    valueText: formatTimecode(timeMs),
                    min: scale.startMs,
                    max: scale.endMs,
                    onAdjust: (direction) => onMove(timeMs + direction * ADJUSTMENT_STEP_MS),
                })}
            >
                <View style={styles.handle(name, isEnabled)}>
                    <Text
                        variant="captionLabel"
                        color={isEnabled ? 'onAccent' : 'secondaryText'}
                        allowFontScaling={false}
                    >
                        {name}
                    </Text>
                </View>
            </View>
        </GestureDetector>
    );
};
