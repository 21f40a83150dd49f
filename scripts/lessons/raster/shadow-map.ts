import { OrthographicCamera, Vector3 } from 'three';

import {
    createVisibilityBuffer,
    getViewProjection,
    projectToSamples,
    rasteriseMeshes,
} from './rasteriser';
import type { Mesh } from '../mesh/mesh';

const MAP_SIZE_TEXELS = 320;
/** Half the side, in metres, of the cube around the figure that the map covers. */
const HALF_EXTENT_M = 1.5;
/** A surface is tested this far above itself, in metres, so that it does not shadow itself. */
const NORMAL_OFFSET_M = 0.012;
/** 0.02 m in clip-space depth. */
const DEPTH_BIAS = 0.02 / HALF_EXTENT_M;
/** Radius, in texels, of the tent filter that softens shadow edges. */
const FILTER_RADIUS = 2;
const FILTER_WEIGHT_SUM = FILTER_RADIUS ** 4;

export interface ShadowMap {
    render: (meshes: Mesh[], center: Vector3) => void;
    /** Returns the fraction of the light that reaches a surface point. */
    getVisibility: (position: Vector3, normal: Vector3) => number;
}

/** Filtered fraction of the texels around a projected point that are nearer to the light than it. */
function computeOcclusion(depths: Float32Array, { x, y, z: depth }: Vector3): number {
    let occlusion = 0;

    for (let row = Math.ceil(y - FILTER_RADIUS); row < y + FILTER_RADIUS; row++) {
        for (let column = Math.ceil(x - FILTER_RADIUS); column < x + FILTER_RADIUS; column++) {
            if (depths[row * MAP_SIZE_TEXELS + column] < depth - DEPTH_BIAS) {
                occlusion +=
                    (FILTER_RADIUS - Math.abs(column - x)) * (FILTER_RADIUS - Math.abs(row - y));
            }
        }
    }

    return occlusion / FILTER_WEIGHT_SUM;
}

/** `lightDirection` is a unit vector towards the light. */
export function createShadowMap(lightDirection: Vector3): ShadowMap {
    const buffer = createVisibilityBuffer(MAP_SIZE_TEXELS, MAP_SIZE_TEXELS);
    const camera = new OrthographicCamera(
        -HALF_EXTENT_M,
        HALF_EXTENT_M,
        HALF_EXTENT_M,
        -HALF_EXTENT_M,
        0,
        2 * HALF_EXTENT_M,
    );
    const viewProjection = getViewProjection(camera);
    const point = new Vector3();

    return {
        render(meshes, center) {
            camera.position.copy(center).addScaledVector(lightDirection, HALF_EXTENT_M);
            camera.lookAt(center);
            camera.updateMatrixWorld();
            rasteriseMeshes(buffer, meshes, viewProjection.copy(getViewProjection(camera)));
        },

        getVisibility(position, normal) {
            point.copy(position).addScaledVector(normal, NORMAL_OFFSET_M);

            return (
                1 - computeOcclusion(buffer.depths, projectToSamples(point, viewProjection, buffer))
            );
        },
    };
}
