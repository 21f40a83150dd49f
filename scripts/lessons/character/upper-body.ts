import { MathUtils } from 'three';

import { ARM_AXIS, getArmDistance, getAxialOffset, getTrunkDistance } from './anatomy';
import type { Appearance, TopStyle } from './appearance';
import { getUpperBodyWeights } from './body-weights';
import type { PartModel } from './part';
import {
    blendFields,
    createCapsule,
    getLength,
    getSmoothMax,
    mirrorField,
} from '../mesh/distance-fields';
import { WHITE } from '../raster/color';

const { smoothstep } = MathUtils;

/** The upper body ends here, inside the trousers. */
const BOTTOM_Y = 1.06;
const NECK_BASE_Y = 1.46;
/** Points further out than this belong to the arm. */
const ARMPIT_X = 0.17;

/** Lengths in metres. */
interface TopCut {
    hemY: number;
    necklineHalfWidth: number;
    necklineDepth: number;
    /** 0 for a sleeveless top. */
    sleeveLength: number;
    /** How far the cloth stands off the skin. */
    thickness: number;
    /** Widths of the white bands along the hem, and along the neckline and sleeves. */
    hemBandWidth: number;
    trimWidth: number;
}

const TOP_CUTS: Record<TopStyle, TopCut> = {
    cropTop: {
        hemY: 1.165,
        necklineHalfWidth: 0.072,
        necklineDepth: 0.1,
        sleeveLength: 0,
        thickness: 0,
        hemBandWidth: 0.025,
        trimWidth: 0,
    },
    vest: {
        hemY: 1,
        necklineHalfWidth: 0.066,
        necklineDepth: 0.08,
        sleeveLength: 0,
        thickness: 0,
        hemBandWidth: 0,
        trimWidth: 0.008,
    },
    tShirt: {
        hemY: 1.05,
        necklineHalfWidth: 0.058,
        necklineDepth: 0.045,
        sleeveLength: 0.15,
        thickness: 0.008,
        hemBandWidth: 0,
        trimWidth: 0.014,
    },
    longSleeve: {
        hemY: 1.14,
        necklineHalfWidth: 0.07,
        necklineDepth: 0.06,
        sleeveLength: 0.49,
        thickness: 0.004,
        hemBandWidth: 0.02,
        trimWidth: 0,
    },
};

const getTorsoDistance = blendFields(0.035, [
    getTrunkDistance,
    createCapsule([-0.04, 1.292, 0.045], [0.045, 1.292, 0.045], 0.052), // Chest
    createCapsule([0, 1.432, -0.02], [0.14, 1.4, -0.012], 0.03), // Trapezius
    createCapsule([0, 1.42, -0.014], [0, 1.56, -0.004], 0.041, 0.037), // Neck
]);

const getSkinDistance = blendFields(0.028, [getTorsoDistance, getArmDistance]);

function getSleeveInset({ sleeveLength }: TopCut, x: number, y: number): number {
    if (sleeveLength > 0) {
        return x > ARMPIT_X ? sleeveLength - getAxialOffset(ARM_AXIS, x, y) : Infinity;
    }

    const armholeDistance = (getLength((x - 0.2) / 0.088, (y - 1.42) / 0.14) - 1) * 0.088;

    return x > ARMPIT_X ? -Infinity : armholeDistance;
}

/** Distance from the nearest neck or arm opening; negative on bare skin. */
function getOpeningInset(cut: TopCut, x: number, y: number): number {
    const necklineRadius = getLength(
        x / cut.necklineHalfWidth,
        Math.max(0, NECK_BASE_Y - y) / cut.necklineDepth,
    );

    return Math.min((necklineRadius - 1) * cut.necklineHalfWidth, getSleeveInset(cut, x, y));
}

export function modelUpperBody({ top, skinColor }: Appearance): PartModel {
    const cut = TOP_CUTS[top.style];

    return {
        field: mirrorField((x, y, z) => {
            const clothInset = Math.min(getOpeningInset(cut, x, y), y - cut.hemY);
            // The cloth tapers towards the waist, so that it tucks into the trousers.
            const taper = smoothstep(y, BOTTOM_Y + 0.02, BOTTOM_Y + 0.07);
            const thickness = cut.thickness * taper * smoothstep(clothInset, -0.012, 0.004);

            return getSmoothMax(getSkinDistance(x, y, z) - thickness, BOTTOM_Y - y, 0.01);
        }),
        grid: { min: [-0.68, 1.03, -0.13], max: [0.68, 1.63, 0.15], cellSize: 0.01 },
        getWeights: getUpperBodyWeights,
        getSmoothingStrength: (x, y) => {
            const shoulderDistance = getLength((Math.abs(x) - 0.155) * 1.3, y - 1.38);

            return 0.9 * (1 - smoothstep(shoulderDistance, 0.06, 0.11));
        },
        material: {
            getColor: ({ x, y }) => {
                const openingInset = getOpeningInset(cut, Math.abs(x), y);
                const hemInset = y - cut.hemY;

                if (openingInset < 0 || hemInset < 0) {
                    return skinColor;
                }

                return openingInset < cut.trimWidth || hemInset < cut.hemBandWidth
                    ? WHITE
                    : top.color;
            },
        },
    };
}
