import { act, renderHook } from '@testing-library/react-native';

import { useCornerDrag } from './use-corner-drag';

/** Drags a view that starts at the top right, 200 × 100. */
function renderDrag(changeX: number, changeY: number) {
    const { result } = renderHook(() =>
        useCornerDrag({ minX: 10, maxX: 200, minY: 100, maxY: 500 }),
    );
    const { position, panGesture } = result.current;

    function dispatchEvent(handlerName: 'onChange' | 'onEnd', event: object) {
        panGesture.handlers[handlerName]?.(event as never, true);
        act(() => jest.advanceTimersByTime(500));

        return position.get();
    }

    return {
        draggedPosition: dispatchEvent('onChange', { changeX, changeY }),
        releaseDrag: (velocityY: number) => dispatchEvent('onEnd', { velocityX: 0, velocityY }),
    };
}

beforeEach(() => jest.useFakeTimers());

test('follows a drag but stays inside the bounds', () => {
    expect(renderDrag(-999, 100).draggedPosition).toEqual({ x: 10, y: 200 });
});

test('snaps to the nearest corner', () => {
    expect(renderDrag(-120, 100).releaseDrag(0)).toEqual({ x: 10, y: 100 });
});

test('snaps to the corner towards which it is flung', () => {
    expect(renderDrag(0, 100).releaseDrag(2000)).toEqual({ x: 200, y: 500 });
});
