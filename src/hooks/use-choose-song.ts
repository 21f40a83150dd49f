import { router } from 'expo-router';

import { useMusic } from '@/stores';

import { useSingleFlight } from './use-single-flight';

/** Returns a function that lets the user pick a song, and calls `onFinished` whatever the result. */
export function useChooseSong(onFinished?: () => void): () => void {
    const { chooseSong } = useMusic();

    return useSingleFlight(async () => {
        // A sheet is replaced, because iOS would show a screen pushed over it as a second modal.
        const openRoute = router.canDismiss() ? router.replace : router.navigate;

        await chooseSong(() => openRoute('/songs'));
        onFinished?.();
    });
}
