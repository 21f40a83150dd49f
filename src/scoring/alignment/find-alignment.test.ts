import {
    addJitter,
    alignTracks,
    createDanceTrack,
    createStillTrack,
    hashToUnit,
    mapJoints,
    mirrorTrack,
    removeJoints,
    removeLowerBody,
    rotateJoint,
    shiftTrack,
} from '../../../test/tracks';
import { clamp } from '../math';
import { getOppositeName } from '../sides';
import type { Alignment } from '../types';

const dance = createDanceTrack({ durationMs: 30_000 });

/** Returns the part of `dance` from `startMs`, which therefore has an offset of `-startMs`. */
function createExcerpt(startMs: number, durationMs: number) {
    return createDanceTrack({ durationMs, getDanceTimeMs: (tMs) => tMs + startMs });
}

function createRepeatedStep(durationMs: number, offsetMs: number, seed = 1) {
    const periodMs = 2000;

    return createDanceTrack({
        durationMs,
        seed,
        getDanceTimeMs: (tMs) => 500 * Math.sin((2 * Math.PI * (tMs - offsetMs)) / periodMs),
    });
}

function expectAlignedAt(
    { isAligned, offsetMs }: Alignment,
    expectedOffsetMs: number,
    toleranceMs = 50,
) {
    expect(isAligned).toBe(true);
    expect(Math.abs(offsetMs - expectedOffsetMs)).toBeLessThanOrEqual(toleranceMs);
}

describe('offset', () => {
    test.each([0, 287_300, 585_000])(
        'finds 15 s from %i ms of a 10 minute reference',
        (startMs) => {
            const mine = addJitter(createExcerpt(startMs, 15_000));

            expectAlignedAt(alignTracks(createExcerpt(0, 600_000), mine), -startMs);
        },
    );

    test('finds a 4 s reference in a longer recording that is otherwise still', () => {
        const mine = createDanceTrack({
            durationMs: 20_000,
            getDanceTimeMs: (tMs) => clamp(tMs - 11_000, 0, 4000),
        });

        expectAlignedAt(alignTracks(createExcerpt(0, 4000), addJitter(mine)), 11_000);
    });

    test('aligns two 2 s clips', () => {
        expectAlignedAt(
            alignTracks(createExcerpt(0, 2000), addJitter(createExcerpt(500, 2000))),
            -500,
        );
    });

    test.each([3000, 3100, 3200])(
        'finds %i ms exactly in a pair long enough for the coarse search',
        (offsetMs) => {
            const reference = createExcerpt(0, 120_000);

            expect(alignTracks(reference, shiftTrack(reference, offsetMs)).offsetMs).toBe(offsetMs);
        },
    );

    test('finds 2 s that begin in the middle of a slow move', () => {
        const createSlowExcerpt = (startMs: number, durationMs: number) =>
            createDanceTrack({ durationMs, getDanceTimeMs: (tMs) => (tMs + startMs) / 8 });

        expectAlignedAt(
            alignTracks(createSlowExcerpt(0, 20_000), createSlowExcerpt(11_000, 2000)),
            -11_000,
        );
    });

    test('finds an offset between frames', () => {
        expectAlignedAt(alignTracks(dance, createExcerpt(1234, 20_000)), -1234, 10);
    });

    test('aligns an upper body with a full body', () => {
        expectAlignedAt(
            alignTracks(dance, removeLowerBody(addJitter(createExcerpt(2000, 10_000)))),
            -2000,
        );
    });

    test('aligns when half of the frames have no person', () => {
        const mine = mapJoints(createExcerpt(2000, 20_000), (joint, _, { tMs }) =>
            hashToUnit(tMs) > 0 ? joint : undefined,
        );

        expectAlignedAt(alignTracks(dance, mine), -2000, 0);
    });

    test('keeps the offset of the majority when a third is danced 300 ms late', () => {
        const mine = createDanceTrack({
            durationMs: 9000,
            getDanceTimeMs: (tMs) => (tMs < 6000 ? tMs : tMs - 300),
        });

        expectAlignedAt(alignTracks(dance, mine), 0, 0);
    });

    test.each([
        [0, 300],
        [-8000, -7700],
    ])(
        'takes the repeat of a step that is nearest to expectedOffsetMs %i',
        (expectedOffsetMs, nearestOffsetMs) => {
            const mine = addJitter(createRepeatedStep(10_000, 300));

            expectAlignedAt(
                alignTracks(createRepeatedStep(30_000, 0), mine, { expectedOffsetMs }),
                nearestOffsetMs,
            );
        },
    );
});

