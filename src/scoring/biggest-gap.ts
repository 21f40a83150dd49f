import { SAMPLE_FPS, SAMPLE_INTERVAL_MS } from './pose-track';

const WINDOW_RADIUS = SAMPLE_FPS / 2;
const TIE_TOLERANCE = 0.01;

export function findWorstTMs(overall: Float32Array): number | null {
    const averages = overall.map((_, centreIndex) => {
        let sum = 0;
        let weightSum = 0;

        for (let offset = -WINDOW_RADIUS; offset <= WINDOW_RADIUS; offset++) {
            const weight = Math.abs(offset) === WINDOW_RADIUS ? 0.5 : 1;

            if (overall[centreIndex + offset] >= 0) {
                sum += weight * overall[centreIndex + offset];
                weightSum += weight;
            }
        }

        return weightSum >= WINDOW_RADIUS ? sum / weightSum : Infinity;
    });
    const limit =
        averages.reduce((lowest, value) => Math.min(lowest, value), Infinity) + TIE_TOLERANCE;
    const startIndex = averages.findIndex((average) => average < limit);
    let endIndex = startIndex;

    while (averages[endIndex + 1] < limit) {
        endIndex++;
    }

    return startIndex < 0 ? null : Math.ceil((startIndex + endIndex) / 2) * SAMPLE_INTERVAL_MS;
}
