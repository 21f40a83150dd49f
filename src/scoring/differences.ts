import { type Angles, computeAngles } from './angles';
import { type Directions, SEGMENT_NAMES, type SegmentName } from './directions';
import { wrapAngle, wrapLineAngle } from './math';
import { SAMPLE_INTERVAL_MS } from './pose-track';
import { buildRecord } from './records';
import { getOppositeName } from './sides';
import type { Task } from './task';
import type { Sync } from './types';

export type FramePairing = Pick<Sync, 'offsetMs' | 'isMirrored'>;

/** Returns the reference's directions that are compared with the user's `segmentName`. */
function getReferenceDirections(
    reference: Directions,
    segmentName: SegmentName,
    { isMirrored }: FramePairing,
): Float32Array {
    return reference[isMirrored ? getOppositeName(segmentName) : segmentName];
}

/**
 * Returns a function that subtracts the reference's direction at a frame from Mine's direction of
 * `segmentName`, the shorter way round. Mine is interpolated between its frames.
 */
function createDirectionSubtractor(
    mine: Directions,
    segmentName: SegmentName,
    { offsetMs, isMirrored }: FramePairing,
): (referenceDeg: number, frameIndex: number) => number {
    const referenceSign = isMirrored ? -1 : 1;
    const mineValues = mine[segmentName];
    const lag = offsetMs / SAMPLE_INTERVAL_MS;
    const nearLag = Math.round(lag);
    const farLag = nearLag + Math.sign(lag - nearLag);
    const farWeight = Math.abs(lag - nearLag);
    const wrapDifference = segmentName === 'shoulderLine' ? wrapLineAngle : wrapAngle;

    // Without a JIT the calls dominate the cost, so values within ±90 skip wrapDifference.
    return (referenceDeg, frameIndex) => {
        const nearDeg = mineValues[frameIndex + nearLag];
        const stepDeg = mineValues[frameIndex + farLag] - nearDeg || 0;
        const shortStepDeg = stepDeg > 90 || stepDeg < -90 ? wrapDifference(stepDeg) : stepDeg;
        const errorDeg = nearDeg + farWeight * shortStepDeg - referenceSign * referenceDeg;

        return errorDeg > 90 || errorDeg < -90 ? wrapDifference(errorDeg) : errorDeg;
    };
}

/** Returns a function from a reference frame index to the difference in `segmentName`'s direction. */
export function createDifferenceReader(
    reference: Directions,
    mine: Directions,
    segmentName: SegmentName,
    pairing: FramePairing,
): (frameIndex: number) => number {
    const referenceDirections = getReferenceDirections(reference, segmentName, pairing);
    const subtractDirection = createDirectionSubtractor(mine, segmentName, pairing);

    return (frameIndex) => subtractDirection(referenceDirections[frameIndex], frameIndex);
}

/**
 * Returns Mine's angles minus those of the reference, mirrored if `pairing` says so: one value per
 * reference frame, named by the user's sides, NaN where either video lacks the angle.
 */
export function* subtractPoses(
    reference: Directions,
    mine: Directions,
    pairing: FramePairing,
): Task<Angles> {
    const directionDifferences = yield* buildRecord(SEGMENT_NAMES, (name) =>
        getReferenceDirections(reference, name, pairing).map(
            createDirectionSubtractor(mine, name, pairing),
        ),
    );

    return yield* computeAngles(directionDifferences);
}
