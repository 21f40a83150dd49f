import type { FC } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { type Size, useLayoutSize } from '@/components/use-layout-size';
import { darkColors } from '@/theme';

import { SHUTTER_BAR_HEIGHT, TOP_BAR_HEIGHT } from '../inset-layout';

const STROKE_WIDTH = 3;

const styles = StyleSheet.create((theme, runtime) => ({
    guide: {
        position: 'absolute',
        top: runtime.insets.top + TOP_BAR_HEIGHT,
        bottom: runtime.insets.bottom + SHUTTER_BAR_HEIGHT / 2,
        left: theme.spacing(6),
        right: theme.spacing(6),
    },
}));

/** Four rounded corner marks, each 40 points long, clockwise from the top left. */
function buildCornerPath({ width, height }: Size): string {
    const [left, top] = [STROKE_WIDTH, STROKE_WIDTH];
    const [right, bottom] = [width - STROKE_WIDTH, height - STROKE_WIDTH];

    return [
        `M${left} ${top + 40}v-20q0-20 20-20h20`,
        `M${right - 40} ${top}h20q20 0 20 20v20`,
        `M${right} ${bottom - 40}v20q0 20-20 20h-20`,
        `M${left + 40} ${bottom}h-20q-20 0-20-20v-20`,
    ].join('');
}

/** Marks the area in which the whole body should stay. */
export const FramingGuide: FC = () => {
    const [size, onLayout] = useLayoutSize();
    const pathProps = { d: buildCornerPath(size), fill: 'none', strokeLinecap: 'round' } as const;

    return (
        <View style={styles.guide} onLayout={onLayout}>
            <Svg width={size.width} height={size.height}>
                <Path
                    {...pathProps}
                    stroke={darkColors.background}
                    strokeOpacity={0.25}
                    strokeWidth={2 * STROKE_WIDTH}
                />
                <Path {...pathProps} stroke={darkColors.onVideo} strokeWidth={STROKE_WIDTH} />
            </Svg>
        </View>
    );
};
