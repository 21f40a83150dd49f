import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';
import { useMusic } from '@/stores';

/**
 * Silences the song and enables the microphone for as long as the calling screen is mounted.
 * Returns whether the audio session is configured; the camera must not start before that.
 */
export function useRecordingAudio(): boolean {
    const [isConfigured, setIsConfigured] = useState(false);
    const { audio } = useServices();
    const { pauseForRecording } = useMusic();

    useEffect(() => {
        const restoreMusic = pauseForRecording();

        // The system can refuse either mode, as during a call. A silent recording is still useful.
        Promise.allSettled([audio.setRecordingMode(true)]).then(() => setIsConfigured(true));

        return () => {
            Promise.allSettled([audio.setRecordingMode(false)]);
            restoreMusic();
        };
    }, [audio, pauseForRecording]);

    return isConfigured;
}
