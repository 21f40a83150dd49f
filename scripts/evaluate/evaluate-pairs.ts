import {
    createPoseTrack,
    getFrameJoints,
    hasPerson,
    type PoseTrack,
    runTask,
    setFrameJoints,
} from '@/scoring';

import { computeAuc, formatPassCount } from './metrics';
import { type LabelledPair, listUnrelatedPairs, type PairsFile } from './pairs-file';
import { type ComparisonReport, createReport } from '../compare/report';

const AUDIO_TOLERANCE_MS = 150;
const OTHER_TOLERANCE_MS = 250;

export type PairResult = LabelledPair & ComparisonReport;

export interface Evaluation {
    results: PairResult[];
    /** By description; null where the set has no labels for the figure. */
    figures: Record<string, string | null>;
}

/** Returns the same dancer standing still in the pose of the middle frame. */
function freezeTrack(track: PoseTrack): PoseTrack {
    const stillTrack = createPoseTrack(track);
    const joints = getFrameJoints(track, Math.floor(track.frameCount / 2));

    for (let frameIndex = 0; frameIndex < track.frameCount; frameIndex++) {
        setFrameJoints(stillTrack, frameIndex, joints);
    }

    return stillTrack;
}

function countOffsetsWithin(results: PairResult[], toleranceMs: number): string | null {
    const errorsMs = results.flatMap(({ offsetMs, approximateOffsetMs }) =>
        typeof approximateOffsetMs === 'number' ? Math.abs(offsetMs - approximateOffsetMs) : [],
    );

    return formatPassCount(errorsMs, (errorMs) => errorMs <= toleranceMs);
}

function summariseLabelledPairs(results: PairResult[]): Evaluation['figures'] {
    const samePairs = results.filter((result) => result.sameChoreography);
    const differentPairs = results.filter((result) => !result.sameChoreography);
    const auc = computeAuc(
        samePairs.map((result) => result.alignmentConfidence),
        differentPairs.map((result) => result.alignmentConfidence),
    );

    return {
        [`Audio offsets within ${AUDIO_TOLERANCE_MS} ms`]: countOffsetsWithin(
            results.filter((result) => result.labelSource === 'audio'),
            AUDIO_TOLERANCE_MS,
        ),
        [`Other offsets within ${OTHER_TOLERANCE_MS} ms`]: countOffsetsWithin(
            results.filter((result) => result.labelSource !== 'audio'),
            OTHER_TOLERANCE_MS,
        ),
        'Mirror states right': formatPassCount(
            results.filter((result) => typeof result.mirrored === 'boolean'),
            (result) => result.isMirrored === result.mirrored,
        ),
        'Same choreography with a high-confidence label, aligned': formatPassCount(
            samePairs.filter((result) => result.labelConfidence === 'high'),
            (result) => result.isAligned,
        ),
        'Same choreography, aligned': formatPassCount(samePairs, (result) => result.isAligned),
        'Different choreography, not aligned': formatPassCount(
            differentPairs,
            (result) => !result.isAligned,
        ),
        'AUC of alignmentConfidence': Number.isNaN(auc) ? null : auc.toFixed(3),
    };
}

export function evaluatePairs(
    pairsFile: PairsFile,
    readTrack: (trackId: string) => PoseTrack,
): Evaluation {
    const trackIds = new Set([
        ...pairsFile.pairs.flatMap((pair) => [pair.reference, pair.mine]),
        ...pairsFile.tracks.map((track) => track.id),
    ]);
    const tracks = Object.fromEntries(
        [...trackIds].map((trackId) => [trackId, readTrack(trackId)]),
    );
    const results = pairsFile.pairs.map((pair) => ({
        ...pair,
        ...runTask(createReport(tracks[pair.reference], tracks[pair.mine])),
    }));
    const figures = {
        ...summariseLabelledPairs(results),
        'Unrelated videos, not aligned': formatPassCount(
            listUnrelatedPairs(pairsFile),
            ([referenceId, mineId]) =>
                !runTask(createReport(tracks[referenceId], tracks[mineId])).isAligned,
        ),
        'Standing still, not aligned': formatPassCount(
            Object.values(tracks).filter(hasPerson),
            (track) => !runTask(createReport(track, freezeTrack(track))).isAligned,
        ),
    };

    return { results, figures };
}
