import type { FC, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import type { FrameRect } from '@/scoring';

import { Picture, type PictureSource } from '../picture';
import { type Size, useLayoutSize } from '../use-layout-size';
import { computeVideoLayout } from './layout';
import { VideoLayoutContext } from './overlay-path';

interface VideoPaneProps extends PropsWithChildren {
    videoSize: Size;
    /** The area to crop to; null shows the whole frame. */
    dancerBounds: FrameRect | null;
    /** The video's view or an image of one frame, filling its parent. */
    picture: ReactNode;
    /** An image of the video, blurred to fill any letterbox. */
    backdropSource: PictureSource;
    /** Overlay paths, mirrored together with `picture`. `children` are not mirrored. */
    overlay?: ReactNode;
    isMirrored?: boolean;
    radius?: 'medium' | 'large';
}

const styles = StyleSheet.create((theme) => ({
    pane: (radius: 'medium' | 'large') => ({
        flex: 1,
        overflow: 'hidden',
        borderRadius: theme.radius[radius],
        backgroundColor: theme.colors.letterbox,
    }),
    content: (isMirrored: boolean) => ({
        ...StyleSheet.absoluteFillObject,
        transform: [{ scaleX: isMirrored ? -1 : 1 }],
    }),
}));

export const VideoPane: FC<VideoPaneProps> = ({
    videoSize,
    dancerBounds,
    picture,
    backdropSource,
    overlay,
    isMirrored = false,
    radius = 'large',
    children,
}) => {
    const [paneSize, onLayout] = useLayoutSize();
    const layout = computeVideoLayout(paneSize, videoSize, dancerBounds);

    return (
        <View style={styles.pane(radius)} onLayout={onLayout}>
            <View style={styles.content(isMirrored)} aria-hidden testID="pane-content">
                <Picture source={backdropSource} blurRadius={24} opacity={0.6} />
                <View style={{ position: 'absolute', ...layout }}>{picture}</View>
                {overlay && (
                    <VideoLayoutContext value={layout}>
                        <Svg
                            width={paneSize.width}
                            height={paneSize.height}
                            style={{ position: 'absolute' }}
                        >
                            {overlay}
                        </Svg>
                    </VideoLayoutContext>
                )}
            </View>
            {children}
        </View>
    );
};
