import type { SKRSContext2D } from '@napi-rs/canvas';
import { MathUtils } from 'three';

import { drawFloor, drawWall, EXTENT_CM, type Palette } from './backdrop';
import { drawMat } from './scenery';
import {
    fillCircle,
    fillGlow,
    fillPath,
    fillRectangle,
    type Rectangle,
    strokePath,
} from '../raster/canvas-shapes';
import { getRandomNumber, setRandomSeed } from '../seeded-random';

const SKYLINE_HALF_WIDTH_CM = 160;
const LIT_WINDOW_PROBABILITY = 0.4;
const CLOUD_POSITIONS = [
    { x: -104, y: -222 },
    { x: 44, y: -248 },
];
const FROND_ANGLES_DEG = [-75, -35, 5, 45];

/** From the furthest to the nearest. */
const HILLS = [
    { outline: 'M-200 -70Q-140 -80 -105 -112T-40 -92T30 -80T105 -120T200 -90', opacity: '48' },
    { outline: 'M-200 -50Q-130 -92 -70 -62T40 -52T200 -84', opacity: '78' },
    { outline: 'M-200 -48Q-110 -14 -30 -28T200 -14', opacity: 'a8' },
];

function drawSky(context: SKRSContext2D, palette: Palette, sunY: number): void {
    drawWall(context, palette);
    fillGlow(context, 0, sunY, 150, `${palette.highlight}90`);
    fillCircle(context, 0, sunY, 66, `${palette.highlight}e0`);

    for (const { x, y } of CLOUD_POSITIONS) {
        fillPath(
            context,
            `M${x} ${y}a7 7 0 0 1 3 -13a13 13 0 0 1 24 -5a10 10 0 0 1 16 6a6 6 0 0 1 3 12Z`,
            '#ffffff60',
        );
    }
}

function drawWindows(context: SKRSContext2D, [leftX, topY, width]: Rectangle, color: string): void {
    for (let x = leftX + 4; x < leftX + width - 6; x += 7) {
        for (let y = topY + 6; y < 0; y += 10) {
            if (getRandomNumber(0, 1) < LIT_WINDOW_PROBABILITY) {
                fillRectangle(context, [x, y, 3.4, 5], color);
            }
        }
    }
}

/** Buildings get lower towards the centre, which keeps the sky clear behind the figure. */
function drawBuildings(
    context: SKRSContext2D,
    palette: Palette,
    maxHeightCm: number,
    tint: string,
): void {
    // Each row of buildings has a different height, and so a different seed.
    setRandomSeed(maxHeightCm);

    let x = -SKYLINE_HALF_WIDTH_CM;

    while (x < SKYLINE_HALF_WIDTH_CM) {
        const width = getRandomNumber(20, 34);
        const centerFactor = MathUtils.lerp(0.45, 1, Math.min(1, Math.abs(x + width / 2) / 100));
        const height = maxHeightCm * centerFactor * getRandomNumber(0.65, 1);
        const building: Rectangle = [x, -height, width, height];

        fillRectangle(context, building, palette.wall[1]);
        fillRectangle(context, building, tint);
        drawWindows(context, building, `${palette.highlight}60`);
        x += width + 1.5;
    }
}

function drawPalmTree(context: SKRSContext2D, color: string): void {
    fillPath(context, 'M104 2Q112 -100 85 -190H90Q120 -100 114 2Z', color);

    for (const sign of [1, -1]) {
        for (const angleDeg of FROND_ANGLES_DEG) {
            context.save();
            context.translate(87, -190);
            context.scale(sign, 1);
            context.rotate(MathUtils.degToRad(angleDeg + 10));
            fillPath(context, 'M0 0Q22 -20 46 4Q22 -5 0 0', color);
            context.restore();
        }
    }
}

export function drawSkyline(context: SKRSContext2D, palette: Palette): void {
    drawSky(context, palette, -140);
    drawBuildings(context, palette, 185, `${palette.accent}70`);
    drawBuildings(context, palette, 115, `${palette.accent}a8`);
    drawFloor(context, palette);
    fillRectangle(context, [-EXTENT_CM, -16, 2 * EXTENT_CM, 16], palette.floor[1]);
    fillRectangle(context, [-EXTENT_CM, -19, 2 * EXTENT_CM, 4], palette.floor[0]);
}

export function drawHills(context: SKRSContext2D, palette: Palette): void {
    drawSky(context, palette, -140);

    for (const { outline, opacity } of HILLS) {
        const hill = `${outline}V0H-200Z`;

        fillPath(context, hill, palette.wall[1]);
        fillPath(context, hill, `${palette.accent}${opacity}`);
    }

    drawFloor(context, palette);
    drawMat(context, palette.accent);
}

export function drawBeach(context: SKRSContext2D, palette: Palette): void {
    drawSky(context, palette, -108);
    fillRectangle(context, [-EXTENT_CM, -58, 2 * EXTENT_CM, 58], '#6fd0d2');
    strokePath(
        context,
        'M-56 -52H56M-42 -43H46M-30 -33H26M-92 -26h22M62 -18h26M-66 -12h18',
        `${palette.highlight}b0`,
        2,
    );
    drawFloor(context, palette);
    strokePath(context, `M${-EXTENT_CM} 0H${EXTENT_CM}`, '#ffffffc0', 3);

    for (const sign of [1, -1]) {
        context.save();
        context.scale(sign, 1 + 0.08 * sign);
        drawPalmTree(context, palette.accent);
        context.restore();
    }
}
