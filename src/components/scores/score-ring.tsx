import type { FC } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { describeScore, formatScore } from '@/locale/format';
import { getScoreBand, type Score } from '@/scoring';

import { Text } from '../text';

const RING_SIZES = {
    small: { diameter: 46, strokeWidth: 4, textVariant: 'label' },
    medium: { diameter: 56, strokeWidth: 5, textVariant: 'heading' },
    large: { diameter: 96, strokeWidth: 9, textVariant: 'largeTitle' },
} as const;

interface ScoreRingProps {
    score: Score;
    /** Names the score for screen readers. */
    label: string;
    size?: keyof typeof RING_SIZES;
}

const styles = StyleSheet.create({
    value: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});

export const ScoreRing: FC<ScoreRingProps> = ({ score, label, size = 'small' }) => {
    const { theme } = useUnistyles();
    const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
    const center = diameter / 2;
    const radius = center - strokeWidth / 2;
    const circumference = 2 * Math.PI * radius;
    const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

    return (
        <View accessible role="img" aria-label={describeScore(label, score)}>
            <Svg width={diameter} height={diameter}>
                <Circle {...circleProps} stroke={theme.colors.track} />
                {score !== null && (
                    <Circle
                        {...circleProps}
                        stroke={theme.colors[getScoreBand(score)]}
                        strokeDasharray={[(circumference * score) / 100, circumference]}
                        strokeLinecap="round"
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                )}
            </Svg>
            <View style={styles.value}>
                <Text variant={textVariant} isNumeric allowFontScaling={false}>
                    {formatScore(score)}
                </Text>
            </View>
        </View>
    );
};
