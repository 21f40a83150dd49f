import {
    addJitter,
    createDanceTrack,
    getPreparedTrack,
    mapJoints,
    moveDancer,
    removeLowerBody,
    rotateJoint,
    scoreTracks,
    swapSides,
} from '../../../test/tracks';
import { clamp } from '../math';
import { getFrameJoints, type PoseTrack } from '../pose-track';
import { getRangeScores, getScoresAt } from '../score-series';
import { getOppositeName } from '../sides';

const dance = createDanceTrack({ durationMs: 20_000 });
const FAULT_RANGE = { startMs: 5000, endMs: 5400 };

function scoreFaultRange(mine: PoseTrack) {
    return getRangeScores(scoreTracks(dance, mine).series, FAULT_RANGE).overall;
}

describe('clean input', () => {
    const turn = mapJoints(
        dance,
        (joint, _, { tMs }) => ({
            ...joint,
            x: 0.5 + (joint.x - 0.5) * Math.cos((2 * Math.PI * tMs) / 1000),
        }),
        { startMs: 5000, endMs: 6000 },
    );

    test.each([
        ['a noisy dance', addJitter(dance)],
        [
            'a dance at twice the tempo',
            createDanceTrack({ durationMs: 20_000, getDanceTimeMs: (tMs) => 2 * tMs }),
        ],
        ['a full turn in 1 s', turn],
        [
            'an abrupt arm fault',
            rotateJoint(dance, { jointName: 'leftShoulder', angleDeg: 150, ...FAULT_RANGE }),
        ],
        [
            'one leg abruptly crossing the other',
            rotateJoint(dance, { jointName: 'leftHip', angleDeg: -90, ...FAULT_RANGE }),
        ],
        ['a dancer seen from behind', swapSides(dance)],
        ['a cut to another camera shot', moveDancer(dance, { deltaX: 0.2, startMs: 12_000 })],
    ])('leaves %s unchanged', (_, track) => {
        expect(getPreparedTrack(track).track).toEqual(track);
    });
});

describe('glitches', () => {
    const addGlitch = () =>
        mapJoints(
            dance,
            (joint, name) => (name === 'leftWrist' ? { x: 0.05, y: 0.9, c: 0.9 } : joint),
            { startMs: 5000, endMs: 5100 },
        );

    test('moves a joint that jumps away for one frame back', () => {
        const { leftWrist } = getFrameJoints(getPreparedTrack(addGlitch()).track, 50);

        expect(leftWrist?.x).toBeCloseTo(getFrameJoints(dance, 50).leftWrist!.x, 1);
    });

    test('does not modify the input track', () => {
        const track = addGlitch();

        getPreparedTrack(track);

        expect(track).toEqual(addGlitch());
    });
});

describe('side swaps', () => {
    test('undoes a swap of the whole body', () => {
        expect(scoreFaultRange(swapSides(dance, FAULT_RANGE))).toBe(100);
    });

    test.each([
        ['knees and ankles', /Knee|Ankle/],
        ['elbows and wrists', /Elbow|Wrist/],
    ])('undoes a swap of the %s only', (_, namePattern) => {
        const mine = mapJoints(
            dance,
            (joint, name, { joints }) =>
                namePattern.test(name) ? joints[getOppositeName(name)] : joint,
            FAULT_RANGE,
        );

        expect(scoreFaultRange(mine)).toBe(100);
    });

    test('undoes a swap of a dancer seen almost from the side', () => {
        const sideView = mapJoints(dance, (joint) => ({ ...joint, x: 0.5 + (joint.x - 0.5) / 8 }));

        expect(
            scoreTracks(sideView, swapSides(sideView, FAULT_RANGE), { section: FAULT_RANGE })
                .overall,
        ).toBe(100);
    });

    test('undoes a swap in the first frames', () => {
        const { series } = scoreTracks(dance, swapSides(dance, { endMs: 300 }));

        expect(getScoresAt(series, 0).overall).toBe(100);
    });
});

describe('jumps to another person', () => {
    const mine = moveDancer(dance, { deltaX: 0.25, scale: 0.8, ...FAULT_RANGE });

    test("leaves the other person's frames unscored", () => {
        expect(scoreFaultRange(mine)).toBeNull();
    });

    test('leaves a smaller person right behind the dancer unscored', () => {
        expect(scoreFaultRange(moveDancer(dance, { scale: 0.5, ...FAULT_RANGE }))).toBeNull();
    });

    test("scores the dancer's frames on both sides", () => {
        const { series } = scoreTracks(dance, mine);

        expect([4900, 5400].map((tMs) => getScoresAt(series, tMs).overall)).toEqual([100, 100]);
    });
});

describe('walks', () => {
    /** Doubles the dancer's size over the 2 s on each side of `phoneTMs`, with the left arm out of position. */
    function addWalk(track: PoseTrack, phoneTMs: number) {
        const reaching = rotateJoint(track, {
            jointName: 'leftShoulder',
            angleDeg: 90,
            startMs: phoneTMs - 1500,
            endMs: phoneTMs + 1500,
        });

        return mapJoints(reaching, ({ x, y, c }, _, { tMs }) => {
            const scale = clamp(2 - Math.abs(tMs - phoneTMs) / 2000, 1, 2);

            return { x: 0.5 + (x - 0.5) * scale, y: 0.5 + (y - 0.5) * scale, c };
        });
    }

    const faultyDance = rotateJoint(dance, {
        jointName: 'rightElbow',
        angleDeg: 30,
        startMs: 5500,
        endMs: 6500,
    });

    test.each([
        ['from the phone', addWalk(faultyDance, 0)],
        ['to the phone', addWalk(faultyDance, 20_000)],
        ['to the phone, framed from the waist up', removeLowerBody(addWalk(faultyDance, 20_000))],
    ])('the biggest gap is not the walk %s', (_, mine) => {
        expect(scoreTracks(dance, mine).worstTMs).toBe(6000);
    });

    test('leaves the first step of a slow walk to the phone unscored', () => {
        const mine = mapJoints(dance, ({ x, y, c }, _, { tMs }) => {
            const scale = 1 + (Math.max(tMs - 16_000, 0) / 4000) ** 2;

            return { x: 0.5 + (x - 0.5) * scale, y: 0.5 + (y - 0.5) * scale, c };
        });

        expect(getScoresAt(scoreTracks(dance, mine).series, 16_300).overall).toBeNull();
    });

    test('scores a move towards the camera in the middle of the dance', () => {
        const { series } = scoreTracks(dance, addWalk(dance, 10_000));

        expect(getScoresAt(series, 10_000).parts.torso).toBe(100);
    });

    test('keeps the walk in the track for the overlay', () => {
        const mine = addWalk(dance, 0);

        expect(getPreparedTrack(mine).track).toEqual(mine);
    });
});
