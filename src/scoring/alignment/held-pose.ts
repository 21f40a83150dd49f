import type { FramePairing } from '../differences';
import { sliceDirections } from '../directions';
import { type FrameRange, getFrameRange, getRangeLength } from '../frame-range';
import { computeQuantiles } from '../math';
import { SAMPLE_INTERVAL_MS } from '../pose-track';
import type { PreparedTrack } from '../prepare-track';
import type { Task } from '../task';
import { type Match, MIN_CONFIDENCE } from './confidence';
import { computePoseDifferenceDeg } from './pose-difference';
import { sampleFrames } from './sampling';

/** In torso lengths; how far a joint may wobble against the shoulders while the pose is held. */
const MAX_JOINT_SPREAD = 0.2;
/** The pose difference at which the confidence falls to MIN_CONFIDENCE. */
const MAX_POSE_DIFFERENCE_DEG = 20;
const MIRROR_PENALTY_DEG = 2;
const NEAR_EQUAL_MARGIN_DEG = 2;
const MAX_OFFSET_COUNT = 30;
/** Mine is examined for at least this long, so that a pause in a dance is not a held pose. */
const MIN_HOLD_MS = 5000;
const REFERENCE_OUT_OF_POSE_FRACTION = 0.03;
/** The learner has to get into the pose, and may lose it for a moment. */
const MINE_OUT_OF_POSE_FRACTION = 0.2;

interface PoseMatch extends FramePairing {
    /** NaN when the two dancers are never visible together. */
    differenceDeg: number;
}

/** `ignoredFraction` of each joint's positions at either extreme may lie outside the pose. */
function* isHeldPose(
    { joints, torsoLength }: PreparedTrack,
    { startIndex, endIndex }: FrameRange,
    ignoredFraction: number,
): Task<boolean> {
    for (const joint of Object.values(joints)) {
        for (const axis of ['x', 'y'] as const) {
            const origins = joints.leftShoulder[axis];
            const positions = joint[axis].map((position, index) => position - origins[index]);
            const [low, high] = computeQuantiles(positions.subarray(startIndex, endIndex), [
                ignoredFraction,
                1 - ignoredFraction,
            ]);

            if (high - low > MAX_JOINT_SPREAD * torsoLength) {
                return false;
            }
        }
        yield;
    }

    // Without shoulders there is no torso length, and nothing was measured.
    return torsoLength > 0;
}

function comparePoses(
    reference: PreparedTrack,
    mine: PreparedTrack,
    referenceRange: FrameRange,
    offsetMs: number,
): PoseMatch {
    const [directDeg, mirroredDeg] = [false, true].map((isMirrored) =>
        computePoseDifferenceDeg(
            sliceDirections(reference.directions, referenceRange),
            mine.directions,
            {
                offsetMs: offsetMs + referenceRange.startIndex * SAMPLE_INTERVAL_MS,
                isMirrored,
            },
        ),
    );
    const isMirrored = mirroredDeg + MIRROR_PENALTY_DEG < directDeg;

    return { offsetMs, isMirrored, differenceDeg: isMirrored ? mirroredDeg : directDeg };
}

/** Returns offsets at which all of `referenceRange` lies within `mineRange`; none if it is longer. */
export function listContainedOffsetsMs(
    referenceRange: FrameRange,
    mineRange: FrameRange,
): number[] {
    const lagRange = {
        startIndex: mineRange.startIndex - referenceRange.startIndex,
        endIndex: mineRange.endIndex - referenceRange.endIndex + 1,
    };

    return sampleFrames(lagRange, MAX_OFFSET_COUNT).map((lag) => lag * SAMPLE_INTERVAL_MS);
}

/**
 * Matches by pose difference at `expectedOffsetMs`, or at one of `otherOffsetsMs` if the poses are
 * clearly closer there. Returns null unless both dancers hold a pose at that offset.
 */
export function* matchHeldPose(
    reference: PreparedTrack,
    mine: PreparedTrack,
    referenceRange: FrameRange,
    expectedOffsetMs: number,
    otherOffsetsMs: number[],
): Task<Match | null> {
    if (!(yield* isHeldPose(reference, referenceRange, REFERENCE_OUT_OF_POSE_FRACTION))) {
        return null;
    }

    const matches: PoseMatch[] = [];

    for (const offsetMs of [expectedOffsetMs, ...otherOffsetsMs]) {
        yield;
        matches.push(comparePoses(reference, mine, referenceRange, offsetMs));
    }

    const minDifferenceDeg = Math.min(
        ...matches.map((match) => match.differenceDeg).filter(Number.isFinite),
    );
    const closestMatch = matches.find(
        (match) => match.differenceDeg <= minDifferenceDeg + NEAR_EQUAL_MARGIN_DEG,
    );

    if (!closestMatch) {
        return null;
    }

    const { offsetMs, isMirrored, differenceDeg } = closestMatch;
    const startMs = referenceRange.startIndex * SAMPLE_INTERVAL_MS + offsetMs;
    const holdMs = Math.max(getRangeLength(referenceRange) * SAMPLE_INTERVAL_MS, MIN_HOLD_MS);
    const mineRange = getFrameRange({ startMs, endMs: startMs + holdMs });
    const isMineHeld = yield* isHeldPose(mine, mineRange, MINE_OUT_OF_POSE_FRACTION);
    const confidence = MIN_CONFIDENCE * Math.max(2 - differenceDeg / MAX_POSE_DIFFERENCE_DEG, 0);

    return isMineHeld ? { offsetMs, isMirrored, confidence } : null;
}
