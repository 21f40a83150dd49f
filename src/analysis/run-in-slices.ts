import type { Task } from '@/scoring';

/** Half of a 60 Hz frame, which leaves the other half for input and rendering. */
const SLICE_DURATION_MS = 8;

export function throwIfAborted(signal: AbortSignal): void {
    if (signal.aborted) {
        throw new Error('signal was aborted');
    }
}

/** Runs `task` to its end, returning to the event loop between slices. */
export async function runInSlices<Result>(
    task: Task<Result>,
    signal: AbortSignal,
): Promise<Result> {
    let sliceStartMs = Date.now();
    let step = task.next();

    while (!step.done) {
        if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
            await new Promise((resolve) => setTimeout(resolve, 0));
            throwIfAborted(signal);
            sliceStartMs = Date.now();
        }
        step = task.next();
    }

    return step.value;
}
