import { PART_ANGLE_NAMES } from '../angles';
import type { PartName } from '../types';
import { type JointError, measureJointErrors } from './joint-errors';
import { SHAPE_RULES, type ShapeRule } from './shape-rules';
import { computeWindowDifferences, type TrackPair } from './track-pair';
import type { ShapeCorrectionType } from './types';
import { getWindowFrameIndices } from './weak-moments';

/** About twice a detector's mean error in the direction of a limb. */
const MIN_GAIN_DEG = 15;

const MIN_SUPPORTING_FRAME_COUNT = 3;

/** Of the part's total angle difference in the window; with less, the gap has another cause. */
const MIN_RECOVERED_FRACTION = 0.25;

/** The frame shown to the user has at least this fraction of the mean gain. */
const MIN_SHOWN_GAIN_RATIO = 0.9;

/** Net change over total change in a window, which is 1 when every frame has the same sign. */
const MIN_CONSISTENCY = 0.8;

interface ShapeFault {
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
function applyRule(rule: ShapeRule, errors: JointError[], gapDeg: number): ShapeFault | null {
    const changesDeg = errors.map(rule.measureChange);
    const netChangeDeg = computeSum(changesDeg);
    const gainsDeg = changesDeg.map((changeDeg) => changeDeg * Math.sign(netChangeDeg));
    const clearGainsDeg = gainsDeg.filter((gainDeg) => gainDeg >= MIN_GAIN_DEG);
    const recoveredDeg = computeSum(clearGainsDeg);
    // A steady error in a swinging limb keeps its rotation, while "higher" turns into "lower".
    const isConsistent =
        hasConsistentSign(changesDeg) ||
        hasConsistentSign(errors.map((error) => error.jointRotationDeg));

    if (
        !isConsistent ||
        clearGainsDeg.length < MIN_SUPPORTING_FRAME_COUNT ||
        recoveredDeg < MIN_RECOVERED_FRACTION * gapDeg
    ) {
        return null;
    }

    const meanGainDeg = recoveredDeg / clearGainsDeg.length;
    const shownIndex = gainsDeg.findIndex(
        (gainDeg) => gainDeg >= MIN_SHOWN_GAIN_RATIO * meanGainDeg,
    );

    return {
        correctionType: netChangeDeg > 0 ? rule.increaseType : rule.decreaseType,
        frameIndex: errors[shownIndex].frameIndex,
        priority: Math.abs(netChangeDeg) * rule.weight,
    };
}

/** Returns every correction of `part` that the window around `centerIndex` supports, best first. */
export function findShapeFaults(
    pair: TrackPair,
    part: PartName,
    centerIndex: number,
): ShapeFault[] {
    const frameIndices = getWindowFrameIndices(pair.comparison.series[part], centerIndex);
    const { angles } = computeWindowDifferences(pair, frameIndices);
    const gapDeg = computeSum(
        PART_ANGLE_NAMES[part].flatMap((name) => Array.from(angles[name], Math.abs)),
    );
    const errors = measureJointErrors(pair, part, frameIndices);

    return SHAPE_RULES[part]
        .map((rule) => {
            const jointErrors = errors.filter((error) => error.angleIndex === rule.angleIndex);

            return applyRule(rule, jointErrors, gapDeg);
        })
        .filter((fault) => fault !== null)
        .sort((first, second) => second.priority - first.priority);
}
