import { type Angles, computeAngles } from './angles';
import { computeDirections, type Directions } from './directions';
import type { PoseTrack } from './pose-track';
import { type RepairedTrack, repairTrack } from './repair/repair-track';
import type { Task } from './task';

/** Everything that scoring derives from one video alone. */
export interface PreparedTrack extends RepairedTrack {
    directions: Directions;
    angles: Angles;
}

export function* prepareTrack(track: PoseTrack): Task<PreparedTrack> {
    const repairedTrack = yield* repairTrack(track);
    const directions = yield* computeDirections(repairedTrack.joints);

    return { ...repairedTrack, directions, angles: yield* computeAngles(directions) };
}
