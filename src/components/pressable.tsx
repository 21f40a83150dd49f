import type { FC } from 'react';
import {
    Pressable as NativePressable,
    type PressableProps as NativePressableProps,
    type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
    style?: ViewStyle;
}

const styles = StyleSheet.create({
    feedback: (isPressed: boolean) => ({ opacity: isPressed ? 0.65 : 1 }),
});

/** A button that dims while it is pressed. */
export const Pressable: FC<PressableProps> = ({ style, ...pressableProps }) => (
    <NativePressable
        role="button"
        style={({ pressed }) => [style, styles.feedback(pressed)]}
        {...pressableProps}
    />
);
