import { selectionAsync } from 'expo-haptics';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type FC, Fragment, useState } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/icon';
import { Pressable } from '@/components/pressable';
import { Text } from '@/components/text';
import { useForegroundListener } from '@/hooks/use-app-state';
import { t } from '@/locale';

const TABS = [
    { routeName: 'index', icon: 'home', titleKey: 'home.title' },
    { routeName: 'lessons', icon: 'lessons', titleKey: 'lessons.title' },
    { routeName: 'history', icon: 'trend', titleKey: 'history.title' },
    { routeName: 'settings', icon: 'sliders', titleKey: 'settings.title' },
] as const;

/** VoiceOver has no trait for a tab, and would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        flexDirection: 'row',
        paddingBottom: runtime.insets.bottom,
        borderTopLeftRadius: theme.radius.medium,
        borderTopRightRadius: theme.radius.medium,
        backgroundColor: theme.colors.tabBar,
    },
    tab: {
        flex: 1,
        height: theme.spacing(15),
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing(0.5),
    },
}));

const TabBar: FC<BottomTabBarProps> = ({ state, navigation }) => (
    <View role="tablist" style={styles.bar}>
        {TABS.map(({ routeName, icon, titleKey }) => {
            const isSelected = state.routes[state.index].name === routeName;
            const color = isSelected ? 'text' : 'secondaryText';

            return (
                <Pressable
                    key={routeName}
                    role={TAB_ROLE}
                    aria-selected={isSelected}
                    style={styles.tab}
                    onPress={() => {
                        selectionAsync();
                        navigation.navigate(routeName);
                    }}
                >
                    <Icon name={icon} color={color} />
                    <Text variant={isSelected ? 'captionLabel' : 'caption'} color={color} isCompact>
                        {t(titleKey)}
                    </Text>
                </Pressable>
            );
        })}
    </View>
);

export const TabLayout: FC = () => {
    // The tabs stay mounted for days, so they are remounted when "Today" has become another day.
    const [today, setToday] = useState(() => new Date().toDateString());

    useForegroundListener(() => setToday(new Date().toDateString()));

    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenLayout={({ children }) => <Fragment key={today}>{children}</Fragment>}
            screenOptions={{ headerShown: false }}
        >
            {TABS.map(({ routeName }) => (
                <Tabs.Screen key={routeName} name={routeName} />
            ))}
        </Tabs>
    );
};
