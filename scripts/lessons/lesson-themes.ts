import type { Backdrop } from './backdrops/backdrop';
import { drawSportsHall, drawStudio } from './backdrops/indoor-designs';
import { drawBeach, drawHills, drawSkyline } from './backdrops/outdoor-designs';
import { PALETTES } from './backdrops/palettes';
import { drawArches, drawDisco, drawHalo, drawNeon, drawSunburst } from './backdrops/stage-designs';
import { type Appearance, CLOTH_COLORS, HAIR_COLORS, SKIN_COLORS } from './character/appearance';

interface LessonTheme extends Appearance {
    drawBackdrop: Backdrop;
    /** Key of the backing track, in semitones from C. */
    keySemitones: number;
}

const THEMES_BY_LESSON_ID: Partial<Record<string, LessonTheme>> = {
    'step-touch': {
        drawBackdrop: (context) => drawHalo(context, PALETTES.lavender),
        keySemitones: 0,
        skinColor: SKIN_COLORS.tan,
        hair: { style: 'ponytail', color: HAIR_COLORS.plum },
        top: { style: 'cropTop', color: CLOTH_COLORS.coral },
        trousers: { style: 'joggers', color: CLOTH_COLORS.indigo },
        shoeColor: CLOTH_COLORS.coral,
        accentColor: CLOTH_COLORS.gold,
    },
    'disco-points': {
        drawBackdrop: (context) => drawDisco(context, PALETTES.violetNight),
        keySemitones: -3,
        skinColor: SKIN_COLORS.brown,
        hair: { style: 'curls', color: HAIR_COLORS.black },
        top: { style: 'longSleeve', color: CLOTH_COLORS.gold },
        trousers: { style: 'flares', color: CLOTH_COLORS.ivory },
        shoeColor: CLOTH_COLORS.pink,
        accentColor: CLOTH_COLORS.cyan,
    },
    'v-step': {
        drawBackdrop: (context) => drawSunburst(context, PALETTES.mint),
        keySemitones: 2,
        skinColor: SKIN_COLORS.light,
        hair: { style: 'ponytail', color: HAIR_COLORS.copper },
        top: { style: 'vest', color: CLOTH_COLORS.magenta },
        trousers: { style: 'leggings', color: CLOTH_COLORS.navy },
        shoeColor: CLOTH_COLORS.magenta,
        accentColor: CLOTH_COLORS.gold,
    },
    grapevine: {
        drawBackdrop: (context) => drawArches(context, PALETTES.peach),
        keySemitones: -1,
        skinColor: SKIN_COLORS.deep,
        hair: { style: 'bun', color: HAIR_COLORS.black },
        top: { style: 'tShirt', color: CLOTH_COLORS.teal },
        trousers: { style: 'flares', color: CLOTH_COLORS.navy },
        shoeColor: CLOTH_COLORS.teal,
        accentColor: CLOTH_COLORS.gold,
    },
    'hip-hop-grooves': {
        drawBackdrop: (context) => drawSkyline(context, PALETTES.dusk),
        keySemitones: -2,
        skinColor: SKIN_COLORS.deep,
        hair: { style: 'doubleBun', color: HAIR_COLORS.black },
        top: { style: 'tShirt', color: CLOTH_COLORS.gold },
        trousers: { style: 'joggers', color: CLOTH_COLORS.charcoal },
        shoeColor: CLOTH_COLORS.coral,
        accentColor: CLOTH_COLORS.coral,
    },
    'side-stretch': {
        drawBackdrop: (context) => drawStudio(context, PALETTES.sageAndOak),
        keySemitones: 2,
        skinColor: SKIN_COLORS.tan,
        hair: { style: 'bun', color: HAIR_COLORS.chestnut },
        top: { style: 'vest', color: CLOTH_COLORS.violet },
        trousers: { style: 'leggings', color: CLOTH_COLORS.navy },
        shoeColor: null,
        accentColor: CLOTH_COLORS.coral,
    },
    'squat-form': {
        drawBackdrop: (context) => drawSportsHall(context, PALETTES.blueAndMaple),
        keySemitones: -1,
        skinColor: SKIN_COLORS.brown,
        hair: { style: 'ponytail', color: HAIR_COLORS.black },
        top: { style: 'vest', color: CLOTH_COLORS.orange },
        trousers: { style: 'shorts', color: CLOTH_COLORS.navy },
        shoeColor: CLOTH_COLORS.orange,
        accentColor: CLOTH_COLORS.gold,
    },
    'jumping-jacks': {
        drawBackdrop: (context) => drawSunburst(context, PALETTES.lemon),
        keySemitones: 0,
        skinColor: SKIN_COLORS.brown,
        hair: { style: 'doubleBun', color: HAIR_COLORS.plum },
        top: { style: 'cropTop', color: CLOTH_COLORS.blue },
        trousers: { style: 'shorts', color: CLOTH_COLORS.indigo },
        shoeColor: CLOTH_COLORS.blue,
        accentColor: CLOTH_COLORS.coral,
    },
    'salsa-basic': {
        drawBackdrop: (context) => drawBeach(context, PALETTES.sunset),
        keySemitones: 2,
        skinColor: SKIN_COLORS.tan,
        hair: { style: 'curls', color: HAIR_COLORS.chestnut },
        top: { style: 'cropTop', color: CLOTH_COLORS.crimson },
        trousers: { style: 'flares', color: CLOTH_COLORS.charcoal },
        shoeColor: CLOTH_COLORS.crimson,
        accentColor: CLOTH_COLORS.gold,
    },
    'cha-cha': {
        drawBackdrop: (context) => drawBeach(context, PALETTES.lagoon),
        keySemitones: 4,
        skinColor: SKIN_COLORS.brown,
        hair: { style: 'bun', color: HAIR_COLORS.black },
        top: { style: 'cropTop', color: CLOTH_COLORS.gold },
        trousers: { style: 'leggings', color: CLOTH_COLORS.magenta },
        shoeColor: CLOTH_COLORS.magenta,
        accentColor: CLOTH_COLORS.coral,
    },
    charleston: {
        drawBackdrop: (context) => drawSunburst(context, PALETTES.emerald),
        keySemitones: -2,
        skinColor: SKIN_COLORS.fair,
        hair: { style: 'bob', color: HAIR_COLORS.black },
        top: { style: 'vest', color: CLOTH_COLORS.crimson },
        trousers: { style: 'flares', color: CLOTH_COLORS.charcoal },
        shoeColor: CLOTH_COLORS.crimson,
        accentColor: CLOTH_COLORS.gold,
    },
    'jazz-square': {
        drawBackdrop: (context) => drawStudio(context, PALETTES.blushAndOak),
        keySemitones: 1,
        skinColor: SKIN_COLORS.deep,
        hair: { style: 'curls', color: HAIR_COLORS.black },
        top: { style: 'longSleeve', color: CLOTH_COLORS.teal },
        trousers: { style: 'leggings', color: CLOTH_COLORS.charcoal },
        shoeColor: CLOTH_COLORS.teal,
        accentColor: CLOTH_COLORS.gold,
    },
    'tree-pose': {
        drawBackdrop: (context) => drawHills(context, PALETTES.mint),
        keySemitones: 0,
        skinColor: SKIN_COLORS.deep,
        hair: { style: 'bun', color: HAIR_COLORS.black },
        top: { style: 'cropTop', color: CLOTH_COLORS.orange },
        trousers: { style: 'leggings', color: CLOTH_COLORS.plum },
        shoeColor: null,
        accentColor: CLOTH_COLORS.gold,
    },
    'warrior-flow': {
        drawBackdrop: (context) => drawHills(context, PALETTES.peach),
        keySemitones: 3,
        skinColor: SKIN_COLORS.tan,
        hair: { style: 'ponytail', color: HAIR_COLORS.black },
        top: { style: 'vest', color: CLOTH_COLORS.teal },
        trousers: { style: 'leggings', color: CLOTH_COLORS.forest },
        shoeColor: null,
        accentColor: CLOTH_COLORS.gold,
    },
    'speed-skaters': {
        drawBackdrop: (context) => drawHalo(context, PALETTES.sky),
        keySemitones: 2,
        skinColor: SKIN_COLORS.fair,
        hair: { style: 'ponytail', color: HAIR_COLORS.blonde },
        top: { style: 'longSleeve', color: CLOTH_COLORS.crimson },
        trousers: { style: 'leggings', color: CLOTH_COLORS.navy },
        shoeColor: CLOTH_COLORS.crimson,
        accentColor: CLOTH_COLORS.cyan,
    },
    'waacking-arms': {
        drawBackdrop: (context) => drawDisco(context, PALETTES.crimsonNight),
        keySemitones: 0,
        skinColor: SKIN_COLORS.tan,
        hair: { style: 'bun', color: HAIR_COLORS.black },
        top: { style: 'longSleeve', color: CLOTH_COLORS.ivory },
        trousers: { style: 'flares', color: CLOTH_COLORS.cyan },
        shoeColor: CLOTH_COLORS.gold,
        accentColor: CLOTH_COLORS.gold,
    },
    'k-pop-combo': {
        drawBackdrop: (context) => drawNeon(context, PALETTES.blueNight),
        keySemitones: 3,
        skinColor: SKIN_COLORS.fair,
        hair: { style: 'doubleBun', color: HAIR_COLORS.pink },
        top: { style: 'longSleeve', color: CLOTH_COLORS.ivory },
        trousers: { style: 'joggers', color: CLOTH_COLORS.pink },
        shoeColor: CLOTH_COLORS.cyan,
        accentColor: CLOTH_COLORS.cyan,
    },
    bhangra: {
        drawBackdrop: (context) => drawArches(context, PALETTES.lemon),
        keySemitones: 2,
        skinColor: SKIN_COLORS.tan,
        hair: { style: 'ponytail', color: HAIR_COLORS.black },
        top: { style: 'tShirt', color: CLOTH_COLORS.magenta },
        trousers: { style: 'joggers', color: CLOTH_COLORS.teal },
        shoeColor: CLOTH_COLORS.magenta,
        accentColor: CLOTH_COLORS.orange,
    },
    tutting: {
        drawBackdrop: (context) => drawNeon(context, PALETTES.violetNight),
        keySemitones: -4,
        skinColor: SKIN_COLORS.light,
        hair: { style: 'bob', color: HAIR_COLORS.black },
        top: { style: 'longSleeve', color: CLOTH_COLORS.lime },
        trousers: { style: 'joggers', color: CLOTH_COLORS.ivory },
        shoeColor: CLOTH_COLORS.lime,
        accentColor: CLOTH_COLORS.pink,
    },
    'cheer-routine': {
        drawBackdrop: (context) => drawSportsHall(context, PALETTES.orangeAndMaple),
        keySemitones: 1,
        skinColor: SKIN_COLORS.deep,
        hair: { style: 'ponytail', color: HAIR_COLORS.black },
        top: { style: 'cropTop', color: CLOTH_COLORS.blue },
        trousers: { style: 'shorts', color: CLOTH_COLORS.blue },
        shoeColor: CLOTH_COLORS.blue,
        accentColor: CLOTH_COLORS.gold,
    },
};

export function getLessonTheme(lessonId: string): LessonTheme {
    const theme = THEMES_BY_LESSON_ID[lessonId];

    if (!theme) {
        throw new Error(`lessonId "${lessonId}" has no entry in THEMES_BY_LESSON_ID`);
    }

    return theme;
}
