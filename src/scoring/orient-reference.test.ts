import { orientReference } from './orient-reference';
import type { PoseTrack } from './pose-track';
import { runTask } from './task';
import {
    alignTracks,
    createDanceTrack,
    getPreparedTrack,
    mapJoints,
    rotateJoint,
    scoreTracks,
} from '../../test/tracks';

const dance = createDanceTrack({ durationMs: 10_000 });
const faultyDance = rotateJoint(dance, { jointName: 'leftElbow', angleDeg: 30 });

function filmFromBehind(track: PoseTrack) {
    return mapJoints(track, (joint) => ({ ...joint, x: 1 - joint.x }));
}

test.each([
    ['neither video', dance, faultyDance],
    ['the reference', filmFromBehind(dance), faultyDance],
    ['Mine', dance, filmFromBehind(faultyDance)],
    ['each video', filmFromBehind(dance), filmFromBehind(faultyDance)],
])("lowers only the user's faulty limb when %s is filmed from behind", (_, reference, mine) => {
    const { track } = runTask(orientReference(getPreparedTrack(reference), getPreparedTrack(mine)));

    expect(scoreTracks(track, mine, alignTracks(track, mine)).parts).toEqual({
        leftArm: 75,
        rightArm: 100,
        torso: 100,
        leftLeg: 100,
        rightLeg: 100,
    });
});
