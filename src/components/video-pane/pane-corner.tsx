import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from '../layout/stacks';

const styles = StyleSheet.create((theme) => ({
    corner: { position: 'absolute', top: theme.spacing(2), right: theme.spacing(2) },
}));

/** Stacks buttons in the top right corner of a video. */
export const PaneCorner: FC<PropsWithChildren> = ({ children }) => (
    <Column gap={1.5} style={styles.corner}>
        {children}
    </Column>
);
