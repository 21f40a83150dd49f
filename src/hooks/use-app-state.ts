import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` when the app stops being active, as for a call or on going to the background. */
export function useInterruptionListener(listener: () => void): void {
    const handleInterruption = useEffectEvent(listener);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (status) => {
            if (status !== 'active') {
                handleInterruption();
            }
        });

        return () => subscription.remove();
    }, []);
}

/** Calls `listener` at each last chance to save: on unmount, and before the app may be killed. */
export function useLeaveListener(listener: () => void): void {
    const handleUnmount = useEffectEvent(listener);

    useEffect(() => () => handleUnmount(), []);
    useInterruptionListener(listener);
}
