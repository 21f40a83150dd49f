/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function rejectOnTimeout<Value>(
    promise: Promise<Value>,
    timeoutMs: number,
    operationName: string,
): Promise<Value> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new Error(`${operationName} exceeded timeoutMs ${timeoutMs}`)),
            timeoutMs,
        );

        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
