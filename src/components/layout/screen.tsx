import type { FC, PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from './stacks';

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
    footer: { paddingHorizontal: theme.gutter, paddingTop: theme.spacing(2) },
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

export const ScreenFooter: FC<PropsWithChildren> = ({ children }) => (
    <Column gap={2} style={styles.footer}>
        {children}
    </Column>
);
