import { Image } from 'expo-image';
import type { FC } from 'react';
import { View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './icon';

interface ThumbnailProps {
    /** A URI or an asset module. Null, or an image that fails to load, leaves a camera icon. */
    source: string | number | null;
    style: ViewStyle;
}

const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

const styles = StyleSheet.create((theme) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: theme.colors.raised,
    },
}));

export const Thumbnail: FC<ThumbnailProps> = ({ source, style }) => (
    <View style={[styles.frame, style]} aria-hidden>
        <Icon name="camera" size={20} color="secondaryText" />
        <Image source={source} recyclingKey={String(source)} style={IMAGE_STYLE} />
    </View>
);
