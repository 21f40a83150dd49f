import type { SKRSContext2D } from '@napi-rs/canvas';

import { drawFloor, drawWall, EXTENT_CM, getFloorStripPath, type Palette } from './backdrop';
import { drawSparkles } from './scenery';
import {
    fillCircle,
    fillGlow,
    fillPath,
    fillRectangle,
    getEllipsePath,
    strokePath,
} from '../raster/canvas-shapes';
import { getRandomNumber, setRandomSeed } from '../seeded-random';

const FIGURE_CENTER_Y = -112;
const MIRROR_BALL = { y: -244, radius: 19, tileSize: 4.75 };
const MIRROR_BALL_SEED = 19;
const FLOOR_TILE_WIDTH_CM = 34;
const FLOOR_TILE_COLUMN_COUNT = 9;
const FLOOR_TILE_ROWS_Y = [0, 10, 23, 40, 62, 91, 130, 180];

/** Draws `rayCount` wedges, with equal gaps, around a point on the centre line. */
function drawRays(context: SKRSContext2D, centerY: number, rayCount: number, color: string): void {
    const halfWidth = EXTENT_CM * Math.tan(Math.PI / rayCount / 2);

    context.save();
    context.translate(0, centerY);

    for (let index = 0; index < rayCount; index++) {
        fillPath(context, `M0 0L${-halfWidth} ${EXTENT_CM}H${halfWidth}Z`, color);
        context.rotate((2 * Math.PI) / rayCount);
    }

    context.restore();
}

function drawMirrorBall(context: SKRSContext2D): void {
    const { y: centerY, radius, tileSize } = MIRROR_BALL;

    strokePath(context, `M0 ${-EXTENT_CM}V${centerY}`, '#ffffff90', 0.8);
    fillGlow(context, 0, centerY, 3 * radius, '#ffffff70');
    fillCircle(context, 0, centerY, radius, '#8f7fd0');
    context.save();
    context.beginPath();
    context.arc(0, centerY, radius, 0, 2 * Math.PI);
    context.clip();
    setRandomSeed(MIRROR_BALL_SEED);

    for (let x = -radius; x < radius; x += tileSize) {
        for (let y = centerY - radius; y < centerY + radius; y += tileSize) {
            context.globalAlpha = getRandomNumber(0.3, 1);
            fillRectangle(context, [x, y, 0.88 * tileSize, 0.88 * tileSize], '#fff');
        }
    }

    context.restore();
}

export function drawHalo(context: SKRSContext2D, palette: Palette): void {
    drawWall(context, palette);
    fillCircle(context, 0, FIGURE_CENTER_Y, 118, `${palette.highlight}28`);
    fillCircle(context, 0, FIGURE_CENTER_Y, 89, `${palette.highlight}b0`);
    drawFloor(context, palette);
}

export function drawArches(context: SKRSContext2D, palette: Palette): void {
    const arches = [
        { radius: 106, color: `${palette.accent}55` },
        { radius: 90, color: `${palette.highlight}66` },
        { radius: 74, color: `${palette.highlight}dd` },
    ];

    drawWall(context, palette);

    for (const { radius, color } of arches) {
        fillPath(context, `M${-radius} 0V-150A1 1 0 0 1 ${radius} -150V0Z`, color);
    }

    drawFloor(context, palette);
    fillPath(context, getFloorStripPath(-74, 74, 0, EXTENT_CM), `${palette.highlight}50`);
}

export function drawSunburst(context: SKRSContext2D, palette: Palette): void {
    drawWall(context, palette);
    drawRays(context, FIGURE_CENTER_Y, 16, `${palette.highlight}38`);
    fillGlow(context, 0, FIGURE_CENTER_Y, 140, palette.highlight);
    fillCircle(context, 0, FIGURE_CENTER_Y, 62, `${palette.highlight}c0`);
    drawFloor(context, palette);
    fillPath(context, getEllipsePath(0, 33, 96, 20), `${palette.highlight}55`);
}

export function drawDisco(context: SKRSContext2D, palette: Palette): void {
    const tileColors = [`${palette.highlight}70`, '#ffffff14', `${palette.accent}70`];

    drawWall(context, palette);
    drawRays(context, MIRROR_BALL.y, 15, '#ffffff12');
    fillGlow(context, 0, FIGURE_CENTER_Y, 150, `${palette.highlight}80`);
    drawSparkles(context, '#ffffffb0', -40);
    drawMirrorBall(context);
    drawFloor(context, palette);

    FLOOR_TILE_ROWS_Y.slice(1).forEach((nearY, row) => {
        for (let column = 0; column < FLOOR_TILE_COLUMN_COUNT; column++) {
            const leftX = (column - FLOOR_TILE_COLUMN_COUNT / 2) * FLOOR_TILE_WIDTH_CM;
            const tile = getFloorStripPath(
                leftX + 0.6,
                leftX + FLOOR_TILE_WIDTH_CM - 0.6,
                FLOOR_TILE_ROWS_Y[row] + 0.8,
                nearY,
            );

            fillPath(context, tile, tileColors[(row + column) % tileColors.length]);
        }
    });
}

export function drawNeon(context: SKRSContext2D, palette: Palette): void {
    const tubes = [
        { pathData: getEllipsePath(0, -122, 86), color: palette.highlight },
        { pathData: 'M0 -262L128 -122L0 18L-128 -122Z', color: palette.accent },
    ];

    drawWall(context, palette);
    fillGlow(context, 0, FIGURE_CENTER_Y, 140, `${palette.highlight}70`);

    for (const { pathData, color } of tubes) {
        for (let glowWidth = 18; glowWidth > 3; glowWidth -= 1) {
            strokePath(context, pathData, `${color}0a`, glowWidth);
        }

        strokePath(context, pathData, color, 2.8);
        strokePath(context, pathData, '#ffffffd0', 1.1);
    }

    drawFloor(context, palette);
    fillPath(context, getEllipsePath(0, 33, 98, 21), `${palette.highlight}38`);
    strokePath(context, `M${-EXTENT_CM} 0H${EXTENT_CM}`, palette.accent, 1);
}
