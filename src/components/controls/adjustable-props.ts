import type { ViewProps } from 'react-native';

interface AdjustableOptions {
    label: string;
    value: number;
    min: number;
    max: number;
    valueText: string;
    onAdjust: (direction: 1 | -1) => void;
}

/** Props that let a screen reader announce a dragged control and change it in steps. */
export function createAdjustableProps({
    label,
    value,
    min,
    max,
    valueText,
    onAdjust,
}: AdjustableOptions): ViewProps {
    return {
        accessible: true,
        accessibilityRole: 'adjustable',
        'aria-label': label,
        // Native views accept only integers here.
        'aria-valuemin': Math.round(min),
        'aria-valuemax': Math.round(max),
        'aria-valuenow': Math.round(value),
        'aria-valuetext': valueText,
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction: ({ nativeEvent }) =>
            onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
    };
}
