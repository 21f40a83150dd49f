import { screen } from 'expo-router/testing-library';

import { DANCE, openCompare, renderCompare, scrubTo } from './app/flows';
import { changeAppState, pressControl, restartApp } from './app/render-app';
import {
    createDanceTrack,
    createStillTrack,
    mapJoints,
    mirrorTrack,
    rotateJoint,
    shiftTrack,
} from './tracks';

const UNRELATED_DANCE = createDanceTrack({ durationMs: 30_000, seed: 7 });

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

test('says so when the videos cannot be lined up', async () => {
    await renderCompare(UNRELATED_DANCE);

    expect(screen.getByText(/couldn’t line these videos up/)).toBeOnTheScreen();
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
    const pose = createStillTrack({ durationMs: 30_000 });
    const mine = rotateJoint(pose, {
        jointName: 'leftElbow',
        angleDeg: 60,
        startMs: 5500,
        endMs: 6500,
    });

    await renderCompare(mine, pose);
    await scrubTo(5000);
    await pressControl('Adjust sync');
    await pressControl('Move Mine +1.0 s');
    await pressControl('Done');

    expect(screen.getByLabelText('Left arm 50')).toBeOnTheScreen();
});

test('shows the frames that are scored together, whatever the delay', async () => {
    const { referencePlayer, minePlayer } = await renderCompare();

    await pressControl('Delay', 'switch');
    await pressControl('Adjust sync');

    expect([referencePlayer.timeMs, minePlayer.timeMs]).toEqual([0, 0]);
});

test('does not count unrelated videos as synced after a change of the mirror alone', async () => {
    await renderCompare(UNRELATED_DANCE);
    await pressControl('Sync');
    await pressControl('Mirror the reference', 'switch');
    await pressControl('Done');

    expect(screen.getByText('Not synced · Mirrored')).toBeOnTheScreen();
});

test('keeps a reset that follows an interruption', async () => {
    await renderSyncSheet();
    await pressControl('Move Mine +1.0 s');
    await changeAppState('inactive');
    await pressControl('Reset to automatic');
    await pressControl('Done');
    await pressControl('Back');
    await openCompare();

    expect(screen.getByText('Synced +0.3 s')).toBeOnTheScreen();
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
