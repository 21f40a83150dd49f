import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { FC } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/theme';

const PLAYER_ROUTES = ['compare', 'practice'];
const MODAL_ROUTES = ['analysis', 'recording', 'review', 'rename', 'songs'];
const SHEET_ROUTES = ['sync', 'mine-source', 'song-options', 'appearance'];

/** iOS's full-screen back swipe would take over drags on the timeline. */
const PLAYER_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
};

export const RootNavigator: FC = () => {
    const isMotionReduced = useReducedMotion();
    // Cards that slide up rather than native modals, so that one can replace or cover any screen.
    const modalOptions: NativeStackNavigationOptions = {
        animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
        gestureEnabled: false,
    };

    return (
        <Stack
            screenOptions={{
                headerShown: false,
                animation: isMotionReduced ? 'fade' : 'default',
                animationDuration: TRANSITION_DURATION_MS,
            }}
        >
            <Stack.Screen name="(tabs)" />
            {PLAYER_ROUTES.map((name) => (
                <Stack.Screen key={name} name={name} options={PLAYER_OPTIONS} />
            ))}
            {MODAL_ROUTES.map((name) => (
                <Stack.Screen key={name} name={name} options={modalOptions} />
            ))}
            {SHEET_ROUTES.map((name) => (
                <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
            ))}
        </Stack>
    );
};
