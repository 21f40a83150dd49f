import type { Palette } from './backdrop';

export const PALETTES = {
    lavender: {
        wall: ['#b9a6ff', '#ffd9df'],
        floor: ['#f9eaf6', '#d7c6fb'],
        highlight: '#fff8f0',
        accent: '#8f78e0',
    },
    mint: {
        wall: ['#6fd6c0', '#e4f8d8'],
        floor: ['#eefaea', '#a9e2cf'],
        highlight: '#fbfff2',
        accent: '#2f9f8f',
    },
    sky: {
        wall: ['#6db8ff', '#dff3ff'],
        floor: ['#eef6ff', '#b4d2f7'],
        highlight: '#fffdf2',
        accent: '#4f83dc',
    },
    peach: {
        wall: ['#ff9a7b', '#ffe3c2'],
        floor: ['#fdebd8', '#f6bd9c'],
        highlight: '#fff7e6',
        accent: '#e2644e',
    },
    lemon: {
        wall: ['#ffbf3c', '#ffe9a6'],
        floor: ['#fff1cf', '#f8c976'],
        highlight: '#fffbe8',
        accent: '#f08a2c',
    },
    sunset: {
        wall: ['#f2679a', '#ffd98a'],
        floor: ['#fde9c6', '#f3c592'],
        highlight: '#fff4cf',
        accent: '#8e3a78',
    },
    lagoon: {
        wall: ['#45b9ee', '#e6fbf1'],
        floor: ['#fff3d6', '#f3d7a2'],
        highlight: '#fffbe0',
        accent: '#1f8f7c',
    },
    dusk: {
        wall: ['#5f5bd6', '#ffb199'],
        floor: ['#d9c3e6', '#9c86c9'],
        highlight: '#ffe9c7',
        accent: '#5a479f',
    },
    emerald: {
        wall: ['#0b4f52', '#1b8a7a'],
        floor: ['#1e6f68', '#0b3b42'],
        highlight: '#ffe2a0',
        accent: '#e3b04b',
    },
    violetNight: {
        wall: ['#2a1470', '#8d35b8'],
        floor: ['#5b2aa0', '#2b1668'],
        highlight: '#ff7ac8',
        accent: '#5fd4ff',
    },
    blueNight: {
        wall: ['#0e1a52', '#2650b5'],
        floor: ['#274597', '#101b4d'],
        highlight: '#4fdcff',
        accent: '#ff6fcf',
    },
    crimsonNight: {
        wall: ['#3d0c3c', '#a81f5d'],
        floor: ['#7a1c55', '#350c36'],
        highlight: '#ff9a62',
        accent: '#ffd75e',
    },
    sageAndOak: {
        wall: ['#9fc4b0', '#cfe2d2'],
        floor: ['#f0d6b0', '#dcb184'],
        highlight: '#cdeafc',
        accent: '#d9805c',
    },
    blushAndOak: {
        wall: ['#e8a9a4', '#f6d6c8'],
        floor: ['#f3dcbb', '#dfb58c'],
        highlight: '#ffeccb',
        accent: '#fff6ea',
    },
    blueAndMaple: {
        wall: ['#a9cdf5', '#e6f1fb'],
        floor: ['#f7dcae', '#e6b478'],
        highlight: '#ffffff',
        accent: '#2f74e0',
    },
    orangeAndMaple: {
        wall: ['#ffd9ae', '#fff3e2'],
        floor: ['#f0cd9c', '#d9a068'],
        highlight: '#fffaf0',
        accent: '#f4602f',
    },
} satisfies Record<string, Palette>;
