import { runTask, type Task } from './task';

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

export function createRecord<Key extends string, Value>(
    keys: readonly Key[],
    computeValue: (key: Key) => Value,
): Record<Key, Value> {
    return runTask(buildRecord(keys, computeValue));
}
