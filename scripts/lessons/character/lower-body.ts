import { MathUtils } from 'three';

import {
    createLimb,
    getAxialOffset,
    getLateralOffset,
    getTrunkDistance,
    LEG_AXIS,
} from './anatomy';
import type { Appearance, TrouserStyle } from './appearance';
import { getLowerBodyWeights } from './body-weights';
import type { PartModel } from './part';
import {
    blendFields,
    createEllipsoid,
    getSmoothMax,
    getSmoothMin,
    mirrorField,
} from '../mesh/distance-fields';
import type { RadiusProfile } from '../mesh/radius-profile';
import { mixColors, WHITE } from '../raster/color';

const { smoothstep } = MathUtils;

const WAISTBAND_TOP_Y = 1.095;
const WAISTBAND_BOTTOM_Y = 1.055;
const WAISTBAND_THICKNESS_M = 0.005;
/** The waistband and cuffs are the trousers' colour mixed with this. */
const BAND_TINT = 0x140a50;
/** Distance down the leg at which socks start. */
const SOCK_OFFSET_M = 0.73;
const STRIPE_HALF_WIDTH_M = 0.008;

const BARE_LEG_PROFILE: RadiusProfile = {
    positions: [0, 0.11, 0.25, 0.42, 0.54, 0.68, 0.79, 0.86],
    radii: [0.068, 0.08, 0.07, 0.049, 0.053, 0.038, 0.028, 0.027],
};

interface TrouserCut {
    /** The trouser leg ends at the last position. */
    profile: RadiusProfile;
    cuffLength: number;
    hasSideStripe: boolean;
}

const TROUSER_CUTS: Record<TrouserStyle, TrouserCut> = {
    joggers: {
        profile: {
            positions: [0, 0.11, 0.25, 0.43, 0.54, 0.67, 0.725, 0.75, 0.785],
            radii: [0.07, 0.086, 0.079, 0.063, 0.063, 0.054, 0.045, 0.036, 0.034],
        },
        cuffLength: 0.04,
        hasSideStripe: true,
    },
    leggings: {
        profile: {
            positions: [0, 0.11, 0.25, 0.42, 0.54, 0.68, 0.74],
            radii: [0.07, 0.083, 0.073, 0.052, 0.056, 0.041, 0.034],
        },
        cuffLength: 0.02,
        hasSideStripe: false,
    },
    flares: {
        profile: {
            positions: [0, 0.11, 0.25, 0.43, 0.56, 0.7, 0.815],
            radii: [0.07, 0.084, 0.075, 0.056, 0.06, 0.07, 0.081],
        },
        cuffLength: 0,
        hasSideStripe: false,
    },
    shorts: {
        profile: { positions: [0, 0.11, 0.25], radii: [0.07, 0.087, 0.083] },
        cuffLength: 0.02,
        hasSideStripe: true,
    },
};

const getBareLegDistance = createLimb(LEG_AXIS, BARE_LEG_PROFILE);

function isOnSideStripe(x: number, y: number, z: number): boolean {
    const stripeZ = 0.03 + 0.022 * smoothstep(y, 0.2, 0.7);

    return Math.abs(z - stripeZ) < STRIPE_HALF_WIDTH_M && getLateralOffset(LEG_AXIS, x, y) > 0;
}

export function modelLowerBody({ trousers, skinColor, shoeColor }: Appearance): PartModel {
    const { profile, cuffLength, hasSideStripe } = TROUSER_CUTS[trousers.style];
    const hemOffset = Math.max(...profile.positions);
    const bandColor = mixColors(trousers.color, BAND_TINT, 0.3);
    const getClothDistance = blendFields(0.04, [
        getTrunkDistance,
        createLimb(LEG_AXIS, profile),
        createEllipsoid([0.06, 0.93, -0.04], [0.072, 0.09, 0.078]), // Seat
    ]);

    return {
        field: mirrorField((x, y, z) => {
            const clothDistance =
                getClothDistance(x, y, z) - WAISTBAND_THICKNESS_M * smoothstep(y, 0.9, 1.05);
            const openingDistance = Math.max(
                y - WAISTBAND_TOP_Y,
                getAxialOffset(LEG_AXIS, x, y) - hemOffset,
            );
            const trouserDistance = getSmoothMax(clothDistance, openingDistance, 0.008);

            return getSmoothMin(trouserDistance, getBareLegDistance(x, y, z), 0.003);
        }),
        grid: { min: [-0.3, 0.03, -0.17], max: [0.3, 1.13, 0.15], cellSize: 0.012 },
        getWeights: getLowerBodyWeights,
        getSmoothingStrength: (_, y) => 0.9 * (1 - smoothstep(Math.abs(y - 0.88), 0.08, 0.16)),
        material: {
            getColor: ({ x, y, z }) => {
                const legOffset = getAxialOffset(LEG_AXIS, Math.abs(x), y);

                if (legOffset > hemOffset + 0.002) {
                    return shoeColor !== null && legOffset > SOCK_OFFSET_M ? WHITE : skinColor;
                }

                if (y > WAISTBAND_BOTTOM_Y || legOffset > hemOffset - cuffLength) {
                    return bandColor;
                }

                return hasSideStripe && isOnSideStripe(Math.abs(x), y, z) ? WHITE : trousers.color;
            },
        },
    };
}
