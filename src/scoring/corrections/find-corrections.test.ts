import { findCorrections, isCleanComparison } from '.';
import { compareTracks, type JointName, type PoseTrack, type Sync } from '..';
import {
    addJitter,
    createDanceTrack,
    createStillTrack,
    getFrames,
    getPreparedTrack,
    mapJoints,
    moveDancer,
    removeJoints,
    rotateJoint,
    shiftTrack,
} from '../../../test/tracks';

const DURATION_MS = 20_000;
const DANCE_TRACK = createDanceTrack({ durationMs: DURATION_MS });
const STILL_TRACK = createStillTrack({ durationMs: DURATION_MS });

type Fault = [jointName: JointName, angleDeg: number, startMs: number, durationMs?: number];

function addFaults(track: PoseTrack, ...faults: Fault[]): PoseTrack {
    return faults.reduce(
        (result, [jointName, angleDeg, startMs, durationMs = 1000]) =>
            rotateJoint(result, { jointName, angleDeg, startMs, endMs: startMs + durationMs }),
        track,
    );
}

/** Delays the dance from 5 s to 7 s by `shiftMs`. */
function createShiftedSection(shiftMs: number): PoseTrack {
    return createDanceTrack({
        durationMs: DURATION_MS,
        getDanceTimeMs: (tMs) => (tMs >= 5000 && tMs < 7000 ? tMs - shiftMs : tMs),
    });
}

function reviewTracks(referenceTrack: PoseTrack, mineTrack: PoseTrack, sync?: Partial<Sync>) {
    const reference = getPreparedTrack(referenceTrack);
    const mine = getPreparedTrack(mineTrack);
    const comparison = compareTracks(reference, mine, {
        offsetMs: 0,
        isMirrored: false,
        isAligned: true,
        ...sync,
    });

    return {
        corrections: findCorrections(reference, mine, comparison),
        isClean: isCleanComparison(comparison),
    };
}

describe('choice of moments', () => {
    test('gives an unchanged copy no correction', () => {
        expect(reviewTracks(DANCE_TRACK, DANCE_TRACK).corrections).toEqual([]);
    });

    test("reports one fault once, at its middle and with the part's score", () => {
        const mine = addFaults(DANCE_TRACK, ['leftElbow', 60, 5000]);

        expect(reviewTracks(DANCE_TRACK, mine).corrections).toEqual([
            {
                tMs: 5500,
                part: 'leftArm',
                correctionType: 'straightenElbow',
                isBilateral: false,
                score: 50,
                shiftMs: null,
            },
        ]);
    });

    test("gives tMs on the reference's timeline", () => {
        const mine = shiftTrack(addFaults(DANCE_TRACK, ['leftElbow', 60, 5000]), 2000);

        expect(reviewTracks(DANCE_TRACK, mine, { offsetMs: 2000 }).corrections).toMatchObject([
            { tMs: 5500 },
        ]);
    });

    test('returns the three worst of four faults, worst first', () => {
        const mine = addFaults(
            STILL_TRACK,
            ['leftHip', 30, 1000],
            ['rightElbow', -48, 5000],
            ['leftElbow', 72, 9000],
            ['rightKnee', 60, 13_000],
        );

        expect(reviewTracks(STILL_TRACK, mine).corrections).toMatchObject([
            { part: 'leftArm', score: 40 },
            { part: 'rightLeg', score: 50 },
            { part: 'rightArm', score: 60 },
        ]);
    });

    test('orders equal part scores by the overall score', () => {
        const mine = addFaults(
            STILL_TRACK,
            ['leftElbow', 60, 1000],
            ['rightKnee', 60, 9000],
            ['rightElbow', 30, 9000],
        );

        expect(reviewTracks(STILL_TRACK, mine).corrections).toMatchObject([
            { part: 'rightLeg', score: 50 },
            { part: 'leftArm', score: 50 },
        ]);
    });

    test('does not call detector jitter on a held pose late or early', () => {
        const distantTrack = moveDancer(STILL_TRACK, { scale: 0.8 });

        expect(
            reviewTracks(addJitter(distantTrack, 1), addJitter(distantTrack, 2)).corrections,
        ).toEqual([]);
    });

    test('reports only the worse of two simultaneous faults', () => {
        const mine = addFaults(STILL_TRACK, ['leftElbow', 40, 5000], ['rightKnee', 60, 5000]);

        expect(reviewTracks(STILL_TRACK, mine).corrections).toMatchObject([{ part: 'rightLeg' }]);
    });

    describe('with the same fault three times', () => {
        const repeatedTrack = addFaults(
            STILL_TRACK,
            ['leftElbow', 72, 1000],
            ['leftElbow', 66, 5000],
            ['leftElbow', 60, 9000],
        );

        test('prefers different advice that is nearly as bad', () => {
            const mine = addFaults(repeatedTrack, ['rightKnee', 48, 13_000]);

            expect(reviewTracks(STILL_TRACK, mine).corrections[2].part).toBe('rightLeg');
        });

        test('repeats the advice when the other fault is slight', () => {
            const mine = addFaults(repeatedTrack, ['rightKnee', 20, 13_000]);

            expect(reviewTracks(STILL_TRACK, mine).corrections[2].part).toBe('leftArm');
        });
    });
});

