import { computeElevationDeg, createArmPose } from './arm-pose';
import { type ArmPose, blendPoses, type FootPose } from './body-pose';

/** Fraction of a step's transition during which the heel rises and the ball is still planted. */
const TOE_OFF_FRACTION = 0.35;
const TOE_OFF_HEEL_DEG = 24;
const STEP_LIFT_M = 0.045;

const MAX_LOW_ARM_ELEVATION_DEG = 75;
const MIN_HIGH_ARM_ELEVATION_DEG = 125;
const MIN_RAISED_FOREARM_DEG = 20;
const FOLDED_ARM = createArmPose([64, 20], [165, 60], { palmDeg: 40 });
const FOLD_WEIGHT = 0.7;

export interface PoseKey<Pose> {
    beat: number;
    pose: Pose;
}

/** Lifts a planted foot before it travels, so that no sequence of keyframes can make it slide. */
export function createStepKeys(
    start: PoseKey<FootPose>,
    end: PoseKey<FootPose>,
): PoseKey<FootPose>[] {
    const isPivot =
        end.pose.lift === 0 && end.pose.x === start.pose.x && end.pose.z === start.pose.z;

    if (start.pose.lift > 0 || isPivot) {
        return [];
    }

    const { heelDeg } = start.pose;
    const toeOff = {
        beat: start.beat + (end.beat - start.beat) * TOE_OFF_FRACTION,
        pose: {
            ...start.pose,
            heelDeg: heelDeg < 0 ? heelDeg : Math.max(heelDeg, TOE_OFF_HEEL_DEG),
        },
    };
    const apex = {
        beat: (toeOff.beat + end.beat) / 2,
        pose: { ...blendPoses(toeOff.pose, end.pose, 0.5), lift: STEP_LIFT_M },
    };

    return end.pose.lift > 0 ? [toeOff] : [toeOff, apex];
}

/**
 * Carries the hand past the shoulder between a low and a high pose. Direct interpolation would
 * point a straight arm at the camera, where its 2D joint angles are undefined.
 */
export function createElbowFoldKeys(
    start: PoseKey<ArmPose>,
    end: PoseKey<ArmPose>,
): PoseKey<ArmPose>[] {
    const elevationsDeg = [start.pose, end.pose].map(computeElevationDeg);
    const isLongSweep =
        Math.min(...elevationsDeg) < MAX_LOW_ARM_ELEVATION_DEG &&
        Math.max(...elevationsDeg) > MIN_HIGH_ARM_ELEVATION_DEG;
    const isForearmRaised =
        Math.min(start.pose.forearmUpDeg, end.pose.forearmUpDeg) > MIN_RAISED_FOREARM_DEG;

    if (!isLongSweep || isForearmRaised) {
        return [];
    }

    const pose = blendPoses(blendPoses(start.pose, end.pose, 0.5), FOLDED_ARM, FOLD_WEIGHT);

    return [{ beat: (start.beat + end.beat) / 2, pose }];
}
