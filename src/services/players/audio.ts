import {
    type AudioPlayer,
    type AudioSource,
    createAudioPlayer,
    setAudioModeAsync,
} from 'expo-audio';
import { AppState } from 'react-native';

import type { Audio, AudioCue, SongPlayer } from '../audio';
import { rejectOnTimeout } from '../reject-on-timeout';

const LOAD_TIMEOUT_MS = 10_000;

/** Covers the gap between a player event and the AppState event that has the same cause. */
const SYSTEM_PAUSE_DELAY_MS = 300;

function createPlayer(source: AudioSource): AudioPlayer {
    // By default iOS deactivates the audio session after a pause, which also stops the videos.
    return createAudioPlayer(source, { keepAudioSessionActive: true });
}

function releasePlayer(player: AudioPlayer): void {
    // `remove` unregisters the player from the module; `release` frees its decoder.
    player.remove();
    player.release();
}

function setRecordingMode(isRecording: boolean): Promise<void> {
    // Omitted fields are reset, so every call passes all of them.
    return setAudioModeAsync({
        allowsRecording: isRecording,
        playsInSilentMode: true,
        interruptionMode: 'mixWithOthers',
    });
}

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
    return new Promise((resolve, reject) => {
        player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
            if (error) {
                reject(new Error(`Song failed to load: ${error}`));
            } else if (isLoaded) {
                resolve();
            }
        });

        if (player.isLoaded) {
            resolve();
        }
    });
}

function createSongPlayer(player: AudioPlayer, onSystemPause: () => void): SongPlayer {
    let isPlaying = false;
    let systemPauseTimer: ReturnType<typeof setTimeout> | undefined;

    // expo-audio pauses in the background and resumes in the foreground. That is not reported.
    function scheduleSystemPauseCheck(): void {
        clearTimeout(systemPauseTimer);
        systemPauseTimer = setTimeout(() => {
            if (isPlaying && AppState.currentState === 'active' && player.paused) {
                isPlaying = false;
                onSystemPause();
            }
        }, SYSTEM_PAUSE_DELAY_MS);
    }

    const subscriptions = [
        AppState.addEventListener('change', scheduleSystemPauseCheck),
        player.addListener('playbackStatusUpdate', ({ playing }) => {
            if (isPlaying && !playing) {
                scheduleSystemPauseCheck();
            } else if (!isPlaying && playing) {
                // expo-audio resumes after an interruption even if the app has paused since.
                player.pause();
            }
        }),
    ];

    return {
        play() {
            isPlaying = true;

            try {
                player.play();
            } catch {
                // iOS throws when it cannot activate the audio session, as during a call.
                scheduleSystemPauseCheck();
            }
        },

        pause() {
            isPlaying = false;
            player.pause();
        },

        release() {
            clearTimeout(systemPauseTimer);
            subscriptions.forEach((subscription) => subscription.remove());
            releasePlayer(player);
        },
    };
}

async function loadSong(songUri: string, onSystemPause: () => void): Promise<SongPlayer> {
    const player = createPlayer({ uri: songUri });

    try {
        await rejectOnTimeout(waitUntilLoaded(player), LOAD_TIMEOUT_MS, `Loading ${songUri}`);
    } catch (error) {
        releasePlayer(player);
        throw error;
    }

    player.loop = true;

    return createSongPlayer(player, onSystemPause);
}

export function createAudio(): Audio {
    const cuePlayers: Record<AudioCue, AudioPlayer> = {
        tick: createPlayer(require('../../../assets/sounds/tick.wav')),
        start: createPlayer(require('../../../assets/sounds/start.wav')),
    };

    void setRecordingMode(false);

    return {
        loadSong,
        setRecordingMode,

        playCue(cue) {
            void cuePlayers[cue].seekTo(0).then(() => cuePlayers[cue].play());
        },
    };
}
