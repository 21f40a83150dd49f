export const PLAYBACK_SPEEDS = [0.25, 0.5, 0.75, 1] as const;

export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

export const MIN_DELAY_MS = 100;
export const MAX_DELAY_MS = 2000;
export const DELAY_STEP_MS = 100;
