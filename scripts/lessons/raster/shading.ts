import { Vector3 } from 'three';

import { getColorChannel } from './color';
import type { Material } from './lighting';
import type { VisibilityBuffer } from './rasteriser';

/** Samples along each side of a pixel. */
export const SUPERSAMPLING_FACTOR = 2;

const BYTES_PER_PIXEL = 4;
const SAMPLE_WEIGHT = 1 / SUPERSAMPLING_FACTOR ** 2;
/** Fraction of red, green and blue reflected without the key light. Less green makes shade violet. */
const AMBIENT_LIGHT = [0.68, 0.58, 0.72];
const KEY_LIGHT = [0.35, 0.43, 0.28];
const RIM_LIGHT = [0.25, 0.18, 0.25];

interface Surface {
    indices: Int32Array;
    material: Material;
    materialPositions: Float32Array;
    /** From `computeVertexLighting`. */
    lightIntensities: Float32Array;
}

/** Sets `target` to the value of a three-component vertex attribute at a sample. */
function interpolateAttribute(
    values: Float32Array,
    indices: Int32Array,
    buffer: VisibilityBuffer,
    sampleIndex: number,
    target: Vector3,
): void {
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
}

/** Lights each covered sample, which then replaces its share of the background in `pixels`. */
export function shadeSamples(
    pixels: Uint8ClampedArray,
    buffer: VisibilityBuffer,
    surfaces: Surface[],
    isBlinking: boolean,
): void {
    const { width, coveredSampleIndices, coveredSampleCount, meshIndices } = buffer;
    const pixelsPerRow = width / SUPERSAMPLING_FACTOR;
    const background = pixels.slice();
    const position = new Vector3();
    const intensities = new Vector3();

    for (let index = 0; index < coveredSampleCount; index++) {
        const sampleIndex = coveredSampleIndices[index];
        const { indices, material, materialPositions, lightIntensities } =
            surfaces[meshIndices[sampleIndex]];

        interpolateAttribute(materialPositions, indices, buffer, sampleIndex, position);
        interpolateAttribute(lightIntensities, indices, buffer, sampleIndex, intensities);

        const color = material.getColor(position, isBlinking);
        const { x: key, y: highlight, z: rim } = intensities;
        const row = Math.floor(sampleIndex / (width * SUPERSAMPLING_FACTOR));
        const column = Math.floor((sampleIndex % width) / SUPERSAMPLING_FACTOR);
        const pixelOffset = BYTES_PER_PIXEL * (row * pixelsPerRow + column);

        for (let channel = 0; channel < 3; channel++) {
            const albedo = getColorChannel(color, channel);
            const diffuse = albedo * (AMBIENT_LIGHT[channel] + KEY_LIGHT[channel] * key);
            const value = Math.min(255, diffuse + 255 * (highlight + RIM_LIGHT[channel] * rim));

            pixels[pixelOffset + channel] +=
                (value - background[pixelOffset + channel]) * SAMPLE_WEIGHT;
        }
    }
}
