import type { PartName } from '../types';

/**
 * What the user should change about the pose. Left and right are the user's own; "out" is towards
 * the limb's own side of the body and "in" is towards the other side.
 */
export type ShapeCorrectionType =
    | 'raiseArm'
    | 'lowerArm'
    | 'moveArmOut'
    | 'moveArmIn'
    | 'bendElbow'
    | 'straightenElbow'
    | 'raiseForearm'
    | 'lowerForearm'
    | 'moveForearmOut'
    | 'moveForearmIn'
    | 'raiseLeg'
    | 'lowerLeg'
    | 'moveLegOut'
    | 'moveLegIn'
    | 'bendKnee'
    | 'straightenKnee'
    | 'raiseFoot'
    | 'lowerFoot'
    | 'moveFootOut'
    | 'moveFootIn'
    | 'leanLeft'
    | 'leanRight'
    | 'leanForward'
    | 'leanBack'
    | 'raiseLeftShoulder'
    | 'raiseRightShoulder';

type TimingCorrectionType = 'late' | 'early';

export type CorrectionType = ShapeCorrectionType | TimingCorrectionType;

export interface Correction {
    /** A frame that shows the fault, on the reference's timeline. */
    tMs: number;
    /** For `late` and `early`, the part that the time shift affects most. */
    part: PartName;
    correctionType: CorrectionType;
    /** Whether the same shape correction applies to both arms or to both legs. */
    isBilateral: boolean;
    /** Mean score of `part` around `tMs`, an integer from 0 to 100. */
    score: number;
    /** How far the user is behind the reference: positive for `late`, negative for `early`. */
    shiftMs: number | null;
}
