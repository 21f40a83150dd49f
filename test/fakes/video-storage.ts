import type { PoseTrack } from '@/scoring';
import type { StorageDirectory, VideoStorage } from '@/services/video-storage';

export interface FakeFile {
    /** Stands for the file's bytes: equal values give equal content hashes. */
    content: string;
    /** What the video shows. A file without a track is not a readable video. */
    track?: PoseTrack;
}

const BYTES_PER_VIDEO_MS = 1000;

/** An in-memory file system. */
export class FakeVideoStorage implements VideoStorage {
    readonly files = new Map<string, FakeFile>();
    freeBytes = 10e9;
    private documentUri = 'file:///container-1/documents/';
    private temporaryFileCount = 0;

    getFileUri(relativePath: string) {
        return this.documentUri + relativePath;
    }

    async getAssetUri() {
        return 'file:///bundle/lesson.mp4';
    }

    hasFile(relativePath: string) {
        return this.files.has(this.getFileUri(relativePath));
    }

    listFiles(directory: StorageDirectory) {
        return this.listUris(this.getFileUri(directory)).map((uri) =>
            uri.slice(this.documentUri.length),
        );
    }

    listTemporaryFiles(origin: string) {
        return this.listUris(`file:///cache/${origin}/`);
    }

    async moveFile(sourceUri: string, relativePath: string) {
        const file = this.files.get(sourceUri);

        if (!file || this.freeBytes === 0) {
            throw new Error(`cannot move sourceUri ${sourceUri}`);
        }
        this.files.delete(sourceUri);
        this.files.set(this.getFileUri(relativePath), file);
    }

    deleteFile(uri: string) {
        this.files.delete(uri);
    }

    getFreeBytes() {
        return this.freeBytes;
    }

    async inspectVideo(videoUri: string) {
        const file = this.files.get(videoUri);

        if (!file?.track) {
            throw new Error(`videoUri ${videoUri} has no video track`);
        }

        const { width, height, durationMs } = file.track;
        const sizeBytes = durationMs * BYTES_PER_VIDEO_MS;

        return { width, height, durationMs, fps: 30, sizeBytes, contentHash: file.content };
    }

    async extractFrame(videoUri: string, tMs: number) {
        return this.writeTemporaryFile('frames', { content: `${videoUri} at ${tMs}` });
    }

    writeTemporaryFile(origin: string, file: FakeFile) {
        const uri = `file:///cache/${origin}/${++this.temporaryFileCount}.mov`;

        this.files.set(uri, file);

        return uri;
    }

    /** Moves the document directory, as an iOS app update does. */
    changeContainer() {
        const previousUri = this.documentUri;

        this.documentUri = 'file:///container-2/documents/';
        for (const uri of this.listUris(previousUri)) {
            this.moveFile(uri, uri.slice(previousUri.length));
        }
    }

    private listUris(prefix: string) {
        return [...this.files.keys()].filter((uri) => uri.startsWith(prefix));
    }
}
