export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function clamp(value: number, min: number, max: number): number {
    'worklet';

    return Math.min(Math.max(value, min), max);
}

/** Returns the equivalent angle from -180 to 180 degrees. */
export function wrapAngle(angleDeg: number): number {
    return angleDeg > 180 || angleDeg < -180
        ? angleDeg - 360 * Math.round(angleDeg / 360)
        : angleDeg;
}

/** Returns the equivalent angle of an undirected line, from -90 to 90 degrees. */
export function wrapLineAngle(angleDeg: number): number {
    return wrapAngle(2 * angleDeg) / 2;
}

/** Ignores NaN values; returns NaN when there is no other. */
export function computeMean(values: Float32Array | number[]): number {
    let sum = 0;
    let count = 0;

    values.forEach((value) => {
        if (!Number.isNaN(value)) {
            sum += value;
            count++;
        }
    });

    return sum / count;
}

/** Returns the value at each of `fractions` of the sorted `values`, ignoring NaN; NaN without any. */
export function computeQuantiles(values: Float32Array, fractions: number[]): number[] {
    // A typed array sorts numerically, with NaN last.
    const sortedValues = values.slice().sort();
    let lastIndex = sortedValues.length - 1;

    while (Number.isNaN(sortedValues[lastIndex])) {
        lastIndex--;
    }

    return fractions.map((fraction) => sortedValues[Math.round(fraction * lastIndex)] ?? NaN);
}

export function computeMedian(values: Float32Array): number {
    return computeQuantiles(values, [0.5])[0];
}

/** Returns the first of the non-empty `items` with the highest value. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
    return items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best));
}

/** Returns a function that sums `values` from `startIndex` up to `endIndex` in constant time. */
export function createRangeSum(
    values: Float32Array,
): (startIndex: number, endIndex: number) => number {
    const prefixSums = new Float64Array(values.length + 1);
    let total = 0;

    values.forEach((value, index) => {
        total += value;
        prefixSums[index + 1] = total;
    });

    // The range may extend past either end of `values`.
    return (startIndex, endIndex) =>
        (prefixSums[endIndex] ?? total) - (prefixSums[startIndex] ?? 0);
}
