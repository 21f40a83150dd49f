export const PART_NAMES = ['leftArm', 'rightArm', 'torso', 'leftLeg', 'rightLeg'] as const;

/** A body part of the user; mirroring applies to the reference only. */
export type PartName = (typeof PART_NAMES)[number];

/** An integer from 0 to 100, or null when nothing could be scored. */
export type Score = number | null;

export type PartScores = Record<PartName, Score>;

export interface Scores {
    overall: Score;
    parts: PartScores;
}

export interface TimeRange {
    startMs: number;
    endMs: number;
}

/** A rectangle in fractions of the displayed frame, origin top left. */
export interface FrameRect {
    x: number;
    y: number;
    width: number;
    height: number;
}

/** How the frames of two videos are paired. */
export interface Sync {
    /** The reference at `tMs` is scored against Mine at `tMs + offsetMs`. */
    offsetMs: number;
    /** Whether the reference is mirrored before scoring. */
    isMirrored: boolean;
    /** False when no offset matched convincingly and `offsetMs` is only the expected offset. */
    isAligned: boolean;
}

export interface Alignment extends Sync {
    /** Strength of the evidence that both videos show the same movement; higher is surer. */
    confidence: number;
}

/** One score per reference frame; NaN where the frame is not scored. */
export type ScoreSeries = Record<PartName | 'overall', Float32Array>;

/** The scores of a pair of videos. Every time is on the reference's timeline. */
export interface Comparison extends Sync, Scores {
    /** The span in which both videos have a frame. */
    overlap: TimeRange;
    /** From the first scored frame to the end of the last; null when no frame is scored. */
    scoredRange: TimeRange | null;
    series: ScoreSeries;
    /** Centre of the biggest gap; null when no window has enough scored frames. */
    worstTMs: number | null;
}
