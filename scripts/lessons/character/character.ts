import type { Appearance } from './appearance';
import { modelFoot } from './foot';
import { modelHair } from './hair';
import { modelHand, modelWristband } from './hand';
import { modelEarrings, modelHead } from './head';
import { modelLowerBody } from './lower-body';
import type { PartModel } from './part';
import { modelUpperBody } from './upper-body';
import {
    createSmoothingRegion,
    smoothAttribute,
    type SmoothingRegion,
} from '../mesh/laplacian-smoothing';
import type { Mesh } from '../mesh/mesh';
import { type BoneInfluence, computeInfluences } from '../mesh/skin-weights';
import { computeBoneTransforms, skinMesh } from '../mesh/skinning';
import { extractSurface } from '../mesh/surface-nets';
import type { Material } from '../raster/lighting';
import { SIDES, type SkeletonPose } from '../rig/skeleton';

const JOINT_SMOOTHING_PASS_COUNT = 8;
const VECTOR_COMPONENT_COUNT = 3;

interface CharacterPart {
    bindMesh: Mesh;
    /** Overwritten by `poseCharacter`. */
    posedMesh: Mesh;
    influences: BoneInfluence[][];
    smoothingRegion: SmoothingRegion;
    material: Material;
    /** Bind positions smoothed like the posed ones, which keeps hems straight. */
    materialPositions: Float32Array;
}

export type Character = CharacterPart[];

function smoothJoints(vectors: Float32Array, region: SmoothingRegion): void {
    smoothAttribute(vectors, VECTOR_COMPONENT_COUNT, region, JOINT_SMOOTHING_PASS_COUNT);
}

function buildPart({
    field,
    grid,
    getWeights,
    material,
    getSmoothingStrength,
}: PartModel): CharacterPart {
    const bindMesh = extractSurface(field, grid);
    const smoothingRegion = getSmoothingStrength
        ? createSmoothingRegion(bindMesh, getSmoothingStrength)
        : [];
    const materialPositions = bindMesh.positions.slice();

    smoothJoints(materialPositions, smoothingRegion);

    return {
        bindMesh,
        posedMesh: structuredClone(bindMesh),
        influences: computeInfluences(bindMesh, getWeights),
        smoothingRegion,
        material,
        materialPositions,
    };
}

export function buildCharacter(appearance: Appearance): Character {
    return [
        modelUpperBody(appearance),
        modelLowerBody(appearance),
        modelHead(appearance),
        modelEarrings(appearance),
        ...modelHair(appearance),
        ...SIDES.flatMap((side) => [
            modelHand(appearance, side),
            modelWristband(appearance, side),
            modelFoot(appearance, side),
        ]),
    ].map(buildPart);
}

export function poseCharacter(character: Character, pose: SkeletonPose): void {
    const boneTransforms = computeBoneTransforms(pose);

    for (const { bindMesh, posedMesh, influences, smoothingRegion } of character) {
        skinMesh(bindMesh, influences, boneTransforms, posedMesh);
        smoothJoints(posedMesh.positions, smoothingRegion);
        smoothJoints(posedMesh.normals, smoothingRegion);
    }
}
