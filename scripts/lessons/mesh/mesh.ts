import type { Vector3 } from 'three';

export interface Mesh {
    /** x, y and z of each vertex. */
    positions: Float32Array;
    normals: Float32Array;
    /** Three vertex indices per triangle, anticlockwise seen from outside. */
    indices: Int32Array;
}

/** `Vector3.toArray` takes a slow path on typed arrays once it has also filled plain ones. */
export function writeVector(values: Float32Array, offset: number, { x, y, z }: Vector3): void {
    values[offset] = x;
    values[offset + 1] = y;
    values[offset + 2] = z;
}
