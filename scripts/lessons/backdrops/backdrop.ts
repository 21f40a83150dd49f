import type { SKRSContext2D } from '@napi-rs/canvas';

import { createVerticalGradient, fillRectangle } from '../raster/canvas-shapes';

/** World z of the plane on which backdrops are drawn. */
export const WALL_Z = -1.4;
/** Backdrops cover this distance from their origin, which fills a landscape frame too. */
export const EXTENT_CM = 400;

/** Lines that run towards the camera converge at its height. */
const VANISHING_POINT_Y = -130;
const WALL_GRADIENT_TOP_Y = -290;
const FLOOR_GRADIENT_BOTTOM_Y = 100;

/**
 * Draws in centimetres on the wall. The origin is where the wall meets the floor behind the figure,
 * and y runs down: the figure covers y = -190 to 30, and a portrait frame x = -117 to 117.
 */
export type Backdrop = (context: SKRSContext2D) => void;

/** Colours are `#rrggbb`, so that a design can append an opacity. */
export interface Palette {
    wall: readonly [top: string, bottom: string];
    floor: readonly [far: string, near: string];
    highlight: string;
    accent: string;
}

export function drawWall(context: SKRSContext2D, { wall }: Palette): void {
    const gradient = createVerticalGradient(context, WALL_GRADIENT_TOP_Y, 0, wall);

    fillRectangle(context, [-EXTENT_CM, -EXTENT_CM, 2 * EXTENT_CM, 2 * EXTENT_CM], gradient);
}

export function drawFloor(context: SKRSContext2D, { floor }: Palette): void {
    const gradient = createVerticalGradient(context, 0, FLOOR_GRADIENT_BOTTOM_Y, floor);

    fillRectangle(context, [-EXTENT_CM, 0, 2 * EXTENT_CM, EXTENT_CM], gradient);
}

/** Returns the outline, between two rows, of a floor strip that meets the wall from `leftX` to `rightX`. */
export function getFloorStripPath(
    leftX: number,
    rightX: number,
    farY: number,
    nearY: number,
): string {
    const farScale = 1 - farY / VANISHING_POINT_Y;
    const nearScale = 1 - nearY / VANISHING_POINT_Y;

    return `M${leftX * farScale} ${farY}H${rightX * farScale}L${rightX * nearScale} ${nearY}H${leftX * nearScale}Z`;
}
