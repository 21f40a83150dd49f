import type { Camera } from 'three';

import { computeVertexLighting, KEY_LIGHT_DIRECTION } from './lighting';
import { createVisibilityBuffer, getViewProjection, rasteriseMeshes } from './rasteriser';
import { shadeSamples, SUPERSAMPLING_FACTOR } from './shading';
import { createShadowMap } from './shadow-map';
import { type Character, poseCharacter } from '../character/character';
import type { SkeletonPose } from '../rig/skeleton';

export interface FrameSize {
    width: number;
    height: number;
}

/** Draws the character over the RGBA `pixels`. */
type CharacterRenderer = (pixels: Uint8ClampedArray, pose: SkeletonPose) => void;

export function createCharacterRenderer(
    character: Character,
    camera: Camera,
    { width, height }: FrameSize,
): CharacterRenderer {
    const buffer = createVisibilityBuffer(
        width * SUPERSAMPLING_FACTOR,
        height * SUPERSAMPLING_FACTOR,
    );
    const shadowMap = createShadowMap(KEY_LIGHT_DIRECTION);
    const meshes = character.map(({ posedMesh }) => posedMesh);

    return (pixels, pose) => {
        poseCharacter(character, pose);
        shadowMap.render(meshes, pose.bones.spine.position);
        rasteriseMeshes(buffer, meshes, getViewProjection(camera));

        const surfaces = character.map(({ posedMesh, material, materialPositions }) => ({
            indices: posedMesh.indices,
            material,
            materialPositions,
            lightIntensities: computeVertexLighting(posedMesh, material, shadowMap),
        }));

        shadeSamples(pixels, buffer, surfaces, pose.isBlinking);
    };
}
