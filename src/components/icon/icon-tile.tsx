import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from '.';

interface IconTileProps {
    name: IconName;
    size?: number;
    fill?: ColorName;
    color?: ColorName;
}

const styles = StyleSheet.create((theme) => ({
    tile: (size: number, fill: ColorName) => ({
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[fill],
    }),
}));

export const IconTile: FC<IconTileProps> = ({
    name,
    size = 44,
    fill = 'raised',
    color = 'accentText',
}) => (
    <View style={styles.tile(size, fill)}>
        <Icon name={name} size={size / 2} color={color} />
    </View>
);
