import fc from 'fast-check';

import { PART_ANGLE_NAMES } from './angles';
import { getRangeScores } from './score-series';
import { PART_NAMES } from './types';
import {
    addJitter,
    alignTracks,
    createDanceTrack,
    createStillTrack,
    mirrorTrack,
    moveDancer,
    rotateJoint,
    scoreTracks,
    shiftTrack,
    swapSides,
} from '../../test/tracks';

fc.configureGlobal({ seed: 20_270_109, numRuns: 50 });

/** A dance and a copy that is shifted, mirrored, moved, scaled and in another aspect ratio. */
const copyArbitrary = fc
    .record({
        seed: fc.nat(),
        durationMs: fc.integer({ min: 8000, max: 45_000 }),
        offsetMs: fc.integer({ min: -20, max: 40 }).map((lag) => lag * 100),
        isMirrored: fc.boolean(),
        frameSize: fc.constantFrom(
            { width: 720, height: 1280 },
            { width: 1920, height: 1080 },
            { width: 480, height: 480 },
        ),
        placement: fc.record({
            scale: fc.double({ min: 0.4, max: 0.9, noNaN: true }),
            deltaX: fc.double({ min: -0.1, max: 0.1, noNaN: true }),
            deltaY: fc.double({ min: -0.1, max: 0.1, noNaN: true }),
        }),
    })
    .map(({ seed, durationMs, offsetMs, isMirrored, frameSize, placement }) => {
        const copy = moveDancer(createDanceTrack({ seed, durationMs, ...frameSize }), placement);

        return {
            reference: createDanceTrack({ seed, durationMs }),
            mine: shiftTrack(isMirrored ? mirrorTrack(copy) : copy, offsetMs),
            offsetMs,
            isMirrored,
        };
    });

/** The comparison of such a copy in which one limb is bent for 1 s. */
const faultArbitrary = fc
    .record({
        copy: copyArbitrary,
        partName: fc.constantFrom('leftArm', 'rightArm', 'leftLeg', 'rightLeg'),
        jointIndex: fc.constantFrom(0, 1),
        angleDeg: fc.oneof(fc.integer({ min: 30, max: 120 }), fc.integer({ min: -120, max: -30 })),
        centerMs: fc.integer({ min: 3000, max: 7000 }),
    })
    .map(({ copy: { reference, mine, offsetMs }, partName, jointIndex, angleDeg, centerMs }) => {
        const faultyCopy = rotateJoint(mine, {
            jointName: PART_ANGLE_NAMES[partName][jointIndex],
            angleDeg,
            startMs: centerMs + offsetMs - 500,
            endMs: centerMs + offsetMs + 500,
        });

        return {
            partName,
            centerMs,
            comparison: scoreTracks(reference, faultyCopy, alignTracks(reference, faultyCopy)),
        };
    });

test('finds the offset and mirror state of any copy', () => {
    fc.assert(
        fc.property(copyArbitrary, ({ reference, mine, offsetMs, isMirrored }) => {
            expect(alignTracks(reference, mine)).toMatchObject({
                offsetMs,
                isMirrored,
                isAligned: true,
            });
        }),
    );
});

test('scores any copy at least 99', () => {
    fc.assert(
        fc.property(copyArbitrary, ({ reference, mine }) => {
            expect(
                scoreTracks(reference, mine, alignTracks(reference, mine)).overall,
            ).toBeGreaterThanOrEqual(99);
        }),
    );
});

test('puts worstTMs within 300 ms of the middle of a 1 s fault', () => {
    fc.assert(
        fc.property(faultArbitrary, ({ comparison, centerMs }) => {
            expect(Math.abs(comparison.worstTMs! - centerMs)).toBeLessThanOrEqual(300);
        }),
    );
});

test('lowers only the score of the bent limb', () => {
    fc.assert(
        fc.property(faultArbitrary, ({ comparison, centerMs, partName }) => {
            const { parts } = getRangeScores(comparison.series, {
                startMs: centerMs - 500,
                endMs: centerMs + 500,
            });

            expect(PART_NAMES.filter((name) => parts[name] !== 100)).toEqual([partName]);
        }),
    );
});

test('never blames a brief side swap on the dancer', () => {
    fc.assert(
        fc.property(
            fc.nat(),
            fc.nat(9000),
            fc.integer({ min: 100, max: 1000 }),
            (seed, startMs, swapDurationMs) => {
                const dance = createDanceTrack({ seed, durationMs: 10_000 });
                const section = { startMs, endMs: startMs + swapDurationMs };

                expect(scoreTracks(dance, swapSides(dance, section), { section }).overall).toBe(
                    100,
                );
            },
        ),
    );
});

test('never aligns standing still with a dance', () => {
    fc.assert(
        fc.property(fc.nat(), fc.integer({ min: 2000, max: 20_000 }), (seed, durationMs) => {
            const still = addJitter(createStillTrack({ seed, durationMs }), seed);

            expect(alignTracks(createDanceTrack({ seed, durationMs }), still).isAligned).toBe(
                false,
            );
        }),
    );
});
