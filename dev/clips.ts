import { createVideoPlayer } from '@/services/players/video-player';
import type { VideoPlayer } from '@/services/video-player';
import { Asset } from 'expo-asset';

import { SAMPLE_VIDEOS, type SampleVideo } from './samples';

/** The preview cuts no video. A fake file is a URL whose fragment selects a span of a sample. */
export interface Clip {
    url: string;
    /** Undefined for a lesson or a file from disk. */
    sample: SampleVideo | undefined;
    startMs: number;
    durationMs: number | null;
}

/** The latest seek of any player, from which the fake camera learns what the user follows. */
export const latestSeek = { url: '', timeMs: 0 };

export function getAssetUrl(assetModule: number): string {
    return Asset.fromModule(assetModule).uri;
}

export function createClipUri(
    sample: SampleVideo,
    startMs = 0,
    durationMs = sample.durationMs,
): string {
    return `${getAssetUrl(sample.videoAsset)}#sample=${sample.id}&start=${startMs}&duration=${durationMs}`;
}

export function parseClipUri(uri: string): Clip {
    const [url, fragment] = uri.split('#');
    const params = new URLSearchParams(fragment);

    return {
        url,
        sample: SAMPLE_VIDEOS.find(({ id }) => id === params.get('sample')),
        startMs: Number(params.get('start')),
        durationMs: params.has('duration') ? Number(params.get('duration')) : null,
    };
}

/** The app's own player, shifted to the start of a clip. */
export function createClipPlayer(videoUri: string): VideoPlayer {
    const { url, startMs } = parseClipUri(videoUri);
    const player = createVideoPlayer(url);

    Object.assign(latestSeek, { url, timeMs: 0 });

    return {
        ...player,
        addTimeListener: (listener) =>
            player.addTimeListener((timeMs) => listener(timeMs - startMs)),
        seekTo(timeMs) {
            Object.assign(latestSeek, { url, timeMs });
            player.seekTo(timeMs + startMs);
        },
    };
}
