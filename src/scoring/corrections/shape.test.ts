import { compareTracks, type JointName, type PoseTrack } from '..';
import { findCorrections } from './find-corrections';
import {
    createStillTrack,
    getPreparedTrack,
    mapJoints,
    mirrorTrack,
    removeJoints,
    rotateJoint,
    swapSides,
} from '../../../test/tracks';
import type { AngleName } from '../angles';

type LimbAngles = Partial<Record<AngleName & JointName, number>>;

const STILL_TRACK = createStillTrack({ durationMs: 1000 });
const STILL_ANGLES = getPreparedTrack(STILL_TRACK).angles;
const UPRIGHT_TRACK = rotateJoint(STILL_TRACK, {
    jointName: 'torso',
    angleDeg: -STILL_ANGLES.spine[0],
});

/** Holds a pose facing the camera, so a positive angle turns a hanging limb to the dancer's left. */
function createPose(limbAngles: LimbAngles): PoseTrack {
    const { angles } = getPreparedTrack(UPRIGHT_TRACK);

    return (Object.entries(limbAngles) as [keyof LimbAngles, number][]).reduce(
        (track, [jointName, angleDeg]) =>
            rotateJoint(track, { jointName, angleDeg: angleDeg - angles[jointName][0] }),
        UPRIGHT_TRACK,
    );
}

function findCorrection(
    referenceTrack: PoseTrack,
    mineTrack: PoseTrack,
    { isMirrored = false } = {},
) {
    const [reference, mine] = [referenceTrack, mineTrack].map(getPreparedTrack);
    const comparison = compareTracks(reference, mine, { offsetMs: 0, isMirrored, isAligned: true });

    return findCorrections(reference, mine, comparison).at(0);
}

test.each([
    ['leftShoulder', 60, 130, 'leftArm', 'raiseArm'],
    ['rightShoulder', -60, -130, 'rightArm', 'raiseArm'],
    ['leftShoulder', 130, 60, 'leftArm', 'lowerArm'],
    ['leftShoulder', -25, 25, 'leftArm', 'moveArmOut'],
    ['rightShoulder', -25, 25, 'rightArm', 'moveArmIn'],
    ['leftShoulder', 155, -155, 'leftArm', 'moveArmIn'],
    ['leftElbow', 20, 90, 'leftArm', 'bendElbow'],
    ['rightElbow', -90, -20, 'rightArm', 'straightenElbow'],
    ['leftHip', 5, 40, 'leftLeg', 'moveLegOut'],
    ['rightHip', -40, -5, 'rightLeg', 'moveLegIn'],
    ['leftHip', 70, 110, 'leftLeg', 'raiseLeg'],
    ['leftHip', 110, 70, 'leftLeg', 'lowerLeg'],
    ['leftKnee', -5, -50, 'leftLeg', 'bendKnee'],
    ['rightKnee', 50, 5, 'rightLeg', 'straightenKnee'],
])(
    'corrects %s from %d° to %d° with %s %s',
    (jointName, mineDeg, referenceDeg, part, correctionType) => {
        const correction = findCorrection(
            createPose({ [jointName]: referenceDeg }),
            createPose({ [jointName]: mineDeg }),
        );

        expect(correction).toMatchObject({ part, correctionType, isBilateral: false });
    },
);

test.each([
    [90, 50, 'raiseForearm'],
    [90, -50, 'lowerForearm'],
    [0, 50, 'moveForearmOut'],
    [0, -50, 'moveForearmIn'],
])(
    'corrects an elbow bent the opposite way (shoulder %d°, elbow %d°) with %s',
    (leftShoulder, leftElbow, expectedType) => {
        const reference = createPose({ leftShoulder, leftElbow });
        const mine = createPose({ leftShoulder, leftElbow: -leftElbow });

        expect(findCorrection(reference, mine)?.correctionType).toBe(expectedType);
    },
);

test.each([
    [90, 30, 'raiseFoot'],
    [90, -30, 'lowerFoot'],
    [0, 30, 'moveFootOut'],
    [0, -30, 'moveFootIn'],
])(
    'corrects a knee bent the opposite way (hip %d°, knee %d°) with %s',
    (leftHip, leftKnee, expectedType) => {
        const reference = createPose({ leftHip, leftKnee });
        const mine = createPose({ leftHip, leftKnee: -leftKnee });

        expect(findCorrection(reference, mine)?.correctionType).toBe(expectedType);
    },
);

test('does not ask for more bend in an elbow that is bent the wrong way', () => {
    const reference = createPose({ leftShoulder: 60, leftElbow: 140 });
    const mine = createPose({ leftShoulder: 60, leftElbow: -25 });

    expect(findCorrection(reference, mine)?.correctionType).toBe('raiseForearm');
});

