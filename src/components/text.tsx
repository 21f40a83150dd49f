import type { FC } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { type ColorName, MAX_FONT_SCALES, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
    /** Uses digits of equal width, so that a changing number does not shift. */
    isNumeric?: boolean;
    /** For text in a control of fixed size: one line, with limited font scaling. */
    isCompact?: boolean;
    /** For text that wraps in a narrow column: limits font scaling. */
    isNarrow?: boolean;
}

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant) => ({ ...theme.typography[variant], flexShrink: 1 }),
    centered: { textAlign: 'center' },
    numeric: { fontVariant: ['tabular-nums'] },
}));

export const Text: FC<TextProps> = ({
    variant = 'body',
    color = 'text',
    isCentered,
    isNumeric,
    isCompact,
    isNarrow,
    style,
    ...textProps
}) => {
    // React sets the colour. Unistyles' native update would go stale, because the two themes
    // swap the values of `text` and `onPrimary`, and React then sees no change between them.
    const { theme } = useUnistyles();
    const maxWrappedFontScale = isNarrow ? MAX_FONT_SCALES.narrow : MAX_FONT_SCALES.default;

    return (
        <NativeText
            maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALES.compact : maxWrappedFontScale}
            numberOfLines={isCompact ? 1 : undefined}
            style={[
                styles.text(variant),
                { color: theme.colors[color] },
                isCentered && styles.centered,
                isNumeric && styles.numeric,
                style,
            ]}
            {...textProps}
        />
    );
};
