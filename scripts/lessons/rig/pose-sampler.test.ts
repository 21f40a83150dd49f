import { type Choreography, defineChoreography, type Phrase } from './choreography';
import type { LearnerFaults } from './learner-faults';
import { createPoseSampler } from './pose-sampler';
import type { SkeletonPose } from './skeleton';
import { createArmMove } from '../moves/arm-move';
import { HIGH_V, ON_HIP } from '../moves/arm-poses';
import { STEP_TOUCH } from '../moves/basic-steps';
import { STANDING_COUNT_IN } from '../moves/count-ins';

const LEFT_ARM_RAISED = createArmMove([[HIGH_V, ON_HIP]]);
const DROPPED_LEFT_ARM: LearnerFaults = {
    droppedArms: [{ side: 'left', startMs: 6000, endMs: 7000 }],
};

/** One beat per second: `phrase` runs from 4000 ms to 12000 ms. */
function createChoreography(phrase: Phrase): Choreography {
    return defineChoreography({
        id: 'test',
        title: 'Test',
        level: 'beginner',
        genre: 'Pop',
        tempoBpm: 60,
        musicStyle: 'pop',
        bounceDepthM: 0.02,
        posterBeat: 4,
        countIn: STANDING_COUNT_IN,
        phrases: [phrase],
        finalPose: {},
    });
}

const CHOREOGRAPHY = createChoreography([STEP_TOUCH, LEFT_ARM_RAISED]);

function sampleBones(timeMs: number, faults?: LearnerFaults): SkeletonPose['bones'] {
    return createPoseSampler(CHOREOGRAPHY, faults)(timeMs).bones;
}

describe('instructor', () => {
    test('returns the same pose whatever was sampled before', () => {
        const samplePose = createPoseSampler(CHOREOGRAPHY);

        samplePose(9000);

        expect(samplePose(5300).bones).toEqual(sampleBones(5300));
    });

    test('lands a step at its keyed position on the beat', () => {
        const { x, y } = sampleBones(4000).leftToe.position;

        expect(x).toBeCloseTo(0.27, 4);
        expect(y).toBeCloseTo(0.02, 4);
    });

    test('lifts a foot between two placements', () => {
        expect(sampleBones(3700).leftToe.position.y).toBeGreaterThan(0.05);
    });

    test('preserves the lengths of a bent leg', () => {
        const { leftThigh, leftShin, leftFoot } = sampleBones(4000);

        expect(leftThigh.position.distanceTo(leftShin.position)).toBeCloseTo(0.43, 4);
        expect(leftShin.position.distanceTo(leftFoot.position)).toBeCloseTo(0.42, 4);
    });

    test('rejects two moves that set one body part on the same beat', () => {
        const choreography = createChoreography([LEFT_ARM_RAISED, LEFT_ARM_RAISED]);

        expect(() => createPoseSampler(choreography)).toThrow(
            'Two keyframes set the same body part at beat 4',
        );
    });

    test('rejects a move that does not fill an eight-count', () => {
        expect(() => createChoreography([{ beatCount: 3, keyframes: [] }])).toThrow(
            'beatCount 3 does not divide PHRASE_BEATS 8',
        );
    });
});

describe('learner faults', () => {
    test('delayMs shifts the whole pose', () => {
        expect(sampleBones(5400, { delayMs: 400 })).toEqual(sampleBones(5000));
    });

    test('timingDriftMs leaves a foot in the air on the beat of its step', () => {
        expect(sampleBones(4000, { timingDriftMs: 600 }).leftToe.position.y).toBeGreaterThan(0.04);
    });

    test('isMirrored reflects the left hand on to the right', () => {
        const leftWrist = sampleBones(5000).leftHand.position;
        const rightWrist = sampleBones(5000, { isMirrored: true }).rightHand.position;

        expect(rightWrist.x).toBeCloseTo(-leftWrist.x);
        expect(rightWrist.y).toBeCloseTo(leftWrist.y);
    });

    test('amplitude below 1 lowers a raised hand', () => {
        const fullHeight = sampleBones(5000).leftHand.position.y;

        expect(sampleBones(5000, { amplitude: 0.8 }).leftHand.position.y).toBeLessThan(
            fullHeight - 0.1,
        );
    });

    test('a dropped arm stays below the shoulder during its interval', () => {
        const { leftHand, leftUpperArm } = sampleBones(6500, DROPPED_LEFT_ARM);

        expect(leftHand.position.y).toBeLessThan(leftUpperArm.position.y);
    });

    test('a dropped arm recovers after its interval', () => {
        expect(sampleBones(8000, DROPPED_LEFT_ARM)).toEqual(sampleBones(8000));
    });

    test('approachStartMs walks 3 m towards the camera within 4 s', () => {
        expect(sampleBones(12_000, { approachStartMs: 8000 }).pelvis.position.z).toBeGreaterThan(3);
    });
});
