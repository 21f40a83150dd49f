import { MathUtils } from 'three';

import { ARM_AXIS, getAxialOffset, getLateralOffset, LEG_AXIS } from './anatomy';
import type { BoneWeights } from '../mesh/skin-weights';
import {
    type BoneName,
    OPPOSITE_SIDES,
    type Side,
    THIGH_LENGTH_M,
    UPPER_ARM_LENGTH_M,
} from '../rig/skeleton';

const { smoothstep } = MathUtils;

const ELBOW_BLEND_LENGTH_M = 0.035;
const KNEE_BLEND_LENGTH_M = 0.06;
/** Above this height the thighs are joined, and share the vertices near x = 0. */
const CROTCH_Y = 0.8;

/** Each bone takes its fraction of the weight from all the bones before it. */
function composeWeights(layers: [BoneName, number][]): BoneWeights {
    const weights: BoneWeights = {};
    let remainder = 1;

    for (const [boneName, fraction] of [...layers].reverse()) {
        weights[boneName] = remainder * fraction;
        remainder *= 1 - fraction;
    }

    return weights;
}

function getSide(x: number): Side {
    return x < 0 ? 'right' : 'left';
}

function getTrunkLayers(y: number): [BoneName, number][] {
    return [
        ['pelvis', 1],
        ['spine', smoothstep(y, 1.02, 1.16)],
        ['chest', smoothstep(y, 1.13, 1.28)],
    ];
}

export function getUpperBodyWeights(signedX: number, y: number): BoneWeights {
    const side = getSide(signedX);
    const x = Math.abs(signedX);
    const armOffset = getAxialOffset(ARM_AXIS, x, y);
    const armMask = 1 - smoothstep(Math.abs(getLateralOffset(ARM_AXIS, x, y)), 0.06, 0.088);

    return composeWeights([
        ...getTrunkLayers(y),
        ['neck', smoothstep(y, 1.43, 1.5) * (1 - smoothstep(x, 0.05, 0.1))],
        ['head', smoothstep(y, 1.5, 1.57)],
        [`${side}Clavicle`, smoothstep(x, 0.03, 0.15) * smoothstep(y, 1.24, 1.38)],
        [`${side}UpperArm`, armMask * smoothstep(armOffset, -0.03, 0.05)],
        [
            `${side}Forearm`,
            armMask *
                smoothstep(
                    armOffset - UPPER_ARM_LENGTH_M,
                    -ELBOW_BLEND_LENGTH_M,
                    ELBOW_BLEND_LENGTH_M,
                ),
        ],
    ]);
}

export function getLowerBodyWeights(signedX: number, y: number): BoneWeights {
    const side = getSide(signedX);
    const x = Math.abs(signedX);
    const legOffset = getAxialOffset(LEG_AXIS, x, y);
    const weights = composeWeights([
        ...getTrunkLayers(y),
        [`${side}Thigh`, smoothstep(legOffset + (x - LEG_AXIS.origin.x) / 4, -0.09, 0.11)],
        [
            `${side}Shin`,
            smoothstep(legOffset - THIGH_LENGTH_M, -KNEE_BLEND_LENGTH_M, KNEE_BLEND_LENGTH_M),
        ],
    ]);
    const thighWeight = weights[`${side}Thigh`] ?? 0;
    const ownShare = y < CROTCH_Y ? 1 : smoothstep(x, -0.012, 0.012);

    weights[`${side}Thigh`] = thighWeight * ownShare;
    weights[`${OPPOSITE_SIDES[side]}Thigh`] = thighWeight * (1 - ownShare);

    return weights;
}
