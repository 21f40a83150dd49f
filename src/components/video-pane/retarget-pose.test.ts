import type { JointName, PoseTrack } from '@/scoring';

import { samplePose } from './pose-sampling';
import { createRetargeting, retargetPose } from './retarget-pose';
import {
    createDanceTrack,
    mapJoints,
    mirrorTrack,
    removeJoints,
    rotateJoint,
} from '../../../test/tracks';

const TIME_MS = 2000;
const REFERENCE = createDanceTrack({ durationMs: 6000 });

function retargetOnto(mine: PoseTrack, isMirrored = false) {
    return retargetPose(
        samplePose(REFERENCE, TIME_MS),
        samplePose(mine, TIME_MS),
        createRetargeting(REFERENCE, mine),
        isMirrored,
    );
}

function matchJoint(track: PoseTrack, jointName: JointName) {
    const { x, y } = samplePose(track, TIME_MS)[jointName]!;

    return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) };
}

test.each([
    {
        copy: 'smaller and further left',
        mine: mapJoints(REFERENCE, (joint) => ({ ...joint, x: joint.x / 2, y: joint.y / 2 })),
    },
    {
        copy: 'filmed in landscape',
        mine: createDanceTrack({ durationMs: 6000, width: 1280, height: 720 }),
    },
])('lies on a copy that is $copy', ({ mine }) => {
    expect(retargetOnto(mine).leftWrist).toEqual(matchJoint(mine, 'leftWrist'));
});

test('lies on a mirrored copy', () => {
    const mine = mirrorTrack(REFERENCE);

    expect(retargetOnto(mine, true).leftWrist).toEqual(matchJoint(mine, 'leftWrist'));
});

test("takes the user's forearm length", () => {
    const mine = mapJoints(REFERENCE, (joint, jointName, { joints: { leftElbow } }) =>
        jointName === 'leftWrist'
            ? { ...joint, x: (joint.x + leftElbow!.x) / 2, y: (joint.y + leftElbow!.y) / 2 }
            : joint,
    );

    expect(retargetOnto(mine).leftWrist).toEqual(matchJoint(mine, 'leftWrist'));
});

test('shows where a misplaced arm should be', () => {
    const mine = rotateJoint(REFERENCE, {
        jointName: 'leftShoulder',
        angleDeg: 60,
        startMs: 1900,
        endMs: 2200,
    });

    expect(retargetOnto(mine).leftWrist).toEqual(matchJoint(REFERENCE, 'leftWrist'));
});

test("is empty when the user's hips are out of view", () => {
    expect(retargetOnto(removeJoints(REFERENCE, { jointNames: ['leftHip'] }))).toEqual({});
});
