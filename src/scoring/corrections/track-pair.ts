import type { AngleName } from '../angles';
import type { SegmentName } from '../directions';
import { wrapAngle } from '../math';
import type { PreparedTrack } from '../prepare-track';
import { getOppositeName } from '../sides';
import type { ScoreSeries } from '../types';

/**
 * Two aligned tracks and their scores. Corrections read a few hundred frames of it, so differences
 * are computed per frame and not for the whole track.
 */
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

function computeRotation(pair: TrackPair, mineDeg: number, referenceDeg: number): number {
    return wrapAngle((pair.isMirrored ? -referenceDeg : referenceDeg) - mineDeg);
}

/**
 * Returns the shortest rotation that takes the user's angle at `frameIndex` to the one that the
 * reference had `frameShift` frames earlier; NaN where either is missing.
 */
export function computeJointRotation(
    pair: TrackPair,
    name: AngleName,
    frameIndex: number,
    frameShift = 0,
): number {
    const rotationDeg = computeRotation(
        pair,
        pair.mine.angles[name][frameIndex + pair.frameOffset],
        pair.reference.angles[getReferenceName(pair, name)][frameIndex - frameShift],
    );

    // The shoulder line is undirected, so its rotation wraps at 90 degrees.
    return name === 'shoulderLine' ? wrapAngle(2 * rotationDeg) / 2 : rotationDeg;
}

/** Returns the shortest rotation that makes the user's segment parallel to the reference's. */
export function computeSegmentRotation(
    pair: TrackPair,
    name: SegmentName,
    frameIndex: number,
): number {
    return computeRotation(
        pair,
        pair.mine.directions[name][frameIndex + pair.frameOffset],
        pair.reference.directions[getReferenceName(pair, name)][frameIndex],
    );
}
