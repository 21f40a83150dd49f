import { getFrameJoints } from '@/scoring';

import { readTrackFile } from './track-file';
import { createTemporaryDirectory } from '../test/tracks/files';

const { writeFile } = createTemporaryDirectory();
const nose = { x: 0.5, y: 0.25, c: 1 };

function createTrackText(overrides: object = {}) {
    return JSON.stringify({
        width: 540,
        height: 720,
        durationMs: 100,
        frames: [{ tMs: 0, joints: { nose } }],
        ...overrides,
    });
}

test.each([
    ['a plain file', createTrackText()],
    ['a byte order mark', `\uFEFF${createTrackText()}`],
    ['unknown fields', createTrackText({ videoId: 'a' })],
    [
        'unknown and null joints',
        createTrackText({
            frames: [{ tMs: 0, joints: { nose, leftEye: [1, 2], leftWrist: null } }],
        }),
    ],
])('reads %s', (_, text) => {
    expect(getFrameJoints(readTrackFile(writeFile('track.json', text)), 0)).toEqual({ nose });
});

test.each([
    ['an empty file', '', /track.json: invalid JSON: .+$/],
    ['text that is not JSON', 'one\ntwo', /track.json: invalid JSON: .+$/],
    ['an array', '[]', /track.json: root: .*expected object/],
    ['a width of 0', createTrackText({ width: 0 }), /track.json: width: /],
    ['missing frames', createTrackText({ frames: undefined }), /track.json: frames: /],
    ['a duration of a year', createTrackText({ durationMs: 3e10 }), /track.json: durationMs: /],
    [
        'a coordinate that is text',
        createTrackText({ frames: [{ tMs: 0, joints: { nose: { ...nose, x: '1' } } }] }),
        /frames\[0\].joints.nose.x: .*expected number/,
    ],
])('names the cause for %s', (_, text, expectedMessage) => {
    expect(() => readTrackFile(writeFile('track.json', text))).toThrow(expectedMessage);
});
