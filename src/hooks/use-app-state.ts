import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function useAppStateListener(listener: (status: AppStateStatus) => void): void {
    const handleChange = useEffectEvent(listener);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (status) => handleChange(status));

        return () => subscription.remove();
    }, []);
}

export function useForegroundListener(listener: () => void): void {
    useAppStateListener((status) => status === 'active' && listener());
}

/** Calls `listener` when the app stops being active, as for a call or on going to the background. */
export function useInterruptionListener(listener: () => void): void {
    useAppStateListener((status) => status !== 'active' && listener());
}

/** Calls `listener` at each last chance to save: on unmount, and before the app may be killed. */
export function useLeaveListener(listener: () => void): void {
    const handleUnmount = useEffectEvent(listener);

    useEffect(() => () => handleUnmount(), []);
    useInterruptionListener(listener);
}
