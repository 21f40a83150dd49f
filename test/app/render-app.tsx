import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProvider } from '@/shell/app-provider';

import { createFakeServices, type FakeServices } from '../fakes';

/** Every measured view gets this size. The timeline's track is then 300 points wide. */
const VIEW_LAYOUT = { x: 0, y: 0, width: 372, height: 600 };
/** Enough rounds for a write, the refetch after it and a navigation. */
const SETTLE_ROUND_COUNT = 3;

// The router's testing library mocks Reanimated, but the overlays need its real derived values.
jest.dontMock('react-native-reanimated');

// React Query notifies through a timer, which would wait for the next advance of Jest's clock.
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const measuredViews = new WeakSet<object>();

beforeEach(() => {
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
        appStateListeners.add(listener);

        return { remove: () => appStateListeners.delete(listener) };
    });
});

function measureNewViews() {
    const views = screen.UNSAFE_root.findAll(
        (node) => typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node),
    );

    for (const view of views) {
        measuredViews.add(view);
        act(() => view.props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT } }));
    }
}

/** Advances Jest's clock, then lets promises, queries and layout settle without further time. */
export async function advanceTime(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));

    for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
        measureNewViews();
        await act(() => jest.advanceTimersByTimeAsync(0));
    }
}

/** Launches the app through the real router. */
export async function renderApp(existingServices?: FakeServices, initialUrl = '/') {
    const services = existingServices ?? (await createFakeServices());

    renderRouter('./src/routes', {
        initialUrl,
        wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
    });
    await advanceTime();

    return services;
}

/** Launches the app again with the same database, settings and files. */
export async function restartApp(services: FakeServices) {
    screen.unmount();
    services.audio.playingUris.clear();
    await renderApp(services);
}

export async function changeAppState(status: AppStateStatus) {
    AppState.currentState = status;
    act(() => appStateListeners.forEach((listener) => listener(status)));
    await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
}

/** Changes a slider or handle by one step, as a screen reader does. */
export async function adjustControl(label: string, actionName: 'increment' | 'decrement') {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();
}
