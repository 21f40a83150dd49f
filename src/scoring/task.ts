/** A long computation that yields every few milliseconds, so that its caller can handle input. */
export type Task<Result> = Generator<void, Result>;

/** Runs `task` to its end without pausing. */
export function runTask<Result>(task: Task<Result>): Result {
    let step = task.next();

    while (!step.done) {
        step = task.next();
    }

    return step.value;
}
