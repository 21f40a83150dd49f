import { OrthographicCamera, Vector3 } from 'three';

import {
    createVisibilityBuffer,
    getViewProjection,
    projectToSamples,
    rasteriseMeshes,
} from './rasteriser';
import type { Mesh } from '../mesh/surface-nets';

const MAP_SIZE = 320;
/** Half the side, in metres, of the cube around the figure that the map covers. */
const HALF_EXTENT = 1.5;
/** A surface is tested this far above itself, in metres, so that it does not shadow itself. */
const NORMAL_OFFSET = 0.012;
const DEPTH_BIAS = 0.02 / HALF_EXTENT;
/** Radius, in texels, of the tent filter that softens shadow edges. */
const FILTER_RADIUS = 2;

export interface ShadowMap {
    render: (meshes: Mesh[], centre: Vector3) => void;
    /** Returns the fraction of the light that reaches a surface point. */
    getVisibility: (position: Vector3, normal: Vector3) => number;
}

/** `lightDirection` is a unit vector towards the light. */
export function createShadowMap(lightDirection: Vector3): ShadowMap {
    const buffer = createVisibilityBuffer(MAP_SIZE, MAP_SIZE);
    const camera = new OrthographicCamera(
        -HALF_EXTENT,
        HALF_EXTENT,
        HALF_EXTENT,
        -HALF_EXTENT,
        0,
        2 * HALF_EXTENT,
    );
    const viewProjection = getViewProjection(camera);
    const point = new Vector3();

    return {
        render(meshes, centre) {
            camera.position.copy(centre).addScaledVector(lightDirection, HALF_EXTENT);
            camera.lookAt(centre);
            camera.updateMatrixWorld();
            rasteriseMeshes(buffer, meshes, viewProjection.copy(getViewProjection(camera)));
        },

        getVisibility(position, normal) {
            point.copy(position).addScaledVector(normal, NORMAL_OFFSET);

            const { x, y, z: depth } = projectToSamples(point, viewProjection, buffer);
            let occlusion = 0;

            for (let row = Math.ceil(y - FILTER_RADIUS); row < y + FILTER_RADIUS; row++) {
                for (
                    let column = Math.ceil(x - FILTER_RADIUS);
                    column < x + FILTER_RADIUS;
                    column++
                ) {
                    if (buffer.depths[row * MAP_SIZE + column] < depth - DEPTH_BIAS) {
                        occlusion +=
                            (FILTER_RADIUS - Math.abs(column - x)) *
                            (FILTER_RADIUS - Math.abs(row - y));
                    }
                }
            }

            return 1 - occlusion / FILTER_RADIUS ** 4;
        },
    };
}
