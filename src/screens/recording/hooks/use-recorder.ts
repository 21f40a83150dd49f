import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import type { Video } from '@/db/schema';
import { getAnalysisHref } from '@/hooks/route-params';
import { useLeaveListener } from '@/hooks/use-app-state';
import { getMessage } from '@/locale';
import { useServices } from '@/services/context';
import { useSettings, useSlots } from '@/stores';
import { getVideoUri } from '@/videos/files';

import { type RecordingPhase, type RecordingSetup, recordVideo } from '../record-video';

/** A press this soon after the previous one is the second half of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

interface Recorder {
    phase: RecordingPhase;
    /** Starts the countdown, cancels it or stops recording, depending on `phase`. */
    pressShutter: () => void;
}

export function useRecorder(setup: RecordingSetup): Recorder {
    const services = useServices();
    const { timerSeconds, libraryNoteSeen, updateSettings } = useSettings();
    const { fillSlot } = useSlots();
    const [phase, setPhase] = useState<RecordingPhase>({ name: 'idle' });
    const [mineId, setMineId] = useState<string | null>(null);
    const abortControllerRef = useRef<AbortController>(null);
    const pressedAtMsRef = useRef(0);
    const { referenceId } = setup.target;

    async function copyToLibrary(video: Video): Promise<void> {
        const videoUri = await getVideoUri(services.videoStorage, video);
        const status = await services.videoLibrary.saveVideo(videoUri).catch(() => 'failed');

        if (status === 'failed') {
            services.dialogs.showAlert(getMessage('recording.libraryCopyFailed'));
        } else if (status === 'denied' && !libraryNoteSeen) {
            // Shown once, so that a user who refused access is not alerted after every recording.
            updateSettings({ libraryNoteSeen: true });
            services.dialogs.showAlert(getMessage('recording.libraryDenied'));
        }
    }

    const { mutate: startRecording } = useMutation({
        mutationFn: (signal: AbortSignal) =>
            recordVideo(services, { ...setup, timerSeconds, signal, onPhaseChange: setPhase }),
        onSuccess: (result) => {
            if (result.status === 'stored') {
                fillSlot('mine', result.video.id);
                copyToLibrary(result.video);
                setMineId(result.video.id);
            } else {
                setPhase({ name: 'idle' });
            }
            if (result.status === 'failed') {
                services.dialogs.showAlert(getMessage(result.reason));
            }
        },
        onError: () => setPhase({ name: 'idle' }),
    });

    function stopRecording(): void {
        abortControllerRef.current?.abort();
    }

    function pressShutter(): void {
        if (Date.now() - pressedAtMsRef.current < DOUBLE_TAP_INTERVAL_MS) {
            return;
        }
        pressedAtMsRef.current = Date.now();

        if (phase.name === 'idle') {
            abortControllerRef.current = new AbortController();
            startRecording(abortControllerRef.current.signal);
        } else {
            stopRecording();
        }
    }

    useLeaveListener(stopRecording);

    // Unmounting the camera can lose its file, so going back acts as Stop.
    usePreventRemove(phase.name !== 'idle' && mineId === null, stopRecording);

    useEffect(() => {
        if (mineId !== null) {
            router.dismissTo('/');
            router.navigate(getAnalysisHref({ referenceId, mineId }));
        }
    }, [referenceId, mineId]);

    return { phase, pressShutter };
}
