import { PART_ANGLE_NAMES } from '../angles';
import type { SegmentName } from '../directions';
import { clamp } from '../math';
import type { PartName } from '../types';
import { getBodyView } from './body-view';
import { type JointError, SHAPE_RULES, type ShapeRule } from './shape-rules';
import {
    computeJointRotations,
    computeRotation,
    getReferenceName,
    type TrackPair,
} from './track-pair';
import type { ShapeCorrectionType } from './types';
import { getScoredFrameIndices, MIN_FRAME_COUNT, WINDOW_RADIUS } from './weak-moments';

/** About twice a detector's mean error in the direction of a limb. */
const MIN_CHANGE_DEG = 15;

/** Net change over total change in a window: 1 when every frame asks for the same direction. */
const MIN_CONSISTENCY = 0.6;

/** The segment that each angle of PART_ANGLE_NAMES turns. */
const PART_SEGMENT_NAMES: Record<PartName, [SegmentName, SegmentName]> = {
    leftArm: ['leftUpperArm', 'leftForearm'],
    rightArm: ['rightUpperArm', 'rightForearm'],
    torso: ['spine', 'shoulderLine'],
    leftLeg: ['leftThigh', 'leftShin'],
    rightLeg: ['rightThigh', 'rightShin'],
};

export interface ShapeFault {
    correctionType: ShapeCorrectionType;
    /** A reference frame in which the correction clearly applies. */
    frameIndex: number;
    /** The degrees that the correction recovers over the window, times its rule's weight. */
    priority: number;
}

/** Returns the errors of the part's two angles, without the frames that cannot be measured. */
function measureJointErrors(pair: TrackPair, part: PartName, centreIndex: number): JointError[][] {
    const { reference, mine, frameOffset } = pair;
    const frameIndices = getScoredFrameIndices(pair.series[part], centreIndex, WINDOW_RADIUS);
    const referenceViews = frameIndices.map((index) => getBodyView(reference, index));
    const mineViews = frameIndices.map((index) => getBodyView(mine, index + frameOffset));

    return PART_ANGLE_NAMES[part].map((angleName, angleIndex) => {
        const segmentName = PART_SEGMENT_NAMES[part][angleIndex];
        const referenceSegmentName = getReferenceName(pair, segmentName);

        return computeJointRotations(pair, angleName, frameIndices).flatMap(
            (jointRotationDeg, index) => {
                const { foreshortenedSegments, leftSign, forwardSign } = mineViews[index];

                if (
                    Number.isNaN(jointRotationDeg) ||
                    foreshortenedSegments.includes(segmentName) ||
                    referenceViews[index].foreshortenedSegments.includes(referenceSegmentName)
                ) {
                    return [];
                }

                const frameIndex = frameIndices[index];
                const directionDeg = mine.directions[segmentName][frameIndex + frameOffset];
                const screenRotationDeg = computeRotation(
                    pair,
                    directionDeg,
                    reference.directions[referenceSegmentName][frameIndex],
                );

                return {
                    frameIndex,
                    angleDeg: mine.angles[angleName][frameIndex + frameOffset],
                    jointRotationDeg,
                    directionDeg,
                    segmentRotationDeg: clamp(
                        screenRotationDeg,
                        Math.min(jointRotationDeg, 0),
                        Math.max(jointRotationDeg, 0),
                    ),
                    leftSign,
                    forwardSign,
                    outwardSign: part.startsWith('left') ? leftSign : -leftSign,
                };
            },
        );
    });
}

function applyRule(rule: ShapeRule, errors: JointError[]): ShapeFault | null {
    const changes = errors.map(rule.measureChange);
    const netChangeDeg = changes.reduce((sum, changeDeg) => sum + changeDeg, 0);
    const totalChangeDeg = changes.reduce((sum, changeDeg) => sum + Math.abs(changeDeg), 0);
    const netGainDeg = Math.abs(netChangeDeg);
    const gains = changes.map((changeDeg) => changeDeg * Math.sign(netChangeDeg));
    const supportingFrameCount = gains.filter((gainDeg) => gainDeg >= MIN_CHANGE_DEG).length;

    if (
        supportingFrameCount < MIN_FRAME_COUNT - 1 ||
        netGainDeg < MIN_CONSISTENCY * totalChangeDeg
    ) {
        return null;
    }

    // `errors` is ordered from the centre of the window outwards.
    const typicalGainDeg = Math.max(MIN_CHANGE_DEG, Math.floor(netGainDeg / gains.length));
    const { frameIndex } = errors[gains.findIndex((gainDeg) => gainDeg >= typicalGainDeg)];

    return {
        correctionType: netChangeDeg > 0 ? rule.increaseType : rule.decreaseType,
        frameIndex,
        priority: netGainDeg * rule.weight,
    };
}

/** Returns every correction of `part` that the window around `centreIndex` supports, best first. */
export function findShapeFaults(
    pair: TrackPair,
    part: PartName,
    centreIndex: number,
): ShapeFault[] {
    const errors = measureJointErrors(pair, part, centreIndex);

    return SHAPE_RULES[part]
        .flatMap((rule) => applyRule(rule, errors[rule.angleIndex]) ?? [])
        .sort((first, second) => second.priority - first.priority);
}
