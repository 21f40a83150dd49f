import { createSmoothingRegion, smoothAttribute } from './laplacian-smoothing';
import type { Mesh } from './mesh';
import { BONE_NAMES, type BoneName } from '../rig/skeleton';

const SMOOTHING_PASS_COUNT = 14;
/** In-place smoothing drifts in vertex order at higher strengths, which would skew the sides. */
const SMOOTHING_STRENGTH = 0.6;
const MIN_WEIGHT = 0.001;

/** Relative weights; skinning normalises them. */
export type BoneWeights = Partial<Record<BoneName, number>>;

export type BoneWeightField = (x: number, y: number, z: number) => BoneWeights;

export interface BoneInfluence {
    /** Index into `BONE_NAMES`. */
    boneIndex: number;
    weight: number;
}

/** Returns the influences on each vertex, strongest first. */
export function computeInfluences(mesh: Mesh, getWeights: BoneWeightField): BoneInfluence[][] {
    const vertexCount = mesh.positions.length / 3;
    const boneCount = BONE_NAMES.length;
    const weights = new Float32Array(vertexCount * boneCount);

    for (let vertexIndex = 0; vertexIndex < vertexCount; vertexIndex++) {
        const [x, y, z] = mesh.positions.subarray(vertexIndex * 3);
        const boneWeights = getWeights(x, y, z);

        weights.set(
            BONE_NAMES.map((boneName) => boneWeights[boneName] ?? 0),
            vertexIndex * boneCount,
        );
    }

    const region = createSmoothingRegion(mesh, () => SMOOTHING_STRENGTH);

    smoothAttribute(weights, boneCount, region, SMOOTHING_PASS_COUNT);

    return Array.from({ length: vertexCount }, (_, vertexIndex) =>
        BONE_NAMES.map((_, boneIndex) => ({
            boneIndex,
            weight: weights[vertexIndex * boneCount + boneIndex],
        }))
            .filter(({ weight }) => weight > MIN_WEIGHT)
            .sort((first, second) => second.weight - first.weight),
    );
}
