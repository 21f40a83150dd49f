import { type FrameRange, getRangeLength } from '../frame-range';

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Returns the reference frames that have a partner among Mine's frames at `lag`. */
export function getFrameOverlap(
    referenceCount: number,
    mineCount: number,
    lag: number,
): FrameRange {
    return { startIndex: Math.max(-lag, 0), endIndex: Math.min(referenceCount, mineCount - lag) };
}

/**
 * Returns at most `maxCount` frames, one from each equal part of `range`. Their positions within
 * the parts vary, because an even spacing can coincide with the beat.
 */
export function sampleFrames(range: FrameRange, maxCount: number): number[] {
    const sampleCount = Math.min(getRangeLength(range), maxCount);
    const spacing = getRangeLength(range) / sampleCount;

    return Array.from(
        { length: sampleCount },
        (_, index) =>
            range.startIndex + Math.floor((index + ((index * GOLDEN_RATIO) % 1)) * spacing),
    );
}
