import { MathUtils } from 'three';

/** sRGB packed as 0xRRGGBB. */
export type Color = number;

export const WHITE: Color = 0xffffff;

export function formatColor(color: Color): string {
    return `#${color.toString(16).padStart(6, '0')}`;
}

export function packColor(red: number, green: number, blue: number): Color {
    return (red << 16) | (green << 8) | blue;
}

/** `channelIndex` is 0 for red, 1 for green and 2 for blue. */
export function getColorChannel(color: Color, channelIndex: number): number {
    return (color >> (16 - 8 * channelIndex)) & 0xff;
}

export function mixColors(from: Color, to: Color, fraction: number): Color {
    const [red, green, blue] = [0, 1, 2].map((index) =>
        MathUtils.lerp(getColorChannel(from, index), getColorChannel(to, index), fraction),
    );

    return packColor(red, green, blue);
}
