import { LESSONS } from '@/lessons';
import type { Camera, CameraPreviewProps } from '@/services/camera';
import { createRef, type FC } from 'react';

import { createClipUri, getAssetUrl, latestSeek } from '../clips';
import { SAMPLE_VIDEOS, type SampleVideo } from '../samples';
import { hasScenario } from '../scenarios';

const START_LATENCY_MS = 500;
const PREVIEW_STYLE = { width: '100%', height: '100%', objectFit: 'cover', scale: '-1 1' } as const;
const DENIED_STATUSES = ['cameraDenied', 'microphoneDenied'] as const;

export function getSampleOfLesson(lessonId: string | undefined): SampleVideo {
    return SAMPLE_VIDEOS.find((sample) => sample.lessonId === lessonId) ?? SAMPLE_VIDEOS[0];
}

function getFilmedSample(): SampleVideo {
    return getSampleOfLesson(
        LESSONS.find((lesson) => getAssetUrl(lesson.videoAsset) === latestSeek.url)?.id,
    );
}

/** Films the sample of whichever lesson is the reference. Like a real camera, it starts late. */
export function createFakeCamera(): Camera {
    const videoRef = createRef<HTMLVideoElement>();
    let finishRecording: (() => void) | null = null;

    const Preview: FC<CameraPreviewProps> = ({ onReady, onUnavailable }) => (
        <video
            ref={videoRef}
            src={getAssetUrl(getFilmedSample().videoAsset)}
            style={PREVIEW_STYLE}
            muted
            aria-hidden
            onLoadedData={hasScenario('cameraUnavailable') ? onUnavailable : onReady}
        />
    );

    return {
        Preview,
        requestPermissions: async () => DENIED_STATUSES.find(hasScenario) ?? 'granted',
        stopRecording: () => finishRecording?.(),

        async record() {
            const sample = getFilmedSample();
            const startMs = latestSeek.timeMs + START_LATENCY_MS;
            const capturedFromMs = Date.now() + START_LATENCY_MS;
            const video = videoRef.current;

            if (video === null) {
                throw new Error('record was called while Preview is not mounted');
            }

            video.currentTime = latestSeek.timeMs / 1000;
            video.play();
            await new Promise<void>((resolve) => {
                finishRecording = resolve;
            });
            video.pause();

            return createClipUri(
                sample,
                startMs,
                Math.min(Date.now() - capturedFromMs, sample.durationMs - startMs),
            );
        },
    };
}
