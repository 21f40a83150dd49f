import type { Backdrop } from './backdrops/backdrop';
import { drawSportsHall, drawStudio } from './backdrops/indoor-designs';
import { drawBeach, drawHills, drawSkyline } from './backdrops/outdoor-designs';
import { PALETTES } from './backdrops/palettes';
import { drawArches, drawDisco, drawHalo, drawNeon, drawSunburst } from './backdrops/stage-designs';
import { type Appearance, CLOTH_COLOURS, HAIR_COLOURS, SKIN_COLOURS } from './character/appearance';

interface LessonTheme extends Appearance {
    backdrop: Backdrop;
    /** Key of the backing track, in semitones from C. */
    keySemitones: number;
}

const THEMES_BY_LESSON_ID: Partial<Record<string, LessonTheme>> = {
    'step-touch': {
        backdrop: (context) => drawHalo(context, PALETTES.lavender),
        keySemitones: 0,
        skinColour: SKIN_COLOURS.tan,
        hair: { style: 'ponytail', colour: HAIR_COLOURS.plum },
        top: { style: 'cropTop', colour: CLOTH_COLOURS.coral },
        trousers: { style: 'joggers', colour: CLOTH_COLOURS.indigo },
        shoeColour: CLOTH_COLOURS.coral,
        accentColour: CLOTH_COLOURS.gold,
    },
    'disco-points': {
        backdrop: (context) => drawDisco(context, PALETTES.violetNight),
        keySemitones: -3,
        skinColour: SKIN_COLOURS.brown,
        hair: { style: 'curls', colour: HAIR_COLOURS.black },
        top: { style: 'longSleeve', colour: CLOTH_COLOURS.gold },
        trousers: { style: 'flares', colour: CLOTH_COLOURS.ivory },
        shoeColour: CLOTH_COLOURS.pink,
        accentColour: CLOTH_COLOURS.cyan,
    },
    'v-step': {
        backdrop: (context) => drawSunburst(context, PALETTES.mint),
        keySemitones: 2,
        skinColour: SKIN_COLOURS.light,
        hair: { style: 'ponytail', colour: HAIR_COLOURS.copper },
        top: { style: 'vest', colour: CLOTH_COLOURS.magenta },
        trousers: { style: 'leggings', colour: CLOTH_COLOURS.navy },
        shoeColour: CLOTH_COLOURS.magenta,
        accentColour: CLOTH_COLOURS.gold,
    },
    grapevine: {
        backdrop: (context) => drawArches(context, PALETTES.peach),
        keySemitones: -1,
        skinColour: SKIN_COLOURS.deep,
        hair: { style: 'bun', colour: HAIR_COLOURS.black },
        top: { style: 'tShirt', colour: CLOTH_COLOURS.teal },
        trousers: { style: 'flares', colour: CLOTH_COLOURS.navy },
        shoeColour: CLOTH_COLOURS.teal,
        accentColour: CLOTH_COLOURS.gold,
    },
    'hip-hop-grooves': {
        backdrop: (context) => drawSkyline(context, PALETTES.dusk),
        keySemitones: -2,
        skinColour: SKIN_COLOURS.deep,
        hair: { style: 'doubleBun', colour: HAIR_COLOURS.black },
        top: { style: 'tShirt', colour: CLOTH_COLOURS.gold },
        trousers: { style: 'joggers', colour: CLOTH_COLOURS.charcoal },
        shoeColour: CLOTH_COLOURS.coral,
        accentColour: CLOTH_COLOURS.coral,
    },
    'side-stretch': {
        backdrop: (context) => drawStudio(context, PALETTES.sageAndOak),
        keySemitones: 2,
        skinColour: SKIN_COLOURS.tan,
        hair: { style: 'bun', colour: HAIR_COLOURS.chestnut },
        top: { style: 'vest', colour: CLOTH_COLOURS.violet },
        trousers: { style: 'leggings', colour: CLOTH_COLOURS.navy },
        shoeColour: null,
        accentColour: CLOTH_COLOURS.coral,
    },
    'squat-form': {
        backdrop: (context) => drawSportsHall(context, PALETTES.blueAndMaple),
        keySemitones: -1,
        skinColour: SKIN_COLOURS.brown,
        hair: { style: 'ponytail', colour: HAIR_COLOURS.black },
        top: { style: 'vest', colour: CLOTH_COLOURS.orange },
        trousers: { style: 'shorts', colour: CLOTH_COLOURS.navy },
        shoeColour: CLOTH_COLOURS.orange,
        accentColour: CLOTH_COLOURS.gold,
    },
    'jumping-jacks': {
        backdrop: (context) => drawSunburst(context, PALETTES.lemon),
        keySemitones: 0,
        skinColour: SKIN_COLOURS.brown,
        hair: { style: 'doubleBun', colour: HAIR_COLOURS.plum },
        top: { style: 'cropTop', colour: CLOTH_COLOURS.blue },
        trousers: { style: 'shorts', colour: CLOTH_COLOURS.indigo },
        shoeColour: CLOTH_COLOURS.blue,
        accentColour: CLOTH_COLOURS.coral,
    },
    'salsa-basic': {
        backdrop: (context) => drawBeach(context, PALETTES.sunset),
        keySemitones: 2,
        skinColour: SKIN_COLOURS.tan,
        hair: { style: 'curls', colour: HAIR_COLOURS.chestnut },
        top: { style: 'cropTop', colour: CLOTH_COLOURS.crimson },
        trousers: { style: 'flares', colour: CLOTH_COLOURS.charcoal },
        shoeColour: CLOTH_COLOURS.crimson,
        accentColour: CLOTH_COLOURS.gold,
    },
    'cha-cha': {
        backdrop: (context) => drawBeach(context, PALETTES.lagoon),
        keySemitones: 4,
        skinColour: SKIN_COLOURS.brown,
        hair: { style: 'bun', colour: HAIR_COLOURS.black },
        top: { style: 'cropTop', colour: CLOTH_COLOURS.gold },
        trousers: { style: 'leggings', colour: CLOTH_COLOURS.magenta },
        shoeColour: CLOTH_COLOURS.magenta,
        accentColour: CLOTH_COLOURS.coral,
    },
    charleston: {
        backdrop: (context) => drawSunburst(context, PALETTES.emerald),
        keySemitones: -2,
        skinColour: SKIN_COLOURS.fair,
        hair: { style: 'bob', colour: HAIR_COLOURS.black },
        top: { style: 'vest', colour: CLOTH_COLOURS.crimson },
        trousers: { style: 'flares', colour: CLOTH_COLOURS.charcoal },
        shoeColour: CLOTH_COLOURS.crimson,
        accentColour: CLOTH_COLOURS.gold,
    },
    'jazz-square': {
        backdrop: (context) => drawStudio(context, PALETTES.blushAndOak),
        keySemitones: 1,
        skinColour: SKIN_COLOURS.deep,
        hair: { style: 'curls', colour: HAIR_COLOURS.black },
        top: { style: 'longSleeve', colour: CLOTH_COLOURS.teal },
        trousers: { style: 'leggings', colour: CLOTH_COLOURS.charcoal },
        shoeColour: CLOTH_COLOURS.teal,
        accentColour: CLOTH_COLOURS.gold,
    },
    'tree-pose': {
        backdrop: (context) => drawHills(context, PALETTES.mint),
        keySemitones: 0,
        skinColour: SKIN_COLOURS.deep,
        hair: { style: 'bun', colour: HAIR_COLOURS.black },
        top: { style: 'cropTop', colour: CLOTH_COLOURS.orange },
        trousers: { style: 'leggings', colour: CLOTH_COLOURS.plum },
        shoeColour: null,
        accentColour: CLOTH_COLOURS.gold,
    },
    'warrior-flow': {
        backdrop: (context) => drawHills(context, PALETTES.peach),
        keySemitones: 3,
        skinColour: SKIN_COLOURS.tan,
        hair: { style: 'ponytail', colour: HAIR_COLOURS.black },
        top: { style: 'vest', colour: CLOTH_COLOURS.teal },
        trousers: { style: 'leggings', colour: CLOTH_COLOURS.forest },
        shoeColour: null,
        accentColour: CLOTH_COLOURS.gold,
    },
    'speed-skaters': {
        backdrop: (context) => drawHalo(context, PALETTES.sky),
        keySemitones: 2,
        skinColour: SKIN_COLOURS.fair,
        hair: { style: 'ponytail', colour: HAIR_COLOURS.blonde },
        top: { style: 'longSleeve', colour: CLOTH_COLOURS.crimson },
        trousers: { style: 'leggings', colour: CLOTH_COLOURS.navy },
        shoeColour: CLOTH_COLOURS.crimson,
        accentColour: CLOTH_COLOURS.cyan,
    },
    'waacking-arms': {
        backdrop: (context) => drawDisco(context, PALETTES.crimsonNight),
        keySemitones: 0,
        skinColour: SKIN_COLOURS.tan,
        hair: { style: 'bun', colour: HAIR_COLOURS.black },
        top: { style: 'longSleeve', colour: CLOTH_COLOURS.ivory },
        trousers: { style: 'flares', colour: CLOTH_COLOURS.cyan },
        shoeColour: CLOTH_COLOURS.gold,
        accentColour: CLOTH_COLOURS.gold,
    },
    'k-pop-combo': {
        backdrop: (context) => drawNeon(context, PALETTES.blueNight),
        keySemitones: 3,
        skinColour: SKIN_COLOURS.fair,
        hair: { style: 'doubleBun', colour: HAIR_COLOURS.pink },
        top: { style: 'longSleeve', colour: CLOTH_COLOURS.ivory },
        trousers: { style: 'joggers', colour: CLOTH_COLOURS.pink },
        shoeColour: CLOTH_COLOURS.cyan,
        accentColour: CLOTH_COLOURS.cyan,
    },
    bhangra: {
        backdrop: (context) => drawArches(context, PALETTES.lemon),
        keySemitones: 2,
        skinColour: SKIN_COLOURS.tan,
        hair: { style: 'ponytail', colour: HAIR_COLOURS.black },
        top: { style: 'tShirt', colour: CLOTH_COLOURS.magenta },
        trousers: { style: 'joggers', colour: CLOTH_COLOURS.teal },
        shoeColour: CLOTH_COLOURS.magenta,
        accentColour: CLOTH_COLOURS.orange,
    },
    tutting: {
        backdrop: (context) => drawNeon(context, PALETTES.violetNight),
        keySemitones: -4,
        skinColour: SKIN_COLOURS.light,
        hair: { style: 'bob', colour: HAIR_COLOURS.black },
        top: { style: 'longSleeve', colour: CLOTH_COLOURS.lime },
        trousers: { style: 'joggers', colour: CLOTH_COLOURS.ivory },
        shoeColour: CLOTH_COLOURS.lime,
        accentColour: CLOTH_COLOURS.pink,
    },
    'cheer-routine': {
        backdrop: (context) => drawSportsHall(context, PALETTES.orangeAndMaple),
        keySemitones: 1,
        skinColour: SKIN_COLOURS.deep,
        hair: { style: 'ponytail', colour: HAIR_COLOURS.black },
        top: { style: 'cropTop', colour: CLOTH_COLOURS.blue },
        trousers: { style: 'shorts', colour: CLOTH_COLOURS.blue },
        shoeColour: CLOTH_COLOURS.blue,
        accentColour: CLOTH_COLOURS.gold,
    },
};

export function getLessonTheme(lessonId: string): LessonTheme {
    const theme = THEMES_BY_LESSON_ID[lessonId];

    if (!theme) {
        throw new Error(`lessonId "${lessonId}" has no entry in THEMES_BY_LESSON_ID`);
    }

    return theme;
}
