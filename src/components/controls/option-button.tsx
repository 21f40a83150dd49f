import { selectionAsync } from 'expo-haptics';
import type { FC } from 'react';

import { Pressable, type PressableProps } from '../pressable';

export interface Option<Value> {
    value: Value;
    label: string;
}

export interface OptionGroupProps<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

interface OptionButtonProps extends Pick<PressableProps, 'style' | 'children' | 'onLayout'> {
    isSelected: boolean;
    onSelect: () => void;
}

/** One of several mutually exclusive options. */
export const OptionButton: FC<OptionButtonProps> = ({
    isSelected,
    onSelect,
    ...pressableProps
}) => (
    <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
            selectionAsync();
            onSelect();
        }}
        {...pressableProps}
    />
);
