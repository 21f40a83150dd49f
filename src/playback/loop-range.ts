import { clamp, type TimeRange } from '@/scoring';

const MIN_LOOP_DURATION_MS = 500;
const MOMENT_MARGIN_MS = 1500;

export interface LoopRange {
    aMs: number;
    bMs: number;
    enabled: boolean;
}

export function createDisabledLoop({ startMs, endMs }: TimeRange): LoopRange {
    return { aMs: startMs, bMs: endMs, enabled: false };
}

export function createLoopAround(tMs: number, { startMs, endMs }: TimeRange): LoopRange {
    return {
        aMs: Math.max(tMs - MOMENT_MARGIN_MS, startMs),
        bMs: Math.min(tMs + MOMENT_MARGIN_MS, endMs),
        enabled: true,
    };
}

export function moveLoopStart({ bMs }: LoopRange, aMs: number, { startMs }: TimeRange): LoopRange {
    const maxAMs = Math.max(bMs - MIN_LOOP_DURATION_MS, startMs);

    return { aMs: clamp(aMs, startMs, maxAMs), bMs, enabled: true };
}

export function moveLoopEnd({ aMs }: LoopRange, bMs: number, { endMs }: TimeRange): LoopRange {
    const minBMs = Math.min(aMs + MIN_LOOP_DURATION_MS, endMs);

    return { aMs, bMs: clamp(bMs, minBMs, endMs), enabled: true };
}

/** Keeps the part of `loop` that lies in `range`, if that is still long enough. */
export function fitLoopToRange(loop: LoopRange, range: TimeRange): LoopRange {
    const aMs = Math.max(loop.aMs, range.startMs);
    const bMs = Math.min(loop.bMs, range.endMs);

    return bMs - aMs >= MIN_LOOP_DURATION_MS ? { ...loop, aMs, bMs } : createDisabledLoop(range);
}

/** Returns the loop's span, or null when it is disabled. */
export function getLoopSection({ aMs, bMs, enabled }: LoopRange): TimeRange | null {
    return enabled ? { startMs: aMs, endMs: bMs } : null;
}
