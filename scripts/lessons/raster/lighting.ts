import { MathUtils, Vector3 } from 'three';

import type { Color } from './color';
import type { ShadowMap } from './shadow-map';
import type { Mesh } from '../mesh/mesh';

const { lerp, smoothstep } = MathUtils;

export const KEY_LIGHT_DIRECTION = new Vector3(-0.546, 0.496, 0.675);

const RIM_LIGHT_DIRECTION = new Vector3(0.8, 0.25, -0.54);
/** The camera cannot see a vertex with a lower normal z, so its shadow test is skipped. */
const MIN_VISIBLE_NORMAL_Z = -0.35;
const DEFAULT_GLOSS = 0.04;
const DEFAULT_SHADOW_OPACITY = 0.75;

export interface Material {
    /** Returns the unlit colour at a bind-pose position. */
    getColor: (position: Vector3, isBlinking: boolean) => Color;
    /** Brightness of the highlight, from 0 to 1. */
    gloss?: number;
    /** Fraction of the key light that a cast shadow removes. */
    shadowOpacity?: number;
    /** Added to every normal, which flattens the shading. */
    normalBias?: Vector3;
}

/** Returns the key, highlight and rim intensity of each vertex. */
export function computeVertexLighting(
    { positions, normals }: Mesh,
    {
        gloss = DEFAULT_GLOSS,
        shadowOpacity = DEFAULT_SHADOW_OPACITY,
        normalBias = new Vector3(),
    }: Material,
    shadowMap: ShadowMap,
): Float32Array {
    const intensities = new Float32Array(positions.length);
    const position = new Vector3();
    const normal = new Vector3();

    for (let offset = 0; offset < positions.length; offset += 3) {
        position.fromArray(positions, offset);
        normal.fromArray(normals, offset).add(normalBias).normalize();

        const incidence = normal.dot(KEY_LIGHT_DIRECTION);
        const isFacingAway = normal.z < MIN_VISIBLE_NORMAL_Z;
        const visibility = isFacingAway
            ? 1
            : lerp(1, shadowMap.getVisibility(position, normal), shadowOpacity);
        // A narrow ramp gives the cel-shaded edge, and a wide one the rounding.
        const diffuse =
            0.55 * smoothstep(incidence, 0.08, 0.46) + 0.45 * smoothstep(incidence, -0.4, 1);

        intensities[offset] = diffuse * visibility;
        intensities[offset + 1] = gloss * smoothstep(incidence, 0.75, 1) * visibility;
        intensities[offset + 2] = smoothstep(normal.dot(RIM_LIGHT_DIRECTION), 0.3, 0.8);
    }

    return intensities;
}
