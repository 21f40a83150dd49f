import { getFrameJoints, getOppositeName, type JointName, type PoseTrack } from '@/scoring';
import type { CorrectionType } from '@/scoring/corrections';

export type FaultJointName = Exclude<JointName, 'nose' | `${string}${'Wrist' | 'Ankle'}`> | 'torso';

interface Vector {
    x: number;
    y: number;
}

/** A distance in pixels, and the corrections that ask to increase and to decrease it. */
type Measurement = [valuePx: number, increaseType: CorrectionType, decreaseType: CorrectionType];

const UP = { x: 0, y: -1 };

function subtractVectors(first: Vector, second: Vector): Vector {
    return { x: first.x - second.x, y: first.y - second.y };
}

function projectVector(vector: Vector, axis: Vector): number {
    return (vector.x * axis.x + vector.y * axis.y) / Math.hypot(axis.x, axis.y);
}

/** Returns a function that gives the mean position, in pixels, of the named joints. */
function createPointReader(
    track: PoseTrack,
    frameIndex: number,
): (first: JointName, second?: JointName) => Vector {
    const joints = getFrameJoints(track, frameIndex);

    return (first, second = first) => {
        const [start, end] = [first, second].map((name) => joints[name] ?? { x: NaN, y: NaN });

        return {
            x: ((start.x + end.x) * track.width) / 2,
            y: ((start.y + end.y) * track.height) / 2,
        };
    };
}

/** Measures positions, not angles, so that it shares no geometry with the code under evaluation. */
function measurePose(
    track: PoseTrack,
    frameIndex: number,
    jointName: FaultJointName,
): Measurement[] {
    const getPoint = createPointReader(track, frameIndex);
    const side = jointName.startsWith('right') ? 'right' : 'left';
    const neck = getPoint('leftShoulder', 'rightShoulder');
    const spine = subtractVectors(neck, getPoint('leftHip', 'rightHip'));
    const shoulder = getPoint(`${side}Shoulder`);
    const shoulderLine = subtractVectors(shoulder, getPoint(getOppositeName(`${side}Shoulder`)));

    const getSideOfSpine = ({ x, y }: Vector): number => Math.sign(spine.x * y - spine.y * x);
    const outwardSign = getSideOfSpine(shoulderLine);
    const forwardSign = getSideOfSpine(subtractVectors(getPoint('nose'), neck));
    const outward = { x: -spine.y * outwardSign, y: spine.x * outwardSign };
    const getHeight = (name: JointName): number => projectVector(getPoint(name), UP);
    const getSpread = (name: JointName): number => projectVector(getPoint(name), outward);
    const getDistance = (start: JointName, end: JointName): number => {
        const { x, y } = subtractVectors(getPoint(end), getPoint(start));

        return Math.hypot(x, y);
    };

    switch (jointName) {
        case 'leftShoulder':
        case 'rightShoulder':
            return [
                [getHeight(`${side}Elbow`), 'raiseArm', 'lowerArm'],
                [getSpread(`${side}Elbow`), 'moveArmOut', 'moveArmIn'],
            ];
        case 'leftElbow':
        case 'rightElbow':
            return [
                [getDistance(`${side}Shoulder`, `${side}Wrist`), 'straightenElbow', 'bendElbow'],
                [getHeight(`${side}Wrist`), 'raiseForearm', 'lowerForearm'],
                [getSpread(`${side}Wrist`), 'moveForearmOut', 'moveForearmIn'],
            ];
        case 'leftHip':
        case 'rightHip':
            return [
                [getHeight(`${side}Knee`), 'raiseLeg', 'lowerLeg'],
                [getSpread(`${side}Knee`), 'moveLegOut', 'moveLegIn'],
            ];
        case 'leftKnee':
        case 'rightKnee':
            return [
                [getDistance(`${side}Hip`, `${side}Ankle`), 'straightenKnee', 'bendKnee'],
                [getHeight(`${side}Ankle`), 'raiseFoot', 'lowerFoot'],
                [getSpread(`${side}Ankle`), 'moveFootOut', 'moveFootIn'],
            ];
        case 'torso':
            return [
                [spine.x * outwardSign, 'leanLeft', 'leanRight'],
                [spine.x * forwardSign, 'leanForward', 'leanBack'],
                [shoulderLine.y, 'raiseRightShoulder', 'raiseLeftShoulder'],
            ];
    }
}

/**
 * Returns how many pixels the joint travels in the direction that `correctionType` names when the
 * fault is undone in one frame: negative for the opposite direction, 0 for another joint's type.
 */
export function measureAdvisedTravel(
    tracks: { original: PoseTrack; faulty: PoseTrack },
    frameIndex: number,
    jointName: FaultJointName,
    correctionType: CorrectionType,
): number {
    const [expected, actual] = [tracks.original, tracks.faulty].map((track) =>
        measurePose(track, frameIndex, jointName).find((measurement) =>
            measurement.includes(correctionType),
        ),
    );

    if (!expected || !actual) {
        return 0;
    }

    const [expectedPx, increaseType] = expected;
    const [actualPx] = actual;

    return correctionType === increaseType ? expectedPx - actualPx : actualPx - expectedPx;
}
