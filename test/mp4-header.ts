import { readFileSync } from 'node:fs';

import type { VideoDimensions } from '@/scoring';

interface Mp4Header extends VideoDimensions {
    /** Sample entry type of each track: `avc1` is H.264 and `mp4a` is AAC. */
    codecs: string[];
    maxKeyframeIntervalMs: number;
}

const BOX_HEADER_BYTES = 8;

/** Returns the payloads of the boxes at `boxPath`, such as `moov/trak` (ISO/IEC 14496-12). */
function findBoxes(container: Buffer, boxPath: string): Buffer[] {
    const [boxType, ...childTypes] = boxPath.split('/');
    const payloads: Buffer[] = [];

    let offset = 0;

    while (offset < container.length) {
        // A size of 0 extends the box to the end of the file.
        const size = container.readUInt32BE(offset) || container.length;
        const box = container.subarray(offset, offset + size);

        offset += size;

        if (box.toString('ascii', 4, BOX_HEADER_BYTES) === boxType) {
            payloads.push(box.subarray(BOX_HEADER_BYTES));
        }
    }

    return childTypes.length === 0
        ? payloads
        : payloads.flatMap((payload) => findBoxes(payload, childTypes.join('/')));
}

/** Reads a file with version 0 boxes whose first track is video at a constant frame rate. */
export function readMp4Header(videoPath: string): Mp4Header {
    const tracks = findBoxes(readFileSync(videoPath), 'moov/trak');
    const [trackHeader] = findBoxes(tracks[0], 'tkhd');
    const [mediaHeader] = findBoxes(tracks[0], 'mdia/mdhd');
    const [sampleSizes] = findBoxes(tracks[0], 'mdia/minf/stbl/stsz');
    const [syncSamples] = findBoxes(tracks[0], 'mdia/minf/stbl/stss');
    const durationMs = (1000 * mediaHeader.readUInt32BE(16)) / mediaHeader.readUInt32BE(12);
    const frameCount = sampleSizes.readUInt32BE(8);
    const keyframeIndices = Array.from(
        { length: syncSamples.readUInt32BE(4) },
        (_, index) => syncSamples.readUInt32BE(8 + 4 * index) - 1,
    );
    const keyframeIntervals = keyframeIndices.map(
        (frameIndex, index) => (keyframeIndices[index + 1] ?? frameCount) - frameIndex,
    );

    return {
        width: trackHeader.readUInt16BE(76),
        height: trackHeader.readUInt16BE(80),
        durationMs,
        codecs: tracks
            .flatMap((track) => findBoxes(track, 'mdia/minf/stbl/stsd'))
            .map((description) => description.toString('ascii', 12, 16)),
        maxKeyframeIntervalMs: (Math.max(...keyframeIntervals) * durationMs) / frameCount,
    };
}
