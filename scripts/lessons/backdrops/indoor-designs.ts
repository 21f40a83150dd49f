import type { SKRSContext2D } from '@napi-rs/canvas';

import { drawFloor, drawWall, EXTENT_CM, getFloorStripPath, type Palette } from './backdrop';
import { drawFloorboards, drawPotPlant } from './scenery';
import {
    createVerticalGradient,
    fillGlow,
    fillPath,
    fillRectangle,
    getEllipsePath,
    strokePath,
} from '../raster/canvas-shapes';

const WINDOW_CENTERS_X = [-74, 0, 74];
const WINDOW_HALF_WIDTH_CM = 28;
const WALL_STRIPE_OPACITIES = ['e0', '90', '48'];

export function drawStudio(context: SKRSContext2D, palette: Palette): void {
    const daylight = createVerticalGradient(context, -240, -50, [palette.highlight, '#ffffff']);

    drawWall(context, palette);
    drawFloor(context, palette);
    drawFloorboards(context);

    for (const centerX of WINDOW_CENTERS_X) {
        const leftX = centerX - WINDOW_HALF_WIDTH_CM;
        const rightX = centerX + WINDOW_HALF_WIDTH_CM;
        const outline = `M${leftX} -48V-212A1 1 0 0 1 ${rightX} -212V-48Z`;
        const transoms = [-212, -158, -104].map((y) => `M${leftX} ${y}H${rightX}`).join('');

        fillPath(context, outline, daylight);
        strokePath(context, `${transoms}M${centerX} -240V-48`, `${palette.wall[0]}70`, 1.2);
        strokePath(context, outline, '#ffffff', 2.6);
        fillPath(context, getFloorStripPath(leftX, rightX, 10, 74), '#ffffff2c');
    }

    fillRectangle(context, [-EXTENT_CM, -8, 2 * EXTENT_CM, 8], '#ffffffb0');
    drawPotPlant(context, -94, palette.accent);
}

export function drawSportsHall(context: SKRSContext2D, palette: Palette): void {
    drawWall(context, palette);

    WALL_STRIPE_OPACITIES.forEach((opacity, index) => {
        const y = -40 - 17 * index;
        const bendX = -22 - 10 * index;

        strokePath(
            context,
            `M${-EXTENT_CM} ${y}H${bendX}l96 -170H${EXTENT_CM}`,
            `${palette.accent}${opacity}`,
            12,
        );
    });

    fillGlow(context, 0, -115, 135, `${palette.highlight}e0`);
    drawFloor(context, palette);
    drawFloorboards(context);
    fillPath(context, getEllipsePath(0, 34, 88, 20), '#ffffff40');
    strokePath(
        context,
        `${getEllipsePath(0, 34, 88, 20)}M${-EXTENT_CM} 34H-88M88 34H${EXTENT_CM}`,
        '#ffffffd0',
        1.4,
    );
}
