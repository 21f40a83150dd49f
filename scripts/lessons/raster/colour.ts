/** sRGB packed as 0xRRGGBB. */
export type Colour = number;

export const WHITE: Colour = 0xffffff;

export function formatColour(colour: Colour): string {
    return `#${colour.toString(16).padStart(6, '0')}`;
}

export function packColour(red: number, green: number, blue: number): Colour {
    return (red << 16) | (green << 8) | blue;
}

export function mixColours(from: Colour, to: Colour, fraction: number): Colour {
    const remainder = 1 - fraction;

    return packColour(
        (from >> 16) * remainder + (to >> 16) * fraction,
        ((from >> 8) & 255) * remainder + ((to >> 8) & 255) * fraction,
        (from & 255) * remainder + (to & 255) * fraction,
    );
}
