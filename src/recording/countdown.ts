import type { Audio } from '@/services/audio';

import { waitUnlessAborted } from './wait';

export const COUNTDOWN_SECONDS = 3;

/** Extra seconds before the countdown, for walking into position. */
export const TIMER_OPTIONS_SECONDS = [0, 5, 10] as const;

interface CountdownOptions {
    audio: Audio;
    timerSeconds: number;
    signal: AbortSignal;
    onTick: (secondsLeft: number) => void;
}

/** Counts down the timer silently, then 3-2-1 aloud. Resolves early when `signal` is aborted. */
export async function runCountdown({
    audio,
    timerSeconds,
    signal,
    onTick,
}: CountdownOptions): Promise<void> {
    let secondsLeft = timerSeconds + COUNTDOWN_SECONDS;

    while (secondsLeft > 0 && !signal.aborted) {
        onTick(secondsLeft);
        if (secondsLeft <= COUNTDOWN_SECONDS) {
            audio.playCue('tick');
        }
        await waitUnlessAborted(1000, signal);
        secondsLeft -= 1;
    }

    if (!signal.aborted) {
        audio.playCue('start');
    }
}
