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

/** Computes the value of each key in a step of its own. */
export function* buildRecord<Key extends string, Value>(
    keys: readonly Key[],
    computeValue: (key: Key) => Value,
): Task<Record<Key, Value>> {
    const record = {} as Record<Key, Value>;

    for (const key of keys) {
        record[key] = computeValue(key);
        yield;
    }

    return record;
}
