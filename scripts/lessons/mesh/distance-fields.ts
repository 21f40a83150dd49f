import { MathUtils, type Vector3Tuple } from 'three';

const { clamp } = MathUtils;

/** Radius over which `mirrorField` rounds the crease at x = 0. */
const MIRROR_SEAM_RADIUS_M = 0.0045;

/** Approximate signed distance in metres to a surface; negative inside. */
export type DistanceField = (x: number, y: number, z: number) => number;

/** `Math.hypot` is several times slower. */
export function getLength(x: number, y: number, z = 0): number {
    return Math.sqrt(x * x + y * y + z * z);
}

/** Union of two distances, filleted over `blendRadius`. */
export function getSmoothMin(first: number, second: number, blendRadius: number): number {
    const overlap = Math.max(blendRadius - Math.abs(first - second), 0);

    return Math.min(first, second) - (overlap * overlap) / (4 * blendRadius);
}

/** Intersection of two distances, rounded over `blendRadius`. */
export function getSmoothMax(first: number, second: number, blendRadius: number): number {
    return -getSmoothMin(-first, -second, blendRadius);
}

export function blendFields(blendRadius: number, fields: DistanceField[]): DistanceField {
    return (x, y, z) => {
        let distance = Infinity;

        for (const field of fields) {
            distance = getSmoothMin(distance, field(x, y, z), blendRadius);
        }

        return distance;
    };
}

/** Reflects the +x half of `field` onto -x. */
export function mirrorField(field: DistanceField): DistanceField {
    return (x, y, z) => field(getLength(x, MIRROR_SEAM_RADIUS_M), y, z);
}

export function createSphere(
    [centerX, centerY, centerZ]: Vector3Tuple,
    radius: number,
): DistanceField {
    return (x, y, z) => getLength(x - centerX, y - centerY, z - centerZ) - radius;
}

export function createEllipsoid(
    [centerX, centerY, centerZ]: Vector3Tuple,
    [radiusX, radiusY, radiusZ]: Vector3Tuple,
): DistanceField {
    return (x, y, z) => {
        const unitX = (x - centerX) / radiusX;
        const unitY = (y - centerY) / radiusY;
        const unitZ = (z - centerZ) / radiusZ;
        const unitLength = getLength(unitX, unitY, unitZ);
        const gradientLength = getLength(unitX / radiusX, unitY / radiusY, unitZ / radiusZ);

        return unitLength === 0 ? -radiusX : (unitLength * (unitLength - 1)) / gradientLength;
    };
}

/** A cone with rounded ends. */
export function createCapsule(
    [startX, startY, startZ]: Vector3Tuple,
    [endX, endY, endZ]: Vector3Tuple,
    startRadius: number,
    endRadius = startRadius,
): DistanceField {
    const axisX = endX - startX;
    const axisY = endY - startY;
    const axisZ = endZ - startZ;
    const squaredLength = getLength(axisX, axisY, axisZ) ** 2;

    return (x, y, z) => {
        const projection = (x - startX) * axisX + (y - startY) * axisY + (z - startZ) * axisZ;
        const fraction = clamp(projection / squaredLength, 0, 1);
        const axisDistance = getLength(
            x - startX - axisX * fraction,
            y - startY - axisY * fraction,
            z - startZ - axisZ * fraction,
        );

        return axisDistance - startRadius - (endRadius - startRadius) * fraction;
    };
}

/** A ring around the unit vector given as the second argument. */
export function createTorus(
    [centerX, centerY, centerZ]: Vector3Tuple,
    [axisX, axisY, axisZ]: Vector3Tuple,
    ringRadius: number,
    tubeRadius: number,
): DistanceField {
    return (x, y, z) => {
        const height = (x - centerX) * axisX + (y - centerY) * axisY + (z - centerZ) * axisZ;
        const axisDistance = getLength(
            x - centerX - axisX * height,
            y - centerY - axisY * height,
            z - centerZ - axisZ * height,
        );

        return getLength(axisDistance - ringRadius, height) - tubeRadius;
    };
}
