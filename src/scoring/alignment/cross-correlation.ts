import FFT from 'fft.js';

import type { Task } from '../task';
import type { Motion, MotionChannel } from './motion';

/** Real and imaginary parts, interleaved. */
type ComplexArray = Float64Array;

/** Sums every `binSize` frames into one complex number, y + ix. Mirroring then conjugates it. */
function computeSpectrum(fft: FFT, { x, y }: MotionChannel, binSize: number): ComplexArray {
    const signal = new Float64Array(2 * fft.size);
    const spectrum = new Float64Array(2 * fft.size);

    y.forEach((valueY, frameIndex) => {
        const realIndex = (2 * (frameIndex - (frameIndex % binSize))) / binSize;

        signal[realIndex] += valueY;
        signal[realIndex + 1] += x[frameIndex];
    });
    fft.transform(spectrum, signal);

    return spectrum;
}

/** Adds `mine` × the conjugate of `reference`, the spectrum of their correlation, to `sum`. */
function addCrossSpectrum(
    sum: ComplexArray,
    reference: ComplexArray,
    mine: ComplexArray,
    isMirrored: boolean,
): void {
    const { length } = sum;
    // Conjugating a signal conjugates its spectrum and reverses its frequencies.
    const imaginarySign = isMirrored ? 1 : -1;

    for (let index = 0; index < length; index += 2) {
        const referenceIndex = isMirrored ? (length - index) % length : index;
        const referenceReal = reference[referenceIndex];
        const referenceImaginary = imaginarySign * reference[referenceIndex + 1];
        const mineReal = mine[index];
        const mineImaginary = mine[index + 1];

        sum[index] += mineReal * referenceReal - mineImaginary * referenceImaginary;
        sum[index + 1] += mineReal * referenceImaginary + mineImaginary * referenceReal;
    }
}

/**
 * Returns a function that reads the dot product of the two motions, summed over channels and bins
 * of `binSize` frames, at a lag in bins. The correlation is circular over at least `binCount` bins.
 */
export function* crossCorrelate(
    reference: Motion,
    mine: Motion,
    binSize: number,
    binCount: number,
): Task<(binLag: number, isMirrored: boolean) => number> {
    const fftSize = 2 ** Math.ceil(Math.log2(Math.max(binCount, 2)));
    const fft = new FFT(fftSize);
    const referenceSpectra: ComplexArray[] = [];
    const [directSpectrum, mirroredSpectrum, direct, mirrored] = Array.from(
        { length: 4 },
        () => new Float64Array(2 * fftSize),
    );

    for (const channel of reference.channels) {
        yield;
        referenceSpectra.push(computeSpectrum(fft, channel, binSize));
    }
    for (const [index, channel] of mine.channels.entries()) {
        yield;

        const spectrum = computeSpectrum(fft, channel, binSize);
        const oppositeIndex = reference.oppositeIndices[index];

        yield;
        addCrossSpectrum(directSpectrum, referenceSpectra[index], spectrum, false);
        addCrossSpectrum(mirroredSpectrum, referenceSpectra[oppositeIndex], spectrum, true);
    }
    yield;
    fft.inverseTransform(direct, directSpectrum);
    yield;
    fft.inverseTransform(mirrored, mirroredSpectrum);

    return (binLag, isMirrored) =>
        (isMirrored ? mirrored : direct)[2 * ((binLag + fftSize) % fftSize)];
}
