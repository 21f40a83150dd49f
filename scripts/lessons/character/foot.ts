import { MathUtils } from 'three';

import type { Appearance } from './appearance';
import type { PartModel } from './part';
import { blendFields, createCapsule, createEllipsoid, getSmoothMax } from '../mesh/distance-fields';
import { WHITE } from '../raster/color';
import { BIND_POSITIONS } from '../rig/bind-pose';
import { ANKLE_HEIGHT_M, type Side, SIDE_SIGNS } from '../rig/skeleton';

// Feet are modelled with the origin on the sole below the ankle, and +x towards the little toe.

const { smoothstep } = MathUtils;

const SOLE_HEIGHT_M = 0.033;
const LACE_SPACING_M = 0.022;

const getShoeUpperDistance = blendFields(0.035, [
    createCapsule([0, 0.04, -0.022], [0, 0.028, 0.135], 0.04), // Heel to toe
    createCapsule([0, 0.1, -0.008], [0, 0.04, 0.09], 0.036, 0.034), // Tongue
    createEllipsoid([0, 0.025, 0.1], [0.048, 0.03, 0.08]), // Toe box
]);

const getBareFootDistance = blendFields(0.006, [
    blendFields(0.025, [
        createCapsule([0, 0.1, 0], [0, 0.028, -0.018], 0.024, 0.029), // Heel
        createCapsule([0, 0.07, 0.005], [-0.004, 0.022, 0.1], 0.024, 0.02), // Instep
        createEllipsoid([0, 0.014, 0.095], [0.041, 0.017, 0.055]), // Ball
    ]),
    createCapsule([-0.024, 0.014, 0.12], [-0.026, 0.012, 0.163], 0.013), // Toes
    createCapsule([-0.004, 0.012, 0.12], [-0.003, 0.009, 0.164], 0.009),
    createCapsule([0.011, 0.011, 0.12], [0.014, 0.009, 0.157], 0.0085),
    createCapsule([0.025, 0.01, 0.11], [0.03, 0.008, 0.145], 0.008),
]);

function getShoeDistance(x: number, y: number, z: number): number {
    const soleThickness = 0.004 * (1 - smoothstep(y, 0.028, 0.04));
    const collarDistance = y - 0.118 - 0.2 * z;

    return getSmoothMax(getShoeUpperDistance(x, y, z) - soleThickness, collarDistance, 0.012);
}

function isOnLace(x: number, z: number): boolean {
    const isOnTongue = Math.abs(x) < 0.02 && z > 2 * LACE_SPACING_M && z < 5 * LACE_SPACING_M;

    return isOnTongue && Math.abs((z % LACE_SPACING_M) - LACE_SPACING_M / 2) < 0.004;
}

export function modelFoot({ shoeColor, skinColor }: Appearance, side: Side): PartModel {
    const ankle = BIND_POSITIONS[`${side}Foot`];
    const soleY = ankle.y - ANKLE_HEIGHT_M;
    const getDistance = shoeColor === null ? getBareFootDistance : getShoeDistance;

    return {
        field: (x, y, z) =>
            getSmoothMax(
                getDistance((x - ankle.x) * SIDE_SIGNS[side], y - soleY, z),
                soleY - y,
                0.01,
            ),
        grid: {
            min: [ankle.x - 0.08, -0.02, -0.1],
            max: [ankle.x + 0.08, 0.17, 0.22],
            cellSize: 0.007,
        },
        getWeights: (_x, _y, z) => {
            const toeWeight = smoothstep(z, 0.085, 0.135);

            return { [`${side}Foot`]: 1 - toeWeight, [`${side}Toe`]: toeWeight };
        },
        material: {
            getColor: ({ x, y, z }) => {
                if (shoeColor === null) {
                    return skinColor;
                }

                return y - soleY < SOLE_HEIGHT_M || isOnLace(x - ankle.x, z) ? WHITE : shoeColor;
            },
        },
    };
}
