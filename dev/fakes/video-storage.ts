import type { VideoFileInfo, VideoStorage } from '@/services/video-storage';
import { createMMKV } from 'react-native-mmkv';

import { getAssetUrl, parseClipUri } from '../clips';
import { hasScenario } from '../scenarios';
import { drawFrame, loadVideoElement } from '../video-element';

const PATH_MARKER = '#path=';
const FRAME_LONG_SIDE = 640;

async function inspectVideo(videoUri: string): Promise<VideoFileInfo> {
    const { url, sample, startMs, durationMs } = parseClipUri(videoUri);
    const video = await loadVideoElement(url);
    const file = await (await fetch(url)).blob();
    const hashedBytes = await new Blob([file, `${startMs} ${durationMs}`]).arrayBuffer();
    const digest = new DataView(await crypto.subtle.digest('SHA-256', hashedBytes));

    return {
        width: video.videoWidth,
        height: video.videoHeight,
        durationMs: durationMs ?? Math.round(video.duration * 1000),
        // A browser does not report a file's frame rate.
        fps: sample?.fps ?? 30,
        sizeBytes: file.size,
        contentHash: digest.getBigUint64(0).toString(16),
        ...(hasScenario('tooLong') && { durationMs: 720_000 }),
    };
}

/** Keeps a URL for each relative path. The URL of a file from disk ends with the page. */
export function createFakeVideoStorage(): VideoStorage {
    const files = createMMKV({ id: 'files' });

    files
        .getAllKeys()
        .filter((path) => files.getString(path)?.startsWith('blob:'))
        .forEach((path) => files.remove(path));

    return {
        inspectVideo,
        getFileUri: (path) => `${files.getString(path) ?? 'data:,'}${PATH_MARKER}${path}`,
        getAssetUri: async (assetModule) => getAssetUrl(assetModule),
        hasFile: (path) => files.contains(path) && !hasScenario('videosDeleted'),
        listFiles: (directory) => files.getAllKeys().filter((path) => path.startsWith(directory)),
        listTemporaryFiles: () => [],
        deleteFile: (uri) => files.remove(uri.split(PATH_MARKER)[1] ?? uri),
        getFreeBytes: () => (hasScenario('noSpace') ? 0 : Infinity),

        async moveFile(sourceUri, path) {
            if (hasScenario('noSpace')) {
                throw new Error('scenario noSpace');
            }
            files.set(path, sourceUri);
        },

        async extractFrame(videoUri, tMs) {
            const { url, startMs } = parseClipUri(videoUri);
            const canvas = await drawFrame(
                await loadVideoElement(url),
                startMs + tMs,
                FRAME_LONG_SIDE,
            );

            return canvas.toDataURL('image/jpeg', 0.8);
        },
    };
}
