import type { SKRSContext2D } from '@napi-rs/canvas';
import { MathUtils } from 'three';

import { EXTENT_CM, getFloorStripPath } from './backdrop';
import { fillPath, fillRectangle, strokePath } from '../raster/canvas-shapes';
import { getRandomNumber, setRandomSeed } from '../seeded-random';

const FLOORBOARD_WIDTH_CM = 18;
const SPARKLE_COUNT = 34;
const SPARKLE_SEED = 34;
const LEAF_ANGLES_DEG = [-48, 44, -26, 22, -4];

export function drawFloorboards(context: SKRSContext2D): void {
    for (let x = -EXTENT_CM; x < EXTENT_CM; x += 2 * FLOORBOARD_WIDTH_CM) {
        const board = getFloorStripPath(x, x + FLOORBOARD_WIDTH_CM, 0, EXTENT_CM);

        fillPath(context, board, '#ffffff12');
        strokePath(context, board, '#50280f1c', 0.5);
    }
}

export function drawMat(context: SKRSContext2D, color: string): void {
    const mat = getFloorStripPath(-80, 80, 19, 46);

    fillPath(context, mat, color);
    strokePath(context, mat, color, 4);
}

/** Scatters four-pointed stars over the wall above `bottomY`. */
export function drawSparkles(context: SKRSContext2D, color: string, bottomY: number): void {
    setRandomSeed(SPARKLE_SEED);

    for (let index = 0; index < SPARKLE_COUNT; index++) {
        const x = getRandomNumber(-130, 130);
        const y = getRandomNumber(-310, bottomY);
        const radius = getRandomNumber(1.2, 4);
        const curve = `Q${x} ${y}`;

        fillPath(
            context,
            `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}` +
                `${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}`,
            color,
        );
    }
}

export function drawPotPlant(context: SKRSContext2D, x: number, potColor: string): void {
    LEAF_ANGLES_DEG.forEach((angleDeg, index) => {
        context.save();
        context.translate(x, -16);
        context.rotate(MathUtils.degToRad(angleDeg));
        context.scale(0.7 + index * 0.1, 0.7 + index * 0.1);
        fillPath(
            context,
            'M0 0C-3 -20 -17 -38 0 -62C17 -38 3 -20 0 0',
            index % 2 ? '#3f9470' : '#57ad7f',
        );
        strokePath(context, 'M0 0V-50', '#ffffff38', 0.7);
        context.restore();
    });
    fillRectangle(context, [x - 12, -19, 24, 25], potColor, [2, 2, 8, 8]);
}
