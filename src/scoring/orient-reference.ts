import { computeQuantiles } from './math';
import { JOINT_NAMES, type PoseTrack, VALUES_PER_FRAME, VALUES_PER_JOINT } from './pose-track';
import { type PreparedTrack, prepareTrack } from './prepare-track';
import { getOppositeName } from './sides';
import type { Task } from './task';
import { computeSeparations } from './trajectories';

/** For each value of a frame, the distance to the same value of the other side's joint. */
const OPPOSITE_VALUE_OFFSETS = JOINT_NAMES.flatMap((name, jointIndex) =>
    Array<number>(VALUES_PER_JOINT).fill(
        (JOINT_NAMES.indexOf(getOppositeName(name)) - jointIndex) * VALUES_PER_JOINT,
    ),
);

/** Returns 1 when the dancer mostly faces the camera, -1 when mostly away from it, else 0. */
function getFacingSign({ joints }: PreparedTrack): number {
    const separations = computeSeparations(joints.leftShoulder, joints.rightShoulder);
    const [lowerQuartile, upperQuartile] = computeQuantiles(separations, [0.25, 0.75]);

    return lowerQuartile * upperQuartile > 0 ? Math.sign(lowerQuartile) : 0;
}

function exchangeSides(track: PoseTrack): PoseTrack {
    const values = track.values.map(
        (_, index, source) => source[index + OPPOSITE_VALUE_OFFSETS[index % VALUES_PER_FRAME]],
    );

    return { ...track, values };
}

/**
 * Returns the reference to use against `mine`. A dancer seen from behind has the outline of their
 * mirror image seen from the front, so when only one of the two faces away, exchanging the
 * reference's left and right labels makes the pair comparable.
 */
export function* orientReference(
    reference: PreparedTrack,
    mine: PreparedTrack,
): Task<PreparedTrack> {
    const isFacingOpposite = getFacingSign(reference) * getFacingSign(mine) < 0;

    return isFacingOpposite ? yield* prepareTrack(exchangeSides(reference.track)) : reference;
}
