import { ARM_AXIS, getArmDistance, getAxialOffset, getLateralOffset } from './anatomy';
import type { Appearance } from './appearance';
import type { PartModel } from './part';
import { blendFields, createCapsule, createEllipsoid, getSmoothMax } from '../mesh/distance-fields';
import type { Grid } from '../mesh/surface-nets';
import { WHITE } from '../raster/color';
import { BIND_POSITIONS } from '../rig/bind-pose';
import { FOREARM_LENGTH_M, type Side, SIDE_SIGNS, UPPER_ARM_LENGTH_M } from '../rig/skeleton';

const WRIST_OFFSET_M = UPPER_ARM_LENGTH_M + FOREARM_LENGTH_M;
const WRISTBAND_OFFSET_M = WRIST_OFFSET_M - 0.028;
const WRISTBAND_HALF_WIDTH_M = 0.026;
const WRISTBAND_THICKNESS_M = 0.007;

/** Origin at the wrist; x runs to the fingertips, y out of the back of the hand, z to the thumb. */
const getHandDistance = blendFields(0.009, [
    createCapsule([-0.01, 0, 0], [0.02, 0, 0], 0.02, 0.017), // Wrist
    createEllipsoid([0.052, 0, 0], [0.05, 0.015, 0.036]), // Palm
    createCapsule([0.08, 0, 0.022], [0.152, -0.008, 0.026], 0.009, 0.0078), // Fingers
    createCapsule([0.08, 0, 0.007], [0.16, -0.008, 0.008], 0.009, 0.0078),
    createCapsule([0.08, 0, -0.008], [0.154, -0.008, -0.009], 0.009, 0.0078),
    createCapsule([0.08, 0, -0.022], [0.136, -0.008, -0.028], 0.009, 0.0078),
    createCapsule([0.025, -0.004, 0.018], [0.06, -0.01, 0.044], 0.014, 0.0095), // Thumb
    createCapsule([0.06, -0.01, 0.044], [0.09, -0.012, 0.056], 0.008, 0.0072),
]);

function createWristGrid(side: Side, halfWidth: number): Grid {
    const { x, y } = BIND_POSITIONS[`${side}Hand`];

    return {
        min: [x - halfWidth, y - 0.11, -0.07],
        max: [x + halfWidth, y + 0.07, 0.07],
        cellSize: 0.005,
    };
}

export function modelHand({ skinColor }: Appearance, side: Side): PartModel {
    const sign = SIDE_SIGNS[side];

    return {
        field: (x, y, z) =>
            getHandDistance(
                getAxialOffset(ARM_AXIS, x * sign, y) - WRIST_OFFSET_M,
                getLateralOffset(ARM_AXIS, x * sign, y),
                z - ARM_AXIS.origin.z,
            ),
        grid: createWristGrid(side, 0.17),
        getWeights: () => ({ [`${side}Hand`]: 1 }),
        material: { getColor: () => skinColor },
    };
}

export function modelWristband({ accentColor }: Appearance, side: Side): PartModel {
    const sign = SIDE_SIGNS[side];

    return {
        field: (x, y, z) => {
            const centerOffset = getAxialOffset(ARM_AXIS, x * sign, y) - WRISTBAND_OFFSET_M;

            return getSmoothMax(
                getArmDistance(x * sign, y, z) - WRISTBAND_THICKNESS_M,
                Math.abs(centerOffset) - WRISTBAND_HALF_WIDTH_M,
                0.006,
            );
        },
        grid: createWristGrid(side, 0.08),
        getWeights: () => ({ [`${side}Forearm`]: 1 }),
        material: { getColor: () => (side === 'left' ? accentColor : WHITE) },
    };
}
