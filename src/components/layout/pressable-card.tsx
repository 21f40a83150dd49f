import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme';

import { Pressable, type PressableProps } from '../pressable';

interface PressableCardProps extends Omit<PressableProps, 'style'> {
    fill?: ColorName;
}

const styles = StyleSheet.create((theme) => ({
    card: (fill: ColorName) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing(3),
        padding: theme.spacing(2),
        paddingRight: theme.spacing(4),
        borderRadius: theme.radius.row,
        backgroundColor: theme.colors[fill],
    }),
}));

/** A row that starts with a picture and is one touch target. */
export const PressableCard: FC<PressableCardProps> = ({ fill = 'surface', ...pressableProps }) => (
    <Pressable style={styles.card(fill)} {...pressableProps} />
);
