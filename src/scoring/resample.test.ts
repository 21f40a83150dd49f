import { createPoseTrackFromFrames } from './resample';
import { getFrames } from '../../test/tracks';

/** Returns the source time that each sample shows, which the nose's x encodes. */
function resampleTimes(timesMs: number[], sampleFps?: number) {
    const frames = timesMs.map((tMs) => ({ tMs, joints: { nose: { x: tMs / 1000, y: 0, c: 1 } } }));
    const track = createPoseTrackFromFrames({
        width: 1,
        height: 1,
        durationMs: 300,
        sampleFps,
        frames,
    });

    return getFrames(track).map(({ joints: { nose } }) =>
        nose ? Math.round(nose.x * 1000) : null,
    );
}

test('takes the nearest frame of a higher rate', () => {
    expect(resampleTimes([0, 42, 83, 125, 167, 208], 24)).toEqual([0, 83, 208]);
});

test('interpolates a lower rate', () => {
    expect(resampleTimes([0, 200], 5)).toEqual([0, 100, 200]);
});

test('leaves an omitted frame empty', () => {
    expect(resampleTimes([0, 200])).toEqual([0, null, 200]);
});

test('accepts frames in any order', () => {
    expect(resampleTimes([200, 0, 100])).toEqual([0, 100, 200]);
});

test('accepts an empty list of frames', () => {
    expect(resampleTimes([])).toEqual([null, null, null]);
});
