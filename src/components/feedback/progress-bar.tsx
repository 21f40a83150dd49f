import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme';

interface ProgressBarProps {
    percent: number;
    color: ColorName;
    height: number;
}

const styles = StyleSheet.create((theme) => ({
    track: { borderRadius: theme.radius.pill, backgroundColor: theme.colors.track },
    fill: (percent: number, color: ColorName, height: number) => ({
        width: `${percent}%`,
        height,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[color],
    }),
}));

export const ProgressBar: FC<ProgressBarProps> = ({ percent, color, height }) => (
    <View style={styles.track}>
        <View style={styles.fill(percent, color, height)} />
    </View>
);
