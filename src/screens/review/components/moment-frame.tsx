import type { FC } from 'react';

import { Picture } from '@/components/picture';
import { VideoPane } from '@/components/video-pane';
import { StillSkeletonOverlay } from '@/components/video-pane/skeleton-overlay';
import { useVideoFrame } from '@/hooks/use-videos';
import type { ActiveComparison } from '@/stores/comparison';
import type { VideoRole } from '@/videos/roles';

interface MomentFrameProps {
    active: ActiveComparison;
    role: VideoRole;
    /** On the reference's timeline. */
    tMs: number;
}

export const MomentFrame: FC<MomentFrameProps> = ({ active, role, tMs }) => {
    const video = active[role];
    const offsetMs = role === 'mine' ? active.sync.offsetMs : 0;
    const imageUri = useVideoFrame(video.uri, tMs + offsetMs);

    const overlay = role === 'mine' && imageUri && video.poses && (
        <StillSkeletonOverlay
            track={video.poses.track}
            tMs={tMs}
            offsetMs={offsetMs}
            comparison={active.comparison}
            strokeWidth={1.5}
        />
    );

    return (
        <VideoPane
            videoSize={video}
            dancerBounds={video.dancerBounds}
            isMirrored={role === 'reference' && active.sync.isMirrored}
            radius="medium"
            backdropSource={imageUri}
            picture={<Picture source={imageUri} />}
            overlay={overlay}
        />
    );
};
