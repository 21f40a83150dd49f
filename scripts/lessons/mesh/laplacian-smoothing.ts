import type { Mesh } from './mesh';

/** Vertices with a lower strength are left out of a smoothing region. */
const MIN_STRENGTH = 0.02;

/** How far a vertex moves towards the mean of its neighbours in one pass, from 0 to 1. */
export type SmoothingStrength = (x: number, y: number) => number;

interface SmoothedVertex {
    vertexIndex: number;
    strength: number;
    neighbourIndices: number[];
}

export type SmoothingRegion = SmoothedVertex[];

export function createSmoothingRegion(
    { positions, indices }: Mesh,
    getStrength: SmoothingStrength,
): SmoothingRegion {
    const vertices: SmoothingRegion = Array.from(
        { length: positions.length / 3 },
        (_, vertexIndex) => ({
            vertexIndex,
            strength: getStrength(positions[vertexIndex * 3], positions[vertexIndex * 3 + 1]),
            neighbourIndices: [],
        }),
    );

    indices.forEach((vertexIndex, cornerIndex) => {
        const nextCornerIndex = cornerIndex % 3 === 2 ? cornerIndex - 2 : cornerIndex + 1;

        vertices[vertexIndex].neighbourIndices.push(indices[nextCornerIndex]);
    });

    return vertices.filter(({ strength }) => strength > MIN_STRENGTH);
}

/** Smooths, in place, a vertex attribute with `componentCount` values per vertex. */
export function smoothAttribute(
    values: Float32Array,
    componentCount: number,
    region: SmoothingRegion,
    passCount: number,
): void {
    for (let passIndex = 0; passIndex < passCount; passIndex++) {
        for (const { vertexIndex, strength, neighbourIndices } of region) {
            for (let component = 0; component < componentCount; component++) {
                const valueIndex = vertexIndex * componentCount + component;
                let sum = 0;

                for (let index = 0; index < neighbourIndices.length; index++) {
                    sum += values[neighbourIndices[index] * componentCount + component];
                }

                values[valueIndex] +=
                    (sum / neighbourIndices.length - values[valueIndex]) * strength;
            }
        }
    }
}
