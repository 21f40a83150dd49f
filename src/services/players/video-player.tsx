import * as ExpoVideo from 'expo-video';
import type { FC } from 'react';

import { rejectOnTimeout } from '../reject-on-timeout';
import type { VideoPlayer } from '../video-player';

const LOAD_TIMEOUT_MS = 20_000;
const TIME_UPDATE_INTERVAL_S = 0.05;

/** A plain object, because VideoView does not accept a Unistyles style on every platform. */
const FILL_STYLE = { width: '100%', height: '100%' } as const;

interface VideoSurfaceProps {
    player: ExpoVideo.VideoPlayer;
}

const VideoSurface: FC<VideoSurfaceProps> = ({ player }) => (
    <ExpoVideo.VideoView
        player={player}
        style={FILL_STYLE}
        contentFit="cover"
        // Android's default SurfaceView cannot be clipped, overlapped or mirrored.
        surfaceType="textureView"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
    />
);

function createExpoPlayer(videoUri: string): ExpoVideo.VideoPlayer {
    const player = ExpoVideo.createVideoPlayer(videoUri);

    player.muted = true;
    player.allowsExternalPlayback = false;
    // The native defaults of these two differ from the documented ones.
    player.audioMixingMode = 'mixWithOthers';
    player.preservesPitch = true;

    return player;
}

/** Settles on the first result, because the status returns to `loading` on every seek. */
function waitUntilLoaded(player: ExpoVideo.VideoPlayer): Promise<void> {
    return new Promise((resolve, reject) => {
        function handleStatus({ status, error }: ExpoVideo.StatusChangeEventPayload): void {
            if (status === 'readyToPlay') {
                resolve();
            } else if (status === 'error') {
                reject(new Error(`Video failed to load: ${error?.message}`));
            }
        }

        player.addListener('statusChange', handleStatus);
        handleStatus({ status: player.status });
    });
}

export function createVideoPlayer(videoUri: string): VideoPlayer {
    const timeListeners = new Set<(timeMs: number) => void>();
    /** Null after `release`, because any access to a released native player throws. */
    let player: ExpoVideo.VideoPlayer | null = createExpoPlayer(videoUri);
    const loading = waitUntilLoaded(player);
    let speed = 1;
    let isPlaying = false;
    let isScrubbing = false;
    let scrubTargetMs: number | null = null;

    // Loading can fail before `waitUntilReady` is called to report it.
    loading.catch(() => {});

    // Reading `player.currentTime` blocks on Android's main thread, so only payloads are used.
    player.addListener('timeUpdate', ({ currentTime }) => {
        timeListeners.forEach((listener) => listener(currentTime * 1000));
    });

    function assignProperties(properties: Partial<ExpoVideo.VideoPlayer>): void {
        if (player) {
            Object.assign(player, properties);
        }
    }

    function updateTimeInterval(): void {
        assignProperties({
            timeUpdateEventInterval: timeListeners.size > 0 ? TIME_UPDATE_INTERVAL_S : 0,
        });
    }

    return {
        View: () => player && <VideoSurface player={player} />,

        async waitUntilReady() {
            try {
                await rejectOnTimeout(loading, LOAD_TIMEOUT_MS, `Loading ${videoUri}`);
            } catch (error) {
                // A released player never finishes loading, which is not a failure.
                if (player) {
                    throw error;
                }
            }
        },

        play() {
            isPlaying = true;
            assignProperties({ playbackRate: speed });
            player?.play();
        },

        pause() {
            isPlaying = false;
            player?.pause();
        },

        seekTo(timeMs) {
            scrubTargetMs = isScrubbing ? timeMs : null;
            assignProperties({ currentTime: timeMs / 1000 });
        },

        setSpeed(newSpeed) {
            speed = newSpeed;

            // On iOS, assigning `playbackRate` starts a paused player.
            if (isPlaying) {
                assignProperties({ playbackRate: speed });
            }
        },

        setMuted(isMuted) {
            assignProperties({ muted: isMuted });
        },

        setScrubbing(scrubbingModeEnabled) {
            isScrubbing = scrubbingModeEnabled;
            assignProperties({ scrubbingModeOptions: { scrubbingModeEnabled } });

            // In scrubbing mode iOS drops a seek to the last target of the previous scrub.
            if (!isScrubbing && scrubTargetMs !== null) {
                assignProperties({ currentTime: scrubTargetMs / 1000 });
                scrubTargetMs = null;
            }
        },

        addTimeListener(listener) {
            timeListeners.add(listener);
            updateTimeInterval();
        },

        release() {
            timeListeners.clear();
            updateTimeInterval();
            player?.release();
            player = null;
        },
    };
}
