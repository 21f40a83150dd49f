import { getFrameCount, type PoseTrack, VALUES_PER_FRAME } from './pose-track';

/** "POSE" in ASCII. */
const MAGIC_NUMBER = 0x504f5345;
const FORMAT_VERSION = 1;
/** Magic number, version, width, height and durationMs. */
const HEADER_BYTE_LENGTH = 5 * Float64Array.BYTES_PER_ELEMENT;
const FRAME_BYTE_LENGTH = VALUES_PER_FRAME * Float32Array.BYTES_PER_ELEMENT;

/** Returns a float64 header followed by the float32 values, little-endian like every phone. */
export function encodePoseTrack({ width, height, durationMs, values }: PoseTrack): Uint8Array {
    const buffer = new ArrayBuffer(HEADER_BYTE_LENGTH + values.byteLength);
    const header = [MAGIC_NUMBER, FORMAT_VERSION, width, height, durationMs];

    new Float64Array(buffer, 0, header.length).set(header);
    new Float32Array(buffer, HEADER_BYTE_LENGTH).set(values);

    return new Uint8Array(buffer);
}

/** Returns null unless `bytes` has a valid header of this version and the length that it implies. */
export function decodePoseTrack(bytes: Uint8Array): PoseTrack | null {
    if (bytes.byteLength < HEADER_BYTE_LENGTH) {
        return null;
    }

    // Float views need an aligned byteOffset, which only a copy guarantees.
    const { buffer } = new Uint8Array(bytes);
    const header = new Float64Array(buffer.slice(0, HEADER_BYTE_LENGTH));
    const [magicNumber, version, width, height, durationMs] = header;
    const frameCount = getFrameCount(durationMs);
    const isValid =
        magicNumber === MAGIC_NUMBER &&
        version === FORMAT_VERSION &&
        width > 0 &&
        height > 0 &&
        buffer.byteLength === HEADER_BYTE_LENGTH + frameCount * FRAME_BYTE_LENGTH;

    if (!isValid) {
        return null;
    }

    const values = new Float32Array(buffer, HEADER_BYTE_LENGTH);

    return { width, height, durationMs, frameCount, values };
}
