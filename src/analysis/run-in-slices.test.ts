import { runInSlices } from './run-in-slices';

function* createSlowTask(events: string[]) {
    for (const stepName of ['first step', 'second step']) {
        events.push(stepName);
        jest.setSystemTime(Date.now() + 10);
        yield;
    }
}

beforeEach(() => jest.useFakeTimers());

test('lets other work run between slow steps', async () => {
    const events: string[] = [];

    setTimeout(() => events.push('touch'));
    await Promise.all([
        runInSlices(createSlowTask(events), new AbortController().signal),
        jest.runAllTimersAsync(),
    ]);

    expect(events).toEqual(['first step', 'touch', 'second step']);
});

test('runs no further step once aborted', async () => {
    const events: string[] = [];
    const abortController = new AbortController();
    const result = runInSlices(createSlowTask(events), abortController.signal);

    abortController.abort();
    await Promise.allSettled([result, jest.runAllTimersAsync()]);

    expect(events).toEqual(['first step']);
});
