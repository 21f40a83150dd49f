import { PART_ANGLE_NAMES } from '../angles';
import type { SegmentName } from '../directions';
import { clamp, wrapAngle } from '../math';
import { SAMPLE_INTERVAL_MS } from '../pose-track';
import { getOppositeName } from '../sides';
import type { PartName } from '../types';
import { getBodyView } from './body-view';
import { computeWindowDifferences, type TrackPair } from './track-pair';

/** Indices into a part's PART_ANGLE_NAMES. */
export const PROXIMAL = 0;
export const DISTAL = 1;

/** The segment that each angle of PART_ANGLE_NAMES turns. */
const PART_SEGMENT_NAMES: Record<PartName, [SegmentName, SegmentName]> = {
    leftArm: ['leftUpperArm', 'leftForearm'],
    rightArm: ['rightUpperArm', 'rightForearm'],
    torso: ['spine', 'shoulderLine'],
    leftLeg: ['leftThigh', 'leftShin'],
    rightLeg: ['rightThigh', 'rightShin'],
};

/** The user's error at one joint in one frame. Angles are in degrees, anticlockwise on screen. */
export interface JointError {
    frameIndex: number;
    /** PROXIMAL or DISTAL. */
    angleIndex: number;
    /** The user's joint angle; null when the segment above the joint is foreshortened. */
    angleDeg: number | null;
    /** The rotation that takes the joint angle to the reference's. */
    jointRotationDeg: number;
    /** The direction of the user's segment below the joint. */
    directionDeg: number;
    /**
     * As much of `jointRotationDeg` as also brings `directionDeg` closer to the reference's. It is
     * 0 for a correctly placed thigh under a leaning torso, although the hip angle differs.
     */
    segmentRotationDeg: number;
    /** As in BodyView; `outwardSign` is where the limb's own side of the body is. */
    spineDeg: number;
    leftSign: number;
    forwardSign: number;
    outwardSign: number;
}

/** Returns the errors of the part's two angles, except where either video foreshortens them. */
export function measureJointErrors(
    pair: TrackPair,
    part: PartName,
    frameIndices: number[],
): JointError[] {
    const { reference, mine } = pair;
    const { offsetMs, isMirrored } = pair.comparison;
    const sideSign = part.startsWith('left') ? 1 : -1;
    const referencePart = isMirrored ? getOppositeName(part) : part;
    const referenceSign = isMirrored ? -1 : 1;
    const referenceSegmentNames = PART_SEGMENT_NAMES[referencePart];
    const referenceAngles = PART_ANGLE_NAMES[referencePart].map((name) => reference.angles[name]);
    const referenceDirections = referenceSegmentNames.map((name) => reference.directions[name]);
    const differences = computeWindowDifferences(pair, frameIndices);

    return frameIndices.flatMap((frameIndex, windowIndex) => {
        const mineIndex = frameIndex + Math.round(offsetMs / SAMPLE_INTERVAL_MS);
        const { foreshortenedSegments, ...orientation } = getBodyView(mine, mineIndex);
        const referenceView = getBodyView(reference, frameIndex);
        const isForeshortened = (angleIndex: number): boolean =>
            foreshortenedSegments.includes(PART_SEGMENT_NAMES[part][angleIndex]) ||
            referenceView.foreshortenedSegments.includes(referenceSegmentNames[angleIndex]);
        const errors = PART_ANGLE_NAMES[part].map((angleName, angleIndex): JointError => {
            const segmentName = PART_SEGMENT_NAMES[part][angleIndex];
            const jointRotationDeg = -differences.angles[angleName][windowIndex];
            const screenRotationDeg = -differences.directions[segmentName][windowIndex];
            const targetAngleDeg = referenceSign * referenceAngles[angleIndex][frameIndex];
            const targetDirectionDeg = referenceSign * referenceDirections[angleIndex][frameIndex];

            return {
                frameIndex,
                angleIndex,
                angleDeg: isForeshortened(PROXIMAL)
                    ? null
                    : wrapAngle(targetAngleDeg - jointRotationDeg),
                jointRotationDeg,
                directionDeg: wrapAngle(targetDirectionDeg - screenRotationDeg),
                segmentRotationDeg: clamp(
                    screenRotationDeg,
                    Math.min(jointRotationDeg, 0),
                    Math.max(jointRotationDeg, 0),
                ),
                ...orientation,
                outwardSign: sideSign * orientation.leftSign,
            };
        });

        return errors.filter(({ angleIndex }) => !isForeshortened(angleIndex));
    });
}
