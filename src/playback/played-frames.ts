import { SAMPLE_INTERVAL_MS } from '@/scoring';

/** What the user has played, as opposed to scrubbed past. */
export class PlayedFrames {
    /** Each frame once, however often a loop repeats it. */
    readonly frameIndices = new Set<number>();
    /** Video time, repeats included. */
    playedMs = 0;

    addSpan(startMs: number, endMs: number): void {
        const endIndex = Math.ceil(endMs / SAMPLE_INTERVAL_MS);

        for (let index = Math.ceil(startMs / SAMPLE_INTERVAL_MS); index < endIndex; index++) {
            this.frameIndices.add(index);
        }
        this.playedMs += endMs - startMs;
    }
}
