import { getFrameCount } from './pose-track';
import type { TimeRange } from './types';

/** The frames from `startIndex` up to, but excluding, `endIndex`. */
export interface FrameRange {
    startIndex: number;
    endIndex: number;
}

export function getFrameRange({ startMs, endMs }: TimeRange): FrameRange {
    return { startIndex: getFrameCount(Math.max(startMs, 0)), endIndex: getFrameCount(endMs) };
}

export function getRangeLength({ startIndex, endIndex }: FrameRange): number {
    return endIndex - startIndex;
}

export function listFrameIndices({ startIndex, endIndex }: FrameRange): number[] {
    const frameIndices: number[] = [];

    for (let index = startIndex; index < endIndex; index++) {
        frameIndices.push(index);
    }

    return frameIndices;
}

/** Returns the range from the first to the last finite value; empty when there is none. */
export function findFiniteRange(values: Float32Array): FrameRange {
    const startIndex = values.findIndex(Number.isFinite);
    const endIndex = values.length - values.slice().reverse().findIndex(Number.isFinite);

    return startIndex < 0 ? { startIndex: 0, endIndex: 0 } : { startIndex, endIndex };
}

/** Splits `frameCount` frames into ranges, starting a new one at each of the ascending `splitIndices`. */
export function splitFrames(frameCount: number, splitIndices: number[]): FrameRange[] {
    return [0, ...splitIndices].map((startIndex, rangeIndex) => ({
        startIndex,
        endIndex: splitIndices[rangeIndex] ?? frameCount,
    }));
}
