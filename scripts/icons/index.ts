import { createCanvas } from '@napi-rs/canvas';
import fs from 'node:fs';
import path from 'node:path';

import { drawMark } from './mark';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const IMAGE_SIZE_PX = 1024;
const BACKGROUND_COLOR = '#c4a8ff';

interface IconVariant {
    fileName: string;
    /** Null leaves the background transparent. */
    cornerRadiusPx: number | null;
    /** Fraction of the image's side that the system shows. */
    visibleRatio: number;
}

const ICON_VARIANTS: IconVariant[] = [
    { fileName: 'icon.png', cornerRadiusPx: 0, visibleRatio: 1 },
    // Android shows 72 of 108 dp, and the mark must fit a circular mask. Its alpha channel is
    // also the monochrome icon.
    { fileName: 'adaptive-icon.png', cornerRadiusPx: null, visibleRatio: 62 / 108 },
    { fileName: 'splash-icon.png', cornerRadiusPx: 256, visibleRatio: 1 },
];

function renderIcon({ cornerRadiusPx, visibleRatio }: IconVariant): Buffer {
    const canvas = createCanvas(IMAGE_SIZE_PX, IMAGE_SIZE_PX);
    const context = canvas.getContext('2d');

    if (cornerRadiusPx !== null) {
        context.fillStyle = BACKGROUND_COLOR;
        context.roundRect(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX, cornerRadiusPx);
        context.fill();
    }

    drawMark(context, IMAGE_SIZE_PX * visibleRatio);

    return canvas.toBuffer('image/png');
}

for (const variant of ICON_VARIANTS) {
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, variant.fileName), renderIcon(variant));
}
