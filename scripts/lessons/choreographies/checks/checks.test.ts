import {
    measureFootSlipM,
    measureForeshortenedFraction,
    measureFrameMargin,
    measureRotationDeg,
    type MotionFrame,
} from './motion-metrics';
import { findPenetrations } from './penetration';
import { createArmPose, RELAXED } from '../../rig/arm-pose';
import { type BodyPose, FLAT_FOOT, UPRIGHT_TORSO } from '../../rig/body-pose';
import { solveBody } from '../../rig/solve-body';

const STANDING_POSE: BodyPose = {
    torso: UPRIGHT_TORSO,
    leftFoot: { ...FLAT_FOOT, x: 0.11 },
    rightFoot: { ...FLAT_FOOT, x: -0.11 },
    leftArm: RELAXED,
    rightArm: RELAXED,
};

/** A frame in which the figure changes from standing to `overrides`. */
function createFrame(overrides: Partial<BodyPose>): MotionFrame {
    return {
        beat: 0,
        previousBones: solveBody(STANDING_POSE),
        bones: solveBody({ ...STANDING_POSE, ...overrides }),
    };
}

test('measures the slip of a foot that moves along the floor', () => {
    expect(measureFootSlipM(createFrame({ leftFoot: { ...FLAT_FOOT, x: 0.16 } }))).toBeCloseTo(
        0.05,
    );
});

test('measures no slip for a lifted foot', () => {
    expect(measureFootSlipM(createFrame({ leftFoot: { ...FLAT_FOOT, x: 0.16, lift: 0.03 } }))).toBe(
        0,
    );
});

test('measures a negative margin when a fingertip leaves the frame', () => {
    const frame = createFrame({
        torso: { ...UPRIGHT_TORSO, x: 0.2 },
        leftArm: createArmPose([90, 0], [90, 0]),
    });

    expect(measureFrameMargin(frame)).toBeLessThan(0);
});

test('measures the rotation of the fastest bone', () => {
    expect(
        measureRotationDeg(createFrame({ torso: { ...UPRIGHT_TORSO, headYawDeg: 40 } })),
    ).toBeCloseTo(40);
});

test('counts both segments of an arm that points at the camera as foreshortened', () => {
    const frame = createFrame({ leftArm: createArmPose([0, 80], [0, 80]) });

    expect(measureForeshortenedFraction([frame])).toBe(0.5);
});

test('finds a forearm that passes through the waist', () => {
    const { bones } = createFrame({ leftArm: createArmPose([10, 0], [-90, 0]) });

    expect(findPenetrations(bones, 0.012).map(({ boneNames }) => boneNames)).toContainEqual([
        'leftForearm',
        'spine',
    ]);
});
