import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { fillCircle, fillGlow, fillPath, strokePath } from '../raster/canvas-shapes';
import { type Color, formatColor, packColor } from '../raster/color';

// The face is drawn in millimetres, from the point between the eyes, with y downwards.

const EYE_LEVEL_Y = 1.62;
const TEXTURE_SIZE_TEXELS = 512;
const TEXELS_PER_MM = 1.8;
const MM_PER_METRE = 1000;
const LINE_COLOR = '#2b1730';
const EYE_OUTLINE = 'M18 0C23 -17 45 -18 52 -3C43 6 28 6 18 0';

/** Returns the colour of the face at a bind-pose position, projected from the front. */
type FaceTexture = (x: number, y: number) => Color;

/** `sign` keeps the catchlight on the side of the key light when the eye is mirrored. */
function drawOpenEye(context: SKRSContext2D, sign: number): void {
    fillPath(context, EYE_OUTLINE, '#fff');
    context.save();
    context.clip(new Path2D(EYE_OUTLINE));
    fillCircle(context, 34, -5, 11.5, LINE_COLOR);
    fillCircle(context, 34 - 3.5 * sign, -8, 2.6, '#fff');
    context.restore();
    strokePath(context, 'M18 -1C23 -17 44 -18 52 -4L57 -8', LINE_COLOR, 3.6);
}

function drawFace(context: SKRSContext2D, isBlinking: boolean): void {
    for (const sign of [1, -1]) {
        context.save();
        context.scale(sign, 1);
        fillGlow(context, 48, 26, 24, '#f0505055');
        strokePath(context, 'M19 -27Q39 -36 55 -26', LINE_COLOR, 4.6);

        if (isBlinking) {
            strokePath(context, 'M20 -2Q35 5 52 -4', LINE_COLOR, 3.6);
        } else {
            drawOpenEye(context, sign);
        }

        context.restore();
    }

    strokePath(context, 'M-8 33Q0 38 8 33', '#6b301e88', 2.5); // Nose
    fillPath(context, 'M-28 44Q0 52 28 44C19 73 -19 73 -28 44', '#a52a3e'); // Lips
    fillPath(context, 'M-24 47Q0 54 24 47C15 63 -15 63 -24 47', '#fff'); // Teeth
}

export function createFaceTexture(skinColor: Color, isBlinking: boolean): FaceTexture {
    const context = createCanvas(TEXTURE_SIZE_TEXELS, TEXTURE_SIZE_TEXELS).getContext('2d');
    const center = TEXTURE_SIZE_TEXELS / 2;

    context.fillStyle = formatColor(skinColor);
    context.fillRect(0, 0, TEXTURE_SIZE_TEXELS, TEXTURE_SIZE_TEXELS);
    context.setTransform(TEXELS_PER_MM, 0, 0, TEXELS_PER_MM, center, center);
    drawFace(context, isBlinking);

    const { data } = context.getImageData(0, 0, TEXTURE_SIZE_TEXELS, TEXTURE_SIZE_TEXELS);
    const texels = Int32Array.from({ length: TEXTURE_SIZE_TEXELS ** 2 }, (_, index) =>
        packColor(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]),
    );

    return (x, y) => {
        const column = Math.floor(center + x * MM_PER_METRE * TEXELS_PER_MM);
        const row = Math.floor(center + (EYE_LEVEL_Y - y) * MM_PER_METRE * TEXELS_PER_MM);

        return texels[row * TEXTURE_SIZE_TEXELS + column];
    };
}
