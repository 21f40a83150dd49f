import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { createRef, type FC, type Ref } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { Camera, CameraPermissionStatus, CameraPreviewProps } from '../camera';

const STOP_RETRY_INTERVAL_MS = 250;

/** A count and not a duration, so that time spent suspended in the background is excluded. */
const MAX_STOP_RETRY_COUNT = 40;

interface FrontCameraViewProps extends CameraPreviewProps {
    ref: Ref<CameraView>;
}

/** The configuration is constant, because a changed prop rebinds the camera on Android. */
const FrontCameraView: FC<FrontCameraViewProps> = ({ ref, onReady, onUnavailable }) => (
    <CameraView
        ref={ref}
        style={StyleSheet.absoluteFill}
        facing="front"
        mode="video"
        videoQuality="720p"
        // Stabilisation crops the frame, and a propped-up phone does not need it.
        videoStabilizationMode="off"
        mirror={false}
        onCameraReady={onReady}
        onMountError={onUnavailable}
    />
);

async function requestPermissions(): Promise<CameraPermissionStatus> {
    const cameraPermission = await ExpoCamera.requestCameraPermissionsAsync();

    if (!cameraPermission.granted) {
        return 'cameraDenied';
    }

    const microphonePermission = await ExpoCamera.requestMicrophonePermissionsAsync();

    return microphonePermission.granted ? 'granted' : 'microphoneDenied';
}

interface Recording {
    fileUri: Promise<string>;
    stop(): void;
}

function startRecording(view: CameraView, maxDurationMs: number): Recording {
    let retryTimer: ReturnType<typeof setInterval> | undefined;
    let retryCount = 0;
    let rejectResult: (error: Error) => void;

    // iOS ignores a stop that arrives before capture has begun, so the stop is repeated.
    function retryStop(): void {
        retryCount += 1;

        if (retryCount > MAX_STOP_RETRY_COUNT) {
            rejectResult(new Error(`Stop exceeded MAX_STOP_RETRY_COUNT ${MAX_STOP_RETRY_COUNT}`));
        } else {
            view.stopRecording();
        }
    }

    function stop(): void {
        view.stopRecording();
        retryTimer ??= setInterval(retryStop, STOP_RETRY_INTERVAL_MS);
    }

    // iOS ends capture as soon as the app is inactive, as during a call.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') {
            stop();
        }
    });

    const fileUri = new Promise<string>((resolve, reject) => {
        rejectResult = reject;
        recordFile(view, maxDurationMs).then(resolve, reject);
    }).finally(() => {
        clearInterval(retryTimer);
        appStateSubscription.remove();
    });

    return { fileUri, stop };
}

async function recordFile(view: CameraView, maxDurationMs: number): Promise<string> {
    // Android accepts only whole seconds.
    const file = await view.recordAsync({ maxDuration: Math.floor(maxDurationMs / 1000) });

    if (!file) {
        throw new Error('recordAsync returned no file');
    }

    return file.uri;
}

export function createDeviceCamera(): Camera {
    const viewRef = createRef<CameraView>();
    let recording: Recording | null = null;

    return {
        requestPermissions,

        Preview: (props) => <FrontCameraView ref={viewRef} {...props} />,

        async record(maxDurationMs) {
            if (!viewRef.current) {
                throw new Error('record was called while Preview is not mounted');
            }

            // A second `recordAsync` never settles on iOS, so concurrent callers share the first.
            recording ??= startRecording(viewRef.current, maxDurationMs);

            try {
                return await recording.fileUri;
            } finally {
                recording = null;
            }
        },

        stopRecording() {
            recording?.stop();
        },
    };
}
