import { screen } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';

import { findPoseTrack } from '@/crud/pose-tracks';
import { getBestScores } from '@/crud/progress';
import { findVideoPair } from '@/crud/video-pairs';
import { findVideo } from '@/crud/videos';
import { prepareDatabase } from '@/db';
import { getFrameJoints } from '@/scoring';
import { createStores } from '@/stores';

import { renderApp } from './app/render-app';
import { getSessions } from './app/sessions';
import { createFakeServices } from './fakes';
import expected from './fixtures/format-1/expected.json';
import storedValues from './fixtures/format-1/key-value-storage.json';

/** Opens what release 1.0.0 stored. The fixture never changes; a later format must migrate it. */
async function openFixture() {
    const services = await createFakeServices(
        new Uint8Array(readFileSync(`${__dirname}/fixtures/format-1/instep.db`)),
    );

    for (const [key, value] of Object.entries(storedValues)) {
        services.keyValueStorage.set(key, JSON.stringify(value));
    }
    await prepareDatabase(services.database);

    return services;
}

test('reads every video', async () => {
    const { database } = await openFixture();

    expect(expected.videos.map(({ id }) => findVideo(database, id))).toMatchObject(expected.videos);
});

test('reads every session', async () => {
    expect(getSessions(await openFixture())).toMatchObject(expected.sessions);
});

test('reads the timing of a pair', async () => {
    const { database } = await openFixture();

    expect(findVideoPair(database, expected.videoPair)).toMatchObject(expected.videoPair);
});

test('reads the best scores, including that of a deleted session', async () => {
    const { database } = await openFixture();

    expect(getBestScores(database)).toEqual({ 'step-touch': 86, '3f2a': 62 });
});

test('reads a pose track', async () => {
    const track = findPoseTrack((await openFixture()).database, '3f2a');

    expect(track).toMatchObject({ width: 1920, height: 1080, durationMs: 4000, frameCount: 40 });
    expect(getFrameJoints(track!, 39)).toEqual({ leftWrist: { x: 0.25, y: 0.5, c: 0.75 } });
});

test.each(['settings', 'slots', 'music'] as const)('reads the %s', async (name) => {
    const stores = createStores(await openFixture());

    expect(stores[name].getState()).toMatchObject(storedValues[name].state);
});

test('shows the sessions in History', async () => {
    await renderApp(await openFixture(), '/history');

    expect(screen.getByLabelText('Recent scores, oldest first: 62, 70')).toBeOnTheScreen();
});
