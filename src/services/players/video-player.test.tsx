import { render, screen } from '@testing-library/react-native';

import { createVideoPlayer } from './video-player';
import { FakeExpoVideoPlayer } from '../../../test/native/fakes/expo-video-player';
import type { VideoPlayer } from '../video-player';

let mockExpoPlayer: FakeExpoVideoPlayer;
let player: VideoPlayer;

jest.mock('expo-video', () => ({
    VideoView: 'VideoView',
    createVideoPlayer: () => mockExpoPlayer,
}));
jest.useFakeTimers();

beforeEach(() => {
    mockExpoPlayer = new FakeExpoVideoPlayer();
    player = createVideoPlayer('file:///dance.mp4');
});

test('starts muted and paused, mixes with other audio and preserves pitch', () => {
    expect(mockExpoPlayer).toMatchObject({
        muted: true,
        effectiveRate: 0,
        audioMixingMode: 'mixWithOthers',
        preservesPitch: true,
    });
});

test('renders into a texture view without native controls', () => {
    render(<player.View />);

    expect(screen.root.props).toMatchObject({ surfaceType: 'textureView', nativeControls: false });
});

describe('waitUntilReady', () => {
    test('resolves when the video has loaded', async () => {
        const readiness = player.waitUntilReady();

        mockExpoPlayer.changeStatus('readyToPlay');

        await expect(readiness).resolves.toBeUndefined();
    });

    test('resolves while a loaded video is buffering after a seek', async () => {
        mockExpoPlayer.changeStatus('readyToPlay');
        mockExpoPlayer.changeStatus('loading');

        await expect(player.waitUntilReady()).resolves.toBeUndefined();
    });

    test('rejects when the video cannot be played', async () => {
        mockExpoPlayer.changeStatus('error', { message: 'Unsupported codec' });

        await expect(player.waitUntilReady()).rejects.toThrow('Unsupported codec');
    });

    test('rejects after 20 s without a status', async () => {
        const readiness = player.waitUntilReady();

        jest.advanceTimersByTime(20_000);

        await expect(readiness).rejects.toThrow('timeoutMs 20000');
    });

    test('does not reject when the player is released while loading', async () => {
        const readiness = player.waitUntilReady();

        player.release();
        jest.runAllTimers();

        await expect(readiness).resolves.toBeUndefined();
    });
});

describe('setSpeed', () => {
    test('does not start a paused player', () => {
        player.setSpeed(0.5);

        expect(mockExpoPlayer.effectiveRate).toBe(0);
    });

    test('takes effect when a paused player starts', () => {
        player.setSpeed(0.5);
        player.play();

        expect(mockExpoPlayer.effectiveRate).toBe(0.5);
    });

    test('takes effect at once during playback', () => {
        player.play();
        player.setSpeed(0.25);

        expect(mockExpoPlayer.effectiveRate).toBe(0.25);
    });
});

test('ends a scrub at its last target when the previous scrub had the same target', () => {
    function scrubTo(timeMs: number) {
        player.setScrubbing(true);
        player.seekTo(timeMs);
        player.setScrubbing(false);
    }

    scrubTo(2000);
    player.seekTo(9000);
    scrubTo(2000);

    expect(mockExpoPlayer.positionS).toBe(2);
});

describe('listeners', () => {
    test('receive the position in milliseconds', () => {
        const listener = jest.fn();

        player.addTimeListener(listener);
        mockExpoPlayer.emit('timeUpdate', { currentTime: 1.5 });

        expect(listener.mock.calls).toEqual([[1500]]);
    });

    test('switch time events on', () => {
        player.addTimeListener(jest.fn());

        expect(mockExpoPlayer.timeUpdateEventInterval).toBe(0.05);
    });
});

describe('release', () => {
    test('frees the native player and stops its time events', () => {
        player.addTimeListener(jest.fn());
        player.release();

        expect(mockExpoPlayer).toMatchObject({ isReleased: true, timeUpdateEventInterval: 0 });
    });

    test('makes later commands do nothing', () => {
        player.release();
        player.seekTo(1000);
        player.play();

        expect(mockExpoPlayer).toMatchObject({ positionS: 0, effectiveRate: 0 });
    });

    test('makes a view that mounts later render nothing', () => {
        player.release();

        expect(render(<player.View />).toJSON()).toBeNull();
    });
});
