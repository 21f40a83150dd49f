import { type FC, useState } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { getLoopSection, type LoopRange, moveLoopEnd, moveLoopStart } from '@/playback/loop-range';
import type { PlaybackController } from '@/playback/playback-controller';
import type { Comparison, TimeRange } from '@/scoring';

import { Column } from '../layout/stacks';
import { useLayoutSize } from '../use-layout-size';
import { HeatStrip } from './heat-strip';
import { LOOP_HEIGHT, LoopHandle } from './loop-handle';
import { Playhead } from './playhead';
import { getTimeX, TIMELINE_HEIGHT, TRACK_INSET, zoomToRange } from './scale';
import { Scrubber } from './scrubber';
import { TimeLabels } from './time-labels';

interface TimelineProps {
    controller: PlaybackController;
    timeMs: SharedValue<number>;
    /** Of the reference. */
    durationMs: number;
    comparison: Comparison | null;
}

const styles = StyleSheet.create((theme) => ({
    // Keeps the handles clear of Android's back gesture.
    track: { marginHorizontal: theme.spacing(2) },
    loopFrame: (isEnabled: boolean) => ({
        position: 'absolute',
        top: (TIMELINE_HEIGHT - LOOP_HEIGHT) / 2,
        height: LOOP_HEIGHT,
        borderTopWidth: 2,
        borderBottomWidth: 2,
        borderColor: isEnabled ? theme.colors.accent : theme.colors.raised,
    }),
}));

export const Timeline: FC<TimelineProps> = ({ controller, timeMs, durationMs, comparison }) => {
    const range = useStore(controller.store, (state) => state.range);
    const loop = useStore(controller.store, (state) => state.loop);
    const [{ width }, onLayout] = useLayoutSize();
    /** Holds the zoom while a handle is dragged, so that the handle stays under the finger. */
    const [heldRange, setHeldRange] = useState<TimeRange | null>(null);

    const loopSection = getLoopSection(loop);
    const activeRange = loopSection ?? range;
    const visibleRange = heldRange ?? zoomToRange({ startMs: 0, endMs: durationMs }, activeRange);
    const scale = { ...visibleRange, trackWidth: Math.max(width - 2 * TRACK_INSET, 1) };
    const loopLeft = getTimeX(scale, loop.aMs);
    const loopWidth = getTimeX(scale, loop.bMs) - loopLeft;
    const handleProps = {
        scale,
        isEnabled: loop.enabled,
        onDragChange: (isDragging: boolean) => {
            setHeldRange(isDragging ? visibleRange : null);
            controller.setScrubbing(isDragging);
        },
    };

    /** The videos follow the handle, so that the user sees where the loop is cut. */
    function moveHandle(movedLoop: LoopRange, handleKey: 'aMs' | 'bMs'): void {
        if (movedLoop[handleKey] !== loop[handleKey]) {
            controller.setLoop(movedLoop);
            controller.seekTo(movedLoop[handleKey]);
        }
    }

    return (
        <Column gap={0.5}>
            <TimeLabels
                controller={controller}
                durationMs={durationMs}
                loopSection={loopSection}
                scoredRange={comparison?.scoredRange ?? null}
            />
            <View style={styles.track} onLayout={onLayout}>
                <Scrubber controller={controller} scale={scale}>
                    <HeatStrip
                        scale={scale}
                        series={comparison?.series ?? null}
                        activeRange={activeRange}
                    />
                    <View
                        style={[
                            styles.loopFrame(loop.enabled),
                            { left: loopLeft, width: loopWidth },
                        ]}
                    />
                </Scrubber>
                <LoopHandle
                    {...handleProps}
                    name="A"
                    timeMs={loop.aMs}
                    onMove={(aMs) => moveHandle(moveLoopStart(loop, aMs, range), 'aMs')}
                />
                <LoopHandle
                    {...handleProps}
                    name="B"
                    timeMs={loop.bMs}
                    onMove={(bMs) => moveHandle(moveLoopEnd(loop, bMs, range), 'bMs')}
                />
                <Playhead scale={scale} timeMs={timeMs} />
            </View>
        </Column>
    );
};
