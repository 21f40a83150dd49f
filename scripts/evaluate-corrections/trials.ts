import {
    createPoseTrackFromFrames,
    getFrameJoints,
    isJointVisible,
    isScored,
    type PartName,
    type PoseTrack,
    runTask,
    SAMPLE_INTERVAL_MS,
    type ScoreSeries,
    type TimeRange,
} from '@/scoring';
import type { Correction } from '@/scoring/corrections';
import { getFrameRange, listFrameIndices } from '@/scoring/frame-range';

import { type FaultJointName, measureAdvisedTravel } from './expected-direction';
import {
    addJitter,
    getFrames,
    hashToUnit,
    mirrorTrack,
    rotateJoint,
    scoreTracks,
    shiftTrack,
} from '../../test/tracks';
import { createReport } from '../compare/report';

/** Every copy starts this much later than its reference, so that alignment has work to do. */
const COPY_OFFSET_MS = 700;

export const FAULT_PARTS: Record<FaultJointName, PartName> = {
    leftShoulder: 'leftArm',
    rightShoulder: 'rightArm',
    leftElbow: 'leftArm',
    rightElbow: 'rightArm',
    leftHip: 'leftLeg',
    rightHip: 'rightLeg',
    leftKnee: 'leftLeg',
    rightKnee: 'rightLeg',
    torso: 'torso',
};

/** A reference, and the copy of it into which faults are injected. */
export interface Subject {
    reference: PoseTrack;
    original: PoseTrack;
    /** The scores of `original`, which say where a fault can be observed. */
    series: ScoreSeries;
}

export interface RotationFault {
    angleDeg: number;
    durationMs: number;
    /** Whether the rotation builds up over the first 200 ms and fades over the last 200 ms. */
    isRamped?: boolean;
    hasJitter?: boolean;
}

/** Whether the first correction names the fault's part, joint and direction. */
export interface RotationResult {
    /** In the frame at the correction's `tMs`, which must lie within the fault. */
    isRightInFrame: boolean;
    /** Also when summed over the fault, during which a moving limb can reverse the direction. */
    isRightOverall: boolean;
}

export function createSubjects(reference: PoseTrack): Subject[] {
    return [false, true].map((isMirrored) => {
        const original = isMirrored ? mirrorTrack(reference) : reference;
        const { series } = scoreTracks(reference, original, { isMirrored });

        return { reference, original, series };
    });
}

export function runPipeline({ reference }: Subject, track: PoseTrack): Correction[] {
    return runTask(createReport(reference, shiftTrack(track, COPY_OFFSET_MS))).corrections;
}

/** Returns a range, chosen by `seed`, in which every frame has a score. */
function pickScoredRange(
    scores: Float32Array,
    durationMs: number,
    seed: number,
): TimeRange | undefined {
    const ranges = Array.from(scores, (_, index) => index * SAMPLE_INTERVAL_MS)
        .map((startMs) => ({ startMs, endMs: startMs + durationMs }))
        .filter((range) =>
            listFrameIndices(getFrameRange(range)).every((index) => isScored(scores[index])),
        );

    return ranges[Math.floor(Math.abs(hashToUnit(seed)) * ranges.length)];
}

function countVisibleJoints(track: PoseTrack, frameIndex: number): number {
    return Object.values(getFrameJoints(track, frameIndex)).filter(({ x, y, c }) =>
        isJointVisible(x, y, c),
    ).length;
}

/** Returns null when the part is never scored for long enough, or is rotated out of the frame. */
export function runRotationTrial(
    subject: Subject,
    jointName: FaultJointName,
    { angleDeg, durationMs, isRamped, hasJitter }: RotationFault,
    seed: number,
): RotationResult | null {
    const { original, series } = subject;
    const range = pickScoredRange(series[FAULT_PARTS[jointName]], durationMs, seed);

    if (!range) {
        return null;
    }

    const frameIndices = listFrameIndices(getFrameRange(range));
    const insetsMs = isRamped ? [0, 100, 200] : [0];
    const faulty = insetsMs.reduce(
        (track, insetMs) =>
            rotateJoint(track, {
                jointName,
                angleDeg: angleDeg / insetsMs.length,
                startMs: range.startMs + insetMs,
                endMs: range.endMs - insetMs,
            }),
        original,
    );

    if (
        frameIndices.some(
            (index) => countVisibleJoints(faulty, index) < countVisibleJoints(original, index),
        )
    ) {
        return null;
    }

    const [correction] = runPipeline(subject, hasJitter ? addJitter(faulty) : faulty);

    if (correction?.part !== FAULT_PARTS[jointName]) {
        return { isRightInFrame: false, isRightOverall: false };
    }

    const travelsPx = frameIndices.map((index) =>
        measureAdvisedTravel({ original, faulty }, index, jointName, correction.correctionType),
    );
    const isRightInFrame = travelsPx[frameIndices.indexOf(correction.tMs / SAMPLE_INTERVAL_MS)] > 0;
    const netTravelPx = travelsPx.reduce((sum, travelPx) => sum + travelPx);

    return { isRightInFrame, isRightOverall: isRightInFrame && netTravelPx > 0 };
}

/**
 * Returns whether the first correction calls a section delayed by `shiftMs` late, or early when it
 * is negative. Returns null unless the section is at most a third of the scored frames, since
 * alignment may rightly follow a longer one.
 */
export function runTimingTrial(
    subject: Subject,
    { shiftMs, durationMs }: { shiftMs: number; durationMs: number },
    seed: number,
): boolean | null {
    const { original, series } = subject;
    const range = pickScoredRange(series.overall, durationMs, seed);
    const scoredMs = series.overall.filter(isScored).length * SAMPLE_INTERVAL_MS;

    if (!range || scoredMs < 3 * durationMs) {
        return null;
    }

    const frames = getFrames(original).map((frame, index, originalFrames) =>
        frame.tMs >= range.startMs && frame.tMs < range.endMs
            ? {
                  ...frame,
                  joints: originalFrames[index - shiftMs / SAMPLE_INTERVAL_MS]?.joints ?? {},
              }
            : frame,
    );
    const [correction] = runPipeline(subject, createPoseTrackFromFrames({ ...original, frames }));

    return correction?.correctionType === (shiftMs > 0 ? 'late' : 'early');
}
