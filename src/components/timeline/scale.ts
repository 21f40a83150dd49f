import { clamp, type TimeRange } from '@/scoring';

export const TIMELINE_HEIGHT = 52;

/** Room beside the track for a handle's touch target. */
export const TRACK_INSET = 36;

/** The timeline zooms in on a span that would take less than this share of its width. */
const MIN_FOCUS_RATIO = 0.09;
/** Share of the width that the span takes when zoomed. */
const ZOOMED_FOCUS_RATIO = 0.4;

/** Maps a span of time onto the track. */
export interface TimeScale extends TimeRange {
    trackWidth: number;
}

/** Returns the x of `timeMs` from the timeline's left edge, limited to the track. */
export function getTimeX({ startMs, endMs, trackWidth }: TimeScale, timeMs: number): number {
    'worklet';

    return TRACK_INSET + clamp((timeMs - startMs) / (endMs - startMs), 0, 1) * trackWidth;
}

export function getMsPerPoint({ startMs, endMs, trackWidth }: TimeScale): number {
    return (endMs - startMs) / trackWidth;
}

/** Returns `range`, or a part of it in which `focus` is wide enough to see and drag. */
export function zoomToRange(range: TimeRange, focus: TimeRange): TimeRange {
    const focusDurationMs = focus.endMs - focus.startMs;

    if (
        focusDurationMs <= 0 ||
        focusDurationMs >= (range.endMs - range.startMs) * MIN_FOCUS_RATIO
    ) {
        return range;
    }

    const durationMs = focusDurationMs / ZOOMED_FOCUS_RATIO;
    const centeredStartMs = (focus.startMs + focus.endMs - durationMs) / 2;
    const startMs = clamp(centeredStartMs, range.startMs, range.endMs - durationMs);

    return { startMs, endMs: startMs + durationMs };
}
