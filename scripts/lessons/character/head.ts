import { Vector3 } from 'three';

import type { Appearance } from './appearance';
import { createFaceTexture } from './face';
import type { PartModel } from './part';
import {
    blendFields,
    createCapsule,
    createEllipsoid,
    createTorus,
    mirrorField,
} from '../mesh/distance-fields';

/** The face texture covers the head in front of this plane. */
const FACE_MIN_Z = 0.02;

const getHeadDistance = blendFields(0.012, [
    blendFields(0.04, [
        createEllipsoid([0, 1.648, 0], [0.084, 0.094, 0.094]), // Cranium
        createEllipsoid([0, 1.59, 0.022], [0.066, 0.07, 0.067]), // Jaw
    ]),
    createCapsule([0, 1.618, 0.088], [0, 1.594, 0.096], 0.003, 0.009), // Nose
    createEllipsoid([0.084, 1.61, 0], [0.011, 0.022, 0.015]), // Ear
]);

export function modelHead({ skinColor }: Appearance): PartModel {
    const sampleOpenFace = createFaceTexture(skinColor, false);
    const sampleBlinkingFace = createFaceTexture(skinColor, true);

    return {
        field: mirrorField(getHeadDistance),
        grid: { min: [-0.12, 1.49, -0.12], max: [0.12, 1.77, 0.13], cellSize: 0.006 },
        getWeights: () => ({ head: 1 }),
        material: {
            // Shade and cast shadows would hide the features at this size.
            normalBias: new Vector3(0, 0.2, 0.35),
            shadowOpacity: 0.25,
            getColor: ({ x, y, z }, isBlinking) => {
                const sampleFace = isBlinking ? sampleBlinkingFace : sampleOpenFace;

                return z > FACE_MIN_Z ? sampleFace(x, y) : skinColor;
            },
        },
    };
}

export function modelEarrings({ accentColor }: Appearance): PartModel {
    return {
        field: mirrorField(createTorus([0.088, 1.577, 0.006], [0.6, 0, 0.8], 0.013, 0.0035)),
        grid: { min: [-0.12, 1.55, -0.02], max: [0.12, 1.61, 0.03], cellSize: 0.003 },
        getWeights: () => ({ head: 1 }),
        material: { getColor: () => accentColor },
    };
}
