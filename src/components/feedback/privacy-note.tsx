import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../icon';
import { Row } from '../layout/stacks';
import { Text } from '../text';

const styles = StyleSheet.create((theme) => ({
    note: { justifyContent: 'center', paddingVertical: theme.spacing(2) },
}));

export const PrivacyNote: FC<{ text: string }> = ({ text }) => (
    <Row gap={1.5} style={styles.note}>
        <Icon name="lock" size={16} color="secondaryText" />
        <Text variant="smallBody" color="secondaryText" isCompact>
            {text}
        </Text>
    </Row>
);
