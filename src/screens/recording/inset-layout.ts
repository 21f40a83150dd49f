import type { Size } from '@/components/use-layout-size';

/** Space that the top and bottom controls need inside the safe area. */
export const TOP_BAR_HEIGHT = 72;
export const SHUTTER_BAR_HEIGHT = 104;

const INSET_MARGIN = 16;
const INSET_LONG_SIDE = 200;

/** The limits of the inset view's top left corner. */
export interface DragBounds {
    minX: number;
    maxX: number;
    minY: number;
    maxY: number;
}

export function getInsetSize({ width, height }: Size): Size {
    const scale = INSET_LONG_SIDE / Math.max(width, height);

    return { width: width * scale, height: height * scale };
}

export function getDragBounds(
    screen: Size,
    safeArea: { top: number; bottom: number },
    inset: Size,
): DragBounds {
    return {
        minX: INSET_MARGIN,
        maxX: screen.width - INSET_MARGIN - inset.width,
        minY: safeArea.top + TOP_BAR_HEIGHT,
        maxY: screen.height - safeArea.bottom - SHUTTER_BAR_HEIGHT - inset.height,
    };
}
