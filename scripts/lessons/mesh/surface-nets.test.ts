import { Triangle, Vector3 } from 'three';

import { createSphere } from './distance-fields';
import { extractSurface } from './surface-nets';

const { positions, indices } = extractSurface(createSphere([0, 0, 0], 1), {
    min: [-1.45, -1.45, -1.45],
    max: [1.45, 1.45, 1.45],
    cellSize: 0.2,
});
const vertices = Array.from({ length: positions.length / 3 }, (_, index) =>
    new Vector3().fromArray(positions, index * 3),
);
const triangles = Array.from({ length: indices.length / 3 }, (_, index) => {
    const [first, second, third] = indices.subarray(index * 3);

    return new Triangle(vertices[first], vertices[second], vertices[third]);
});

test('puts every vertex of a unit sphere at radius 1', () => {
    const radiusErrors = vertices.map((vertex) => Math.abs(vertex.length() - 1));

    expect(Math.max(...radiusErrors)).toBeLessThan(0.001);
});

test('closes the surface, so that its Euler characteristic is 2', () => {
    const edgeCount = (triangles.length * 3) / 2;

    expect(vertices.length - edgeCount + triangles.length).toBe(2);
});

test('winds triangles outwards, so that the signed volume is that of the sphere', () => {
    const volume = triangles.reduce((sum, { a, b, c }) => sum + a.dot(b.clone().cross(c)) / 6, 0);

    expect(volume).toBeCloseTo(4.19, 0);
});
