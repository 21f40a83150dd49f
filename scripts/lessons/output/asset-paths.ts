import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

export interface AssetPaths {
    directory: string;
    video: string;
    /** Lessons only. */
    poster: string;
    track: string;
    /** Written last, so that its presence marks a complete render. */
    metadata: string;
}

function getAssetPaths(parentDirectory: string, id: string): AssetPaths {
    const directory = path.join(PROJECT_DIRECTORY, parentDirectory, id);

    return {
        directory,
        video: path.join(directory, 'video.mp4'),
        poster: path.join(directory, 'poster.jpg'),
        track: path.join(directory, 'track.json'),
        metadata: path.join(directory, 'metadata.json'),
    };
}

export function getLessonPaths(id: string): AssetPaths {
    return getAssetPaths('assets/lessons', id);
}

export function getSamplePaths(id: string): AssetPaths {
    return getAssetPaths('dev/samples', id);
}
