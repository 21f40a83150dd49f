import { createDefaultVideoName } from './names';

const CREATED_AT = new Date(2026, 0, 9, 18, 42).toISOString();

test.each([
    ['salsa_class  2.MOV', 'salsa class 2'],
    ['안무 💃.mp4', '안무 💃'],
])('names %s "%s"', (fileName, expectedName) => {
    expect(createDefaultVideoName(fileName, CREATED_AT)).toBe(expectedName);
});

test.each([
    null,
    '.mp4',
    'IMG_0042.MOV',
    '1000012345.mp4',
    'PXL_20260109_184201.mp4',
    '3f2a9c1e-77b0-4c1d-9a55-0e1f2a3b4c5d.mp4',
])('names %s by its date', (fileName) => {
    expect(createDefaultVideoName(fileName, CREATED_AT)).toBe('Video 9 Jan, 18:42');
});
