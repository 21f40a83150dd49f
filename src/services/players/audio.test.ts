import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudio } from './audio';
import { installFakeAppState } from '../../../test/native/fakes/app-state';
import { FakeExpoAudioPlayer } from '../../../test/native/fakes/expo-audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.useFakeTimers();

function setUpAudio() {
    const expoPlayers: FakeExpoAudioPlayer[] = [];

    (createAudioPlayer as jest.Mock).mockImplementation(() => {
        expoPlayers.push(new FakeExpoAudioPlayer());

        return expoPlayers.at(-1);
    });

    return { audio: createAudio(), expoPlayers };
}

function startLoadingSong() {
    const setAppState = installFakeAppState();
    const { audio, expoPlayers } = setUpAudio();
    const onSystemPause = jest.fn();
    const loading = audio.loadSong('content://media/1', onSystemPause);

    return { loading, expoPlayer: expoPlayers.at(-1)!, onSystemPause, setAppState };
}

async function playSong() {
    const { loading, ...fixture } = startLoadingSong();

    fixture.expoPlayer.finishLoading();
    const song = await loading;
    song.play();

    return { song, ...fixture };
}

describe('audio session', () => {
    const SHARED_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

    test('plays in silent mode and mixes with video from launch', () => {
        setUpAudio();

        expect(setAudioModeAsync).toHaveBeenLastCalledWith({
            ...SHARED_MODE,
            allowsRecording: false,
        });
    });

    test('keeps its other options in recording mode', async () => {
        await setUpAudio().audio.setRecordingMode(true);

        expect(setAudioModeAsync).toHaveBeenLastCalledWith({
            ...SHARED_MODE,
            allowsRecording: true,
        });
    });

    test('stays active when a song pauses', async () => {
        await playSong();

        expect(createAudioPlayer).toHaveBeenLastCalledWith(
            { uri: 'content://media/1' },
            { keepAudioSessionActive: true },
        );
    });
});

test('plays a finished cue again from its start', async () => {
    const { audio, expoPlayers } = setUpAudio();
    const [tickPlayer] = expoPlayers;
    tickPlayer.currentTime = 0.15;

    audio.playCue('tick');
    await jest.advanceTimersByTimeAsync(0);

    expect(tickPlayer).toMatchObject({ currentTime: 0, paused: false });
});

describe('song', () => {
    test('plays in a loop', async () => {
        const { expoPlayer } = await playSong();

        expect(expoPlayer).toMatchObject({ paused: false, loop: true });
    });

    test('is rejected and released when it cannot be decoded', async () => {
        const { loading, expoPlayer } = startLoadingSong();

        expoPlayer.finishLoading('Source error');

        await expect(loading).rejects.toThrow('Source error');
        expect(expoPlayer.isReleased).toBe(true);
    });

    test('is rejected when it has not loaded after 10 s', async () => {
        const { loading } = startLoadingSong();

        jest.advanceTimersByTime(10_000);

        await expect(loading).rejects.toThrow('timeoutMs 10000');
    });

    test('stays paused when the system resumes it after the app paused it', async () => {
        const { song, expoPlayer } = await playSong();

        song.pause();
        expoPlayer.play();

        expect(expoPlayer.paused).toBe(true);
    });
});

describe('onSystemPause', () => {
    test('is called when the system pauses the song', async () => {
        const { expoPlayer, onSystemPause } = await playSong();

        expoPlayer.pause();
        jest.runAllTimers();

        expect(onSystemPause).toHaveBeenCalledTimes(1);
    });

    test('is called when the system refuses to start the song', async () => {
        const { song, expoPlayer, onSystemPause } = await playSong();
        song.pause();
        expoPlayer.play = () => {
            throw new Error('Session activation failed');
        };

        song.play();
        jest.runAllTimers();

        expect(onSystemPause).toHaveBeenCalledTimes(1);
    });

    test.each(['pause', 'release'] as const)('is not called after %s', async (methodName) => {
        const { song, expoPlayer, onSystemPause } = await playSong();

        expoPlayer.pause();
        song[methodName]();
        jest.runAllTimers();

        expect(onSystemPause).not.toHaveBeenCalled();
    });

    test.each([
        { foregroundAction: 'play', callCount: 0 },
        { foregroundAction: 'pause', callCount: 1 },
    ] as const)(
        'is called $callCount times when a background pause ends with $foregroundAction',
        async ({ foregroundAction, callCount }) => {
            const { expoPlayer, onSystemPause, setAppState } = await playSong();

            expoPlayer.pause();
            setAppState('background');
            jest.runAllTimers();
            setAppState('active');
            expoPlayer[foregroundAction]();
            jest.runAllTimers();

            expect(onSystemPause).toHaveBeenCalledTimes(callCount);
        },
    );
});
