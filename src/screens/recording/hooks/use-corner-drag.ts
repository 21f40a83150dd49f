import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
    type DerivedValue,
    useDerivedValue,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

import { clamp } from '@/scoring';
import { TRANSITION_DURATION_MS } from '@/theme';

import type { DragBounds } from '../inset-layout';

/** A released view snaps to the corner nearest to where it would be this much later. */
const FLING_DURATION_S = 0.2;

interface CornerDrag {
    position: DerivedValue<{ x: number; y: number }>;
    panGesture: PanGesture;
}

function snapToEnd(ratio: number, ratioPerSecond: number): number {
    'worklet';

    const end = ratio + ratioPerSecond * FLING_DURATION_S > 0.5 ? 1 : 0;

    return withTiming(end, { duration: TRANSITION_DURATION_MS });
}

/** A position that follows a drag within `bounds` and snaps to a corner; it starts top right. */
export function useCornerDrag({ minX, maxX, minY, maxY }: DragBounds): CornerDrag {
    const travelX = maxX - minX;
    const travelY = maxY - minY;
    // Ratios of the travel rather than points, so that the view keeps its corner when resized.
    const xRatio = useSharedValue(1);
    const yRatio = useSharedValue(0);

    const position = useDerivedValue(() => ({
        x: minX + xRatio.get() * travelX,
        y: minY + yRatio.get() * travelY,
    }));

    const panGesture = Gesture.Pan()
        .onChange(({ changeX, changeY }) => {
            xRatio.set(clamp(xRatio.get() + changeX / travelX, 0, 1));
            yRatio.set(clamp(yRatio.get() + changeY / travelY, 0, 1));
        })
        .onEnd(({ velocityX, velocityY }) => {
            xRatio.set(snapToEnd(xRatio.get(), velocityX / travelX));
            yRatio.set(snapToEnd(yRatio.get(), velocityY / travelY));
        });

    return { position, panGesture };
}
