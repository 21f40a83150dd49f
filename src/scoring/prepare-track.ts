import { type Angles, computeAngles } from './angles';
import { computeDirections, type Directions } from './directions';
import type { PoseTrack } from './pose-track';
import type { Task } from './task';
import { extractTrajectories } from './trajectories';

/** Everything that scoring derives from one video alone. */
export interface PreparedTrack {
    /** The track with detector faults repaired, in image coordinates, for overlays. */
    track: PoseTrack;
    directions: Directions;
    angles: Angles;
}

export function* prepareTrack(track: PoseTrack): Task<PreparedTrack> {
    const directions = yield* computeDirections(yield* extractTrajectories(track));

    return { track, directions, angles: computeAngles(directions) };
}
