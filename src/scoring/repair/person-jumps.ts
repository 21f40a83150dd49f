import { type FrameRange, getRangeLength, splitFrames } from '../frame-range';
import { computeMedian, findMaxBy } from '../math';
import { SAMPLE_FPS } from '../pose-track';
import { getDisplacement, type Trajectories, type Trajectory } from '../trajectories';

/** In torso lengths; further than a dancer's whole torso travels between two frames. */
const MIN_JUMP_DISPLACEMENT = 0.65;
/** In torso lengths; allowed in addition for each frame in which nobody was detected. */
const DISPLACEMENT_PER_MISSING_FRAME = 0.15;
/** Somebody behind or in front of the dancer differs in size by this ratio, but not in position. */
const MIN_JUMP_SIZE_RATIO = 1.6;
/** A longer range between two jumps is taken for another camera shot of the same dancer. */
const MAX_OTHER_PERSON_FRAME_COUNT = 5 * SAMPLE_FPS;

function isSizeJump(firstLength: number, secondLength: number): boolean {
    return (
        firstLength > MIN_JUMP_SIZE_RATIO * secondLength ||
        secondLength > MIN_JUMP_SIZE_RATIO * firstLength
    );
}

/** Returns the frames in which the whole of `torso` has moved or changed size implausibly fast. */
function findJumpIndices(
    torso: Trajectory[],
    torsoLengths: Float32Array,
    medianTorsoLength: number,
): number[] {
    const jumpIndices: number[] = [];
    let previousIndex = 0;

    for (let index = 1; index < torsoLengths.length; index++) {
        const missingCount = index - previousIndex - 1;
        const limit =
            (MIN_JUMP_DISPLACEMENT + missingCount * DISPLACEMENT_PER_MISSING_FRAME) *
            medianTorsoLength;
        const isContinuous =
            !isSizeJump(torsoLengths[index - 1], torsoLengths[index]) &&
            torso.some((joint) => getDisplacement(joint, previousIndex, index) <= limit);

        if (isContinuous) {
            previousIndex = index;
        } else if (torso.some((joint) => !Number.isNaN(joint.x[index]))) {
            jumpIndices.push(index);
            previousIndex = index;
        }
    }

    return jumpIndices;
}

function computeRangeMedian(values: Float32Array, { startIndex, endIndex }: FrameRange): number {
    return computeMedian(values.subarray(startIndex, endIndex));
}

function computeMedianDistance(
    { x, y }: Trajectory,
    first: FrameRange,
    second: FrameRange,
): number {
    return Math.hypot(
        computeRangeMedian(x, first) - computeRangeMedian(x, second),
        computeRangeMedian(y, first) - computeRangeMedian(y, second),
    );
}

/** Returns the ranges in which the detector left the person whom it followed for longest. */
export function findOtherPersonRanges(
    joints: Trajectories,
    torsoLengths: Float32Array,
    medianTorsoLength: number,
): FrameRange[] {
    const torso = [joints.leftShoulder, joints.rightShoulder, joints.leftHip, joints.rightHip];
    const jumpIndices = findJumpIndices(torso, torsoLengths, medianTorsoLength);
    const ranges = splitFrames(torsoLengths.length, jumpIndices);
    const dancerRange = findMaxBy(ranges, getRangeLength);
    const hasOtherSize = (range: FrameRange): boolean =>
        isSizeJump(
            computeRangeMedian(torsoLengths, range),
            computeRangeMedian(torsoLengths, dancerRange),
        );
    const hasOtherPosition = (range: FrameRange): boolean =>
        torso.some(
            (joint) =>
                computeMedianDistance(joint, range, dancerRange) >
                MIN_JUMP_DISPLACEMENT * medianTorsoLength,
        );

    return ranges
        .filter((range) => getRangeLength(range) <= MAX_OTHER_PERSON_FRAME_COUNT)
        .filter((range) => hasOtherSize(range) || hasOtherPosition(range));
}
