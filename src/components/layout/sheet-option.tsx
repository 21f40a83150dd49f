import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '../icon';
import { IconTile } from '../icon/icon-tile';
import { Pressable, type PressableProps } from '../pressable';
import { Text } from '../text';
import { Spacer } from './stacks';

interface SheetOptionProps extends Pick<
    PressableProps,
    'onPress' | 'disabled' | 'role' | 'aria-checked'
> {
    icon: IconName;
    label: string;
}

const styles = StyleSheet.create((theme) => ({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing(3),
        paddingVertical: theme.spacing(0.5),
        paddingRight: theme.spacing(3),
    },
}));

export const SheetOption: FC<SheetOptionProps> = ({ icon, label, ...pressableProps }) => (
    <Pressable style={styles.option} {...pressableProps}>
        <IconTile name={icon} />
        <Text variant="label" color={pressableProps.disabled ? 'secondaryText' : 'text'} isNarrow>
            {label}
        </Text>
        <Spacer />
        {pressableProps['aria-checked'] === true && <Icon name="check" color="accentText" />}
    </Pressable>
);
