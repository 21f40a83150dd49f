import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { findVideoPair } from '@/crud/video-pairs';
import { listStoredVideos } from '@/crud/videos';
import { createPoseTrack } from '@/scoring';

import {
    DANCE,
    openRecording,
    pickReference,
    renderFilledSlots,
    startRecording,
    waitForCompare,
} from './app/flows';
import { advanceTime, changeAppState, pressControl, restartApp } from './app/render-app';
import type { FakeServices } from './fakes';

function getRecordingDurations({ database }: FakeServices) {
    return listStoredVideos(database)
        .filter((video) => video.source === 'recording')
        .map((video) => video.durationMs);
}

/** Renders Recording 5 s after the countdown has ended. */
async function renderMidRecording(startLatencyMs = 0) {
    const services = await renderFilledSlots();

    services.camera.startLatencyMs = startLatencyMs;
    await openRecording();
    await startRecording();
    await advanceTime(5000);

    return services;
}

test('starts the camera and the reference together', async () => {
    const services = await renderMidRecording();

    expect(services.camera.isRecording).toBe(true);
    expect(services.getOpenPlayers()).toMatchObject([{ isPlaying: true, timeMs: 5000 }]);
});

test('saves the recording to the app and to the photo library', async () => {
    const { videoStorage, videoLibrary } = await renderMidRecording();

    await pressControl('Stop recording');

    const [relativePath] = videoStorage.listFiles('recordings');

    expect(videoLibrary.savedUris).toEqual([videoStorage.getFileUri(relativePath)]);
});

test('goes through Analysis to Compare, and leaves the recording in Mine', async () => {
    await renderMidRecording();
    await pressControl('Stop recording');
    await waitForCompare();
    await pressControl('Back');

    expect(screen.getByLabelText(/^Mine: Today/)).toHaveTextContent(/Recording · 0:05/);
});

test('expects an offset of −800 ms from a camera that starts 800 ms late', async () => {
    const { database } = await renderMidRecording(800);

    await pressControl('Stop recording');

    const pair = findVideoPair(database, {
        referenceId: 'reference',
        mineId: 'recording-capture-1',
    });

    expect(pair?.expectedOffsetMs).toBe(-800);
});

test('stops 1 s after the reference ends', async () => {
    const services = await renderMidRecording();

    await advanceTime(27_000);

    expect(getRecordingDurations(services)).toEqual([31_000]);
});

test('stops at the 10 minute limit', async () => {
    const services = await renderFilledSlots();

    services.camera.createTrack = (durationMs) => createPoseTrack({ ...DANCE, durationMs });
    await pickReference(services, { content: 'long', track: services.camera.createTrack(600_000) });
    await openRecording();
    await startRecording();
    await advanceTime(599_000);

    expect(getRecordingDurations(services)).toEqual([599_000]);
});

test.each(['inactive', 'background'] as const)(
    'keeps what was recorded when the app becomes %s',
    async (appState) => {
        const services = await renderMidRecording();

        await changeAppState(appState);

        expect(getRecordingDurations(services)).toEqual([5000]);
    },
);

test('treats the back button as Stop', async () => {
    const services = await renderMidRecording();

    act(() => router.back());
    await advanceTime();

    expect(getRecordingDurations(services)).toEqual([5000]);
    expect(screen).toHavePathname('/analysis');
});

test('keeps the file that a failing camera leaves', async () => {
    const services = await renderMidRecording();

    services.camera.failRecording();
    await advanceTime();

    expect(getRecordingDurations(services)).toEqual([5000]);
});

test('says so and allows another attempt when nothing was captured', async () => {
    const { dialogs } = await renderMidRecording(6000);

    await pressControl('Stop recording');

    expect(dialogs.shown).toMatchObject([{ title: 'Nothing was recorded' }]);
    expect(screen.getByLabelText('Start recording')).toBeEnabled();
});

test('goes on to Analysis when the photo library refuses the copy', async () => {
    const { videoLibrary, dialogs } = await renderMidRecording();

    videoLibrary.isSaveAllowed = false;
    await pressControl('Stop recording');

    expect(dialogs.shown).toMatchObject([{ title: 'Not added to your photo library' }]);
    expect(screen).toHavePathname('/analysis');
});

test('recovers a recording that a full disk refused, once there is space', async () => {
    const services = await renderMidRecording();

    services.videoStorage.freeBytes = 0;
    await pressControl('Stop recording');
    await restartApp(services);
    services.videoStorage.freeBytes = 10e9;
    await restartApp(services);

    expect(screen.getByText('Recording · 0:05')).toBeOnTheScreen();
});

test('says so when a full disk refuses the recording', async () => {
    const { videoStorage, dialogs } = await renderMidRecording();

    videoStorage.freeBytes = 0;
    await pressControl('Stop recording');

    expect(dialogs.shown).toMatchObject([{ title: 'Couldn’t save your take yet' }]);
});
