import { createPoseTrack, setFrameJoints } from '@/scoring';

import { samplePose } from './pose-sampling';

function createNoseTrack(secondConfidence: number) {
    const track = createPoseTrack({ width: 1, height: 1, durationMs: 200 });

    setFrameJoints(track, 0, { nose: { x: 0, y: 0.5, c: 1 } });
    setFrameJoints(track, 1, { nose: { x: 1, y: 0.5, c: secondConfidence } });

    return track;
}

test('interpolates a joint between two samples', () => {
    expect(samplePose(createNoseTrack(1), 25).nose).toEqual({ x: 0.25, y: 0.5 });
});

test('does not move a joint towards a sample in which it is missing', () => {
    expect(samplePose(createNoseTrack(0.2), 25).nose).toEqual({ x: 0, y: 0.5 });
});

test('holds the last sample after the end', () => {
    expect(samplePose(createNoseTrack(1), 5000).nose).toEqual({ x: 1, y: 0.5 });
});
