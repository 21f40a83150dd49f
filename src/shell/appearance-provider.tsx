import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type FC, type PropsWithChildren, useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { UnistylesRuntime, useUnistyles } from 'react-native-unistyles';

import { useServices } from '@/services/context';
import { useSettings } from '@/stores';

/** Applies the Appearance setting to the styles, the navigator and the system bars. */
export const AppearanceProvider: FC<PropsWithChildren> = ({ children }) => {
    const { systemSettings } = useServices();
    const { appearance } = useSettings();
    const systemAppearance = useColorScheme();
    const isLight = (appearance === 'system' ? systemAppearance : appearance) === 'light';
    const { background } = useUnistyles().theme.colors;
    const navigationTheme = isLight ? DefaultTheme : DarkTheme;

    useLayoutEffect(() => {
        UnistylesRuntime.setTheme(isLight ? 'light' : 'dark');
    }, [isLight]);

    useEffect(() => systemSettings.setAppearance(appearance), [systemSettings, appearance]);

    useEffect(() => {
        setBackgroundColorAsync(background);
    }, [background]);

    return (
        <ThemeProvider
            value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
        >
            <StatusBar style={isLight ? 'dark' : 'light'} />
            {children}
        </ThemeProvider>
    );
};
