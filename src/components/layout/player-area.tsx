import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from './stacks';

const styles = StyleSheet.create((theme) => ({
    area: { paddingHorizontal: theme.spacing(2), paddingBottom: theme.spacing(2) },
}));

/** The area of a player screen that holds the videos. It takes the space that the controls leave. */
export const PlayerArea: FC<PropsWithChildren> = ({ children }) => (
    <Column gap={1.5} isFlexible style={styles.area}>
        {children}
    </Column>
);
