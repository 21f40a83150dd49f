import { getDancerBounds } from './dancer-bounds';
import type { Joints, PoseTrack } from './pose-track';
import {
    createStillTrack,
    getPreparedTrack,
    mapJoints,
    moveDancer,
    removeJoints,
} from '../../test/tracks';

/** The torso is 0.2 frame heights long, so the margin is 0.1 of the height and 0.05 of the width. */
const TORSO: Joints = {
    leftShoulder: { x: 0.52, y: 0.4, c: 1 },
    rightShoulder: { x: 0.48, y: 0.4, c: 1 },
    leftHip: { x: 0.52, y: 0.6, c: 1 },
    rightHip: { x: 0.48, y: 0.6, c: 1 },
};
const track = mapJoints(
    createStillTrack({ durationMs: 10_000, width: 2000, height: 1000 }),
    (_, name) => TORSO[name],
);

function getBoundsPercent(poseTrack: PoseTrack) {
    const bounds = getDancerBounds(getPreparedTrack(poseTrack));

    return (
        bounds &&
        [bounds.x, bounds.y, bounds.width, bounds.height].map((value) => Math.round(100 * value))
    );
}

test('surrounds the joints with half a torso length', () => {
    expect(getBoundsPercent(track)).toEqual([43, 30, 14, 40]);
});

test('stays inside the frame', () => {
    expect(getBoundsPercent(moveDancer(track, { deltaY: 0.35 }))).toEqual([43, 65, 14, 35]);
});

test('ignores the walk to the phone', () => {
    expect(getBoundsPercent(moveDancer(track, { scale: 2, startMs: 9000 }))).toEqual([
        43, 30, 14, 40,
    ]);
});

test('is null without a person', () => {
    expect(getBoundsPercent(removeJoints(track, { startMs: 500 }))).toBeNull();
});
