import type { Color } from '../raster/color';

export const SKIN_COLORS = {
    fair: 0xf3c2a2,
    light: 0xe9ae86,
    tan: 0xdb966e,
    brown: 0xb8764e,
    deep: 0x8f5a3a,
};

export const HAIR_COLORS = {
    black: 0x292031,
    plum: 0x361d38,
    chestnut: 0x5c3223,
    copper: 0xb9502a,
    blonde: 0xe2b262,
    pink: 0xf487b6,
};

export const CLOTH_COLORS = {
    coral: 0xff5461,
    crimson: 0xe02849,
    orange: 0xff7a33,
    gold: 0xffc533,
    lime: 0xb6e33a,
    teal: 0x14a394,
    cyan: 0x3fcdf2,
    blue: 0x2f6fe8,
    violet: 0x7a55e0,
    pink: 0xff5fa8,
    magenta: 0xd62f8f,
    indigo: 0x3b3399,
    navy: 0x232f63,
    plum: 0x722c6a,
    forest: 0x1c6157,
    charcoal: 0x2e3146,
    ivory: 0xf7f3ff,
};

export type HairStyle = 'ponytail' | 'bun' | 'doubleBun' | 'bob' | 'curls';
export type TopStyle = 'cropTop' | 'vest' | 'tShirt' | 'longSleeve';
export type TrouserStyle = 'joggers' | 'leggings' | 'flares' | 'shorts';

export interface Appearance {
    skinColor: Color;
    hair: { style: HairStyle; color: Color };
    top: { style: TopStyle; color: Color };
    trousers: { style: TrouserStyle; color: Color };
    /** Null for bare feet. */
    shoeColor: Color | null;
    /** Hair ties, earrings and the left wristband, which tells the arms apart. */
    accentColor: Color;
}
