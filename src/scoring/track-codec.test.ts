import { createPoseTrack } from './pose-track';
import { decodePoseTrack, encodePoseTrack } from './track-codec';
import { createDanceTrack } from '../../test/tracks';

const track = createDanceTrack({ durationMs: 2167.5 });
const bytes = encodePoseTrack(track);

test('decodes what it encoded', () => {
    expect(decodePoseTrack(bytes)).toEqual(track);
});

test('decodes from an unaligned view of a larger buffer', () => {
    expect(decodePoseTrack(Uint8Array.of(0, ...bytes).subarray(1))).toEqual(track);
});

test('stores 10 minutes in at most 1 MB', () => {
    const longTrack = createPoseTrack({ width: 1080, height: 1920, durationMs: 600_000 });

    expect(encodePoseTrack(longTrack).byteLength).toBeLessThanOrEqual(1_000_000);
});

test.each([
    ['a truncated header', bytes.subarray(0, 10)],
    ['truncated frames', bytes.subarray(0, -1)],
    ['another magic number', bytes.slice().fill(1, 0, 8)],
    ['another version', bytes.slice().fill(1, 8, 16)],
    ['a width of 0', bytes.slice().fill(0, 16, 24)],
])('returns null for %s', (_, invalidBytes) => {
    expect(decodePoseTrack(invalidBytes)).toBeNull();
});
