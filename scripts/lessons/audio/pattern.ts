export const BEATS_PER_BAR = 4;

const STEPS_PER_BEAT = 4;

interface PatternEvent {
    symbol: string;
    /** Onset, from the start of the bar. */
    beat: number;
    beatCount: number;
}

/**
 * Parses one bar of sixteenth notes: a digit or `x` starts a note, `-` sustains it and `.` rests.
 * `swingBeats` delays the eighth note between two beats.
 */
export function parsePattern(pattern: string, swingBeats = 0): PatternEvent[] {
    return [...pattern.matchAll(/[\dx]-*/g)].map((match) => {
        const [steps] = match;
        const stepIndex = match.index;
        const isOffbeat = stepIndex % STEPS_PER_BEAT === STEPS_PER_BEAT / 2;

        return {
            symbol: steps[0],
            beat: stepIndex / STEPS_PER_BEAT + (isOffbeat ? swingBeats : 0),
            beatCount: steps.length / STEPS_PER_BEAT,
        };
    });
}
