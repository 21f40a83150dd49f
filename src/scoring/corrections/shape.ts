import type { PartName } from '../types';
import { type JointError, measureJointErrors } from './joint-errors';
import { SHAPE_RULES, type ShapeRule } from './shape-rules';
import type { TrackPair } from './track-pair';
import type { ShapeCorrectionType } from './types';
import { getWindowFrameIndices } from './weak-moments';

/** About twice a detector's mean error in the direction of a limb. */
const MIN_GAIN_DEG = 15;

const MIN_SUPPORTING_FRAME_COUNT = 3;

/** Net change over total change in a window, which is 1 when every frame has the same sign. */
const MIN_CONSISTENCY = 0.8;

export interface ShapeFault {
    correctionType: ShapeCorrectionType;
    /** A reference frame in which the correction clearly applies. */
    frameIndex: number;
    /** The degrees that the correction recovers over the window, times its rule's weight. */
    priority: number;
}

function computeSum(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0);
}

function hasConsistentSign(values: number[]): boolean {
    return Math.abs(computeSum(values)) >= MIN_CONSISTENCY * computeSum(values.map(Math.abs));
}

/** `errors` is ordered from the centre of the window outwards. */
function applyRule(rule: ShapeRule, errors: JointError[]): ShapeFault | null {
    const changesDeg = errors.map(rule.measureChange);
    const sign = Math.sign(computeSum(changesDeg));
    const gainsDeg = changesDeg.map((changeDeg) => sign * changeDeg);
    const supportingFrameCount = gainsDeg.filter((gainDeg) => gainDeg >= MIN_GAIN_DEG).length;
    // A steady error in a swinging limb keeps its rotation, while "higher" turns into "lower".
    const isConsistent =
        hasConsistentSign(changesDeg) ||
        hasConsistentSign(errors.map((error) => error.jointRotationDeg));

    if (supportingFrameCount < MIN_SUPPORTING_FRAME_COUNT || !isConsistent) {
        return null;
    }

    const netGainDeg = computeSum(gainsDeg);
    const typicalGainDeg = Math.max(MIN_GAIN_DEG, Math.floor(netGainDeg / errors.length) - 1);

    return {
        correctionType: sign > 0 ? rule.increaseType : rule.decreaseType,
        frameIndex: errors[gainsDeg.findIndex((gainDeg) => gainDeg >= typicalGainDeg)].frameIndex,
        priority: netGainDeg * rule.weight,
    };
}

/** Returns every correction of `part` that the window around `centreIndex` supports, best first. */
export function findShapeFaults(
    pair: TrackPair,
    part: PartName,
    centreIndex: number,
): ShapeFault[] {
    const errors = getWindowFrameIndices(pair.series[part], centreIndex).flatMap((frameIndex) =>
        measureJointErrors(pair, part, frameIndex),
    );

    return SHAPE_RULES[part]
        .map((rule) =>
            applyRule(
                rule,
                errors.filter((error) => error.angleIndex === rule.angleIndex),
            ),
        )
        .filter((fault) => fault !== null)
        .sort((first, second) => second.priority - first.priority);
}
