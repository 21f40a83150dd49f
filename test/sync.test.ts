import { screen } from 'expo-router/testing-library';

import { DANCE, openCompare, renderCompare, scrubTo } from './app/flows';
import { pressControl, restartApp } from './app/render-app';
import { createDanceTrack, mapJoints, mirrorTrack, shiftTrack } from './tracks';

async function renderSyncSheet() {
    const rendered = await renderCompare(shiftTrack(DANCE, 300));

    await scrubTo(5000);
    await pressControl('Adjust sync');

    return rendered;
}

test('shows the automatic offset and mirror state', async () => {
    await renderCompare(mirrorTrack(shiftTrack(DANCE, 300)));

    expect(screen.getByText('Synced +0.3 s · Mirrored')).toBeOnTheScreen();
});

test('scores against a reference that was filmed from behind', async () => {
    await renderCompare(
        DANCE,
        mapJoints(DANCE, (joint) => ({ ...joint, x: 1 - joint.x })),
    );

    expect(screen.getByLabelText('Overall score 100')).toBeOnTheScreen();
});

test('starts playback where the scored span starts', async () => {
    const { referencePlayer, minePlayer } = await renderCompare(shiftTrack(DANCE, -20_000));

    expect(screen.getByText('Scored 0:20.0 – 0:30.0')).toBeOnTheScreen();
    expect([referencePlayer.timeMs, minePlayer.timeMs]).toEqual([20_000, 0]);
});

test('offers to sync unrelated videos by hand', async () => {
    await renderCompare(createDanceTrack({ durationMs: 30_000, seed: 7 }));

    expect(screen.getByText(/couldn’t line these videos up/)).toBeOnTheScreen();

    await pressControl('Sync');

    expect(screen).toHavePathname('/sync');
});

test.each([
    { step: '+0.1 s', mineTimeMs: 5400 },
    { step: '−1.0 s', mineTimeMs: 4300 },
])('moving Mine by $step changes its frame and not the reference', async ({ step, mineTimeMs }) => {
    const { referencePlayer, minePlayer } = await renderSyncSheet();

    await pressControl(`Move Mine ${step}`);

    expect([referencePlayer.timeMs, minePlayer.timeMs]).toEqual([5000, mineTimeMs]);
});

test('rescores after a manual change', async () => {
    await renderSyncSheet();
    await pressControl('Move Mine +1.0 s');
    await pressControl('Done');

    expect(screen.getByLabelText(/^Overall score \d\d$/)).toBeOnTheScreen();
});

test('keeps a manual sync for the pair after a restart', async () => {
    const { services } = await renderSyncSheet();

    await pressControl('Move Mine +0.1 s');
    await pressControl('Mirror the reference', 'switch');
    await pressControl('Done');
    await restartApp(services);
    await openCompare();

    expect(screen.getByText('Synced by hand +0.4 s · Mirrored')).toBeOnTheScreen();
});

test('resets to the automatic sync', async () => {
    await renderSyncSheet();
    await pressControl('Move Mine +1.0 s');
    await pressControl('Reset to automatic');
    await pressControl('Done');

    expect(screen.getByText('Synced +0.3 s')).toBeOnTheScreen();
});
