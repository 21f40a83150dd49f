import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

/** Returns a view's size, `initialSize` until it is laid out, and the `onLayout` that measures it. */
export function useLayoutSize(
    initialSize: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState(initialSize);

    return [size, (event) => setSize(event.nativeEvent.layout)];
}
