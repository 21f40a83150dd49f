import { Quaternion, Vector3 } from 'three';

import { computeBoneTransforms, skinMesh } from './skinning';
import { BIND_POSITIONS } from '../rig/bind-pose';
import { BONE_NAMES, type BoneName, type SkeletonPose } from '../rig/skeleton';

const ELBOW = BIND_POSITIONS.leftForearm;

/** Bends the left elbow 90° about z, and returns where a point 0.1 m along x from it ends up. */
function skinElbowOffset(boneNames: BoneName[]): Vector3 {
    const bones = Object.fromEntries(
        BONE_NAMES.map((boneName) => [
            boneName,
            { position: BIND_POSITIONS[boneName], rotation: new Quaternion() },
        ]),
    ) as SkeletonPose['bones'];
    const mesh = {
        positions: Float32Array.of(ELBOW.x + 0.1, ELBOW.y, ELBOW.z),
        normals: new Float32Array(3),
        indices: new Int32Array(),
    };
    const influences = boneNames.map((boneName) => ({
        boneIndex: BONE_NAMES.indexOf(boneName),
        weight: 1,
    }));

    bones.leftForearm.rotation.setFromAxisAngle(new Vector3(0, 0, 1), Math.PI / 2);
    skinMesh(mesh, [influences], computeBoneTransforms({ bones, isBlinking: false }), mesh);

    return new Vector3().fromArray(mesh.positions).sub(ELBOW);
}

test("rotates a vertex about its bone's joint", () => {
    expect(skinElbowOffset(['leftForearm'])).toMatchObject({
        x: expect.closeTo(0, 4),
        y: expect.closeTo(0.1, 4),
    });
});

test('rotates a vertex shared by two bones half way, at the same distance from the joint', () => {
    expect(skinElbowOffset(['leftUpperArm', 'leftForearm'])).toMatchObject({
        x: expect.closeTo(0.0707, 4),
        y: expect.closeTo(0.0707, 4),
    });
});
