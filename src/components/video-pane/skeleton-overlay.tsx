import type { FC } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import {
    getOppositeName,
    getScoreBand,
    PART_NAMES,
    type PartScores,
    type PoseTrack,
    type ScoreBand,
    type Comparison,
} from '@/scoring';
import { darkColors } from '@/theme';

import { OverlayPath } from './overlay-path';
import { ALL_SEGMENTS, JOINT_DOTS, PART_SEGMENTS, type Segment } from './pose-paths';
import { type PosePoints, samplePose } from './pose-sampling';
import { getDisplayedScores } from '../scores/get-displayed-scores';

/** In drawing order: a part that is further off covers one that is closer. */
const SCORE_BANDS: ScoreBand[] = ['grey', 'green', 'blue', 'yellow', 'red'];
const OUTLINE_WIDTH = 1;

interface BandPathProps {
    band: ScoreBand;
    pose: DerivedValue<PosePoints>;
    parts: DerivedValue<PartScores | null>;
    isMirrored: boolean;
    strokeWidth: number;
}

interface SkeletonOverlayProps {
    track: PoseTrack;
    /** On the reference's timeline. */
    timeMs: DerivedValue<number>;
    /** Position in `track` minus `timeMs`. */
    offsetMs?: number;
    /** Null draws every part as unscored. */
    comparison: Comparison | null;
    /** A mirrored reference shows the score of the user's left arm on its right arm. */
    isMirrored?: boolean;
    strokeWidth?: number;
}

function getBandSegments(
    band: ScoreBand,
    parts: PartScores | null,
    isMirrored: boolean,
): Segment[] {
    'worklet';

    return PART_NAMES.filter((part) => getScoreBand(parts && parts[part]) === band).flatMap(
        (part) => PART_SEGMENTS[isMirrored ? getOppositeName(part) : part],
    );
}

const BandPath: FC<BandPathProps> = ({ band, pose, parts, isMirrored, strokeWidth }) => {
    const segments = useDerivedValue(() => getBandSegments(band, parts.get(), isMirrored));

    return (
        <OverlayPath
            pose={pose}
            segments={segments}
            stroke={darkColors[band]}
            strokeWidth={strokeWidth}
            testID={`skeleton-${band}`}
        />
    );
};

export const SkeletonOverlay: FC<SkeletonOverlayProps> = ({
    track,
    timeMs,
    offsetMs = 0,
    comparison,
    isMirrored = false,
    strokeWidth = 3,
}) => {
    const pose = useDerivedValue(() => samplePose(track, timeMs.get() + offsetMs));
    const parts = useDerivedValue(
        () => comparison && getDisplayedScores(comparison, timeMs.get()).parts,
    );

    return (
        <>
            <OverlayPath
                pose={pose}
                segments={ALL_SEGMENTS}
                stroke={darkColors.videoScrim}
                strokeWidth={strokeWidth + 2 * OUTLINE_WIDTH}
            />
            {SCORE_BANDS.map((band) => (
                <BandPath
                    key={band}
                    band={band}
                    pose={pose}
                    parts={parts}
                    isMirrored={isMirrored}
                    strokeWidth={strokeWidth}
                />
            ))}
            <OverlayPath
                pose={pose}
                segments={JOINT_DOTS}
                stroke={darkColors.onVideo}
                strokeWidth={strokeWidth * 1.5}
            />
        </>
    );
};

/** The skeleton of a single frame. */
export const StillSkeletonOverlay: FC<Omit<SkeletonOverlayProps, 'timeMs'> & { tMs: number }> = ({
    tMs,
    ...overlayProps
}) => {
    const timeMs = useDerivedValue(() => tMs);

    return <SkeletonOverlay timeMs={timeMs} {...overlayProps} />;
};
