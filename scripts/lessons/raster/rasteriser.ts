import { type Camera, type Matrix4, Vector3 } from 'three';

import { type Mesh, writeVector } from '../mesh/mesh';

/** Keeps a sample that lies on the edge between two triangles from missing both. */
const EDGE_TOLERANCE = 1e-7;

/** For each sample, in row order, the nearest triangle and the position within it. */
export interface VisibilityBuffer {
    width: number;
    height: number;
    /** The first `coveredSampleCount` entries list the samples that a triangle covers. */
    coveredSampleIndices: Int32Array;
    coveredSampleCount: number;
    /** Infinity where no triangle covers the sample; the arrays below are then stale. */
    depths: Float32Array;
    meshIndices: Uint8Array;
    /** Offset of the triangle in its mesh's `indices`. */
    triangleOffsets: Int32Array;
    /** Barycentric weights of the triangle's second and third vertex. */
    weightsB: Float32Array;
    weightsC: Float32Array;
}

export function createVisibilityBuffer(width: number, height: number): VisibilityBuffer {
    const sampleCount = width * height;

    return {
        width,
        height,
        coveredSampleIndices: new Int32Array(sampleCount),
        coveredSampleCount: 0,
        depths: new Float32Array(sampleCount),
        meshIndices: new Uint8Array(sampleCount),
        triangleOffsets: new Int32Array(sampleCount),
        weightsB: new Float32Array(sampleCount),
        weightsC: new Float32Array(sampleCount),
    };
}

export function getViewProjection(camera: Camera): Matrix4 {
    return camera.projectionMatrix.clone().multiply(camera.matrixWorldInverse);
}

/** Transforms a world `point`, in place, to column, row and depth. Sample centres are integers. */
export function projectToSamples(
    point: Vector3,
    viewProjection: Matrix4,
    { width, height }: VisibilityBuffer,
): Vector3 {
    const { x, y, z } = point.applyMatrix4(viewProjection);

    return point.set(((1 + x) * width - 1) / 2, ((1 - y) * height - 1) / 2, z);
}

function rasteriseTriangles(
    buffer: VisibilityBuffer,
    points: Float32Array,
    indices: Int32Array,
    meshIndex: number,
): void {
    const { width, height, meshIndices, depths, triangleOffsets, weightsB, weightsC } = buffer;

    for (let triangleOffset = 0; triangleOffset < indices.length; triangleOffset += 3) {
        const offsetA = indices[triangleOffset] * 3;
        const offsetB = indices[triangleOffset + 1] * 3;
        const offsetC = indices[triangleOffset + 2] * 3;
        const originX = points[offsetA];
        const originY = points[offsetA + 1];
        const edgeBX = points[offsetB] - originX;
        const edgeBY = points[offsetB + 1] - originY;
        const edgeCX = points[offsetC] - originX;
        const edgeCY = points[offsetC + 1] - originY;
        const signedArea = edgeBX * edgeCY - edgeBY * edgeCX;
        const isBackFacing = signedArea >= 0;

        if (isBackFacing) {
            continue;
        }

        // The triangle's bounding box within the buffer. `| 0` truncates to a 32-bit integer.
        const firstColumn = Math.ceil(Math.max(0, originX + Math.min(0, edgeBX, edgeCX))) | 0;
        const lastColumn = Math.min(width - 1, originX + Math.max(0, edgeBX, edgeCX)) | 0;
        const firstRow = Math.ceil(Math.max(0, originY + Math.min(0, edgeBY, edgeCY))) | 0;
        const lastRow = Math.min(height - 1, originY + Math.max(0, edgeBY, edgeCY)) | 0;
        const inverseArea = 1 / signedArea;

        for (let row = firstRow; row <= lastRow; row++) {
            for (let column = firstColumn; column <= lastColumn; column++) {
                const x = column - originX;
                const y = row - originY;
                const weightB = (x * edgeCY - y * edgeCX) * inverseArea;
                const weightC = (y * edgeBX - x * edgeBY) * inverseArea;
                const weightA = 1 - weightB - weightC;

                if (weightA < -EDGE_TOLERANCE || weightB < 0 || weightC < 0) {
                    continue;
                }

                const sampleIndex = row * width + column;
                const depth =
                    weightA * points[offsetA + 2] +
                    weightB * points[offsetB + 2] +
                    weightC * points[offsetC + 2];

                if (depths[sampleIndex] === Infinity) {
                    buffer.coveredSampleIndices[buffer.coveredSampleCount++] = sampleIndex;
                }

                if (depth < depths[sampleIndex]) {
                    meshIndices[sampleIndex] = meshIndex;
                    depths[sampleIndex] = depth;
                    triangleOffsets[sampleIndex] = triangleOffset;
                    weightsB[sampleIndex] = weightB;
                    weightsC[sampleIndex] = weightC;
                }
            }
        }
    }
}

/** Replaces the contents of `buffer`. Every vertex must be in front of the camera. */
export function rasteriseMeshes(
    buffer: VisibilityBuffer,
    meshes: Mesh[],
    viewProjection: Matrix4,
): void {
    const point = new Vector3();

    buffer.depths.fill(Infinity);
    buffer.coveredSampleCount = 0;

    meshes.forEach(({ positions, indices }, meshIndex) => {
        const points = new Float32Array(positions.length);

        for (let offset = 0; offset < positions.length; offset += 3) {
            point.fromArray(positions, offset);
            writeVector(points, offset, projectToSamples(point, viewProjection, buffer));
        }

        rasteriseTriangles(buffer, points, indices, meshIndex);
    });
}
