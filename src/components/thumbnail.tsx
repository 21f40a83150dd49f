import type { FC } from 'react';
import { View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './icon';
import { Picture, type PictureSource } from './picture';

interface ThumbnailProps {
    /** Null, or an image that fails to load, leaves a camera icon. */
    source: PictureSource;
    style: ViewStyle;
}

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
        <Picture source={source} recyclingKey={String(source)} />
    </View>
);
