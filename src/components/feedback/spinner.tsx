import type { FC } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

export const Spinner: FC<{ label: string }> = ({ label }) => {
    const { theme } = useUnistyles();

    return <ActivityIndicator size="large" color={theme.colors.accentText} aria-label={label} />;
};
