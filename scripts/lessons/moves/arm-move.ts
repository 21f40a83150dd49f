import type { ArmPose } from '../rig/body-pose';
import type { KeyPose, Move } from '../rig/move';

/** One pose for both arms, or a pose for each. */
export type ArmPair = ArmPose | [leftArm: ArmPose, rightArm: ArmPose];

interface ArmMoveTiming {
    /** Default: 1. */
    beatsPerPose?: number;
    /** Default: `beatsPerPose` for each pose. A longer move holds its last pose. */
    beatCount?: number;
    /** Default: continuous movement. A shorter transition hits each pose and holds it. */
    transitionBeats?: number;
}

export function poseBothArms(pose: ArmPose): KeyPose {
    return { leftArm: pose, rightArm: pose };
}

/** Creates a move from evenly spaced arm poses, the first of which is on beat 0. */
export function createArmMove(pairs: ArmPair[], timing: ArmMoveTiming = {}): Move {
    const {
        beatsPerPose = 1,
        beatCount = pairs.length * beatsPerPose,
        transitionBeats = Math.max(1, beatsPerPose),
    } = timing;
    const keyframes = pairs.map((pair, pairIndex) => {
        const [leftArm, rightArm] = Array.isArray(pair) ? pair : [pair, pair];

        return { beat: pairIndex * beatsPerPose, transitionBeats, leftArm, rightArm };
    });

    return { beatCount, keyframes };
}
