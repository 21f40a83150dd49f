import type { ComponentType } from 'react';

export type CameraPermissionStatus = 'granted' | 'cameraDenied' | 'microphoneDenied';

export interface CameraPreviewProps {
    /** Can be called more than once. */
    onReady: () => void;
    onUnavailable: () => void;
}

/** The front camera. */
export interface Camera {
    requestPermissions(): Promise<CameraPermissionStatus>;
    /** Fills its parent. It must stay mounted until `record` settles. */
    Preview: ComponentType<CameraPreviewProps>;
    /**
     * Resolves to the URI of a temporary file when recording ends: on `stopRecording`, at
     * `maxDurationMs` or on an interruption. Capture begins after a latency that is not reported.
     */
    record(maxDurationMs: number): Promise<string>;
    stopRecording(): void;
}
