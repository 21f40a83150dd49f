import { type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE } from '@/theme';

import { Text } from '../text';
import { OptionButton, type OptionGroupProps } from './option-button';

/** A selected chip scrolls to this distance from the left edge, so its neighbours stay in reach. */
const SELECTED_CHIP_INSET = 120;

const styles = StyleSheet.create((theme) => ({
    scrollView: { flexGrow: 0, flexShrink: 0 },
    group: { flexDirection: 'row', gap: theme.spacing(1.5), paddingHorizontal: theme.gutter },
    chip: (isSelected: boolean) => ({
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: 200,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: theme.spacing(3.25),
        borderRadius: theme.radius.pill,
        backgroundColor: isSelected ? theme.colors.primary : theme.colors.surface,
    }),
}));

/** A row of filter chips that scrolls to the edges of the screen. */
export const ChipGroup = <Value,>({
    label,
    options,
    value,
    onChange,
}: OptionGroupProps<Value>): ReactElement => {
    const scrollViewRef = useRef<ScrollView>(null);
    const chipOffsetsRef = useRef(new Map<Value, number>());

    function selectChip(chipValue: Value): void {
        const chipX = chipOffsetsRef.current.get(chipValue) ?? 0;

        scrollViewRef.current?.scrollTo({ x: Math.max(chipX - SELECTED_CHIP_INSET, 0) });
        onChange(chipValue);
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
        >
            <View role="radiogroup" aria-label={label} style={styles.group}>
                {options.map((option) => {
                    const isSelected = option.value === value;

                    return (
                        <OptionButton
                            key={String(option.value)}
                            style={styles.chip(isSelected)}
                            isSelected={isSelected}
                            onSelect={() => selectChip(option.value)}
                            onLayout={({ nativeEvent }) =>
                                chipOffsetsRef.current.set(option.value, nativeEvent.layout.x)
                            }
                        >
                            <Text
                                variant="smallLabel"
                                color={isSelected ? 'onPrimary' : 'text'}
                                isCompact
                            >
                                {option.label}
                            </Text>
                        </OptionButton>
                    );
                })}
            </View>
        </ScrollView>
    );
};
