import { Vector3 } from 'three';

import type { Material } from './lighting';
import type { VisibilityBuffer } from './rasteriser';

/** Samples along each side of a pixel. */
export const SUPERSAMPLING = 2;

const SAMPLE_WEIGHT = 1 / SUPERSAMPLING ** 2;
/** Fraction of red, green and blue reflected without the key light. Less green makes shade violet. */
const AMBIENT_LIGHT = [0.68, 0.58, 0.72];
const KEY_LIGHT = [0.35, 0.43, 0.28];
const RIM_LIGHT = [0.25, 0.18, 0.25];

export interface Surface {
    indices: Int32Array;
    material: Material;
    materialPositions: Float32Array;
    /** From `computeVertexLighting`. */
    lightIntensities: Float32Array;
}

/** Returns, in `target`, the value of a three-component vertex attribute at a sample. */
function interpolateAttribute(
    values: Float32Array,
    indices: Int32Array,
    buffer: VisibilityBuffer,
    sampleIndex: number,
    target: Vector3,
): Vector3 {
    const triangleOffset = buffer.triangleOffsets[sampleIndex];
    const offsetA = indices[triangleOffset] * 3;
    const offsetB = indices[triangleOffset + 1] * 3;
    const offsetC = indices[triangleOffset + 2] * 3;
    const weightB = buffer.weightsB[sampleIndex];
    const weightC = buffer.weightsC[sampleIndex];
    const weightA = 1 - weightB - weightC;

    target.x = weightA * values[offsetA] + weightB * values[offsetB] + weightC * values[offsetC];
    target.y =
        weightA * values[offsetA + 1] +
        weightB * values[offsetB + 1] +
        weightC * values[offsetC + 1];
    target.z =
        weightA * values[offsetA + 2] +
        weightB * values[offsetB + 2] +
        weightC * values[offsetC + 2];

    return target;
}

/** Lights each covered sample, which then replaces its share of the background in `pixels`. */
export function shadeSamples(
    pixels: Uint8ClampedArray,
    buffer: VisibilityBuffer,
    surfaces: Surface[],
    isBlinking: boolean,
): void {
    const { width, coveredSampleIndices, coveredSampleCount, meshIndices } = buffer;
    const pixelsPerRow = width / SUPERSAMPLING;
    const background = pixels.slice();
    const vector = new Vector3();

    for (let index = 0; index < coveredSampleCount; index++) {
        const sampleIndex = coveredSampleIndices[index];
        const { indices, material, materialPositions, lightIntensities } =
            surfaces[meshIndices[sampleIndex]];
        const position = interpolateAttribute(
            materialPositions,
            indices,
            buffer,
            sampleIndex,
            vector,
        );
        const colour = material.getColour(position, isBlinking);
        const {
            x: key,
            y: highlight,
            z: rim,
        } = interpolateAttribute(lightIntensities, indices, buffer, sampleIndex, vector);
        const row = (sampleIndex / (width * SUPERSAMPLING)) | 0;
        const column = ((sampleIndex % width) / SUPERSAMPLING) | 0;
        const pixelOffset = 4 * (row * pixelsPerRow + column);

        for (let channel = 0; channel < 3; channel++) {
            const albedo = (colour >> (16 - 8 * channel)) & 255;
            const diffuse = albedo * (AMBIENT_LIGHT[channel] + KEY_LIGHT[channel] * key);
            const value = Math.min(255, diffuse + 255 * (highlight + RIM_LIGHT[channel] * rim));

            pixels[pixelOffset + channel] +=
                (value - background[pixelOffset + channel]) * SAMPLE_WEIGHT;
        }
    }
}
