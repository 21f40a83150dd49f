import { PART_ANGLE_NAMES } from '../angles';
import type { SegmentName } from '../directions';
import { clamp } from '../math';
import type { PartName } from '../types';
import { getBodyView } from './body-view';
import {
    computeJointRotation,
    computeSegmentRotation,
    getReferenceName,
    type TrackPair,
} from './track-pair';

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
    /** 0 for the part's proximal angle and 1 for its distal angle. */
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
    leftSign: number;
    forwardSign: number;
    outwardSign: number;
}

/** Returns the errors of those of the part's two angles that can be measured in both videos. */
export function measureJointErrors(
    pair: TrackPair,
    part: PartName,
    frameIndex: number,
): JointError[] {
    const { reference, mine } = pair;
    const mineIndex = frameIndex + pair.frameOffset;
    const referenceView = getBodyView(reference, frameIndex);
    const { foreshortenedSegments, leftSign, forwardSign } = getBodyView(mine, mineIndex);
    const segmentNames = PART_SEGMENT_NAMES[part];
    const isForeshortened = (name: SegmentName): boolean =>
        foreshortenedSegments.includes(name) ||
        referenceView.foreshortenedSegments.includes(getReferenceName(pair, name));

    return PART_ANGLE_NAMES[part].flatMap((angleName, angleIndex) => {
        const segmentName = segmentNames[angleIndex];
        const jointRotationDeg = computeJointRotation(pair, angleName, frameIndex);

        if (Number.isNaN(jointRotationDeg) || isForeshortened(segmentName)) {
            return [];
        }

        return {
            frameIndex,
            angleIndex,
            angleDeg: isForeshortened(segmentNames[0]) ? null : mine.angles[angleName][mineIndex],
            jointRotationDeg,
            directionDeg: mine.directions[segmentName][mineIndex],
            segmentRotationDeg: clamp(
                computeSegmentRotation(pair, segmentName, frameIndex),
                Math.min(jointRotationDeg, 0),
                Math.max(jointRotationDeg, 0),
            ),
            leftSign,
            forwardSign,
            outwardSign: part.startsWith('left') ? leftSign : -leftSign,
        };
    });
}
