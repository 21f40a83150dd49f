import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../buttons/button';
import type { IconName } from '../icon';
import { IconTile } from '../icon/icon-tile';
import { Column } from '../layout/stacks';
import { Text } from '../text';

export interface EmptyStateProps {
    icon: IconName;
    title: string;
    message: string;
    action?: { label: string; onPress: () => void };
}

const styles = StyleSheet.create((theme) => ({
    container: { flexGrow: 1, justifyContent: 'center', padding: theme.gutter },
    action: { alignSelf: 'stretch', marginTop: theme.spacing(2) },
}));

export const EmptyState: FC<EmptyStateProps> = ({ icon, title, message, action }) => (
    <Column gap={5} align="center" style={styles.container}>
        <IconTile name={icon} size={72} />
        <Column gap={2}>
            <Text variant="heading" role="heading" isCentered>
                {title}
            </Text>
            <Text color="secondaryText" isCentered>
                {message}
            </Text>
        </Column>
        {action && (
            <View style={styles.action}>
                <Button label={action.label} onPress={() => action.onPress()} />
            </View>
        )}
    </Column>
);
