import { type Angles, computeAngles, PART_ANGLE_NAMES } from './angles';
import { findWorstTMs } from './biggest-gap';
import { subtractDirections } from './directions';
import { clamp } from './math';
import { getFrameCount, SAMPLE_INTERVAL_MS } from './pose-track';
import type { PreparedTrack } from './prepare-track';
import { getRangeScores } from './score-series';
import { buildRecord, runTask } from './task';
import { type Comparison, PART_NAMES, type PartName, type Sync, type TimeRange } from './types';

export function getOverlap(
    referenceDurationMs: number,
    mineDurationMs: number,
    offsetMs: number,
): TimeRange {
    const startMs = clamp(-offsetMs, 0, referenceDurationMs);

    return { startMs, endMs: clamp(mineDurationMs - offsetMs, startMs, referenceDurationMs) };
}

/**
 * Returns Mine's angles minus those of the reference, mirrored if `sync` says so: one value per
 * reference frame, named by the user's sides, NaN where the frame is not scored.
 */
export function computeAngleDifferences(
    reference: PreparedTrack,
    mine: PreparedTrack,
    sync: Pick<Sync, 'offsetMs' | 'isMirrored'>,
): Angles {
    return computeAngles(runTask(subtractDirections(reference.directions, mine.directions, sync)));
}

export function compareTracks(
    reference: PreparedTrack,
    mine: PreparedTrack,
    sync: Sync,
    section?: TimeRange | null,
): Comparison {
    const { offsetMs, isMirrored, isAligned } = sync;
    const overlap = getOverlap(reference.track.durationMs, mine.track.durationMs, offsetMs);
    const { startMs, endMs } = section ?? overlap;
    const differences = computeAngleDifferences(reference, mine, sync);
    const parts = runTask(
        buildRecord(PART_NAMES, (partName) => {
            const [first, second] = PART_ANGLE_NAMES[partName].map((name) => differences[name]);

            return first
                .map((value, index) =>
                    clamp(100 - ((Math.abs(value) + Math.abs(second[index])) * 100) / 120, 0, 100),
                )
                .fill(NaN, 0, getFrameCount(startMs))
                .fill(NaN, getFrameCount(endMs));
        }),
    );
    const overall = parts.torso.map((_, index) => {
        const scores = PART_NAMES.map((name) => parts[name][index]).filter((score) => score >= 0);

        return scores.reduce((sum, score) => sum + score, 0) / scores.length;
    });
    const series = { ...parts, overall };
    const firstIndex = overall.findIndex((score) => score >= 0);
    const lastIndex = overall.findLastIndex((score) => score >= 0);

    return {
        offsetMs,
        isMirrored,
        isAligned,
        ...getRangeScores(series, overlap),
        overlap,
        scoredRange:
            firstIndex < 0
                ? null
                : {
                      startMs: firstIndex * SAMPLE_INTERVAL_MS,
                      endMs: lastIndex * SAMPLE_INTERVAL_MS,
                  },
        series,
        worstTMs: findWorstTMs(overall),
    };
}

export function findOutOfViewParts({ series }: Comparison): PartName[] {
    const countScores = (values: Float32Array): number =>
        values.filter((score) => score >= 0).length;

    return PART_NAMES.filter((name) => countScores(series[name]) < countScores(series.overall) / 2);
}
