import { Line3, Vector3, type Vector3Tuple } from 'three';

import { BIND_POSITIONS, computeBindFingertip } from '../../rig/bind-pose';
import { transformBindPoint } from '../../rig/kinematics';
import { type BodyBoneName, type Side, SIDES } from '../../rig/skeleton';
import type { BodyBones } from '../../rig/solve-body';

/** Approximates part of the mesh. */
interface Capsule {
    boneName: BodyBoneName;
    axis: Line3;
    radius: number;
}

interface Penetration {
    boneNames: [BodyBoneName, BodyBoneName];
    depthM: number;
}

function createTorsoCapsule(
    boneName: BodyBoneName,
    [halfWidth, y, z]: Vector3Tuple,
    radius: number,
): Capsule {
    return {
        boneName,
        radius,
        axis: new Line3(new Vector3(-halfWidth, y, z), new Vector3(halfWidth, y, z)),
    };
}

/** The part of the line between two joints from `startFraction` to `endFraction` of its length. */
function createAxis(
    startName: BodyBoneName,
    endName: BodyBoneName,
    startFraction = 0,
    endFraction = 1,
): Line3 {
    const line = new Line3(BIND_POSITIONS[startName], BIND_POSITIONS[endName]);

    return new Line3(line.at(startFraction, new Vector3()), line.at(endFraction, new Vector3()));
}

/** Omits the proximal part of the upper arm, which merges with the chest. */
function createArmCapsules(side: Side): Capsule[] {
    const [shoulder, elbow, wrist] = [`${side}UpperArm`, `${side}Forearm`, `${side}Hand`] as const;
    const handAxis = new Line3(BIND_POSITIONS[wrist], computeBindFingertip(side));

    return [
        { boneName: shoulder, axis: createAxis(shoulder, elbow, 0.6), radius: 0.034 },
        { boneName: elbow, axis: createAxis(elbow, wrist), radius: 0.027 },
        { boneName: wrist, axis: handAxis, radius: 0.012 },
    ];
}

/** Omits the proximal part of the thigh, which merges with the pelvis. */
function createLegCapsules(side: Side): Capsule[] {
    const [hip, knee, ankle] = [`${side}Thigh`, `${side}Shin`, `${side}Foot`] as const;
    const heel = new Vector3(0, -0.055, -0.022).add(BIND_POSITIONS[ankle]);
    const toes = new Vector3(0, -0.067, 0.125).add(BIND_POSITIONS[ankle]);

    return [
        { boneName: hip, axis: createAxis(hip, knee, 0.25, 0.55), radius: 0.074 },
        { boneName: hip, axis: createAxis(hip, knee, 0.55), radius: 0.06 },
        { boneName: knee, axis: createAxis(knee, ankle, 0, 0.7), radius: 0.052 },
        { boneName: knee, axis: createAxis(knee, ankle, 0.7), radius: 0.033 },
        { boneName: ankle, axis: new Line3(heel, toes), radius: 0.042 },
    ];
}

function createPairs(firstGroup: Capsule[], secondGroup: Capsule[]): [Capsule, Capsule][] {
    return firstGroup.flatMap((first) =>
        secondGroup.map((second): [Capsule, Capsule] => [first, second]),
    );
}

const TORSO_CAPSULES = [
    createTorsoCapsule('pelvis', [0.046, 0.97, 0], 0.1),
    createTorsoCapsule('spine', [0.028, 1.115, 0], 0.077),
    createTorsoCapsule('chest', [0.033, 1.2, 0], 0.083),
    createTorsoCapsule('chest', [0.042, 1.3, 0.005], 0.09),
    createTorsoCapsule('chest', [0.062, 1.38, 0], 0.068),
    createTorsoCapsule('neck', [0.001, 1.5, -0.01], 0.04),
    createTorsoCapsule('head', [0.001, 1.59, 0.022], 0.068),
    createTorsoCapsule('head', [0.001, 1.658, -0.005], 0.1),
];

/** Moves bind-pose `capsules` with their bones. */
function poseCapsules(capsules: Capsule[], bones: BodyBones): Capsule[] {
    return capsules.map(({ boneName, axis, radius }) => {
        const start = transformBindPoint(axis.start, boneName, bones[boneName]);
        const end = transformBindPoint(axis.end, boneName, bones[boneName]);

        return { boneName, axis: new Line3(start, end), radius };
    });
}

function measurePenetration([first, second]: [Capsule, Capsule]): Penetration {
    const distanceM = Math.sqrt(first.axis.distanceSqToLine3(second.axis));

    return {
        boneNames: [first.boneName, second.boneName],
        depthM: first.radius + second.radius - distanceM,
    };
}

/** Returns the pairs of body parts that overlap by more than `maxDepthM`. */
export function findPenetrations(bones: BodyBones, maxDepthM: number): Penetration[] {
    const torso = poseCapsules(TORSO_CAPSULES, bones);
    const [leftArm, rightArm] = SIDES.map((side) => poseCapsules(createArmCapsules(side), bones));
    const [leftLeg, rightLeg] = SIDES.map((side) => poseCapsules(createLegCapsules(side), bones));
    const pairs = [
        ...createPairs([...leftArm, ...rightArm], [...torso, ...leftLeg, ...rightLeg]),
        ...createPairs(leftArm, rightArm),
        ...createPairs(leftLeg, rightLeg),
    ];

    return pairs.map(measurePenetration).filter(({ depthM }) => depthM > maxDepthM);
}
