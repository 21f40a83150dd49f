import { useEffect, useEffectEvent } from 'react';

import type { PoseTrack } from '@/scoring';
import type { Camera, CameraPermissionStatus, CameraPreviewProps } from '@/services/camera';

import { createDanceTrack } from '../tracks';
import type { FakeVideoStorage } from './video-storage';

function createPreview(camera: FakeCamera) {
    return function Preview({ onReady, onUnavailable }: CameraPreviewProps) {
        const reportStatus = useEffectEvent(() =>
            camera.isAvailable ? onReady() : onUnavailable(),
        );

        useEffect(() => {
            reportStatus();

            return () => camera.discardRecording();
        }, []);

        return null;
    };
}

/** Like the real camera, it starts late, resolves only at the end, and needs its preview mounted. */
export class FakeCamera implements Camera {
    permissionStatus: CameraPermissionStatus = 'granted';
    isAvailable = true;
    startLatencyMs = 0;
    recordCount = 0;
    /** What the user does in front of the camera. */
    createTrack = (durationMs: number): PoseTrack => createDanceTrack({ durationMs });
    Preview = createPreview(this);
    private settleRecording: ((outcome: 'stopped' | 'failed' | 'discarded') => void) | null = null;

    constructor(private readonly videoStorage: FakeVideoStorage) {}

    get isRecording() {
        return this.settleRecording !== null;
    }

    async requestPermissions() {
        return this.permissionStatus;
    }

    async record(maxDurationMs: number) {
        const capturedFromMs = Date.now() + this.startLatencyMs;
        const content = `capture-${++this.recordCount}`;
        const outcome = await new Promise((resolve) => {
            this.settleRecording = resolve;
            setTimeout(() => resolve('stopped'), this.startLatencyMs + maxDurationMs);
        });
        const durationMs = Date.now() - capturedFromMs;

        this.settleRecording = null;
        if (outcome === 'discarded' || durationMs <= 0) {
            throw new Error('no frame was captured');
        }

        const uri = this.videoStorage.writeTemporaryFile('camera', {
            content,
            track: this.createTrack(durationMs),
        });

        if (outcome === 'failed') {
            throw new Error('recording ended with an error');
        }

        return uri;
    }

    stopRecording() {
        this.settleRecording?.('stopped');
    }

    /** Rejects `record` but leaves a playable file, as Android does when the disk fills. */
    failRecording() {
        this.settleRecording?.('failed');
    }

    discardRecording() {
        this.settleRecording?.('discarded');
    }
}
