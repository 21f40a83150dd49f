import { MathUtils } from 'three';

/** Restarts the sequence of `getRandomNumber`, so that every render gives the same output. */
export function setRandomSeed(seed: number): void {
    MathUtils.seededRandom(seed);
}

export function getRandomNumber(min: number, max: number): number {
    return MathUtils.lerp(min, max, MathUtils.seededRandom());
}
