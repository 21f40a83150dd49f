import { type FC, Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Column, Row } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { useLayoutSize } from '@/components/use-layout-size';
import type { Session } from '@/db/schema';
import { t } from '@/locale';
import { formatDate } from '@/locale/format';

import { computeGraphPoints, GRAPH_HEIGHT } from '../graph-points';

const LINE_WIDTH = 3;
const MARKER_RADIUS = 5;
const LABEL_DISTANCE = 13;

interface ScoreGraphProps {
    /** Oldest first. */
    sessions: Session[];
}

export const ScoreGraph: FC<ScoreGraphProps> = ({ sessions }) => {
    const { colors, typography } = useUnistyles().theme;
    const [{ width }, onLayout] = useLayoutSize();
    const scores = sessions.map((session) => session.overall);
    const points = computeGraphPoints(scores, width);
    const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
    const areaPath = `${linePath}V${GRAPH_HEIGHT}H${points[0].x}Z`;

    return (
        <View
            onLayout={onLayout}
            accessible
            role="img"
            aria-label={t('history.graph', { scores: scores.join(', ') })}
        >
            <Svg width={width} height={GRAPH_HEIGHT}>
                <Defs>
                    <LinearGradient id="scoreArea" x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={colors.accentText} stopOpacity={0.25} />
                        <Stop offset="1" stopColor={colors.accentText} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                {points.length > 1 ? (
                    <Path d={areaPath} fill="url(#scoreArea)" />
                ) : (
                    <Path
                        d={`M0 ${points[0].y}H${width}`}
                        stroke={colors.track}
                        strokeWidth={2}
                        strokeDasharray={[4, 6]}
                    />
                )}
                <Path
                    d={linePath}
                    fill="none"
                    stroke={colors.accentText}
                    strokeWidth={LINE_WIDTH}
                />
                {points.map(({ x, y }, index) => (
                    <Fragment key={sessions[index].id}>
                        <Circle
                            cx={x}
                            cy={y}
                            r={MARKER_RADIUS}
                            fill={index === points.length - 1 ? colors.accentText : colors.surface}
                            stroke={colors.accentText}
                            strokeWidth={LINE_WIDTH}
                            testID="score-marker"
                        />
                        <SvgText
                            x={x}
                            y={y - LABEL_DISTANCE}
                            textAnchor="middle"
                            fill={colors.text}
                            fontFamily={typography.captionLabel.fontFamily}
                            fontSize={typography.captionLabel.fontSize}
                        >
                            {String(scores[index])}
                        </SvgText>
                    </Fragment>
                ))}
            </Svg>
            <Row align="flex-start">
                {sessions.map((session) => (
                    <Column key={session.id} isFlexible>
                        <Text
                            variant="caption"
                            color="secondaryText"
                            isCentered
                            allowFontScaling={false}
                        >
                            {formatDate(session.createdAt)}
                        </Text>
                    </Column>
                ))}
            </Row>
        </View>
    );
};
