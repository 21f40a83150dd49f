import type { FC } from 'react';

import { Row } from '@/components/layout/stacks';
import { useIsShortWindow } from '@/components/use-is-short-window';
import { VideoPane } from '@/components/video-pane';
import { MusicButton } from '@/components/video-pane/music-button';
import { type PaneEdge, PaneLabel } from '@/components/video-pane/pane-label';
import { ReferencePoseOverlay } from '@/components/video-pane/reference-pose-overlay';
import { SkeletonOverlay } from '@/components/video-pane/skeleton-overlay';
import type { Playback } from '@/hooks/use-playback';
import { useSongToggle } from '@/hooks/use-song-toggle';
import { useThumbnailSource } from '@/hooks/use-videos';
import { t } from '@/locale';
import { joinDetails } from '@/locale/format';
import type { ActiveComparison } from '@/stores/comparison';
import type { LoadedVideo } from '@/videos/load-video';

import type { OverlayMode } from './overlay-button';
import { PaneProblem } from './pane-problem';

interface ComparePanesProps {
    active: ActiveComparison;
    playback: Playback;
    delayMs: number;
    overlayMode: OverlayMode;
}

/** In a short pane, a label at the top would cover the dancer's head. */
function useLabelEdge({ dancerBounds }: LoadedVideo): PaneEdge {
    return useIsShortWindow() && dancerBounds ? 'bottom' : 'top';
}

const ReferencePane: FC<ComparePanesProps> = ({ active, playback, delayMs, overlayMode }) => {
    const { reference, sync, comparison } = active;
    const [player] = playback.players;
    const thumbnailSource = useThumbnailSource(reference.id);
    const labelEdge = useLabelEdge(reference);
    const songToggle = useSongToggle();

    const overlay = overlayMode !== 'off' && reference.poses && (
        <SkeletonOverlay
            track={reference.poses.track}
            timeMs={playback.timeMs}
            offsetMs={delayMs}
            comparison={comparison}
            isMirrored={sync.isMirrored}
        />
    );

    return (
        <VideoPane
            videoSize={reference}
            dancerBounds={reference.dancerBounds}
            backdropSource={thumbnailSource}
            isMirrored={sync.isMirrored}
            picture={<player.View />}
            overlay={overlay}
        >
            <PaneLabel label={t('videos.role.reference')} edge={labelEdge} />
            <PaneProblem problem={reference.problem} />
            {songToggle && <MusicButton {...songToggle} />}
        </VideoPane>
    );
};

const MinePane: FC<ComparePanesProps> = ({ active, playback, overlayMode }) => {
    const { reference, mine, sync, comparison } = active;
    const [, player] = playback.players;
    const thumbnailSource = useThumbnailSource(mine.id);
    const labelEdge = useLabelEdge(mine);
    const hasReferencePose = overlayMode === 'referencePose';

    const overlay = overlayMode !== 'off' && mine.poses && (
        <>
            {hasReferencePose && reference.poses && (
                <ReferencePoseOverlay
                    referenceTrack={reference.poses.track}
                    mineTrack={mine.poses.track}
                    sync={sync}
                    timeMs={playback.timeMs}
                />
            )}
            <SkeletonOverlay
                track={mine.poses.track}
                timeMs={playback.timeMs}
                offsetMs={sync.offsetMs}
                comparison={comparison}
            />
        </>
    );

    return (
        <VideoPane
            videoSize={mine}
            dancerBounds={mine.dancerBounds}
            backdropSource={thumbnailSource}
            picture={<player.View />}
            overlay={overlay}
        >
            <PaneLabel
                label={joinDetails(t('videos.role.mine'), hasReferencePose && t('compare.ghost'))}
                edge={labelEdge}
            />
            <PaneProblem problem={mine.problem} />
        </VideoPane>
    );
};

export const ComparePanes: FC<ComparePanesProps> = (props) => (
    <Row gap={1} align="stretch" isFlexible>
        <ReferencePane {...props} />
        <MinePane {...props} />
    </Row>
);
