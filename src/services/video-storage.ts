import type { VideoDimensions } from '@/scoring';

/** Subdirectories of the app's document directory. None is included in backups. */
export const STORAGE_DIRECTORIES = ['imports', 'recordings', 'thumbnails'] as const;

export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

export interface VideoFileInfo extends VideoDimensions {
    fps: number;
    sizeBytes: number;
    /** Hexadecimal hash of the file's size and sampled byte ranges; equal for equal content. */
    contentHash: string;
}

/**
 * The app's files. A `relativePath`, such as `imports/3f2a.mov`, is relative to the document
 * directory, whose absolute path changes when iOS updates the app.
 */
export interface VideoStorage {
    getFileUri(relativePath: string): string;
    /** Resolves to a local URI of a bundled asset, valid until the app restarts. */
    getAssetUri(assetModule: number): Promise<string>;
    hasFile(relativePath: string): boolean;
    /** Returns relative paths. */
    listFiles(directory: StorageDirectory): string[];
    /** Returns the URIs of files that the picker or camera wrote and the app has not moved. */
    listTemporaryFiles(origin: 'picker' | 'camera'): string[];
    /** Replaces any file at `relativePath`. */
    moveFile(sourceUri: string, relativePath: string): Promise<void>;
    /** Does nothing when the file is missing. */
    deleteFile(uri: string): void;
    getFreeBytes(): number;
    /** Rejects when the file has no decodable video track. */
    inspectVideo(videoUri: string): Promise<VideoFileInfo>;
    /** Writes the upright frame at `tMs` to a temporary JPEG file and resolves to its URI. */
    extractFrame(videoUri: string, tMs: number): Promise<string>;
}
