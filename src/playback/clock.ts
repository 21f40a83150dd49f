/** A position on the timeline that advances with wall time. */
export interface Clock {
    /** The position at `anchoredAtMs`. */
    timeMs: number;
    /** Wall time, as from Date.now(). */
    anchoredAtMs: number;
    /** Timeline milliseconds per wall millisecond; 0 when stopped. */
    rate: number;
}

export function createClock(timeMs: number, rate: number): Clock {
    return { timeMs, anchoredAtMs: Date.now(), rate };
}

export function readClock({ timeMs, anchoredAtMs, rate }: Clock): number {
    return timeMs + (Date.now() - anchoredAtMs) * rate;
}
