import { Vector3 } from 'three';

import { BIND_POSITIONS } from './bind-pose';
import type { BodyPose } from './body-pose';
import { createRotation, transformBindPoint } from './kinematics';
import { type BoneTransform, SIDES, type TorsoBoneName } from './skeleton';
import { computePelvisDrop } from './solve-leg';

const PELVIS_LEAN_RATIO = 0.9;
const CHEST_LEAN_RATIO = 0.8;
/** Position of the spine's rotation between those of the pelvis (0) and the chest (1). */
const SPINE_BLEND_WEIGHT = 0.45;
const NECK_BLEND_WEIGHT = 0.5;

function solvePelvis(pose: BodyPose): BoneTransform {
    const { x, y, z, leanDeg, hipYawDeg, hipRollDeg } = pose.torso;
    const pelvis = {
        position: new Vector3(x, y, z).add(BIND_POSITIONS.pelvis),
        rotation: createRotation(leanDeg * PELVIS_LEAN_RATIO, hipYawDeg, hipRollDeg),
    };

    for (const side of SIDES) {
        pelvis.position.y -= computePelvisDrop(side, pose[`${side}Foot`], pelvis);
    }

    return pelvis;
}

export function solveTorso(pose: BodyPose): Record<TorsoBoneName, BoneTransform> {
    const { torso } = pose;
    const chestPitchDeg = torso.leanDeg * CHEST_LEAN_RATIO + torso.chestPitchDeg;
    const chestRotation = createRotation(chestPitchDeg, torso.chestYawDeg, torso.chestRollDeg);
    const headRotation = createRotation(torso.headPitchDeg, torso.headYawDeg, torso.headRollDeg);

    const pelvis = solvePelvis(pose);
    const spine = {
        position: transformBindPoint(BIND_POSITIONS.spine, 'pelvis', pelvis),
        rotation: pelvis.rotation.clone().slerp(chestRotation, SPINE_BLEND_WEIGHT),
    };
    const chest = {
        position: transformBindPoint(BIND_POSITIONS.chest, 'spine', spine),
        rotation: chestRotation,
    };
    const neck = {
        position: transformBindPoint(BIND_POSITIONS.neck, 'chest', chest),
        rotation: chestRotation.clone().slerp(headRotation, NECK_BLEND_WEIGHT),
    };
    const head = {
        position: transformBindPoint(BIND_POSITIONS.head, 'neck', neck),
        rotation: headRotation,
    };

    return { pelvis, spine, chest, neck, head };
}
