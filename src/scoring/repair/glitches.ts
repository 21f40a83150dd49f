import type { JointName } from '../pose-track';
import {
    getDisplacement,
    getPathDeviation,
    type Trajectories,
    type Trajectory,
} from '../trajectories';

/** In torso lengths. */
const MIN_GLITCH_DISPLACEMENT = 0.35;
const MIN_GLITCH_TO_STEP_RATIO = 4;
/** In torso lengths; a shorter bone may only be coming out of foreshortening. */
const MIN_STRETCHED_LENGTH = 0.75;
const MIN_STRETCH_RATIO = 1.5;

/** For each joint, the joint at the other end of one of its bones. */
const ADJACENT_JOINT_NAMES: Record<JointName, JointName> = {
    nose: 'leftShoulder',
    leftShoulder: 'rightShoulder',
    rightShoulder: 'leftShoulder',
    leftElbow: 'leftShoulder',
    rightElbow: 'rightShoulder',
    leftWrist: 'leftElbow',
    rightWrist: 'rightElbow',
    leftHip: 'rightHip',
    rightHip: 'leftHip',
    leftKnee: 'leftHip',
    rightKnee: 'rightHip',
    leftAnkle: 'leftKnee',
    rightAnkle: 'rightKnee',
};

/** Real hits and kicks also go out and back, but the joint is fast in the frames around them. */
function isIsolated(joint: Trajectory, index: number): boolean {
    const surroundingStep = Math.max(
        getDisplacement(joint, index - 2, index - 1),
        getDisplacement(joint, index - 1, index + 1) / 2,
        getDisplacement(joint, index + 1, index + 2),
    );

    return getPathDeviation(joint, index) > MIN_GLITCH_TO_STEP_RATIO * surroundingStep;
}

function isStretched(
    joint: Trajectory,
    adjacentJoint: Trajectory,
    index: number,
    torsoLength: number,
): boolean {
    const [previousLength, length, nextLength] = [index - 1, index, index + 1].map((frameIndex) =>
        Math.hypot(
            joint.x[frameIndex] - adjacentJoint.x[frameIndex],
            joint.y[frameIndex] - adjacentJoint.y[frameIndex],
        ),
    );

    return (
        length >
        Math.max(
            MIN_STRETCHED_LENGTH * torsoLength,
            MIN_STRETCH_RATIO * Math.max(previousLength, nextLength),
        )
    );
}

/** Interpolates over single frames in which `jointName` jumps away. Returns their indices. */
export function repairGlitches(
    joints: Trajectories,
    jointName: JointName,
    torsoLength: number,
): number[] {
    const joint = joints[jointName];
    const { x, y } = joint;
    const minDisplacement = MIN_GLITCH_DISPLACEMENT * torsoLength;
    const isGlitch = (index: number): boolean =>
        getPathDeviation(joint, index) > minDisplacement &&
        (isIsolated(joint, index) ||
            isStretched(joint, joints[ADJACENT_JOINT_NAMES[jointName]], index, torsoLength));
    const glitchIndices: number[] = [];
    let previousX = NaN;
    let previousY = NaN;

    x.forEach((currentX, index) => {
        const currentY = y[index];
        const stepX = currentX - previousX;
        const stepY = currentY - previousY;

        if (stepX * stepX + stepY * stepY > minDisplacement * minDisplacement && isGlitch(index)) {
            glitchIndices.push(index);
        }
        previousX = currentX;
        previousY = currentY;
    });

    for (const index of glitchIndices) {
        x[index] = (x[index - 1] + x[index + 1]) / 2;
        y[index] = (y[index - 1] + y[index + 1]) / 2;
    }

    return glitchIndices;
}