test('corrects the upper arm when the forearm already points the right way', () => {
    const reference = createPose({ leftShoulder: 90, leftElbow: 30 });
    const mine = createPose({ leftShoulder: 40, leftElbow: 80 });

    expect(findCorrection(reference, mine)?.correctionType).toBe('raiseArm');
});

test('names one arm when the other is only slightly too low', () => {
    const reference = createPose({ leftShoulder: 130, rightShoulder: -130 });
    const mine = createPose({ leftShoulder: 40, rightShoulder: -110 });

    expect(findCorrection(reference, mine)).toMatchObject({
        part: 'leftArm',
        correctionType: 'raiseArm',
        isBilateral: false,
    });
});

test('asks for both knees to bend in a shallow squat', () => {
    const reference = createPose({ leftHip: 40, leftKnee: -80, rightHip: -40, rightKnee: 80 });
    const mine = createPose({ leftHip: 15, leftKnee: -30, rightHip: -15, rightKnee: 30 });

    expect(findCorrection(reference, mine)).toMatchObject({
        correctionType: 'bendKnee',
        isBilateral: true,
    });
});

test("names the user's own limb when the reference is mirrored", () => {
    const reference = createPose({ leftHip: 40 });
    const mine = mirrorTrack(createPose({ leftHip: 5 }));

    expect(findCorrection(reference, mine, { isMirrored: true })).toMatchObject({
        part: 'rightLeg',
        correctionType: 'moveLegOut',
    });
});

test('measures in and out against the spine when the user is upside down', () => {
    const [reference, mine] = [40, 5].map((leftHip) =>
        mapJoints(createPose({ leftHip }), ({ x, y, c }) => ({ x: 1 - x, y: 1 - y, c })),
    );

    expect(findCorrection(reference, mine)?.correctionType).toBe('moveLegOut');
});

test('corrects an arm when the hips are out of view', () => {
    const [reference, mine] = [25, -25].map((leftShoulder) =>
        removeJoints(createPose({ leftShoulder }), { jointNames: ['leftHip', 'rightHip'] }),
    );

    expect(findCorrection(reference, mine)?.correctionType).toBe('moveArmOut');
});

test('gives no correction for a forearm that points at the camera', () => {
    const mine = mapJoints(createPose({ leftElbow: 20 }), (joint, jointName, { joints }) => {
        const elbow = joints.leftElbow!;

        return jointName === 'leftWrist'
            ? { ...joint, x: 0.8 * elbow.x + 0.2 * joint.x, y: 0.8 * elbow.y + 0.2 * joint.y }
            : joint;
    });

    expect(findCorrection(createPose({ leftElbow: 90 }), mine)).toBeUndefined();
});

describe('torso', () => {
    /** A positive `angleDeg` leans to screen left. */
    function findLeanType(track: PoseTrack, angleDeg: number) {
        return findCorrection(track, rotateJoint(track, { jointName: 'torso', angleDeg }))
            ?.correctionType;
    }

    test.each([
        [30, 'leanLeft'],
        [-30, 'leanRight'],
    ])(
        'corrects a lean of %d° with %s when the user faces the camera',
        (angleDeg, expectedType) => {
            expect(findLeanType(UPRIGHT_TRACK, angleDeg)).toBe(expectedType);
        },
    );

    test('reverses the side when the user faces away from the camera', () => {
        expect(findLeanType(swapSides(UPRIGHT_TRACK), 30)).toBe('leanRight');
    });

    test.each([
        [30, 'leanForward'],
        [-30, 'leanBack'],
    ])(
        'corrects a lean of %d° with %s when the user faces screen right',
        (angleDeg, expectedType) => {
            const sideOnTrack = mapJoints(UPRIGHT_TRACK, (joint, jointName) => ({
                ...joint,
                x: jointName === 'nose' ? 0.55 : 0.4 + 0.2 * joint.x,
            }));

            expect(findLeanType(sideOnTrack, angleDeg)).toBe(expectedType);
        },
    );

    test.each([
        ['left', 'raiseLeftShoulder'],
        ['right', 'raiseRightShoulder'],
    ])('corrects a dropped %s shoulder with %s', (side, expectedType) => {
        const armJointNames = [`${side}Shoulder`, `${side}Elbow`, `${side}Wrist`];
        const mine = mapJoints(UPRIGHT_TRACK, (joint, jointName) =>
            armJointNames.includes(jointName) ? { ...joint, y: joint.y + 0.06 } : joint,
        );

        expect(findCorrection(UPRIGHT_TRACK, mine)?.correctionType).toBe(expectedType);
    });
});
