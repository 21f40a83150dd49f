import { CubicInterpolant } from 'three';

/** A radius that varies along an axis, in metres. `positions` ascend. */
export interface RadiusProfile {
    positions: number[];
    radii: number[];
}

/** Returns a cubic spline through the radii that is constant beyond both ends. */
export function createRadiusSpline({
    positions,
    radii,
}: RadiusProfile): (position: number) => number {
    const interpolant = new CubicInterpolant(
        Float64Array.from(positions),
        Float64Array.from(radii),
        1,
    );

    return (position) => interpolant.evaluate(position)[0];
}
