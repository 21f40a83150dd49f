import type { FC, PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from './stacks';
import { useIsShortWindow } from '../use-is-short-window';

interface ScrollContentProps extends PropsWithChildren {
    /** In spacing units. */
    gap?: number;
}

const styles = StyleSheet.create((theme, runtime) => ({
    screen: {
        flex: 1,
        paddingTop: runtime.insets.top,
        paddingBottom: runtime.insets.bottom + theme.spacing(2),
        backgroundColor: theme.colors.background,
    },
    scrollContent: { flexGrow: 1, paddingHorizontal: theme.gutter, paddingBottom: theme.gutter },
    footer: (gap: number) => ({ paddingHorizontal: theme.gutter, paddingTop: theme.spacing(gap) }),
}));

/** A full screen outside the tabs, inside the safe area. */
export const Screen: FC<PropsWithChildren> = ({ children }) => (
    <View style={styles.screen}>{children}</View>
);

export const ScrollContent: FC<ScrollContentProps> = ({ gap = 3, children }) => (
    <ScrollView
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
    >
        <Column gap={gap} style={styles.scrollContent}>
            {children}
        </Column>
    </ScrollView>
);

export const ScreenFooter: FC<PropsWithChildren> = ({ children }) => {
    const gap = useIsShortWindow() ? 1.5 : 2;

    return (
        <Column gap={gap} style={styles.footer(gap)}>
            {children}
        </Column>
    );
};
