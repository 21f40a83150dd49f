export interface PickedVideo {
    /** A temporary copy, which the caller moves or deletes. */
    uri: string;
    fileName: string | null;
    /** Identifies the original in the photo library. Android's photo picker gives none. */
    assetId: string | null;
}

export type VideoPickResult =
    { status: 'picked'; video: PickedVideo } | { status: 'cancelled' } | { status: 'denied' };

/** The device's photo library. */
export interface VideoLibrary {
    /** Rejects when the video cannot be copied, as with a cloud-only video or a full disk. */
    pickVideo(): Promise<VideoPickResult>;
    /** Rejects when the copy fails. */
    saveVideo(videoUri: string): Promise<'saved' | 'denied'>;
    /** True only when the app has full library access and the asset is gone. */
    isAssetDeleted(assetId: string): Promise<boolean>;
}
