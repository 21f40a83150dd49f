import { listFrameIndices } from '../frame-range';
import { computeMedian } from '../math';
import { JOINT_NAMES, type Joints, type PoseTrack, setFrameJoints } from '../pose-track';
import type { Task } from '../task';
import {
    clearFrames,
    computeTorsoLengths,
    extractTrajectories,
    type Trajectories,
} from '../trajectories';
import { repairGlitches } from './glitches';
import { findOtherPersonRanges } from './person-jumps';
import { repairSideSwaps, SWAP_GROUPS } from './side-swaps';
import { findWalkRanges } from './walks';

export interface RepairedTrack {
    /** For overlays, so it keeps the walks to and from the phone. */
    track: PoseTrack;
    /** For scoring, so the walks are missing. */
    joints: Trajectories;
    /** The median, in frame heights. */
    torsoLength: number;
}

/** Returns a copy of `track` in which the frames at `frameIndices` are those of `joints`. */
function replaceFrames(track: PoseTrack, joints: Trajectories, frameIndices: number[]): PoseTrack {
    const result = { ...track, values: track.values.slice() };

    for (const frameIndex of new Set(frameIndices)) {
        const frameJoints: Joints = {};

        for (const jointName of JOINT_NAMES) {
            const x = (joints[jointName].x[frameIndex] * track.height) / track.width;

            if (!Number.isNaN(x)) {
                frameJoints[jointName] = { x, y: joints[jointName].y[frameIndex], c: 1 };
            }
        }
        setFrameJoints(result, frameIndex, frameJoints);
    }

    return result;
}

/** Repairs or removes what the dancer did not dance. Frames without such a fault are unchanged. */
export function* repairTrack(track: PoseTrack): Task<RepairedTrack> {
    const joints = yield* extractTrajectories(track);
    const torsoLengths = computeTorsoLengths(joints);
    const torsoLength = computeMedian(torsoLengths);
    const changedIndices: number[] = [];

    for (const group of SWAP_GROUPS) {
        yield;
        changedIndices.push(...(yield* repairSideSwaps(joints, group, torsoLength)));
    }
    for (const jointName of JOINT_NAMES) {
        yield;
        changedIndices.push(...repairGlitches(joints, jointName, torsoLength));
    }
    yield;
    // The lengths are measured again, because a repaired glitch of a shoulder is no change of size.
    for (const range of findOtherPersonRanges(joints, computeTorsoLengths(joints), torsoLength)) {
        clearFrames(joints, range);
        changedIndices.push(...listFrameIndices(range));
    }
    yield;

    const repairedTrack = replaceFrames(track, joints, changedIndices);

    for (const range of findWalkRanges(torsoLengths, torsoLength)) {
        clearFrames(joints, range);
    }

    return { track: repairedTrack, joints, torsoLength };
}
