import { Quaternion, Vector3, Vector4 } from 'three';

import { type Mesh, writeVector } from './mesh';
import type { BoneInfluence } from './skin-weights';
import { BIND_POSITIONS } from '../rig/bind-pose';
import { BONE_NAMES, type SkeletonPose } from '../rig/skeleton';

/** A rigid transform. Unlike matrices, blending these keeps the volume of a bent joint. */
interface DualQuaternion {
    real: Vector4;
    dual: Vector4;
}

/** Returns each bone's transform from the bind pose, in the order of `BONE_NAMES`. */
export function computeBoneTransforms({ bones }: SkeletonPose): DualQuaternion[] {
    return BONE_NAMES.map((boneName) => {
        const { position, rotation } = bones[boneName];
        const { x, y, z } = BIND_POSITIONS[boneName]
            .clone()
            .applyQuaternion(rotation)
            .negate()
            .add(position);
        const dual = new Quaternion(x / 2, y / 2, z / 2, 0).multiply(rotation);

        return { real: new Vector4(...rotation.toArray()), dual: new Vector4(...dual.toArray()) };
    });
}

function blendTransforms(
    influences: BoneInfluence[],
    boneTransforms: DualQuaternion[],
    blend: DualQuaternion,
): void {
    const strongestRotation = boneTransforms[influences[0].boneIndex].real;

    blend.real.setScalar(0);
    blend.dual.setScalar(0);

    for (const { boneIndex, weight } of influences) {
        const { real, dual } = boneTransforms[boneIndex];
        // q and -q are the same rotation; the sign selects the shorter arc.
        const signedWeight = real.dot(strongestRotation) < 0 ? -weight : weight;

        blend.real.addScaledVector(real, signedWeight);
        blend.dual.addScaledVector(dual, signedWeight);
    }

    blend.dual.divideScalar(blend.real.length());
    blend.real.normalize();
}

/** Writes the posed positions and normals of `bindMesh` into `posedMesh`. */
export function skinMesh(
    bindMesh: Mesh,
    vertexInfluences: BoneInfluence[][],
    boneTransforms: DualQuaternion[],
    posedMesh: Mesh,
): void {
    const blend = { real: new Vector4(), dual: new Vector4() };
    const { real, dual } = blend;
    const vector = new Vector3();
    const halfTranslation = new Vector3();

    vertexInfluences.forEach((influences, vertexIndex) => {
        const offset = vertexIndex * 3;

        blendTransforms(influences, boneTransforms, blend);
        // The vector part of dual * conjugate(real).
        halfTranslation.set(
            real.w * dual.x - dual.w * real.x + real.y * dual.z - real.z * dual.y,
            real.w * dual.y - dual.w * real.y + real.z * dual.x - real.x * dual.z,
            real.w * dual.z - dual.w * real.z + real.x * dual.y - real.y * dual.x,
        );
        vector.fromArray(bindMesh.positions, offset).applyQuaternion(real);
        writeVector(posedMesh.positions, offset, vector.addScaledVector(halfTranslation, 2));
        vector.fromArray(bindMesh.normals, offset).applyQuaternion(real);
        writeVector(posedMesh.normals, offset, vector);
    });
}
