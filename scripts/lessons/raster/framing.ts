import { Box2, type PerspectiveCamera, Vector2, Vector3 } from 'three';

import { createCamera, projectToFrame } from '../rig/camera';
import { BONE_NAMES, type BoneName, HAND_LENGTH_M, type SkeletonPose } from '../rig/skeleton';

/** How far, in metres, the body and hair can extend from a joint. */
const DEFAULT_BONE_REACH_M = 0.07;
const BONE_REACHES_M: Partial<Record<BoneName, number>> = {
    head: 0.3,
    leftHand: HAND_LENGTH_M,
    rightHand: HAND_LENGTH_M,
};
const MAX_WIDTH_FRACTION = 0.94;

function computeFrameBounds(poses: SkeletonPose[], camera: PerspectiveCamera): Box2 {
    const bounds = new Box2();

    for (const { bones } of poses) {
        for (const boneName of BONE_NAMES) {
            const reach = BONE_REACHES_M[boneName] ?? DEFAULT_BONE_REACH_M;

            for (const offset of [-reach, reach]) {
                const corner = new Vector3(offset, offset, 0).add(bones[boneName].position);

                bounds.expandByPoint(new Vector2().copy(projectToFrame(corner, camera)));
            }
        }
    }

    return bounds;
}

/** Returns the portrait camera, zoomed until `poses` fill its width or `maxHeightFraction` of its height. */
export function createFittedCamera(
    poses: SkeletonPose[],
    maxHeightFraction: number,
): PerspectiveCamera {
    const camera = createCamera();
    const { aspect } = camera;
    const { min, max } = computeFrameBounds(poses, camera);
    // The backdrop stays centred, so the wider side decides.
    const width = 2 * Math.max(0.5 - min.x, max.x - 0.5);
    const size = Math.max(width / MAX_WIDTH_FRACTION, (max.y - min.y) / maxHeightFraction);

    camera.setViewOffset(
        aspect,
        1,
        (aspect * (1 - size)) / 2,
        (min.y + max.y - size) / 2,
        aspect * size,
        size,
    );

    return camera;
}
