import { clamp, type FrameRect } from '@/scoring';

import type { Size } from '../use-layout-size';

const WHOLE_FRAME: FrameRect = { x: 0, y: 0, width: 1, height: 1 };

/** Shares of the dancer's bounds, mostly margin, that may be cut off to avoid a letterbox. */
const MAX_WIDTH_CROP_RATIO = 0.12;
const MAX_HEIGHT_CROP_RATIO = 0.08;

/** Position and size of the whole video frame, relative to the pane that clips it. */
export interface VideoLayout extends Size {
    left: number;
    top: number;
}

/** Centres the pane on `focusRatio` of the video, without uncovering the pane's edge. */
function computeOffset(paneLength: number, videoLength: number, focusRatio: number): number {
    if (videoLength <= paneLength) {
        return (paneLength - videoLength) / 2;
    }

    return clamp(paneLength / 2 - focusRatio * videoLength, paneLength - videoLength, 0);
}

/** Scales and moves a video so that `dancerBounds`, or the whole frame, fits `pane`. */
export function computeVideoLayout(
    pane: Size,
    video: Size,
    dancerBounds: FrameRect | null,
): VideoLayout {
    const bounds = dancerBounds ?? WHOLE_FRAME;
    const widthScale = pane.width / (bounds.width * video.width);
    const heightScale = pane.height / (bounds.height * video.height);
    const fitScale = Math.min(widthScale, heightScale);
    const coverScale = Math.max(pane.width / video.width, pane.height / video.height);
    const maxCropRatio = widthScale < heightScale ? MAX_WIDTH_CROP_RATIO : MAX_HEIGHT_CROP_RATIO;
    const canCoverPane = fitScale >= coverScale * (1 - maxCropRatio);
    const scale = canCoverPane ? Math.max(coverScale, fitScale) : fitScale;
    const width = video.width * scale;
    const height = video.height * scale;

    return {
        width,
        height,
        left: computeOffset(pane.width, width, bounds.x + bounds.width / 2),
        top: computeOffset(pane.height, height, bounds.y + bounds.height / 2),
    };
}
