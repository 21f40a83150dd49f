import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../text';
import { Row, Spacer } from './stacks';

interface TabScreenProps extends PropsWithChildren {
    title: string;
    detail?: string;
}

const styles = StyleSheet.create((theme, runtime) => ({
    screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.background },
    header: {
        paddingHorizontal: theme.gutter,
        paddingTop: theme.spacing(5),
        paddingBottom: theme.spacing(3.5),
    },
}));

export const TabScreen: FC<TabScreenProps> = ({ title, detail, children }) => (
    <View style={styles.screen}>
        <Row gap={2} style={styles.header}>
            <Text variant="largeTitle" role="heading" isCompact>
                {title}
            </Text>
            <Spacer />
            {detail !== undefined && (
                <Text variant="smallBody" color="secondaryText" isCompact>
                    {detail}
                </Text>
            )}
        </Row>
        {children}
    </View>
);
