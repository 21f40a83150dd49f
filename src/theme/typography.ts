import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

/** Android selects a custom font's weight by family name, so each weight is its own family. */
export const fontAssets = {
    Inter400: Inter_400Regular,
    Inter500: Inter_500Medium,
    Inter600: Inter_600SemiBold,
    Inter700: Inter_700Bold,
    Inter800: Inter_800ExtraBold,
};

export const typography = {
    countdown: { fontFamily: 'Inter800', fontSize: 200, lineHeight: 240 },
    display: { fontFamily: 'Inter800', fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
    largeTitle: { fontFamily: 'Inter800', fontSize: 34, lineHeight: 41, letterSpacing: -1 },
    title: { fontFamily: 'Inter800', fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
    heading: { fontFamily: 'Inter700', fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
    subheading: { fontFamily: 'Inter700', fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
    label: { fontFamily: 'Inter600', fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
    rowLabel: { fontFamily: 'Inter500', fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
    body: { fontFamily: 'Inter400', fontSize: 16, lineHeight: 24 },
    smallLabel: { fontFamily: 'Inter600', fontSize: 14, lineHeight: 20 },
    smallBody: { fontFamily: 'Inter400', fontSize: 14, lineHeight: 20 },
    captionLabel: { fontFamily: 'Inter600', fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: 'Inter400', fontSize: 12, lineHeight: 16 },
};

/** Limits on the system's text size. */
export const MAX_FONT_SCALES = {
    default: 2,
    /** In a narrow column or over a video, where a larger size breaks words or hides the picture. */
    narrow: 1.5,
    /** In a control of fixed size. */
    compact: 1.25,
};

export type TextVariant = keyof typeof typography;
