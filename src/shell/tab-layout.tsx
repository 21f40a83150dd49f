import { selectionAsync } from 'expo-haptics';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/icon';
import { Pressable } from '@/components/pressable';
import { Text } from '@/components/text';
import { t } from '@/locale';

const TABS = [
    { routeName: 'index', icon: 'home', titleKey: 'home.title' },
    { routeName: 'lessons', icon: 'lessons', titleKey: 'lessons.title' },
    { routeName: 'history', icon: 'trend', titleKey: 'history.title' },
    { routeName: 'settings', icon: 'sliders', titleKey: 'settings.title' },
] as const;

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
                    role="tab"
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

export const TabLayout: FC = () => (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ routeName }) => (
            <Tabs.Screen key={routeName} name={routeName} />
        ))}
    </Tabs>
);
