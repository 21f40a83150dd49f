import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Badge, type BadgeTone } from '../feedback/badge';
import { Row } from '../layout/stacks';

export type PaneEdge = 'top' | 'bottom';

interface PaneLabelProps {
    label: string;
    tone?: BadgeTone;
    edge?: PaneEdge;
}

const styles = StyleSheet.create((theme) => ({
    label: { position: 'absolute', left: theme.spacing(2.5), right: 0 },
    top: { top: theme.spacing(2.5) },
    bottom: { bottom: theme.spacing(1.5) },
}));

export const PaneLabel: FC<PaneLabelProps> = ({ label, tone = 'overVideo', edge = 'top' }) => (
    <Row style={[styles.label, styles[edge]]}>
        <Badge label={label} tone={tone} />
    </Row>
);
