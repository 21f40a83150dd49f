import { Matrix4 } from 'three';

import { createVisibilityBuffer, rasteriseMeshes, type VisibilityBuffer } from './rasteriser';
import type { Mesh } from '../mesh/mesh';

/** Covers the top left quarter of clip space. */
function createSquare(depth: number, indices = [0, 1, 2, 0, 2, 3]): Mesh {
    return {
        positions: Float32Array.of(-1, 0, depth, 0, 0, depth, 0, 1, depth, -1, 1, depth),
        normals: new Float32Array(12),
        indices: Int32Array.from(indices),
    };
}

function renderMeshes(meshes: Mesh[], buffer = createVisibilityBuffer(4, 4)): VisibilityBuffer {
    rasteriseMeshes(buffer, meshes, new Matrix4());

    return buffer;
}

test('lists each covered sample once, including those on a shared edge', () => {
    const { coveredSampleIndices, coveredSampleCount } = renderMeshes([createSquare(0)]);

    expect([...coveredSampleIndices.slice(0, coveredSampleCount).sort()]).toEqual([0, 1, 4, 5]);
});

test('keeps the nearest mesh', () => {
    expect(
        renderMeshes([createSquare(0.5), createSquare(-0.5), createSquare(0)]).meshIndices[0],
    ).toBe(1);
});

test('culls back faces', () => {
    expect(renderMeshes([createSquare(0, [2, 1, 0])]).coveredSampleCount).toBe(0);
});

test('discards the previous frame', () => {
    const buffer = renderMeshes([createSquare(-0.5)]);

    expect(renderMeshes([createSquare(0.5)], buffer).depths[0]).toBe(0.5);
});
