import { CatmullRomCurve3, Vector3 } from 'three';

import type { Appearance } from './appearance';
import { HAIR_SHAPES } from './hair-styles';
import type { PartModel } from './part';
import { blendFields, createCapsule, type DistanceField } from '../mesh/distance-fields';
import { createRadiusSpline } from '../mesh/radius-profile';
import type { BoneWeights } from '../mesh/skin-weights';
import type { Material } from '../raster/lighting';
import { BIND_POSITIONS } from '../rig/bind-pose';
import { PONYTAIL_BONE_NAMES } from '../rig/skeleton';

const HAIR_GLOSS = 0.11;
/** Keeps an inverse-distance weight finite at distance 0. */
const WEIGHT_EPSILON = 0.001;
const WEIGHT_FALLOFF_EXPONENT = 3;
const PONYTAIL_CAPSULE_COUNT = 40;
const PONYTAIL_JOINTS = PONYTAIL_BONE_NAMES.map((boneName) => BIND_POSITIONS[boneName]);

/** Positions are fractions of the ponytail's length. */
const getPonytailRadius = createRadiusSpline({
    positions: [0, 0.13, 0.35, 0.6, 0.85, 1],
    radii: [0.016, 0.021, 0.041, 0.047, 0.026, 0.005],
});

/** Inverse-distance weights from the middle of each bone. */
function getPonytailWeights(_: number, y: number, z: number): BoneWeights {
    const point = new Vector3(0, y, z);
    const weights = PONYTAIL_JOINTS.slice(1).map((end, index) => {
        const middle = end.clone().lerp(PONYTAIL_JOINTS[index], 0.5);

        return (WEIGHT_EPSILON + middle.distanceToSquared(point)) ** -WEIGHT_FALLOFF_EXPONENT;
    });
    const totalWeight = weights.reduce((sum, weight) => sum + weight);

    return Object.fromEntries(
        weights.map((weight, index) => [PONYTAIL_BONE_NAMES[index], weight / totalWeight]),
    );
}

function modelPonytail(material: Material): PartModel {
    const points = new CatmullRomCurve3(PONYTAIL_JOINTS).getPoints(PONYTAIL_CAPSULE_COUNT);
    const capsules = points
        .slice(1)
        .map((end, index) =>
            createCapsule(
                points[index].toArray(),
                end.toArray(),
                getPonytailRadius(index / PONYTAIL_CAPSULE_COUNT),
                getPonytailRadius((index + 1) / PONYTAIL_CAPSULE_COUNT),
            ),
        );

    return {
        field: blendFields(0.001, capsules),
        grid: { min: [-0.08, 1.41, -0.29], max: [0.08, 1.85, -0.02], cellSize: 0.01 },
        getWeights: getPonytailWeights,
        material,
    };
}

function modelRigidPart(field: DistanceField, material: Material): PartModel {
    return {
        field,
        grid: { min: [-0.15, 1.5, -0.17], max: [0.15, 1.86, 0.13], cellSize: 0.006 },
        getWeights: () => ({ head: 1 }),
        material,
    };
}

export function modelHair({ hair: { style, color }, accentColor }: Appearance): PartModel[] {
    const { hair, accessory } = HAIR_SHAPES[style];
    const hairMaterial = { getColor: () => color, gloss: HAIR_GLOSS };
    const parts = [modelRigidPart(hair, hairMaterial)];

    if (accessory) {
        parts.push(modelRigidPart(accessory, { getColor: () => accentColor }));
    }

    if (style === 'ponytail') {
        parts.push(modelPonytail(hairMaterial));
    }

    return parts;
}
