import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, MIN_TOUCH_SIZE } from '@/theme';

import { Icon, type IconName } from '../icon';
import { Pressable, type PressableProps } from '../pressable';
import { Text } from '../text';
import { type ButtonVariant, getButtonColors } from './variants';

interface ButtonProps extends Pick<PressableProps, 'onPress' | 'aria-label'> {
    label: string;
    variant?: ButtonVariant;
    /** `record` is the red dot. */
    icon?: IconName | 'record';
    isSmall?: boolean;
    isDisabled?: boolean;
}

const styles = StyleSheet.create((theme) => ({
    button: (fill: ColorName | null, isSmall: boolean) => ({
        height: isSmall ? MIN_TOUCH_SIZE : theme.spacing(14),
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing(2),
        paddingHorizontal: theme.spacing(isSmall ? 3 : 4),
        borderRadius: theme.radius.pill,
        backgroundColor: fill ? theme.colors[fill] : 'transparent',
    }),
    recordDot: (isDisabled: boolean) => ({
        width: 14,
        height: 14,
        borderRadius: 7,
        backgroundColor: isDisabled ? theme.colors.disabledText : theme.colors.record,
    }),
}));

export const Button: FC<ButtonProps> = ({
    label,
    variant = 'primary',
    icon,
    isSmall = false,
    isDisabled = false,
    ...pressableProps
}) => {
    const { fill, content } = getButtonColors(variant, isDisabled);

    return (
        <Pressable style={styles.button(fill, isSmall)} disabled={isDisabled} {...pressableProps}>
            {icon === 'record' && <View style={styles.recordDot(isDisabled)} />}
            {icon && icon !== 'record' && <Icon name={icon} size={20} color={content} />}
            <Text variant={isSmall ? 'smallLabel' : 'label'} color={content} isCompact>
                {label}
            </Text>
        </Pressable>
    );
};
