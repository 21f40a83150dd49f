import { AppState, type AppStateStatus } from 'react-native';

/** Replaces AppState, starting as active, and returns a function that changes the state. */
export function installFakeAppState(): (state: AppStateStatus) => void {
    const listeners = new Set<(state: AppStateStatus) => void>();

    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
        listeners.add(listener);

        return { remove: () => listeners.delete(listener) };
    });

    return (state) => {
        AppState.currentState = state;
        listeners.forEach((listener) => listener(state));
    };
}
