import { wrapAngle } from '../math';
import type { PartName } from '../types';
import { DISTAL, type JointError, PROXIMAL } from './joint-errors';
import type { ShapeCorrectionType } from './types';

/** Within this of the origin of a measure, as a straight elbow is, either way counts as away. */
const ORIGIN_TOLERANCE_DEG = 10;

/** Seen from the front, a leg nearer to vertical than this is placed sideways and not lifted. */
const MIN_LIFTED_LEG_DEG = 60;

/** Two opposite corrections along one measure of a joint. */
export interface ShapeRule {
    angleIndex: typeof PROXIMAL | typeof DISTAL;
    /** Returns the degrees by which the measure must increase to match the reference. */
    measureChange: (error: JointError) => number;
    increaseType: ShapeCorrectionType;
    decreaseType: ShapeCorrectionType;
    /** Favours the more familiar instruction when several describe the same rotation. */
    weight: number;
}

/**
 * Returns how much further from 0 the rotation takes `startDeg`. Returns 0 when the rotation begins
 * in the other direction, since following the advice would then widen the gap.
 */
function measureMagnitudeChange(startDeg: number, rotationDeg: number): number {
    const changeDeg = Math.abs(wrapAngle(startDeg + rotationDeg)) - Math.abs(startDeg);
    const isDirect = startDeg * rotationDeg * changeDeg > 0;

    return isDirect || Math.abs(startDeg) < ORIGIN_TOLERANCE_DEG ? changeDeg : 0;
}

function measureFlexion({ angleDeg, jointRotationDeg }: JointError): number {
    return angleDeg === null ? 0 : measureMagnitudeChange(angleDeg, jointRotationDeg);
}

function measureElevation({ directionDeg, segmentRotationDeg }: JointError): number {
    return measureMagnitudeChange(directionDeg, segmentRotationDeg);
}

function measureLegElevation(error: JointError): number {
    const changeDeg = measureElevation(error);
    const highestDeg = Math.abs(error.directionDeg) + Math.max(changeDeg, 0);
    const isSideOn = error.leftSign === 0;

    return isSideOn || highestDeg >= MIN_LIFTED_LEG_DEG ? changeDeg : 0;
}

function measureAbduction(error: JointError): number {
    const fromScreenLeftDeg = wrapAngle(error.directionDeg - error.spineDeg + 90);

    return error.outwardSign * measureMagnitudeChange(fromScreenLeftDeg, error.segmentRotationDeg);
}

function measureLeftTilt({ jointRotationDeg, leftSign }: JointError): number {
    return -leftSign * jointRotationDeg;
}

function measureForwardTilt({ jointRotationDeg, forwardSign }: JointError): number {
    return -forwardSign * jointRotationDeg;
}

function createRule(
    angleIndex: ShapeRule['angleIndex'],
    measureChange: ShapeRule['measureChange'],
    increaseType: ShapeCorrectionType,
    decreaseType: ShapeCorrectionType,
    { weight } = { weight: 1 },
): ShapeRule {
    return { angleIndex, measureChange, increaseType, decreaseType, weight };
}

const ARM_RULES = [
    createRule(PROXIMAL, measureElevation, 'raiseArm', 'lowerArm'),
    createRule(PROXIMAL, measureAbduction, 'moveArmOut', 'moveArmIn', { weight: 0.8 }),
    createRule(DISTAL, measureFlexion, 'bendElbow', 'straightenElbow', { weight: 0.7 }),
    createRule(DISTAL, measureElevation, 'raiseForearm', 'lowerForearm', { weight: 0.45 }),
    createRule(DISTAL, measureAbduction, 'moveForearmOut', 'moveForearmIn', { weight: 0.4 }),
];

const LEG_RULES = [
    createRule(PROXIMAL, measureAbduction, 'moveLegOut', 'moveLegIn'),
    createRule(PROXIMAL, measureLegElevation, 'raiseLeg', 'lowerLeg', { weight: 0.8 }),
    createRule(DISTAL, measureFlexion, 'bendKnee', 'straightenKnee', { weight: 0.7 }),
    createRule(DISTAL, measureAbduction, 'moveFootOut', 'moveFootIn', { weight: 0.45 }),
    createRule(DISTAL, measureLegElevation, 'raiseFoot', 'lowerFoot', { weight: 0.4 }),
];

const TORSO_RULES = [
    createRule(PROXIMAL, measureLeftTilt, 'leanLeft', 'leanRight'),
    createRule(PROXIMAL, measureForwardTilt, 'leanForward', 'leanBack'),
    createRule(DISTAL, measureLeftTilt, 'raiseRightShoulder', 'raiseLeftShoulder', { weight: 0.5 }),
];

export const SHAPE_RULES: Record<PartName, ShapeRule[]> = {
    leftArm: ARM_RULES,
    rightArm: ARM_RULES,
    torso: TORSO_RULES,
    leftLeg: LEG_RULES,
    rightLeg: LEG_RULES,
};
