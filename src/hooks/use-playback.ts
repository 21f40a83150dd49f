import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import {
    Easing,
    ReduceMotion,
    type SharedValue,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { readClock } from '@/playback/clock';
import {
    getPlayRange,
    PlaybackController,
    type PlaybackOptions,
    type PlaybackState,
} from '@/playback/playback-controller';
import { useServices } from '@/services/context';
import type { VideoPlayer } from '@/services/video-player';
import { useMusic, useSettings } from '@/stores';
import type { PlayableVideo } from '@/videos/load-video';

import { useInterruptionListener } from './use-app-state';

export interface Playback {
    controller: PlaybackController;
    /** In the order of the videos. */
    players: VideoPlayer[];
    /** The playhead, advanced on the UI thread. */
    timeMs: SharedValue<number>;
    hasFailed: boolean;
}

function animatePlayhead(timeMs: SharedValue<number>, state: PlaybackState): void {
    const { rate } = state.clock;
    const startMs = readClock(state.clock);
    const { endMs } = getPlayRange(state);

    timeMs.set(startMs);

    if (rate > 0 && startMs < endMs) {
        const duration = (endMs - startMs) / rate;

        timeMs.set(
            withTiming(endMs, {
                duration,
                easing: Easing.linear,
                reduceMotion: ReduceMotion.Never,
            }),
        );
    }
}

/**
 * Plays `videos` in step for the life of the calling screen; the first supplies the sound.
 * The arguments are read on the first render only.
 */
export function usePlayback(
    videos: PlayableVideo[],
    options: Omit<PlaybackOptions, 'speed'>,
): Playback {
    const { createVideoPlayer } = useServices();
    const navigation = useNavigation();
    const { defaultSpeed } = useSettings();
    const isSongPlaying = useMusic().state === 'playing';
    const timeMs = useSharedValue(options.startMs);

    const [{ controller, players }] = useState(() => {
        const sources = videos.map(({ uri, durationMs }) => ({
            player: createVideoPlayer(uri),
            durationMs,
        }));

        return {
            controller: new PlaybackController(sources, { ...options, speed: defaultSpeed }),
            players: sources.map(({ player }) => player),
        };
    });
    const hasFailed = useStore(controller.store, (state) => state.status === 'failed');

    useEffect(() => {
        controller.load();

        return () => controller.release();
    }, [controller]);

    useEffect(
        () =>
            controller.store.subscribe((state, previousState) => {
                if (state.clock !== previousState.clock || state.loop !== previousState.loop) {
                    animatePlayhead(timeMs, state);
                }
            }),
        [controller, timeMs],
    );

    useEffect(() => players[0].setMuted(isSongPlaying), [players, isSongPlaying]);

    useEffect(
        () => navigation.addListener('blur', () => controller.pause()),
        [navigation, controller],
    );

    useInterruptionListener(() => controller.pause());

    return { controller, players, timeMs, hasFailed };
}
