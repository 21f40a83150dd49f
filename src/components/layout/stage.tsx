import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from './stacks';

const styles = StyleSheet.create((theme) => ({
    stage: { paddingHorizontal: theme.spacing(2), paddingBottom: theme.spacing(2.5) },
}));

/** The area of a player screen that holds the videos. It takes the space that the controls leave. */
export const Stage: FC<PropsWithChildren> = ({ children }) => (
    <Column gap={1.5} isFlexible style={styles.stage}>
        {children}
    </Column>
);
