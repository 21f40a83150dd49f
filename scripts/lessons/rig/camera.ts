import { PerspectiveCamera, type Vector3 } from 'three';

/** Wide enough for outstretched arms (1.67 m) in a 9:16 frame, with a margin. */
const VERTICAL_FIELD_OF_VIEW_DEG = 31;
const PORTRAIT_ASPECT_RATIO = 9 / 16;
const CAMERA_HEIGHT_M = 1.3;
const CAMERA_DISTANCE_M = 6.1;
const TARGET_HEIGHT_M = 1.05;
const NEAR_PLANE_DISTANCE_M = 0.3;
const FAR_PLANE_DISTANCE_M = 12;

/** Fractions of the frame, origin top left. */
interface FramePoint {
    x: number;
    y: number;
}

export function createCamera(aspectRatio = PORTRAIT_ASPECT_RATIO): PerspectiveCamera {
    const camera = new PerspectiveCamera(
        VERTICAL_FIELD_OF_VIEW_DEG,
        aspectRatio,
        NEAR_PLANE_DISTANCE_M,
        FAR_PLANE_DISTANCE_M,
    );

    camera.position.set(0, CAMERA_HEIGHT_M, CAMERA_DISTANCE_M);
    camera.lookAt(0, TARGET_HEIGHT_M, 0);
    camera.updateMatrixWorld();

    return camera;
}

export function projectToFrame(position: Vector3, camera: PerspectiveCamera): FramePoint {
    const { x, y } = position.clone().project(camera);

    return { x: (1 + x) / 2, y: (1 - y) / 2 };
}
