import { Children, type FC, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/icon';
import { Column, Spacer } from '@/components/layout/stacks';
import { Pressable } from '@/components/pressable';
import { Text } from '@/components/text';
import { MIN_TOUCH_SIZE } from '@/theme';

interface LinkRowProps {
    label: string;
    value?: string;
    isDestructive?: boolean;
    onPress: () => void;
}

const styles = StyleSheet.create((theme) => ({
    title: { paddingHorizontal: theme.spacing(5) },
    group: {
        paddingHorizontal: theme.spacing(5),
        paddingVertical: theme.spacing(0.5),
        borderRadius: theme.radius.row,
        backgroundColor: theme.colors.surface,
    },
    row: (isFirst: boolean) => ({
        paddingVertical: theme.spacing(1.25),
        borderTopWidth: isFirst ? 0 : 1,
        borderColor: theme.colors.raised,
    }),
    link: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing(1),
    },
}));

/** A titled card with a rule between its children. */
export const SettingsGroup: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
    <Column gap={2}>
        <Text variant="smallBody" color="secondaryText" role="heading" style={styles.title}>
            {title}
        </Text>
        <View style={styles.group}>
            {Children.map(children, (child, index) => (
                <View style={styles.row(index === 0)}>{child}</View>
            ))}
        </View>
    </Column>
);

export const LinkRow: FC<LinkRowProps> = ({ label, value, isDestructive = false, onPress }) => (
    <Pressable style={styles.link} onPress={() => onPress()}>
        <Text variant="rowLabel" color={isDestructive ? 'destructive' : 'text'}>
            {label}
        </Text>
        <Spacer />
        <Text color="secondaryText" isCompact>
            {value}
        </Text>
        {!isDestructive && <Icon name="chevronRight" size={16} color="secondaryText" />}
    </Pressable>
);
