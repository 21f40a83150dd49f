export type Curve = (beat: number) => number;

interface CurveKey {
    beat: number;
    value: number;
}

const SPRING_FREQUENCY_RAD_PER_BEAT = 13;
const SPRING_DAMPING_RATIO = 0.5;
const SPRING_MEAN_LAG_BEATS = (2 * SPRING_DAMPING_RATIO) / SPRING_FREQUENCY_RAD_PER_BEAT;
const SPRING_TAP_COUNT = 25;

/** One beat of the spring's impulse response. */
const SPRING_TAPS = Array.from({ length: SPRING_TAP_COUNT }, (_, tapIndex) => {
    const lagBeats = (tapIndex + 0.5) / SPRING_TAP_COUNT;
    const phase = SPRING_FREQUENCY_RAD_PER_BEAT * lagBeats;
    const decay = Math.exp(-SPRING_DAMPING_RATIO * phase);

    return {
        lagBeats: lagBeats - SPRING_MEAN_LAG_BEATS,
        weight: decay * Math.sin(phase * Math.sqrt(1 - SPRING_DAMPING_RATIO ** 2)),
    };
});
const SPRING_WEIGHT_SUM = SPRING_TAPS.reduce((sum, { weight }) => sum + weight, 0);

function computeSlope(start: CurveKey, end: CurveKey): number {
    return (end.value - start.value) / (end.beat - start.beat);
}

/** Harmonic mean of the adjacent slopes; 0 at an extremum and at both ends of `keys`. */
function computeTangent(keys: CurveKey[], keyIndex: number): number {
    if (keyIndex === 0 || keyIndex === keys.length - 1) {
        return 0;
    }

    const slopeIn = computeSlope(keys[keyIndex - 1], keys[keyIndex]);
    const slopeOut = computeSlope(keys[keyIndex], keys[keyIndex + 1]);

    return slopeIn * slopeOut <= 0 ? 0 : (2 * slopeIn * slopeOut) / (slopeIn + slopeOut);
}

/** Binary search for the last key at or before `beat`; 0 when `beat` precedes every key. */
function findKeyIndex(keys: CurveKey[], beat: number): number {
    let lowIndex = 0;
    let highIndex = keys.length - 1;

    while (lowIndex < highIndex) {
        const middleIndex = Math.ceil((lowIndex + highIndex) / 2);

        if (keys[middleIndex].beat <= beat) {
            lowIndex = middleIndex;
        } else {
            highIndex = middleIndex - 1;
        }
    }

    return lowIndex;
}

/**
 * Monotone cubic interpolation of `keys`, which are sorted by beat. The curve never overshoots, is
 * constant between equal keys, and holds its first and last values outside their range.
 */
export function createCurve(keys: CurveKey[]): Curve {
    const tangents = keys.map((_, keyIndex) => computeTangent(keys, keyIndex));

    return (beat) => {
        const keyIndex = findKeyIndex(keys, beat);
        const start = keys[keyIndex];

        if (beat <= start.beat || keyIndex === keys.length - 1) {
            return start.value;
        }

        const end = keys[keyIndex + 1];
        const spanBeats = end.beat - start.beat;
        const t = (beat - start.beat) / spanBeats;
        const tangentTerm = (1 - t) * tangents[keyIndex] - t * tangents[keyIndex + 1];

        return (
            start.value +
            (end.value - start.value) * t * t * (3 - 2 * t) +
            spanBeats * t * (1 - t) * tangentTerm
        );
    };
}

/** Value at `beat` of a damped spring that follows `curve`: it overshoots, but has no net lag. */
export function sampleSpring(curve: Curve, beat: number): number {
    const weightedSum = SPRING_TAPS.reduce(
        (sum, { lagBeats, weight }) => sum + weight * curve(beat - lagBeats),
        0,
    );

    return weightedSum / SPRING_WEIGHT_SUM;
}
