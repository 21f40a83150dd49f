// Enables Fast Refresh, and must be the first import.
import '@expo/metro-runtime';

import { AppRoot } from '@/app-root';
import { registerRootComponent } from 'expo';

import { PromptHost } from './prompt';
import { createPreviewServices } from './services';

// A browser rejects a video's play() when pause() follows at once, and expo-video does not catch it.
window.addEventListener(
    'unhandledrejection',
    (event) => {
        if (event.reason instanceof DOMException && event.reason.name === 'AbortError') {
            event.preventDefault();
            event.stopImmediatePropagation();
        }
    },
    { capture: true },
);

createPreviewServices().then((services) => {
    registerRootComponent(() => (
        <>
            <AppRoot services={services} />
            <PromptHost />
        </>
    ));
});
