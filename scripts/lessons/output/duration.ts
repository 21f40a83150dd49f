import { type Choreography, convertBeatsToMs } from '../rig/choreography';

/** A whole number of frames at 10, 15 and 30 fps, so that a video and its track end together. */
const DURATION_STEP_MS = 200;

export function computeVideoDurationMs({ totalBeats, tempoBpm }: Choreography): number {
    const durationMs = convertBeatsToMs(totalBeats, tempoBpm);

    return Math.round(durationMs / DURATION_STEP_MS) * DURATION_STEP_MS;
}
