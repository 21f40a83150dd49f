import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { t } from '@/locale';
import { formatTimecode } from '@/locale/format';
import type { PlaybackController } from '@/playback/playback-controller';

import { getMsPerPoint, type TimeScale, TRACK_INSET } from './scale';
import { createAdjustableProps } from '../controls/adjustable-props';

const ADJUSTMENT_STEP_MS = 1000;

interface ScrubberProps extends PropsWithChildren {
    controller: PlaybackController;
    scale: TimeScale;
}

/** Seeks to where `children` are tapped or dragged. */
export const Scrubber: FC<ScrubberProps> = ({ controller, scale, children }) => {
    // A screen reader is given no time during playback, because it would talk over the music.
    const pausedTimeMs = useStore(controller.store, (state) =>
        state.isPlaying ? null : state.sampleTimeMs,
    );

    function seekByStep(direction: 1 | -1): void {
        controller.seekTo(
            controller.store.getState().sampleTimeMs + direction * ADJUSTMENT_STEP_MS,
        );
    }

    function seekToX(x: number): void {
        controller.seekTo(scale.startMs + (x - TRACK_INSET) * getMsPerPoint(scale));
    }

    const gesture = Gesture.Race(
        Gesture.Pan()
            .withTestId('scrubber')
            .runOnJS(true)
            .minDistance(2)
            .onStart(() => controller.setScrubbing(true))
            .onUpdate(({ x }) => seekToX(x))
            .onEnd(() => controller.setScrubbing(false)),
        Gesture.Tap()
            .runOnJS(true)
            .onStart(({ x }) => seekToX(x)),
    );

    return (
        <GestureDetector gesture={gesture}>
            <View
                {...createAdjustableProps({
                    label: t('playback.timeline'),
                    value: pausedTimeMs ?? scale.startMs,
                    valueText:
                        pausedTimeMs === null
                            ? t('playback.playing')
                            : formatTimecode(pausedTimeMs),
                    min: scale.startMs,
                    max: scale.endMs,
                    onAdjust: seekByStep,
                })}
            >
                {children}
            </View>
        </GestureDetector>
    );
};