describe('timing', () => {
    test.each([
        [300, 'late'],
        [-200, 'early'],
    ])('calls a section shifted by %d ms %s', (shiftMs, correctionType) => {
        const { corrections } = reviewTracks(DANCE_TRACK, createShiftedSection(shiftMs));

        expect(corrections).toMatchObject([{ correctionType, shiftMs }]);
    });

    test('calls one arm late when the rest of the body is on time', () => {
        const lateFrames = getFrames(createShiftedSection(300));
        const mine = mapJoints(DANCE_TRACK, (joint, jointName, { tMs, joints }) => {
            const lateJoints = lateFrames[tMs / 100].joints;
            const [x, y] = (['x', 'y'] as const).map(
                (axis) =>
                    joints.leftShoulder![axis] +
                    lateJoints[jointName]![axis] -
                    lateJoints.leftShoulder![axis],
            );

            return ['leftElbow', 'leftWrist'].includes(jointName) ? { ...joint, x, y } : joint;
        });

        expect(reviewTracks(DANCE_TRACK, mine).corrections[0]).toMatchObject({
            part: 'leftArm',
            correctionType: 'late',
        });
    });
});

describe('weak evidence', () => {
    test('gives no correction when the videos are not aligned', () => {
        const mine = addFaults(DANCE_TRACK, ['leftElbow', 60, 5000]);

        expect(reviewTracks(DANCE_TRACK, mine, { isAligned: false }).corrections).toEqual([]);
    });

    test('gives no correction for a fault of two frames', () => {
        const mine = addFaults(STILL_TRACK, ['leftElbow', 80, 5000, 200]);

        expect(reviewTracks(STILL_TRACK, mine).corrections).toEqual([]);
    });

    test('gives no correction when only three frames are scored', () => {
        const mine = removeJoints(addFaults(STILL_TRACK, ['leftElbow', 60, 0]), { startMs: 300 });

        expect(reviewTracks(STILL_TRACK, mine).corrections).toEqual([]);
    });

    test('gives no correction when the error keeps changing direction', () => {
        const faults = [30, -30, 30, -30, 30, -30].map((angleDeg, index): Fault => [
            'leftHip',
            angleDeg,
            5000 + 200 * index,
            200,
        ]);

        expect(reviewTracks(STILL_TRACK, addFaults(STILL_TRACK, ...faults))).toEqual({
            corrections: [],
            isClean: false,
        });
    });
});

describe('isCleanComparison', () => {
    test('accepts an error of 10°', () => {
        expect(
            reviewTracks(DANCE_TRACK, addFaults(DANCE_TRACK, ['leftElbow', 10, 5000])).isClean,
        ).toBe(true);
    });

    test('rejects an error of 30°', () => {
        expect(
            reviewTracks(DANCE_TRACK, addFaults(DANCE_TRACK, ['leftElbow', 30, 5000])).isClean,
        ).toBe(false);
    });

    test('rejects videos that are not aligned', () => {
        expect(reviewTracks(DANCE_TRACK, DANCE_TRACK, { isAligned: false }).isClean).toBe(false);
    });

    test('rejects a comparison with no scored frame', () => {
        expect(reviewTracks(DANCE_TRACK, removeJoints(DANCE_TRACK, {})).isClean).toBe(false);
    });
});
