import { screen } from 'expo-router/testing-library';

import { createPoseTrack } from '@/scoring';

import {
    createLeftArmFault,
    DANCE,
    playFor,
    renderCompare,
    scrubTo,
    waitForCompare,
} from './app/flows';
import { advanceTime, changeAppState, pressControl, renderApp } from './app/render-app';
import { createServicesWithSessions, getSessions } from './app/sessions';

async function playAndLeave(durationMs: number) {
    await playFor(durationMs);
    await pressControl('Back');
}

test('saves a session on leaving Compare after 3 s of playback', async () => {
    const { services } = await renderCompare();

    await playAndLeave(3000);

    expect(getSessions(services)).toMatchObject([
        { referenceName: 'Routine', overall: 100, playedMs: 3000, coverageRatio: 0.1 },
    ]);
});

test('saves nothing after 2.9 s', async () => {
    const { services } = await renderCompare();

    await playAndLeave(2900);

    expect(getSessions(services)).toEqual([]);
});

test('counts video time rather than wall time', async () => {
    const { services } = await renderCompare();

    await pressControl('0.25×', 'radio');
    await playAndLeave(4000);

    expect(getSessions(services)).toEqual([]);
});

test('does not count scrubbing as playing', async () => {
    const { services } = await renderCompare();

    await scrubTo(20_000);
    await playAndLeave(1000);

    expect(getSessions(services)).toEqual([]);
});

test('saves nothing without a score', async () => {
    const { services } = await renderCompare(createPoseTrack(DANCE));

    await playAndLeave(4000);

    expect(getSessions(services)).toEqual([]);
});

test('counts each looped frame once in the score', async () => {
    const { services } = await renderCompare(createLeftArmFault(12_000));

    await pressControl('Jump to biggest gap');
    await advanceTime(4000);
    await pressControl('Back');

    // Of the loop's 30 frames, 10 score 35 and 20 score 100.
    expect(getSessions(services)).toMatchObject([{ parts: { leftArm: 78 }, playedMs: 4000 }]);
});

test('saves when the app goes to the background', async () => {
    const { services } = await renderCompare();

    await playFor(3000);
    await changeAppState('background');

    expect(getSessions(services)).toHaveLength(1);
});

test('updates the session that was saved in the background', async () => {
    const { services } = await renderCompare();

    await playFor(3000);
    await changeAppState('background');
    await changeAppState('active');
    await playAndLeave(2000);

    expect(getSessions(services)).toMatchObject([{ playedMs: 5000 }]);
});

test('tells the user when the session cannot be saved', async () => {
    const { services } = await renderCompare();

    services.sqlite.run('pragma query_only = on');
    await playAndLeave(3000);

    expect(services.dialogs.shown).toMatchObject([{ title: 'Couldn’t save that' }]);
});

test('shows a new session in History', async () => {
    await renderCompare();
    await playAndLeave(3000);
    await pressControl('History');

    expect(screen.getByLabelText(/^Routine, Today, \d\d:\d\d, 0:03 of 0:30,/)).toBeOnTheScreen();
});

describe('a reopened session', () => {
    async function renderReopenedSession() {
        const services = await renderApp(
            await createServicesWithSessions({ offsetMs: 700, isMirrored: true }),
            '/history',
        );

        await pressControl(/^Routine,/);
        await waitForCompare();

        return services;
    }

    test('is synced as it was', async () => {
        await renderReopenedSession();

        expect(screen.getByText(/\+0\.7 s · Mirrored$/)).toBeOnTheScreen();
    });

    test('writes nothing', async () => {
        const services = await renderReopenedSession();
        const earlierSessions = getSessions(services);

        await playAndLeave(4000);

        expect(getSessions(services)).toEqual(earlierSessions);
    });
});

describe('Continue on Home', () => {
    test('names the part and time of the biggest gap', async () => {
        await renderCompare(createLeftArmFault(12_500));
        await playAndLeave(3000);

        expect(screen.getByText('Left arm · 0:11–0:14')).toBeOnTheScreen();
    });

    test('reopens the latest session with its biggest gap looping', async () => {
        const services = await renderApp(await createServicesWithSessions({ worstTMs: 12_000 }));

        await pressControl('Continue drilling');
        await waitForCompare();

        expect(screen.getByText('Loop 0:10.5 – 0:13.5')).toBeOnTheScreen();
        expect(services.getOpenPlayers()).toMatchObject([{ isPlaying: true }, { isPlaying: true }]);
    });

    test('skips a session whose video is unavailable', async () => {
        const services = await createServicesWithSessions(
            { referenceId: 'Older' },
            { referenceId: 'Newer' },
        );

        services.videoLibrary.deletedAssetIds.add('Newer-asset');
        await renderApp(services);

        expect(screen.getByRole('button', { name: 'Continue drilling' })).toHaveTextContent(
            /Older/,
        );
    });
});
