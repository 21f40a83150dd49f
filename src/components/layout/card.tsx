import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from './stacks';

interface CardProps extends PropsWithChildren {
    /** In spacing units. */
    gap?: number;
}

const styles = StyleSheet.create((theme) => ({
    card: {
        padding: theme.spacing(4.5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
}));

export const Card: FC<CardProps> = ({ gap = 2, children }) => (
    <Column gap={gap} style={styles.card}>
        {children}
    </Column>
);
