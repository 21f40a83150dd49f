import { MathUtils, Vector3, type Vector3Tuple } from 'three';

import type { DistanceField } from './distance-fields';
import type { Mesh } from './mesh';

const PROJECTION_STEP_COUNT = 4;
/** Half the interval of the central differences, in cells. */
const GRADIENT_STEP_CELLS = 0.35;

/** A box that contains the whole surface, divided into cubic cells. */
export interface Grid {
    min: Vector3Tuple;
    max: Vector3Tuple;
    cellSize: number;
}

/** Moves `point` onto the zero level of `field` and returns the normal there. */
function projectOntoSurface(point: Vector3, field: DistanceField, cellSize: number): Vector3 {
    const step = cellSize * GRADIENT_STEP_CELLS;
    const gradient = new Vector3();

    for (let stepIndex = 0; stepIndex < PROJECTION_STEP_COUNT; stepIndex++) {
        const { x, y, z } = point;

        gradient.set(
            field(x + step, y, z) - field(x - step, y, z),
            field(x, y + step, z) - field(x, y - step, z),
            field(x, y, z + step) - field(x, y, z - step),
        );

        const distance = (field(x, y, z) * 2 * step) / (gradient.length() || 1);

        point.addScaledVector(
            gradient.normalize(),
            -MathUtils.clamp(distance, -cellSize / 2, cellSize / 2),
        );
    }

    return gradient;
}

/** Surface nets: a vertex in each cell that the surface crosses, and a quad around each such edge. */
export function extractSurface(field: DistanceField, { min, max, cellSize }: Grid): Mesh {
    const [countX, countY, countZ] = min.map(
        (start, axis) => Math.ceil((max[axis] - start) / cellSize) + 1,
    );
    // Difference in cell index between neighbours along x, y and z.
    const strides = [1, countX, countX * countY];
    const positions: number[] = [];
    const normals: number[] = [];
    const indices: number[] = [];
    const vertexIndicesByCell = new Map<number, number>();

    const getCorner = (cellIndex: number): Vector3Tuple => [
        min[0] + cellSize * (cellIndex % countX),
        min[1] + cellSize * (Math.floor(cellIndex / countX) % countY),
        min[2] + cellSize * Math.floor(cellIndex / strides[2]),
    ];

    const getOrAddVertex = (cellIndex: number): number => {
        let vertexIndex = vertexIndicesByCell.get(cellIndex);

        if (vertexIndex === undefined) {
            const point = new Vector3(...getCorner(cellIndex)).addScalar(cellSize / 2);

            normals.push(...projectOntoSurface(point, field, cellSize));
            positions.push(...point);
            vertexIndex = vertexIndicesByCell.size;
            vertexIndicesByCell.set(cellIndex, vertexIndex);
        }

        return vertexIndex;
    };

    const insideFlags = Array.from(
        { length: countX * countY * countZ },
        (_, cellIndex) => field(...getCorner(cellIndex)) < 0,
    );

    strides.forEach((stride, axis) => {
        const firstStride = strides[(axis + 1) % 3];
        const secondStride = strides[(axis + 2) % 3];
        // The four cells that share a cell's edge along this axis, in winding order.
        const quadOffsets = [0, firstStride, firstStride + secondStride, secondStride];

        for (let cellIndex = 0; cellIndex + stride < insideFlags.length; cellIndex++) {
            if (insideFlags[cellIndex] !== insideFlags[cellIndex + stride]) {
                const quad = quadOffsets.map((offset) => getOrAddVertex(cellIndex - offset));
                const [first, second, third, fourth] = insideFlags[cellIndex]
                    ? quad
                    : quad.reverse();

                indices.push(first, second, third, first, third, fourth);
            }
        }
    });

    return {
        positions: Float32Array.from(positions),
        normals: Float32Array.from(normals),
        indices: Int32Array.from(indices),
    };
}
