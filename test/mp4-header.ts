import { readFileSync } from 'node:fs';

import type { VideoDimensions } from '@/scoring';

interface Mp4Header extends VideoDimensions {
    /** Sample entry type of each track: `avc1` is H.264 and `mp4a` is AAC. */
    codecs: string[];
    maxKeyframeIntervalMs: number;
}

const UINT32_BYTES = 4;
/** A 32-bit size, then a four-character type. */
const BOX_HEADER_BYTES = 8;

// Byte offsets of the fields in each box's payload.
const TRACK_HEADER_OFFSETS = { width: 76, height: 80 };
const MEDIA_HEADER_OFFSETS = { timescale: 12, duration: 16 };
const SAMPLE_SIZE_OFFSETS = { sampleCount: 8 };
const SYNC_SAMPLE_OFFSETS = { entryCount: 4, entries: 8 };
const SAMPLE_DESCRIPTION_OFFSETS = { entries: 8 };

function readBoxType(box: Buffer): string {
    return box.toString('ascii', UINT32_BYTES, BOX_HEADER_BYTES);
}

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

        if (readBoxType(box) === boxType) {
            payloads.push(box.subarray(BOX_HEADER_BYTES));
        }
    }

    return childTypes.length === 0
        ? payloads
        : payloads.flatMap((payload) => findBoxes(payload, childTypes.join('/')));
}

function readDurationMs(track: Buffer): number {
    const [mediaHeader] = findBoxes(track, 'mdia/mdhd');
    const timescaleHz = mediaHeader.readUInt32BE(MEDIA_HEADER_OFFSETS.timescale);

    return (1000 * mediaHeader.readUInt32BE(MEDIA_HEADER_OFFSETS.duration)) / timescaleHz;
}

function readCodec(track: Buffer): string {
    const [description] = findBoxes(track, 'mdia/minf/stbl/stsd');

    return readBoxType(description.subarray(SAMPLE_DESCRIPTION_OFFSETS.entries));
}

function readMaxKeyframeIntervalMs(track: Buffer): number {
    const [sampleSizes] = findBoxes(track, 'mdia/minf/stbl/stsz');
    const [syncSamples] = findBoxes(track, 'mdia/minf/stbl/stss');
    const frameCount = sampleSizes.readUInt32BE(SAMPLE_SIZE_OFFSETS.sampleCount);
    // The file numbers its frames from 1.
    const keyframeIndices = Array.from(
        { length: syncSamples.readUInt32BE(SYNC_SAMPLE_OFFSETS.entryCount) },
        (_, index) =>
            syncSamples.readUInt32BE(SYNC_SAMPLE_OFFSETS.entries + UINT32_BYTES * index) - 1,
    );
    const intervalsFrames = keyframeIndices.map(
        (frameIndex, index) => (keyframeIndices[index + 1] ?? frameCount) - frameIndex,
    );

    return (Math.max(...intervalsFrames) * readDurationMs(track)) / frameCount;
}

/** Reads a file with version 0 boxes whose first track is video at a constant frame rate. */
export function readMp4Header(videoPath: string): Mp4Header {
    const tracks = findBoxes(readFileSync(videoPath), 'moov/trak');
    const [videoTrack] = tracks;
    const [trackHeader] = findBoxes(videoTrack, 'tkhd');

    return {
        width: trackHeader.readUInt16BE(TRACK_HEADER_OFFSETS.width),
        height: trackHeader.readUInt16BE(TRACK_HEADER_OFFSETS.height),
        durationMs: readDurationMs(videoTrack),
        codecs: tracks.map(readCodec),
        maxKeyframeIntervalMs: readMaxKeyframeIntervalMs(videoTrack),
    };
}
