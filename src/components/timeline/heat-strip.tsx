import { type FC, useMemo } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import {
    getRangeScores,
    getScoreBand,
    SAMPLE_INTERVAL_MS,
    type Score,
    type ScoreSeries,
    type TimeRange,
} from '@/scoring';

import { TIMELINE_HEIGHT, type TimeScale, TRACK_INSET } from './scale';

/** Fixed, so that the drawing cost does not depend on the video's duration. */
const BAR_COUNT = 54;
const BAR_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 34;
/** The biggest gap in view has the full height, unless it is less than this many points. */
const MIN_FULL_HEIGHT_GAP = 20;

interface HeatStripProps {
    scale: TimeScale;
    series: ScoreSeries | null;
    /** Bars outside this span are dimmed. */
    activeRange: TimeRange;
}

interface Bar {
    centerMs: number;
    score: Score;
}

function computeBars({ startMs, endMs }: TimeRange, series: ScoreSeries | null): Bar[] {
    const barDurationMs = (endMs - startMs) / BAR_COUNT;
    // A bar that is shorter than a sample takes the score of the nearest one.
    const halfSpanMs = Math.max(barDurationMs, SAMPLE_INTERVAL_MS) / 2;

    return Array.from({ length: BAR_COUNT }, (_, index) => {
        const centerMs = startMs + (index + 0.5) * barDurationMs;
        const span = { startMs: centerMs - halfSpanMs, endMs: centerMs + halfSpanMs };

        return { centerMs, score: series && getRangeScores(series, span).overall };
    });
}

function getGap(score: Score): number {
    return score === null ? 0 : 100 - score;
}

/** Shows the gap over time by both colour and height. */
export const HeatStrip: FC<HeatStripProps> = ({ scale, series, activeRange }) => {
    const { theme } = useUnistyles();
    const { startMs, endMs } = scale;
    // Reads every score in view, so it must not run at each step of a handle drag.
    const bars = useMemo(() => computeBars({ startMs, endMs }, series), [startMs, endMs, series]);
    const fullHeightGap = Math.max(...bars.map(({ score }) => getGap(score)), MIN_FULL_HEIGHT_GAP);
    const heightPerPoint = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / fullHeightGap;
    const barPitch = scale.trackWidth / BAR_COUNT;
    const barWidth = barPitch * BAR_WIDTH_RATIO;

    return (
        <Svg width={scale.trackWidth} height={TIMELINE_HEIGHT} style={{ marginLeft: TRACK_INSET }}>
            {bars.map(({ centerMs, score }, index) => {
                const height = MIN_BAR_HEIGHT + getGap(score) * heightPerPoint;
                const isActive = centerMs >= activeRange.startMs && centerMs <= activeRange.endMs;

                return (
                    <Rect
                        key={index}
                        x={index * barPitch + (barPitch - barWidth) / 2}
                        y={(TIMELINE_HEIGHT - height) / 2}
                        width={barWidth}
                        height={height}
                        rx={barWidth / 2}
                        fill={theme.colors[getScoreBand(score)]}
                        fillOpacity={isActive ? 1 : 0.45}
                    />
                );
            })}
        </Svg>
    );
};
