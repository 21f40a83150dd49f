import { type FC, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { ToggleButton } from '@/components/buttons/toggle-button';
import { FailureScreen } from '@/components/feedback/failure-screen';
import { Header } from '@/components/layout/header';
import { PlayerArea } from '@/components/layout/player-area';
import { Screen, ScreenFooter } from '@/components/layout/screen';
import { Timeline } from '@/components/timeline';
import { Transport } from '@/components/transport';
import { useIsShortWindow } from '@/components/use-is-short-window';
import { VideoPane } from '@/components/video-pane';
import { MusicButton } from '@/components/video-pane/music-button';
import { useOpenRecording } from '@/hooks/use-open-recording';
import { usePlayback } from '@/hooks/use-playback';
import { useSongToggle } from '@/hooks/use-song-toggle';
import { useThumbnailSource } from '@/hooks/use-videos';
import { getMessage, t } from '@/locale';
import { joinDetails } from '@/locale/format';
import { getLoopSection } from '@/playback/loop-range';
import type { PlayableVideo } from '@/videos/load-video';
import { getVideoTitle } from '@/videos/names';

export const PracticeView: FC<{ reference: PlayableVideo }> = ({ reference }) => {
    const { durationMs } = reference;
    const [isMirrored, setIsMirrored] = useState(false);
    const songToggle = useSongToggle();
    const isShortWindow = useIsShortWindow();
    const thumbnailSource = useThumbnailSource(reference.id);
    const openRecording = useOpenRecording(reference.id);
    const { controller, players, timeMs, hasFailed } = usePlayback([reference], {
        range: { startMs: 0, endMs: durationMs },
        offsetsMs: [0],
        startMs: 0,
    });
    const [player] = players;
    const section = getLoopSection(useStore(controller.store, (state) => state.loop));

    if (hasFailed) {
        return <FailureScreen {...getMessage('playback.failed')} />;
    }

    return (
        <Screen>
            <Header
                title={getVideoTitle(reference)}
                subtitle={joinDetails(t('playback.practice'), isMirrored && t('playback.mirrored'))}
            />
            <PlayerArea>
                <VideoPane
                    videoSize={reference}
                    dancerBounds={null}
                    backdropSource={thumbnailSource}
                    isMirrored={isMirrored}
                    picture={<player.View />}
                >
                    {songToggle && <MusicButton {...songToggle} />}
                </VideoPane>
            </PlayerArea>
            <Timeline
                controller={controller}
                timeMs={timeMs}
                durationMs={durationMs}
                comparison={null}
            />
            <ScreenFooter>
                <Transport
                    controller={controller}
                    viewButton={
                        <ToggleButton
                            icon="mirror"
                            label={t('playback.mirror')}
                            isOn={isMirrored}
                            onChange={setIsMirrored}
                        />
                    }
                />
                <Button
                    label={t(section ? 'recording.recordPart' : 'recording.record')}
                    icon="record"
                    isSmall={isShortWindow}
                    onPress={() => openRecording({ section, isMirrored })}
                />
            </ScreenFooter>
        </Screen>
    );
};
