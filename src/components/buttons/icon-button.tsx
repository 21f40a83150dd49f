import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, MIN_TOUCH_SIZE } from '@/theme';

import { Icon, type IconName } from '../icon';
import { Pressable, type PressableProps } from '../pressable';
import { type ButtonVariant, getButtonColors } from './variants';

interface IconButtonProps extends Pick<PressableProps, 'onPress' | 'role' | 'aria-checked'> {
    icon: IconName;
    label: string;
    variant?: ButtonVariant;
    size?: number;
    isDisabled?: boolean;
}

const styles = StyleSheet.create((theme) => ({
    button: (fill: ColorName | null, size: number) => ({
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: fill ? theme.colors[fill] : 'transparent',
    }),
}));

export const IconButton: FC<IconButtonProps> = ({
    icon,
    label,
    variant = 'secondary',
    size = MIN_TOUCH_SIZE,
    isDisabled = false,
    ...pressableProps
}) => {
    const { fill, content } = getButtonColors(variant, isDisabled);

    return (
        <Pressable
            style={styles.button(fill, size)}
            aria-label={label}
            disabled={isDisabled}
            {...pressableProps}
        >
            <Icon name={icon} size={size / 2} color={content} />
        </Pressable>
    );
};
