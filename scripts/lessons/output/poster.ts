import { createCanvas, ImageData } from '@napi-rs/canvas';

import type { FrameSize } from '../raster/character-renderer';
import { createFrameRenderer, type Scene } from '../raster/frame-renderer';
import { createFittedCamera } from '../raster/framing';
import { BONE_NAMES, type SkeletonPose } from '../rig/skeleton';

/** The lesson list crops a poster to a near square, which must still show the whole figure. */
const FIGURE_HEIGHT_FRACTION = 0.58;
const JPEG_QUALITY = 86;

/** Moves the figure to the centre of the backdrop and opens its eyes. */
function createPosterPose(pose: SkeletonPose): SkeletonPose {
    const bones = { ...pose.bones };
    const centerX = bones.chest.position.x;

    for (const boneName of BONE_NAMES) {
        const { position, rotation } = bones[boneName];

        bones[boneName] = { position: position.clone().setX(position.x - centerX), rotation };
    }

    return { bones, isBlinking: false };
}

/** Returns a JPEG file's contents. */
export function renderPoster(
    scene: Scene,
    pose: SkeletonPose,
    { width, height }: FrameSize,
): Buffer {
    const posterPose = createPosterPose(pose);
    const camera = createFittedCamera([posterPose], FIGURE_HEIGHT_FRACTION);
    const renderPose = createFrameRenderer(scene, camera, { width, height });
    const canvas = createCanvas(width, height);

    canvas
        .getContext('2d')
        .putImageData(new ImageData(renderPose(posterPose), width, height), 0, 0);

    return canvas.toBuffer('image/jpeg', JPEG_QUALITY);
}
