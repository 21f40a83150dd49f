import type { FC } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { MAX_FONT_SCALES } from '@/theme';

import { Icon, type IconName } from '../icon';

interface TextFieldProps extends TextInputProps {
    icon: IconName;
}

const styles = StyleSheet.create((theme) => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing(3),
        paddingHorizontal: theme.spacing(5),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surface,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: theme.spacing(14),
        fontFamily: theme.typography.body.fontFamily,
        fontSize: theme.typography.body.fontSize,
        color: theme.colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
}));

export const TextField: FC<TextFieldProps> = ({ icon, ...inputProps }) => {
    const { theme } = useUnistyles();

    return (
        <View style={styles.field}>
            <Icon name={icon} size={20} color="secondaryText" />
            <TextInput
                style={styles.input}
                maxFontSizeMultiplier={MAX_FONT_SCALES.narrow}
                placeholderTextColor={theme.colors.secondaryText}
                selectionColor={theme.colors.accentText}
                {...inputProps}
            />
        </View>
    );
};
