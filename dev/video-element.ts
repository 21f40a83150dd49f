function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<void> {
    return new Promise((resolve, reject) => {
        video[`on${eventName}`] = () => resolve();
        video.onerror = () => reject(new Error(`video ${video.src} failed before ${eventName}`));
    });
}

export async function loadVideoElement(url: string): Promise<HTMLVideoElement> {
    const video = Object.assign(document.createElement('video'), { src: url, preload: 'auto' });

    await waitForEvent(video, 'loadeddata');

    return video;
}

/** Returns the frame at `tMs`, scaled so that its longer side is `longSide` pixels. */
export async function drawFrame(
    video: HTMLVideoElement,
    tMs: number,
    longSide: number,
): Promise<HTMLCanvasElement> {
    const scale = longSide / Math.max(video.videoWidth, video.videoHeight);
    const canvas = Object.assign(document.createElement('canvas'), {
        width: video.videoWidth * scale,
        height: video.videoHeight * scale,
    });

    video.currentTime = tMs / 1000;
    await waitForEvent(video, 'seeked');
    canvas
        .getContext('2d', { willReadFrequently: true })
        ?.drawImage(video, 0, 0, canvas.width, canvas.height);

    return canvas;
}
