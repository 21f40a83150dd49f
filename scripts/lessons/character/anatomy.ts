import { MathUtils, type Vector3 } from 'three';

import { type DistanceField, getLength } from '../mesh/distance-fields';
import { createRadiusSpline, type RadiusProfile } from '../mesh/radius-profile';
import { BIND_POSITIONS } from '../rig/bind-pose';

// Limbs are modelled on the left (+x) side only, and mirrored.

const TRUNK_BOTTOM_Y = 0.94;
const TRUNK_TOP_Y = 1.36;
/** Height of the dome that closes each end of the trunk. */
const TRUNK_CAP_HEIGHT_M = 0.075;

/** A straight limb in the xy plane. */
interface LimbAxis {
    origin: Vector3;
    direction: Vector3;
}

function createLimbAxis(origin: Vector3, end: Vector3): LimbAxis {
    return { origin, direction: end.clone().sub(origin).normalize() };
}

export const ARM_AXIS = createLimbAxis(BIND_POSITIONS.leftUpperArm, BIND_POSITIONS.leftHand);
export const LEG_AXIS = createLimbAxis(BIND_POSITIONS.leftThigh, BIND_POSITIONS.leftFoot);

/** Distance along the limb from the shoulder or hip. */
export function getAxialOffset({ origin, direction }: LimbAxis, x: number, y: number): number {
    return (x - origin.x) * direction.x + (y - origin.y) * direction.y;
}

/** Distance across the limb; positive on top of the arm and on the outside of the leg. */
export function getLateralOffset({ origin, direction }: LimbAxis, x: number, y: number): number {
    return (y - origin.y) * direction.x - (x - origin.x) * direction.y;
}

export function createLimb(axis: LimbAxis, profile: RadiusProfile): DistanceField {
    const getRadius = createRadiusSpline(profile);
    const limbLength = Math.max(...profile.positions);

    return (x, y, z) => {
        const axialOffset = getAxialOffset(axis, x, y);
        const overhang = axialOffset - MathUtils.clamp(axialOffset, 0, limbLength);

        return (
            getLength(overhang, getLateralOffset(axis, x, y), z - axis.origin.z) -
            getRadius(axialOffset)
        );
    };
}

export const getArmDistance = createLimb(ARM_AXIS, {
    positions: [0, 0.06, 0.16, 0.27, 0.335, 0.46, 0.51],
    radii: [0.046, 0.047, 0.04, 0.031, 0.035, 0.023, 0.02],
});

const getTrunkHalfWidth = createRadiusSpline({
    positions: [0.9, 0.97, 1.04, 1.115, 1.2, 1.3, 1.38],
    radii: [0.14, 0.146, 0.125, 0.105, 0.116, 0.132, 0.13],
});

const getTrunkHalfDepth = createRadiusSpline({
    positions: [0.9, 0.97, 1.11, 1.2, 1.3, 1.38],
    radii: [0.095, 0.1, 0.077, 0.083, 0.09, 0.068],
});

export function getTrunkDistance(x: number, y: number, z: number): number {
    const halfDepth = getTrunkHalfDepth(y);
    const overhang = y - MathUtils.clamp(y, TRUNK_BOTTOM_Y, TRUNK_TOP_Y);

    return (
        (getLength(x / getTrunkHalfWidth(y), overhang / TRUNK_CAP_HEIGHT_M, z / halfDepth) - 1) *
        halfDepth
    );
}
