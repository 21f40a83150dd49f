import { StyleSheet } from 'react-native-unistyles';

import { darkColors, lightColors } from './colors';
import { typography } from './typography';

export { type ColorName, darkColors } from './colors';
export { fontAssets, MAX_FONT_SCALES, type TextVariant } from './typography';

export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_DURATION_MS = 200;

const SPACING_UNIT = 4;

const sharedTokens = {
    typography,
    radius: { small: 12, medium: 16, large: 24, row: 28, card: 32, pill: 999 },
    gutter: 16,
    spacing: (unitCount: number): number => unitCount * SPACING_UNIT,
};

const themes = {
    dark: { ...sharedTokens, colors: darkColors },
    light: { ...sharedTokens, colors: lightColors },
};

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        dark: typeof themes.dark;
        light: typeof themes.light;
    }
}

StyleSheet.configure({ themes, settings: { initialTheme: 'dark' } });
