import { fireEvent, screen } from 'expo-router/testing-library';

import { createPoseTrack } from '@/scoring';

import { DANCE, pickMine, pickReference, renderFilledSlots } from './app/flows';
import { advanceTime, renderApp } from './app/render-app';

function createEmptyVideo(durationMs: number) {
    return { content: `empty-${durationMs}`, track: createPoseTrack({ ...DANCE, durationMs }) };
}

test('shows the name and length of a picked video', async () => {
    await pickReference(await renderApp(), {
        content: 'a',
        fileName: 'salsa_class.mov',
        track: DANCE,
    });

    expect(screen.getByLabelText('Reference: salsa class')).toHaveTextContent(/Video · 0:30/);
});

test('enables Compare when both slots are filled', async () => {
    await renderFilledSlots();

    expect(screen.getByRole('button', { name: 'Compare' })).toBeEnabled();
});

test('keeps Compare disabled while one slot is empty', async () => {
    await pickMine(await renderApp(), { content: 'a', track: DANCE });

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

test('shows "Importing…" while the video is copied', async () => {
    const services = await renderApp();

    jest.spyOn(services.videoStorage, 'moveFile').mockReturnValue(new Promise(() => {}));
    await pickReference(services, { content: 'a', track: DANCE });

    expect(screen.getByText('Importing…')).toBeOnTheScreen();
});

test.each(['Compare', 'Record'])('disables %s while a slot is being replaced', async (name) => {
    const services = await renderFilledSlots();

    jest.spyOn(services.videoStorage, 'moveFile').mockReturnValue(new Promise(() => {}));
    await pickReference(services, { content: 'a', track: DANCE });

    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('opens the picker once on a double tap', async () => {
    const { videoLibrary } = await renderApp();
    const slot = screen.getByLabelText('Reference: Choose');

    fireEvent.press(slot);
    fireEvent.press(slot);
    await advanceTime();

    expect(videoLibrary.pickCount).toBe(1);
});

test('stores one file for a video that is picked twice', async () => {
    const services = await renderApp();

    await pickReference(services, { content: 'a', track: DANCE });
    await pickMine(services, { content: 'a', track: DANCE });

    expect([...services.videoStorage.files.values()].filter((file) => file.track)).toHaveLength(1);
});

test('accepts a video of exactly 10 minutes', async () => {
    await pickReference(await renderApp(), createEmptyVideo(600_000));

    expect(screen.getByText('Video · 10:00')).toBeOnTheScreen();
});

test('offers the system settings when library access is denied', async () => {
    const services = await renderApp();

    services.dialogs.isConfirmed = true;
    await pickReference(services, 'denied');

    expect(services.dialogs.shown).toMatchObject([
        { title: 'Allow photo access', confirmLabel: 'Open Settings' },
    ]);
    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
});

test('says nothing when the picker is cancelled', async () => {
    const services = await renderApp();

    await pickReference(services, 'cancelled');

    expect(services.dialogs.shown).toEqual([]);
});

describe.each([
    {
        problem: 'a 12 minute video',
        pick: createEmptyVideo(720_000),
        message: /^This video is 12 minutes long\. Choose one up to 10 minutes\.$/,
    },
    {
        problem: 'a video of 10:05',
        pick: createEmptyVideo(605_000),
        message: /just over 10 minutes/,
    },
    { problem: 'an unreadable file', pick: { content: 'text' }, message: /empty, damaged/ },
    { problem: 'an empty video', pick: createEmptyVideo(0), message: /empty, damaged/ },
    { problem: 'a cloud-only video', pick: 'failed' as const, message: /stored in the cloud/ },
    {
        problem: 'a full disk',
        pick: createEmptyVideo(5000),
        freeBytes: 0,
        message: /Free up some space/,
    },
])('with $problem', ({ pick, freeBytes = 10e9, message }) => {
    async function pickRefusedVideo() {
        const services = await renderFilledSlots();
        const earlierFiles = new Map(services.videoStorage.files);

        services.videoStorage.freeBytes = freeBytes;
        await pickReference(services, pick);

        return { ...services, earlierFiles };
    }

    test('explains the problem', async () => {
        const { dialogs } = await pickRefusedVideo();

        expect(dialogs.shown).toMatchObject([{ message: expect.stringMatching(message) }]);
    });

    test('leaves the slot and the files as they were', async () => {
        const { videoStorage, earlierFiles } = await pickRefusedVideo();

        expect(screen.getByLabelText('Reference: Routine')).toBeOnTheScreen();
        expect(videoStorage.files).toEqual(earlierFiles);
    });
});
