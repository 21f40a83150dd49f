import type { SKRSContext2D } from '@napi-rs/canvas';

import { drawFloor, drawWall, EXTENT_CM, type Palette } from './backdrop';
import { drawFloorboards, drawPotPlant } from './scenery';
import {
    createVerticalGradient,
    fillCircle,
    fillGlow,
    fillPath,
    fillRectangle,
    getEllipsePath,
    strokePath,
} from '../raster/canvas-shapes';

const PALETTE: Palette = {
    wall: ['#dccdbb', '#efe4d5'],
    floor: ['#c99d72', '#ab7b52'],
    highlight: '#fbf6ee',
    accent: '#cf7a55',
};
const WOOD_COLOR = '#7d5638';
const BOOK_COLORS = ['#cf7a55', '#58798f', '#e3b95f', '#7d9c86', '#fbf6ee'];

function drawWindow(context: SKRSContext2D): void {
    fillRectangle(
        context,
        [-146, -218, 88, 122],
        createVerticalGradient(context, -218, -96, ['#a9d6f2', '#eef8fb']),
    );
    fillPath(context, 'M-146 -96V-122q14 -22 30 -6q16 -24 34 -2q14 -10 24 4V-96Z', '#b2d6b4');
    strokePath(context, 'M-146 -218h88v122h-88ZM-102 -218v122M-146 -164h88', PALETTE.highlight, 4);

    for (const x of [-168, -66]) {
        fillRectangle(context, [x, -230, 28, 168], '#e6c9a0', 3);
        strokePath(context, `M${x + 7} -228v164m7 0v-164m7 0v164`, '#b98f5a38', 1.6);
    }

    strokePath(context, 'M-174 -231H-32', WOOD_COLOR, 2.4);
}

function drawSofa(context: SKRSContext2D): void {
    fillPath(context, getEllipsePath(132, 7, 98, 5), '#40200f30');
    strokePath(context, 'M56 -8l-2 14M208 -8l2 14', WOOD_COLOR, 4);
    fillRectangle(context, [52, -82, 160, 60], '#8ba79b', 12);
    fillRectangle(context, [52, -42, 160, 36], '#9db8ac', 6);
    strokePath(context, 'M132 -80V-22M56 -22H208', '#5f7d7260', 1);
    fillRectangle(context, [66, -72, 34, 32], '#e3b95f', 7);
    fillRectangle(context, [164, -72, 34, 32], PALETTE.highlight, 7);
    fillRectangle(context, [42, -58, 19, 53], '#7d9a8e', 8);
    fillRectangle(context, [203, -58, 19, 53], '#7d9a8e', 8);
}

function drawPicture(context: SKRSContext2D, x: number, y: number): void {
    fillRectangle(context, [x, y, 42, 54], WOOD_COLOR, 1);
    fillRectangle(context, [x + 2, y + 2, 38, 50], PALETTE.highlight);
    fillCircle(context, x + 26, y + 18, 7, PALETTE.accent);
    fillPath(context, `M${x + 6} ${y + 47}l10 -22l8 14l4 -6l8 14Z`, '#58798f');
}

function drawFloorLamp(context: SKRSContext2D): void {
    fillGlow(context, 262, -150, 70, '#fff3c8b0');
    strokePath(context, 'M262 -140V4m-14 0h28', WOOD_COLOR, 2.6);
    fillPath(context, 'M248 -170h28l9 34h-46Z', '#fff6dc');
}

function drawBookcase(context: SKRSContext2D): void {
    fillRectangle(context, [-306, -158, 84, 162], WOOD_COLOR, 2);

    for (let shelfIndex = 0; shelfIndex < 4; shelfIndex++) {
        const shelfY = -120 + 39 * shelfIndex;

        fillRectangle(context, [-302, shelfY - 34, 76, 35], '#5f3f28');

        for (let bookIndex = 0; bookIndex < 8 - (shelfIndex % 3); bookIndex++) {
            const height = 22 + ((bookIndex * 5 + shelfIndex * 3) % 8);
            const color = BOOK_COLORS[(bookIndex + 2 * shelfIndex) % BOOK_COLORS.length];

            fillRectangle(context, [-300 + 8 * bookIndex, shelfY + 1 - height, 7, height], color);
        }
    }
}

export function drawLivingRoom(context: SKRSContext2D): void {
    drawWall(context, PALETTE);
    drawFloor(context, PALETTE);
    drawFloorboards(context);
    fillRectangle(context, [-EXTENT_CM, -10, 2 * EXTENT_CM, 10], PALETTE.highlight);
    fillPath(context, getEllipsePath(0, 42, 128, 27), '#eadfce');
    strokePath(context, getEllipsePath(0, 41.5, 116, 22.5), `${PALETTE.accent}90`, 1.4);
    drawWindow(context);
    drawBookcase(context);
    drawPicture(context, 56, -186);
    drawPicture(context, 128, -170);
    drawSofa(context);
    drawFloorLamp(context);
    drawPotPlant(context, -96, PALETTE.accent);
}