describe('sections', () => {
    const options = { expectedOffsetMs: -10_000, section: { startMs: 12_000, endMs: 13_000 } };

    test('corrects the expected offset of a 1 s section', () => {
        expectAlignedAt(alignTracks(dance, addJitter(createExcerpt(9700, 3500)), options), -9700);
    });

    test('does not match another part of the reference', () => {
        expect(alignTracks(dance, createExcerpt(20_000, 3500), options)).toMatchObject({
            offsetMs: -10_000,
            isAligned: false,
        });
    });

    test('is not aligned when the recording stops before the section', () => {
        expect(alignTracks(dance, createExcerpt(10_000, 300), options).isAligned).toBe(false);
    });
});

describe('mirroring', () => {
    test('detects a mirrored recording', () => {
        expect(alignTracks(dance, addJitter(mirrorTrack(dance))).isMirrored).toBe(true);
    });

    test('prefers unmirrored when the dance is symmetric', () => {
        const symmetricDance = mapJoints(dance, (joint, name, { joints }) => {
            const opposite = joints[getOppositeName(name)]!;

            return name.startsWith('right') ? { ...opposite, x: 1 - opposite.x } : joint;
        });

        expect(
            alignTracks(addJitter(symmetricDance, 1), addJitter(symmetricDance, 2)),
        ).toMatchObject({ isMirrored: false, isAligned: true });
    });
});

describe('no match', () => {
    const still = addJitter(createStillTrack({ durationMs: 30_000 }));

    test.each([
        ['two different dances', dance, createDanceTrack({ durationMs: 30_000, seed: 2 })],
        [
            'two different steps at the same tempo',
            createRepeatedStep(60_000, 0),
            createRepeatedStep(60_000, 0, 2),
        ],
        ['a dance and standing still', dance, still],
        ['a held pose and a dance', still, dance],
        [
            'a 2 s pose and a dance that pauses in it',
            createStillTrack({ durationMs: 2000 }),
            createDanceTrack({
                durationMs: 20_000,
                getDanceTimeMs: (tMs) => Math.max(tMs - 2000, 0),
            }),
        ],
        ['a dance and an empty room', dance, removeJoints(dance, {})],
        ['a dance and a single frame', dance, createExcerpt(0, 100)],
        ['a dance and no frames', dance, createExcerpt(0, 0)],
    ])('keeps the expected offset for %s', (_, reference, mine) => {
        expect(alignTracks(reference, mine, { expectedOffsetMs: -150 })).toMatchObject({
            offsetMs: -150,
            isMirrored: false,
            isAligned: false,
        });
    });
});

test('the confidence does not grow with the number of repeats of a step', () => {
    const [shortConfidence, longConfidence] = [10_000, 60_000].map(
        (durationMs) =>
            alignTracks(createRepeatedStep(durationMs, 0), createRepeatedStep(durationMs, 0))
                .confidence,
    );

    expect(longConfidence).toBeLessThanOrEqual(shortConfidence);
});

describe('held poses', () => {
    const pose = rotateJoint(createStillTrack({ durationMs: 8000 }), {
        jointName: 'leftHip',
        angleDeg: 60,
    });
    const reference = addJitter(pose, 2);

    test('aligns the same pose at the expected offset', () => {
        expectAlignedAt(
            alignTracks(reference, addJitter(pose), { expectedOffsetMs: -150 }),
            -150,
            0,
        );
    });

    test('aligns the pose with one elbow 40° off', () => {
        const mine = rotateJoint(pose, { jointName: 'rightElbow', angleDeg: 40 });

        expect(alignTracks(reference, mine).isAligned).toBe(true);
    });

    test('aligns a learner who takes 1 s to get into the pose', () => {
        const mine = rotateJoint(pose, { jointName: 'leftHip', angleDeg: -60, endMs: 1000 });

        expect(alignTracks(reference, mine).isAligned).toBe(true);
    });

    test('finds a pose that starts 5 s into a recording longer than the reference', () => {
        const mine = rotateJoint(createStillTrack({ durationMs: 12_000 }), {
            jointName: 'torso',
            angleDeg: 70,
            endMs: 5000,
        });

        expectAlignedAt(alignTracks(createStillTrack({ durationMs: 4000 }), mine), 5000, 300);
    });

    test('ignores the pose during the lead-in of a section', () => {
        const mine = rotateJoint(pose, { jointName: 'torso', angleDeg: 70, endMs: 5000 });
        const section = { startMs: 5000, endMs: 8000 };

        expectAlignedAt(alignTracks(reference, mine, { section }), 0, 0);
    });

    test('detects the mirrored pose', () => {
        expect(alignTracks(reference, mirrorTrack(pose))).toMatchObject({
            isMirrored: true,
            isAligned: true,
        });
    });

    test('does not align a different pose', () => {
        const mine = rotateJoint(pose, { jointName: 'torso', angleDeg: 70 });

        expect(alignTracks(reference, mine).isAligned).toBe(false);
    });
});
