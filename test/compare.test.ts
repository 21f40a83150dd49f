import { screen } from 'expo-router/testing-library';

import {
    createLeftArmFault,
    DANCE,
    dragGesture,
    openCompare,
    playFor,
    renderCompare,
    renderFilledSlots,
    scrubTo,
} from './app/flows';
import { countSegments } from './app/overlays';
import { adjustControl, advanceTime, changeAppState, pressControl } from './app/render-app';
import { FakeVideoPlayer } from './fakes/video-player';
import { createDanceTrack, removeJoints } from './tracks';

test('scrubbing moves both videos', async () => {
    const { referencePlayer, minePlayer } = await renderCompare();

    await scrubTo(20_000);

    expect([referencePlayer.timeMs, minePlayer.timeMs]).toEqual([20_000, 20_000]);
});

test('steps by one analysed frame', async () => {
    await renderCompare();
    await scrubTo(5000);
    await pressControl('Previous frame');

    expect(screen.getByTestId('current-time')).toHaveTextContent('0:04.9');
});

test('stops both videos at the end of the shorter one', async () => {
    const { referencePlayer, minePlayer } = await renderCompare(
        createDanceTrack({ durationMs: 4000 }),
    );

    await playFor(6000);

    expect(referencePlayer).toMatchObject({ isPlaying: false, timeMs: 4000 });
    expect(minePlayer.isPlaying).toBe(false);
});

test('shows the stored score of the current time at any speed', async () => {
    await renderCompare(createLeftArmFault(800));
    await pressControl('0.5×', 'radio');
    await playFor(1600);

    expect(screen.getByLabelText('Left arm 35')).toBeOnTheScreen();
});

test('plays past B when the loop is switched off', async () => {
    const { minePlayer } = await renderCompare(createLeftArmFault(12_000));

    await pressControl('Jump to biggest gap');
    await pressControl('Loop', 'switch');
    await advanceTime(4000);

    expect(minePlayer.timeMs).toBe(14_500);
});

test('returns to A when B is dragged behind the playhead during playback', async () => {
    const { minePlayer } = await renderCompare();

    await playFor(3000);
    await dragGesture('loop-handle-B', { translationX: -280 });
    await advanceTime(100);

    expect(minePlayer.timeMs).toBeLessThan(100);
});

test('enters the loop when A is dragged ahead of the playhead during playback', async () => {
    const { minePlayer } = await renderCompare();

    await playFor(500);
    await dragGesture('loop-handle-A', { translationX: 200 });
    await advanceTime(500);

    expect(minePlayer.timeMs).toBe(20_500);
});

test('keeps the handles of a loop that is off when the delay changes', async () => {
    await renderCompare(createLeftArmFault(12_000));
    await pressControl('Jump to biggest gap');
    for (const switchName of ['Loop', 'Delay', 'Loop']) {
        await pressControl(switchName, 'switch');
    }

    expect(screen.getByText('Loop 0:10.5 – 0:13.5')).toBeOnTheScreen();
});

test('still shows a score at the end of the shorter video', async () => {
    await renderCompare(createDanceTrack({ durationMs: 4000 }));
    await scrubTo(30_000);

    expect(screen.getByLabelText('Overall score 100')).toBeOnTheScreen();
});

test('lets a screen reader move a loop handle', async () => {
    await renderCompare();
    await adjustControl('Loop start A', 'increment');

    expect(screen.getByText('Loop 0:00.5 – 0:30.0')).toBeOnTheScreen();
});

test('lets a screen reader move the playhead', async () => {
    await renderCompare();
    await adjustControl('Timeline', 'increment');

    expect(screen.getByTestId('current-time')).toHaveTextContent('0:01.0');
});

test('pauses in the background', async () => {
    await renderCompare();
    await playFor(500);
    await changeAppState('background');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('plays the sound of the reference only', async () => {
    const { referencePlayer, minePlayer } = await renderCompare();

    expect([referencePlayer.isMuted, minePlayer.isMuted]).toEqual([false, true]);
});

test('releases both players on leaving', async () => {
    const { services } = await renderCompare();

    await pressControl('Back');

    expect(services.getOpenPlayers()).toEqual([]);
});

test('the second overlay mode draws the reference pose over Mine', async () => {
    await renderCompare();
    await pressControl('Overlay: skeleton');

    expect(countSegments('reference-pose')).toEqual([12]);
});

test('the third overlay mode draws nothing', async () => {
    await renderCompare();
    await pressControl('Overlay: skeleton');
    await pressControl('Overlay: ghost');

    expect(countSegments('skeleton-green')).toEqual([]);
});

test('names the parts that were out of view', async () => {
    await renderCompare(removeJoints(DANCE, { jointNames: ['leftAnkle', 'rightAnkle'] }));

    expect(screen.getByText('Out of view most of the time: legs.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Left leg not scored')).toBeOnTheScreen();
});

test('says so when a video cannot be played', async () => {
    const services = await renderFilledSlots();

    services.createVideoPlayer = () => new FakeVideoPlayer(30_000, false);
    await pressControl('Compare');
    await advanceTime(5000);

    expect(screen.getByText('Can’t play this video')).toBeOnTheScreen();
});

describe('defaults from Settings', () => {
    async function renderCompareAfter(changeSetting: () => Promise<void>) {
        const services = await renderFilledSlots();

        await pressControl('Settings');
        await changeSetting();
        await pressControl('Home');
        await openCompare();

        return services.getOpenPlayers();
    }

    test('starts at the default speed', async () => {
        await renderCompareAfter(() => pressControl('0.5×', 'radio'));

        expect(screen.getByRole('radio', { name: '0.5×' })).toBeChecked();
    });

    test('uses the default delay', async () => {
        const [referencePlayer] = await renderCompareAfter(() =>
            adjustControl('Default delay', 'increment'),
        );

        await pressControl('Delay', 'switch');

        expect(referencePlayer.timeMs).toBe(600);
    });

    test('starts without the overlay when it is switched off', async () => {
        await renderCompareAfter(() => pressControl('Skeleton overlay', 'switch'));

        expect(screen.getByLabelText('Overlay: off')).toBeOnTheScreen();
    });
});
