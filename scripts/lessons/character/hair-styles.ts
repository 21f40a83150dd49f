import { MathUtils, Vector3 } from 'three';

import type { HairStyle } from './appearance';
import {
    blendFields,
    createCapsule,
    createEllipsoid,
    createSphere,
    createTorus,
    type DistanceField,
    getSmoothMax,
    mirrorField,
} from '../mesh/distance-fields';

const { smoothstep } = MathUtils;

const CURL_COUNT = 90;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** The parts of a hairstyle that are rigid on the head. */
interface HairShape {
    hair: DistanceField;
    /** A tie or clip, in the accent colour. */
    accessory?: DistanceField;
}

const getScalpDistance = createEllipsoid([0, 1.658, -0.007], [0.099, 0.105, 0.11]);

/** The hairline rises from the nape, over the ears, to a parting. */
function createScalpHair(partingX: number): DistanceField {
    return (x, y, z) => {
        const templeDistance = x > partingX ? 0.09 - partingX : 0.09 + partingX;
        const foreheadRise =
            0.085 * (1 - Math.min(1.1, Math.abs(x - partingX) / templeDistance) ** 1.5);
        const hairlineY =
            1.575 + 0.055 * smoothstep(z, -0.04, 0.025) + foreheadRise * smoothstep(z, 0.01, 0.05);

        return getSmoothMax(getScalpDistance(x, y, z), (hairlineY - y) * 0.6, 0.01);
    };
}

function createBob(): DistanceField {
    const getVolumeDistance = createCapsule([0, 1.66, -0.01], [0, 1.585, -0.012], 0.104, 0.116);

    return blendFields(0.008, [
        createScalpHair(-0.03),
        (x, y, z) => {
            const faceOpeningDistance = getSmoothMax(Math.abs(x) - 0.068, -0.005 - z, 0.03);
            const cutDistance = Math.max(1.525 - y, -faceOpeningDistance - Math.max(0, y - 1.64));

            return getSmoothMax(getVolumeDistance(x, y, z), cutDistance, 0.025);
        },
    ]);
}

/** Spheres on a Fibonacci lattice around the head, except over the face and neck. */
function createCurls(): DistanceField {
    const center = new Vector3(0, 1.68, -0.022);
    const curls = Array.from({ length: CURL_COUNT }, (_, index) =>
        new Vector3()
            .setFromSphericalCoords(
                0.102,
                Math.acos(1 - (2 * index + 1) / CURL_COUNT),
                index * GOLDEN_ANGLE_RAD,
            )
            .add(center),
    )
        .filter(({ y, z }) => y > 1.6 + 0.135 * smoothstep(z, -0.03, 0.05))
        .map((position) => createSphere(position.toArray(), 0.032));

    return blendFields(0.01, [createScalpHair(0), ...curls]);
}

export const HAIR_SHAPES: Record<HairStyle, HairShape> = {
    ponytail: {
        hair: createScalpHair(0.022),
        accessory: createTorus([0, 1.762, -0.088], [0, 0.722, -0.692], 0.025, 0.013),
    },
    bun: {
        hair: blendFields(0.01, [
            createScalpHair(-0.015),
            createEllipsoid([0, 1.796, -0.03], [0.052, 0.045, 0.052]),
        ]),
        accessory: createTorus([0, 1.763, -0.024], [0, 0.98, -0.2], 0.038, 0.01),
    },
    doubleBun: {
        hair: mirrorField(
            blendFields(0.01, [createScalpHair(0), createSphere([0.083, 1.768, -0.015], 0.043)]),
        ),
        accessory: mirrorField(createTorus([0.064, 1.743, -0.015], [0.6, 0.8, 0], 0.032, 0.009)),
    },
    bob: { hair: createBob() },
    curls: { hair: createCurls() },
};
