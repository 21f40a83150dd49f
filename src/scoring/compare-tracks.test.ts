import { findOutOfViewParts, getOverlap } from './compare-tracks';
import type { Joint } from './pose-track';
import { getScoresAt } from './score-series';
import {
    createDanceTrack,
    createStillTrack,
    mapJoints,
    mirrorTrack,
    removeJoints,
    removeLowerBody,
    rotateJoint,
    scoreTracks,
    shiftTrack,
    swapSides,
} from '../../test/tracks';

const dance = createDanceTrack({ durationMs: 10_000 });

function changeLeftWrist(change: Partial<Joint>) {
    return mapJoints(dance, (joint, name) =>
        name === 'leftWrist' ? { ...joint, ...change } : joint,
    );
}

describe('part scores', () => {
    test.each([
        ['leftShoulder', 'leftArm'],
        ['leftElbow', 'leftArm'],
        ['rightShoulder', 'rightArm'],
        ['rightElbow', 'rightArm'],
        ['leftHip', 'leftLeg'],
        ['leftKnee', 'leftLeg'],
        ['rightHip', 'rightLeg'],
        ['rightKnee', 'rightLeg'],
    ] as const)('a %s that is 30° off lowers only %s, to 75', (jointName, partName) => {
        const { parts } = scoreTracks(dance, rotateJoint(dance, { jointName, angleDeg: 30 }));

        expect(parts).toEqual({
            leftArm: 100,
            rightArm: 100,
            torso: 100,
            leftLeg: 100,
            rightLeg: 100,
            [partName]: 75,
        });
    });

    test('a lean of 12° tilts spine and shoulder line, so the torso scores 80', () => {
        const mine = rotateJoint(dance, { jointName: 'torso', angleDeg: 12 });

        expect(scoreTracks(dance, mine).parts.torso).toBe(80);
    });

    test('clamps a mean difference above 60° to 0', () => {
        const mine = rotateJoint(dance, { jointName: 'leftElbow', angleDeg: 150 });

        expect(scoreTracks(dance, mine).parts.leftArm).toBe(0);
    });

    describe('with a straight left arm as the starting pose', () => {
        const still = createStillTrack({ durationMs: 1000 });
        const straight = mapJoints(still, (joint, name, { joints: { leftShoulder, leftElbow } }) =>
            name === 'leftWrist'
                ? {
                      ...joint,
                      x: 2 * leftElbow!.x - leftShoulder!.x,
                      y: 2 * leftElbow!.y - leftShoulder!.y,
                  }
                : joint,
        );
        const bendElbow = (angleDeg: number) =>
            rotateJoint(straight, { jointName: 'leftElbow', angleDeg });

        test('distinguishes a forearm bent up from one bent down', () => {
            expect(scoreTracks(bendElbow(30), bendElbow(-30)).parts.leftArm).toBe(50);
        });

        test('wraps differences at 180°', () => {
            expect(scoreTracks(bendElbow(174), bendElbow(-174)).parts.leftArm).toBe(90);
        });
    });

    test('treats the shoulder line as undirected', () => {
        expect(scoreTracks(dance, swapSides(dance)).parts.torso).toBe(100);
    });

    test("names parts by the user's own limbs when mirrored", () => {
        const mine = rotateJoint(mirrorTrack(dance), { jointName: 'leftElbow', angleDeg: 60 });

        expect(scoreTracks(dance, mine, { isMirrored: true }).parts).toMatchObject({
            leftArm: 50,
            rightArm: 100,
        });
    });
});

describe('missing joints', () => {
    test.each([
        ['below confidence 0.3', { c: 0.29 }],
        ['outside the frame', { x: 1.02 }],
    ])('a joint %s leaves its part unscored', (_, change) => {
        expect(scoreTracks(dance, changeLeftWrist(change)).parts.leftArm).toBeNull();
    });

    test('a joint at confidence 0.3 counts', () => {
        expect(scoreTracks(dance, changeLeftWrist({ c: 0.3 })).parts.leftArm).toBe(100);
    });

    test('a joint missing from the reference leaves its part unscored', () => {
        expect(scoreTracks(changeLeftWrist({ c: 0 }), dance).parts.leftArm).toBeNull();
    });

    test('the overall score is the mean of the scored parts', () => {
        const mine = rotateJoint(changeLeftWrist({ c: 0 }), {
            jointName: 'rightKnee',
            angleDeg: 48,
        });

        expect(scoreTracks(dance, mine).overall).toBe(90);
    });

    test('scores the arms when the hips are out of view', () => {
        const mine = removeLowerBody(
            rotateJoint(dance, { jointName: 'leftShoulder', angleDeg: 30 }),
        );

        expect(scoreTracks(dance, mine).parts).toEqual({
            leftArm: 75,
            rightArm: 100,
            torso: null,
            leftLeg: null,
            rightLeg: null,
        });
    });

    test.each([
        [6000, ['leftLeg']],
        [4000, []],
    ])('an ankle missing for %i of 10000 ms puts %j out of view', (endMs, expectedParts) => {
        const mine = removeJoints(dance, { jointNames: ['leftAnkle'], endMs });

        expect(findOutOfViewParts(scoreTracks(dance, mine))).toEqual(expectedParts);
    });
});

describe('time', () => {
    test('scores the reference at t against Mine at t + offsetMs', () => {
        const mine = rotateJoint(shiftTrack(dance, 2000), {
            jointName: 'leftElbow',
            angleDeg: 78,
            startMs: 5000,
            endMs: 6000,
        });
        const { series } = scoreTracks(dance, mine, { offsetMs: 2000 });

        expect(
            [2900, 3000, 3900, 4000].map((tMs) => getScoresAt(series, tMs).parts.leftArm),
        ).toEqual([100, 35, 35, 100]);
    });

    test('interpolates Mine at an offset between frames', () => {
        const mine = createDanceTrack({ durationMs: 10_000, getDanceTimeMs: (tMs) => tMs - 250 });

        expect(scoreTracks(dance, mine, { offsetMs: 250 }).overall).toBeGreaterThanOrEqual(98);
    });

    test('scores only the overlap', () => {
        const { scoredRange } = scoreTracks(dance, createDanceTrack({ durationMs: 4000 }), {
            offsetMs: -1000,
        });

        expect(scoredRange).toEqual({ startMs: 1000, endMs: 5000 });
    });

    test('scores only the section', () => {
        const { scoredRange } = scoreTracks(dance, dance, {
            section: { startMs: 2000, endMs: 5000 },
        });

        expect(scoredRange).toEqual({ startMs: 2000, endMs: 5000 });
    });

    test.each([20_000, -20_000])(
        'scores nothing at offsetMs %i, where nothing overlaps',
        (offsetMs) => {
            expect(scoreTracks(dance, dance, { offsetMs })).toMatchObject({
                overall: null,
                scoredRange: null,
                worstTMs: null,
            });
        },
    );

    test.each([
        [0, { startMs: 0, endMs: 20_000 }],
        [3000, { startMs: 0, endMs: 17_000 }],
        [-15_000, { startMs: 15_000, endMs: 30_000 }],
        [25_000, { startMs: 0, endMs: 0 }],
    ])(
        'a 30 s reference and a 20 s recording at offsetMs %i overlap in %j',
        (offsetMs, expectedRange) => {
            expect(getOverlap(30_000, 20_000, offsetMs)).toEqual(expectedRange);
        },
    );
});
