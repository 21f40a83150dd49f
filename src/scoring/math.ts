export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function clamp(value: number, min: number, max: number): number {
    'worklet';

    return Math.min(Math.max(value, min), max);
}

/** Returns the equivalent angle from -180 to 180 degrees. */
export function wrapAngle(angleDeg: number): number {
    return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Ignores NaN values; returns NaN when there is no other. */
export function computeMedian(values: Float32Array): number {
    // A typed array sorts numerically, with NaN last.
    const sortedValues = values.slice().sort();
    let count = sortedValues.length;

    while (count > 0 && Number.isNaN(sortedValues[count - 1])) {
        count--;
    }

    return count === 0 ? NaN : sortedValues[Math.floor(count / 2)];
}
