import type { UseMutateFunction } from '@tanstack/react-query';

/** Starts a write. The query client refreshes the screens after it, and reports a failure. */
export type Mutate<Input = void> = UseMutateFunction<void, Error, Input>;
