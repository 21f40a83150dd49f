import { useRef } from 'react';

/** Wraps `action` so that a call is ignored while an earlier one is pending, as on a double tap. */
export function useSingleFlight<Args extends unknown[]>(
    action: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
    const isPendingRef = useRef(false);

    return async (...args) => {
        if (!isPendingRef.current) {
            isPendingRef.current = true;
            await action(...args).finally(() => {
                isPendingRef.current = false;
            });
        }
    };
}
