import type { FC } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface StackProps extends ViewProps {
    /** In spacing units. */
    gap?: number;
    align?: ViewStyle['alignItems'];
    /** Takes the space that its siblings leave. */
    isFlexible?: boolean;
}

const styles = StyleSheet.create((theme) => ({
    stack: (gap: number, alignItems: ViewStyle['alignItems']) => ({
        gap: theme.spacing(gap),
        alignItems,
    }),
    row: { flexDirection: 'row' },
    flexible: { flex: 1 },
}));

export const Column: FC<StackProps> = ({
    gap = 0,
    align = 'stretch',
    isFlexible,
    style,
    ...viewProps
}) => (
    <View style={[styles.stack(gap, align), isFlexible && styles.flexible, style]} {...viewProps} />
);

export const Row: FC<StackProps> = ({
    gap = 0,
    align = 'center',
    isFlexible,
    style,
    ...viewProps
}) => (
    <View
        style={[styles.stack(gap, align), styles.row, isFlexible && styles.flexible, style]}
        {...viewProps}
    />
);

export const Spacer: FC = () => <View style={styles.flexible} />;
