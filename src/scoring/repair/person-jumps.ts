import { type FrameRange, getRangeLength, splitFrames } from '../frame-range';
import { computeMedian, findMaxBy } from '../math';
import { SAMPLE_FPS } from '../pose-track';
import { getDisplacement, type Trajectories, type Trajectory } from '../trajectories';

/** In torso lengths; further than a dancer's whole torso travels between two frames. */
const MIN_JUMP_DISPLACEMENT = 0.65;
/** In torso lengths; allowed in addition for each frame in which nobody was detected. */
const DISPLACEMENT_PER_MISSING_FRAME = 0.15;
/** A longer range between two jumps is taken for another camera shot of the same dancer. */
const MAX_OTHER_PERSON_FRAME_COUNT = 5 * SAMPLE_FPS;

/** Returns the frames in which every visible joint of `torso` has moved implausibly far. */
function findJumpIndices(torso: Trajectory[], torsoLength: number): number[] {
    const frameCount = torso[0].x.length;
    const jumpIndices: number[] = [];
    let previousIndex = 0;

    for (let index = 1; index < frameCount; index++) {
        const missingCount = index - previousIndex - 1;
        const limit =
            (MIN_JUMP_DISPLACEMENT + missingCount * DISPLACEMENT_PER_MISSING_FRAME) * torsoLength;

        if (torso.some((joint) => getDisplacement(joint, previousIndex, index) <= limit)) {
            previousIndex = index;
        } else if (torso.some((joint) => !Number.isNaN(joint.x[index]))) {
            jumpIndices.push(index);
            previousIndex = index;
        }
    }

    return jumpIndices;
}

function getMedianDistance(joint: Trajectory, first: FrameRange, second: FrameRange): number {
    const [deltaX, deltaY] = [joint.x, joint.y].map(
        (values) =>
            computeMedian(values.subarray(first.startIndex, first.endIndex)) -
            computeMedian(values.subarray(second.startIndex, second.endIndex)),
    );

    return Math.hypot(deltaX, deltaY);
}

/** Returns the ranges in which the detector left the person whom it followed for longest. */
export function findOtherPersonRanges(joints: Trajectories, torsoLength: number): FrameRange[] {
    const torso = [joints.leftShoulder, joints.rightShoulder, joints.leftHip, joints.rightHip];
    const ranges = splitFrames(joints.nose.x.length, findJumpIndices(torso, torsoLength));
    const dancerRange = findMaxBy(ranges, getRangeLength);

    return ranges.filter(
        (range) =>
            getRangeLength(range) <= MAX_OTHER_PERSON_FRAME_COUNT &&
            torso.some(
                (joint) =>
                    getMedianDistance(joint, range, dancerRange) >
                    MIN_JUMP_DISPLACEMENT * torsoLength,
            ),
    );
}
