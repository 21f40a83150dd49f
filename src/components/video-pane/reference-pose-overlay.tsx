import type { FC } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { PoseTrack, Sync } from '@/scoring';
import { darkColors } from '@/theme';

import { OverlayPath } from './overlay-path';
import { ALL_SEGMENTS } from './pose-paths';
import { samplePose } from './pose-sampling';
import { createRetargeting, retargetPose } from './retarget-pose';

interface ReferencePoseOverlayProps {
    referenceTrack: PoseTrack;
    mineTrack: PoseTrack;
    sync: Sync;
    /** On the reference's timeline. */
    timeMs: DerivedValue<number>;
}

/** Shows, over the user's video, where each limb should be. */
export const ReferencePoseOverlay: FC<ReferencePoseOverlayProps> = ({
    referenceTrack,
    mineTrack,
    sync: { offsetMs, isMirrored },
    timeMs,
}) => {
    const retargeting = createRetargeting(referenceTrack, mineTrack);
    const pose = useDerivedValue(() => {
        const referencePose = samplePose(referenceTrack, timeMs.get());
        const minePose = samplePose(mineTrack, timeMs.get() + offsetMs);

        return retargetPose(referencePose, minePose, retargeting, isMirrored);
    });

    return (
        <>
            <OverlayPath
                pose={pose}
                segments={ALL_SEGMENTS}
                stroke={darkColors.background}
                strokeOpacity={0.35}
                strokeWidth={11}
            />
            <OverlayPath
                pose={pose}
                segments={ALL_SEGMENTS}
                stroke={darkColors.accent}
                strokeOpacity={0.9}
                strokeWidth={8.5}
                testID="reference-pose"
            />
        </>
    );
};
