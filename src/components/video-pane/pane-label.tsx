import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Badge, type BadgeTone } from '../feedback/badge';
import { Row } from '../layout/stacks';

interface PaneLabelProps {
    label: string;
    tone?: BadgeTone;
}

const styles = StyleSheet.create((theme) => ({
    label: {
        position: 'absolute',
        top: theme.spacing(2.5),
        left: theme.spacing(2.5),
        right: theme.spacing(1),
    },
}));

export const PaneLabel: FC<PaneLabelProps> = ({ label, tone = 'overVideo' }) => (
    <Row style={styles.label}>
        <Badge label={label} tone={tone} />
    </Row>
);
