import type { AngleName } from '../angles';
import { wrapAngle } from '../math';
import type { PreparedTrack } from '../prepare-track';
import { getOppositeName } from '../sides';
import type { ScoreSeries } from '../types';

/** Two aligned tracks and their scores. */
export interface TrackPair {
    reference: PreparedTrack;
    mine: PreparedTrack;
    series: ScoreSeries;
    isMirrored: boolean;
    /** Reference frame `index` is paired with frame `index + frameOffset` of Mine. */
    frameOffset: number;
}

/** Returns the reference's angle or segment that corresponds to the user's `name`. */
export function getReferenceName<Name extends string>(pair: TrackPair, name: Name): Name {
    return pair.isMirrored ? getOppositeName(name) : name;
}

/** Returns the shortest anticlockwise rotation from `mineDeg` to the unmirrored `referenceDeg`. */
export function computeRotation(pair: TrackPair, mineDeg: number, referenceDeg: number): number {
    return wrapAngle((pair.isMirrored ? -referenceDeg : referenceDeg) - mineDeg);
}

/**
 * Returns, for each of `frameIndices`, the rotation that takes the user's angle to the one that the
 * reference had `frameShift` frames earlier; NaN where either is missing.
 */
export function computeJointRotations(
    pair: TrackPair,
    angleName: AngleName,
    frameIndices: number[],
    frameShift = 0,
): number[] {
    const mineAngles = pair.mine.angles[angleName];
    const referenceAngles = pair.reference.angles[getReferenceName(pair, angleName)];

    return frameIndices.map((index) => {
        const rotationDeg = computeRotation(
            pair,
            mineAngles[index + pair.frameOffset],
            referenceAngles[index - frameShift],
        );

        // The shoulder line is undirected, so its rotation wraps at 90 degrees.
        return angleName === 'shoulderLine' ? wrapAngle(2 * rotationDeg) / 2 : rotationDeg;
    });
}
