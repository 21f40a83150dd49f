import type { TimeRange } from '@/scoring';

/** The camera's limit; just under 10 minutes, because it can overrun by a few frames. */
export const MAX_RECORDING_DURATION_MS = 599_000;

/** Reference time played before a section. It also covers the camera's start latency. */
const LEAD_IN_MS = 2000;

/** Upper estimate for 720p video. */
const RECORDING_BYTES_PER_MS = 1500;

/** Returns the span of the reference that plays while `section`, or all of it, is recorded. */
export function getRecordingRange(
    referenceDurationMs: number,
    section: TimeRange | null,
): TimeRange {
    if (section === null) {
        return { startMs: 0, endMs: referenceDurationMs };
    }

    return { startMs: Math.max(section.startMs - LEAD_IN_MS, 0), endMs: section.endMs };
}

export function estimateRecordingBytes({ startMs, endMs }: TimeRange): number {
    return (endMs - startMs) * RECORDING_BYTES_PER_MS;
}
