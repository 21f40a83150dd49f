import { type Directions, SEGMENT_NAMES, sliceDirections } from '../directions';
import { type FrameRange, getFrameRange, getRangeLength } from '../frame-range';
import { SAMPLE_FPS, SAMPLE_INTERVAL_MS } from '../pose-track';
import type { PreparedTrack } from '../prepare-track';
import type { Task } from '../task';
import type { Alignment, TimeRange } from '../types';
import { type Match, MIN_CONFIDENCE } from './confidence';
import { listContainedOffsetsMs, matchHeldPose } from './held-pose';
import { matchMovement } from './movement-match';

/** A section is danced along with the reference, so weaker evidence confirms its offset. */
const MIN_SECTION_CONFIDENCE = 1.2;
/** Above what the detector's jitter on two motionless people reaches by chance. */
const CERTAIN_MOVEMENT_CONFIDENCE = 2 * MIN_CONFIDENCE;
const SECTION_SEARCH_FRAME_COUNT = 1.5 * SAMPLE_FPS;

export interface AlignmentOptions {
    /** 0 for a picked video; -(referenceStartMs + cameraLatencyMs) for a recording. */
    expectedOffsetMs: number;
    /** The part of the reference that a recording covers, if not all of it. */
    section?: TimeRange | null;
}

/** Shrinks `range` until its first and last frames show the dancer. */
function trimEmptyFrames(directions: Directions, { startIndex, endIndex }: FrameRange): FrameRange {
    const isEmpty = (index: number): boolean =>
        !SEGMENT_NAMES.some((name) => Number.isFinite(directions[name][index]));

    while (startIndex < endIndex && isEmpty(startIndex)) {
        startIndex++;
    }
    while (startIndex < endIndex && isEmpty(endIndex - 1)) {
        endIndex--;
    }

    return { startIndex, endIndex };
}

function getSearchedRange(
    { directions, track }: PreparedTrack,
    section?: TimeRange | null,
): FrameRange {
    return trimEmptyFrames(
        directions,
        getFrameRange(section ?? { startMs: 0, endMs: track.durationMs }),
    );
}

/** Searches the lags at which at least half of the shorter video overlaps the other. */
function* searchLags(
    reference: PreparedTrack,
    mine: PreparedTrack,
    { expectedOffsetMs, section }: AlignmentOptions,
): Task<Match | null> {
    const referenceRange = getSearchedRange(reference, section);
    const mineRange = getSearchedRange(mine);
    const referenceDirections = sliceDirections(reference.directions, referenceRange);
    const mineDirections = sliceDirections(mine.directions, mineRange);
    const sliceOffsetMs = (mineRange.startIndex - referenceRange.startIndex) * SAMPLE_INTERVAL_MS;
    const expectedLag = Math.round((expectedOffsetMs - sliceOffsetMs) / SAMPLE_INTERVAL_MS);
    const [referenceCount, mineCount] = [referenceRange, mineRange].map(getRangeLength);
    const minOverlapCount = Math.ceil(Math.min(referenceCount, mineCount) / 2);
    const radius = section ? SECTION_SEARCH_FRAME_COUNT : Infinity;
    const lagRange = {
        minLag: Math.max(minOverlapCount - referenceCount, expectedLag - radius),
        maxLag: Math.min(mineCount - minOverlapCount, expectedLag + radius),
    };
    const match = yield* matchMovement(referenceDirections, mineDirections, lagRange, expectedLag);

    return match && { ...match, offsetMs: match.offsetMs + sliceOffsetMs };
}

function* findMatch(
    reference: PreparedTrack,
    mine: PreparedTrack,
    options: AlignmentOptions,
): Task<Match | null> {
    const movementMatch = yield* searchLags(reference, mine, options);

    if (movementMatch && movementMatch.confidence >= CERTAIN_MOVEMENT_CONFIDENCE) {
        return movementMatch;
    }

    const { expectedOffsetMs, section } = options;
    const referenceRange = getSearchedRange(reference, section);
    const otherOffsetsMs = section
        ? []
        : listContainedOffsetsMs(referenceRange, getSearchedRange(mine));
    const poseMatch = yield* matchHeldPose(
        reference,
        mine,
        referenceRange,
        expectedOffsetMs,
        otherOffsetsMs,
    );

    return poseMatch ?? movementMatch;
}

/** Finds the offset and mirror state under which the two videos show the same movement or pose. */
export function* findAlignment(
    reference: PreparedTrack,
    mine: PreparedTrack,
    options: AlignmentOptions,
): Task<Alignment> {
    const match = yield* findMatch(reference, mine, options);
    const minConfidence = options.section ? MIN_SECTION_CONFIDENCE : MIN_CONFIDENCE;

    if (match && match.confidence >= minConfidence) {
        return { ...match, isAligned: true };
    }

    return {
        offsetMs: options.expectedOffsetMs,
        isMirrored: false,
        isAligned: false,
        confidence: match?.confidence ?? 0,
    };
}
