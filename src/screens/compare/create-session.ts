import type { Session } from '@/db/schema';
import type { PlayedFrames } from '@/playback/played-frames';
import { findWorstPart, getMeanScores, SAMPLE_INTERVAL_MS } from '@/scoring';
import type { ActiveComparison } from '@/stores/comparison';
import { getVideoTitle } from '@/videos/names';

const MIN_PLAYED_MS = 3000;

/** Returns null while too little has been played, or none of it is scored. */
export function createSession(
    { sessionId, createdAt, reference, mine, section, sync, comparison }: ActiveComparison,
    { frameIndices, playedMs }: PlayedFrames,
    delayMs: number,
): Session | null {
    if (comparison === null || playedMs < MIN_PLAYED_MS) {
        return null;
    }

    const { overall, parts, scoredFrameCount } = getMeanScores(comparison.series, frameIndices);

    if (overall === null) {
        return null;
    }

    return {
        ...sync,
        id: sessionId,
        referenceId: reference.id,
        mineId: mine.id,
        lessonId: reference.source === 'lesson' ? reference.id : null,
        referenceName: getVideoTitle(reference),
        overall,
        parts,
        wholeVideoScore: sync.isAligned && section === null ? comparison.overall : null,
        delayMs,
        playedMs: Math.round(playedMs),
        coverageRatio: Math.min((scoredFrameCount * SAMPLE_INTERVAL_MS) / reference.durationMs, 1),
        worstTMs: comparison.worstTMs,
        worstPart: findWorstPart(comparison),
        createdAt,
    };
}
