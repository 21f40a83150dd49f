import type { VideoLibrary, VideoPickResult } from '@/services/video-library';

import type { FakeFile, FakeVideoStorage } from './video-storage';

export interface LibraryVideo extends FakeFile {
    fileName?: string;
    assetId?: string;
}

export class FakeVideoLibrary implements VideoLibrary {
    /** What the next `pickVideo` does. */
    nextPick: LibraryVideo | 'cancelled' | 'denied' | 'failed' = 'cancelled';
    isSaveAllowed = true;
    pickCount = 0;
    readonly savedUris: string[] = [];
    readonly deletedAssetIds = new Set<string>();

    constructor(private readonly videoStorage: FakeVideoStorage) {}

    async pickVideo(): Promise<VideoPickResult> {
        this.pickCount += 1;

        if (this.nextPick === 'failed') {
            throw new Error('nextPick is failed');
        }
        if (typeof this.nextPick === 'string') {
            return { status: this.nextPick };
        }

        const { fileName = null, assetId = null } = this.nextPick;
        // Like the real picker, every pick makes a new copy.
        const uri = this.videoStorage.writeTemporaryFile('picker', this.nextPick);

        return { status: 'picked', video: { uri, fileName, assetId } };
    }

    async saveVideo(videoUri: string) {
        if (!this.isSaveAllowed) {
            return 'denied';
        }
        this.savedUris.push(videoUri);

        return 'saved';
    }

    async isAssetDeleted(assetId: string) {
        return this.deletedAssetIds.has(assetId);
    }
}
