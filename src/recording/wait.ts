/** Resolves after `durationMs`, or as soon as `signal` is aborted. */
export function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
        const timeoutId = setTimeout(resolve, signal.aborted ? 0 : durationMs);

        signal.addEventListener('abort', () => {
            clearTimeout(timeoutId);
            resolve();
        });
    });
}
