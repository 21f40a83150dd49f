import { createCanvas } from '@napi-rs/canvas';
import { type PerspectiveCamera, Vector3 } from 'three';

import { setCanvasOrigin } from './canvas-origin';
import { createCharacterRenderer, type FrameSize } from './character-renderer';
import { drawCountIn } from './count-in';
import { drawFloorShadows } from './floor-shadows';
import { type Backdrop, WALL_Z } from '../backdrops/backdrop';
import type { Character } from '../character/character';
import type { SkeletonPose } from '../rig/skeleton';

export interface Scene {
    drawBackdrop: Backdrop;
    character: Character;
}

/** Returns RGBA pixels. A null `pose` leaves the scene empty. */
type FrameRenderer = (
    pose: SkeletonPose | null,
    remainingCountInBeats?: number,
) => Uint8ClampedArray;

export function createFrameRenderer(
    { drawBackdrop, character }: Scene,
    camera: PerspectiveCamera,
    { width, height }: FrameSize,
): FrameRenderer {
    const drawCharacter = createCharacterRenderer(character, camera, { width, height });
    const context = createCanvas(width, height).getContext('2d');

    setCanvasOrigin(context, camera, new Vector3(0, 0, WALL_Z));
    drawBackdrop(context);

    const backdropImage = context.getImageData(0, 0, width, height);

    return (pose, remainingCountInBeats = 0) => {
        if (!pose) {
            return backdropImage.data;
        }

        context.reset();
        context.putImageData(backdropImage, 0, 0);
        drawFloorShadows(context, camera, pose);

        if (remainingCountInBeats > 0) {
            drawCountIn(context, camera, remainingCountInBeats);
        }

        const { data: pixels } = context.getImageData(0, 0, width, height);

        drawCharacter(pixels, pose);

        return pixels;
    };
}
