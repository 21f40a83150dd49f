import { type Angles, computeAngles } from './angles';
import { type Directions, SEGMENT_NAMES, type SegmentName } from './directions';
import { wrapAngle, wrapLineAngle } from './math';
import { SAMPLE_INTERVAL_MS } from './pose-track';
import type { PreparedTrack } from './prepare-track';
import { buildRecord } from './records';
import { getOppositeName } from './sides';
import { runTask, type Task } from './task';
import type { Sync } from './types';

export type FramePairing = Pick<Sync, 'offsetMs' | 'isMirrored'>;

/**
 * Returns a function from a reference frame index to Mine's direction of `segmentName` minus the
 * reference's, wrapped to the shorter way round. Mine is interpolated between its frames.
 */
export function createDifferenceReader(
    reference: Directions,
    mine: Directions,
    segmentName: SegmentName,
    { offsetMs, isMirrored }: FramePairing,
): (frameIndex: number) => number {
    const referenceValues = reference[isMirrored ? getOppositeName(segmentName) : segmentName];
    const referenceSign = isMirrored ? -1 : 1;
    const mineValues = mine[segmentName];
    const lag = offsetMs / SAMPLE_INTERVAL_MS;
    const nearLag = Math.round(lag);
    const farLag = nearLag + Math.sign(lag - nearLag);
    const farWeight = Math.abs(lag - nearLag);
    const wrapDifference = segmentName === 'shoulderLine' ? wrapLineAngle : wrapAngle;

    return (frameIndex) => {
        const nearValue = mineValues[frameIndex + nearLag];
        const step =
            farWeight && (wrapDifference(mineValues[frameIndex + farLag] - nearValue) || 0);

        return wrapDifference(
            nearValue + farWeight * step - referenceSign * referenceValues[frameIndex],
        );
    };
}

export function* subtractPoses(
    reference: Directions,
    mine: Directions,
    pairing: FramePairing,
): Task<Angles> {
    const frameIndices = reference.spine.map((_, frameIndex) => frameIndex);
    const directionDifferences = yield* buildRecord(SEGMENT_NAMES, (name) =>
        frameIndices.map(createDifferenceReader(reference, mine, name, pairing)),
    );

    return yield* computeAngles(directionDifferences);
}

/**
 * Returns Mine's angles minus those of the reference, mirrored if `pairing` says so: one value per
 * reference frame, named by the user's sides, NaN where either video lacks the angle.
 */
export function computeAngleDifferences(
    reference: PreparedTrack,
    mine: PreparedTrack,
    pairing: FramePairing,
): Angles {
    return runTask(subtractPoses(reference.directions, mine.directions, pairing));
}
