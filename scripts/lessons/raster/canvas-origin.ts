import type { SKRSContext2D } from '@napi-rs/canvas';
import type { PerspectiveCamera, Vector3 } from 'three';

import { projectToFrame } from '../rig/camera';

const METRES_PER_CM = 0.01;

/** Sets the canvas transform so that drawing is in centimetres from the world position `origin`. */
export function setCanvasOrigin(
    context: SKRSContext2D,
    camera: PerspectiveCamera,
    origin: Vector3,
): void {
    const { width, height } = context.canvas;
    const { x, y } = projectToFrame(origin, camera);
    const unitPoint = projectToFrame(origin.clone().setX(origin.x + METRES_PER_CM), camera);
    const pixelsPerCm = (unitPoint.x - x) * width;

    context.setTransform(pixelsPerCm, 0, 0, pixelsPerCm, x * width, y * height);
}
