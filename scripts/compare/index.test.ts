import {
    createDanceTrack,
    mirrorTrack,
    removeJoints,
    rotateJoint,
    serialiseTrack,
    shiftTrack,
} from '../../test/tracks';
import { createTemporaryDirectory } from '../../test/tracks/files';

const { writeFile, runScript } = createTemporaryDirectory();
const dance = createDanceTrack({ durationMs: 10_000 });

writeFile('reference.json', serialiseTrack(dance));

test("prints the comparison of two files named relative to the caller's directory", () => {
    const mine = rotateJoint(mirrorTrack(dance), {
        jointName: 'rightElbow',
        angleDeg: -60,
        startMs: 3500,
        endMs: 4500,
    });

    writeFile('my recording.json', serialiseTrack(shiftTrack(mine, 700)));

    expect(JSON.parse(runScript('compare', 'reference.json', 'my recording.json').stdout)).toEqual({
        status: 'scored',
        offsetMs: 700,
        isMirrored: true,
        isAligned: true,
        alignmentConfidence: expect.any(Number),
        overall: 99,
        parts: { leftArm: 100, rightArm: 95, torso: 100, leftLeg: 100, rightLeg: 100 },
        worstTMs: 4000,
        corrections: [
            expect.objectContaining({
                tMs: expect.any(Number),
                part: 'rightArm',
                correctionType: 'straightenElbow',
            }),
        ],
    });
});

test('reports noPerson as a result, not as an error', () => {
    writeFile('empty-room.json', serialiseTrack(removeJoints(dance, {})));

    const { status, stdout } = runScript('compare', 'reference.json', 'empty-room.json');

    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({
        status: 'noPerson',
        overall: null,
        worstTMs: null,
        corrections: [],
    });
});

test.each([
    ['a missing file', ['reference.json', 'absent.json'], /^.*absent.json: ENOENT.*\n$/],
    ['a missing argument', ['reference.json'], /^Usage: .*\n$/],
])('fails with one line for %s', (_, scriptArguments, expectedLine) => {
    expect(runScript('compare', ...scriptArguments)).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringMatching(expectedLine),
    });
});
