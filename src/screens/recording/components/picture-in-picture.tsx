import { type FC, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { type Size, useLayoutSize } from '@/components/use-layout-size';
import { computeVideoLayout } from '@/components/video-pane/layout';
import { PaneLabel } from '@/components/video-pane/pane-label';
import { t } from '@/locale';

import { useCornerDrag } from '../hooks/use-corner-drag';
import { getDragBounds, getInsetSize } from '../inset-layout';
import { FramingGuide } from './framing-guide';

const CAMERA_SIZE: Size = { width: 9, height: 16 };
const INSET_RADIUS = 20;

interface LayerProps extends PropsWithChildren {
    size: Size;
    /** Null fills the screen. */
    position: DerivedValue<{ x: number; y: number }> | null;
}

interface PictureInPictureProps {
    referenceSize: Size;
    referenceView: ReactNode;
    cameraView: ReactNode;
    /** Reordering the views detaches Android's camera surface, which could end a recording. */
    canSwap: boolean;
}

const styles = StyleSheet.create((theme) => ({
    container: { ...StyleSheet.absoluteFillObject, zIndex: 0 },
    insetFrame: {
        flex: 1,
        borderWidth: 2,
        borderRadius: INSET_RADIUS,
        borderColor: theme.colors.onVideo,
    },
}));

const Layer: FC<LayerProps> = ({ size: { width, height }, position, children }) => {
    const positionStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: position?.get().x ?? 0 }, { translateY: position?.get().y ?? 0 }],
    }));
    const insetStyle = position && { zIndex: 1, borderRadius: INSET_RADIUS };

    return (
        <Animated.View
            style={[
                { position: 'absolute', overflow: 'hidden', width, height },
                insetStyle,
                positionStyle,
            ]}
        >
            {children}
        </Animated.View>
    );
};

/** Shows one view full screen and the other as a draggable inset. Swapping remounts neither. */
export const PictureInPicture: FC<PictureInPictureProps> = ({
    referenceSize,
    referenceView,
    cameraView,
    canSwap,
}) => {
    const [screenSize, onLayout] = useLayoutSize(useWindowDimensions());
    const safeArea = useSafeAreaInsets();
    const [isSwapped, setIsSwapped] = useState(false);
    const insetSize = getInsetSize(isSwapped ? CAMERA_SIZE : referenceSize);
    const { position, panGesture } = useCornerDrag(getDragBounds(screenSize, safeArea, insetSize));

    const insetLayer = { size: insetSize, position };
    const fullLayer = { size: screenSize, position: null };
    const [cameraLayer, referenceLayer] = isSwapped
        ? [insetLayer, fullLayer]
        : [fullLayer, insetLayer];
    const referenceLayout = computeVideoLayout(referenceLayer.size, referenceSize, null);

    function swapViews(): void {
        if (canSwap) {
            setIsSwapped(!isSwapped);
        }
    }

    const tapGesture = Gesture.Tap()
        .runOnJS(true)
        .onStart(() => swapViews());

    return (
        <View style={styles.container} onLayout={onLayout}>
            <Layer {...cameraLayer}>
                {cameraView}
                {!isSwapped && <FramingGuide />}
            </Layer>
            <Layer {...referenceLayer}>
                <View style={{ position: 'absolute', ...referenceLayout }} aria-hidden>
                    {referenceView}
                </View>
            </Layer>
            <Layer {...insetLayer}>
                <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
                    <View
                        style={styles.insetFrame}
                        accessible
                        role="button"
                        aria-label={t('recording.swapViews')}
                        accessibilityActions={[{ name: 'activate' }]}
                        onAccessibilityAction={swapViews}
                        aria-disabled={!canSwap}
                    >
                        <PaneLabel
                            label={t(isSwapped ? 'recording.camera' : 'videos.role.reference')}
                        />
                    </View>
                </GestureDetector>
            </Layer>
        </View>
    );
};
