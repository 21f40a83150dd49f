import { Euler, MathUtils, Quaternion, type Vector3 } from 'three';

import { BIND_POSITIONS } from './bind-pose';
import type { BoneName, BoneTransform } from './skeleton';

/** Rolls about z, then pitches about x, then yaws about y. */
export function createRotation(pitchDeg: number, yawDeg: number, rollDeg: number): Quaternion {
    const [pitchRad, yawRad, rollRad] = [pitchDeg, yawDeg, rollDeg].map(MathUtils.degToRad);

    return new Quaternion().setFromEuler(new Euler(pitchRad, yawRad, rollRad, 'YXZ'));
}

/** World position of `bindPoint` when it is rigidly attached to the bone `boneName`. */
export function transformBindPoint(
    bindPoint: Vector3,
    boneName: BoneName,
    { position, rotation }: BoneTransform,
): Vector3 {
    return bindPoint.clone().sub(BIND_POSITIONS[boneName]).applyQuaternion(rotation).add(position);
}

interface TwoBoneChain {
    root: Vector3;
    target: Vector3;
    /** Direction towards which the middle joint bends. */
    pole: Vector3;
    upperLength: number;
    lowerLength: number;
}

/** Two-bone inverse kinematics: returns the position of the elbow or knee. */
export function solveMiddleJoint(chain: TwoBoneChain): Vector3 {
    const { root, target, pole, upperLength, lowerLength } = chain;
    const distance = root.distanceTo(target);
    const axis = target.clone().sub(root).normalize();
    const axialOffset = Math.min(
        upperLength,
        (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance),
    );
    const radialOffset = Math.sqrt(upperLength ** 2 - axialOffset ** 2);

    return pole
        .clone()
        .projectOnPlane(axis)
        .setLength(radialOffset)
        .addScaledVector(axis, axialOffset)
        .add(root);
}
