import { createContext, type FC, use } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { VideoLayout } from './layout';
import { buildPosePath, type Segment } from './pose-paths';
import type { PosePoints } from './pose-sampling';

export const VideoLayoutContext = createContext<VideoLayout>({
    left: 0,
    top: 0,
    width: 0,
    height: 0,
});

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface OverlayPathProps extends Pick<
    PathProps,
    'stroke' | 'strokeWidth' | 'strokeOpacity' | 'testID'
> {
    pose: DerivedValue<PosePoints>;
    segments: Segment[] | DerivedValue<Segment[]>;
}

/** Draws `segments` of a moving pose on the UI thread, without a React render per frame. */
export const OverlayPath: FC<OverlayPathProps> = ({ pose, segments, ...pathProps }) => {
    const layout = use(VideoLayoutContext);
    const animatedProps = useAnimatedProps(() => ({
        d: buildPosePath(pose.get(), Array.isArray(segments) ? segments : segments.get(), layout),
    }));

    return (
        <AnimatedPath
            animatedProps={animatedProps}
            fill="none"
            strokeLinecap="round"
            {...pathProps}
        />
    );
};
