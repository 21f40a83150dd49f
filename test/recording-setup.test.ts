import { fireEvent, screen } from 'expo-router/testing-library';

import { DANCE, openRecording, pickMine, renderFilledSlots, startRecording } from './app/flows';
import { advanceTime, pressControl, renderApp, restartApp } from './app/render-app';

async function renderRecording() {
    const services = await renderFilledSlots();

    await openRecording();

    return services;
}

test('asks for a reference first', async () => {
    const { dialogs } = await renderApp();

    await pressControl('Record');

    expect(dialogs.shown).toMatchObject([{ title: 'Choose a reference first' }]);
    expect(screen).toHavePathname('/');
});

test('leads from that question to the lessons', async () => {
    const { dialogs } = await renderApp();

    dialogs.isConfirmed = true;
    await pressControl(/^Mine:/);
    await pressControl('Record now');

    expect(screen).toHavePathname('/lessons');
});

test('opens from the Mine slot', async () => {
    await renderFilledSlots();
    await pressControl(/^Mine:/);
    await pressControl('Record now');

    expect(screen).toHavePathname('/recording');
});

test('offers an earlier recording for the Mine slot', async () => {
    const services = await renderRecording();

    await startRecording();
    await advanceTime(2000);
    await pressControl('Stop recording');
    await pressControl('Cancel');
    await pickMine(services, { content: 'other', track: DANCE });
    await pressControl(/^Mine:/);
    await pressControl(/^Today/);

    expect(screen.getByText('Recording · 0:02')).toBeOnTheScreen();
});

test.each([
    { permissionStatus: 'cameraDenied', title: 'Allow camera access' },
    { permissionStatus: 'microphoneDenied', title: 'Allow microphone access' },
] as const)(
    'explains $permissionStatus and links to the settings',
    async ({ permissionStatus, title }) => {
        const { camera, dialogs } = await renderFilledSlots();

        camera.permissionStatus = permissionStatus;
        await pressControl('Record');

        expect(dialogs.shown).toMatchObject([{ title, confirmLabel: 'Open Settings' }]);
        expect(screen).toHavePathname('/');
    },
);

test('says so when the camera is unavailable', async () => {
    const { camera } = await renderFilledSlots();

    camera.isAvailable = false;
    await pressControl('Record');

    expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
});

test('shows the safety note only once', async () => {
    await restartApp(await renderRecording());
    await pressControl('Record');

    expect(screen.queryByText('Make some room')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Start recording')).toBeEnabled();
});

test('swaps the reference and the camera', async () => {
    await renderRecording();
    fireEvent(screen.getByLabelText('Swap reference and camera'), 'accessibilityAction');

    expect(screen.getByLabelText('Swap reference and camera')).toHaveTextContent('You');
});

test('refuses to start without room for the recording', async () => {
    const { videoStorage, dialogs, camera } = await renderRecording();

    videoStorage.freeBytes = 100e6;
    await startRecording();

    expect(dialogs.shown).toMatchObject([{ title: 'Not enough free space' }]);
    expect(camera.recordCount).toBe(0);
});

describe('the countdown', () => {
    test('shows 3, 2 and 1 before the camera starts', async () => {
        const { camera } = await renderRecording();

        await pressControl('Start recording');
        for (const digit of ['3', '2', '1']) {
            expect(screen.getByText(digit)).toBeOnTheScreen();
            expect(camera.isRecording).toBe(false);
            await advanceTime(1000);
        }
    });

    test('is audible', async () => {
        const { audio } = await renderRecording();

        await startRecording();

        expect(audio.playedCues).toEqual(['tick', 'tick', 'tick', 'start']);
    });

    test('includes a timer that is remembered', async () => {
        const services = await renderRecording();

        await pressControl('Timer off');
        await pressControl('Timer 5 seconds');
        await restartApp(services);
        await pressControl('Record');
        await pressControl('Start recording');

        expect(screen.getByText('13')).toBeOnTheScreen();
    });

    test('can be cancelled', async () => {
        const { camera } = await renderRecording();

        await pressControl('Start recording');
        await advanceTime(1500);
        await pressControl('Cancel countdown');
        await advanceTime(5000);

        expect(camera.recordCount).toBe(0);
        expect(screen.getByLabelText('Start recording')).toBeEnabled();
    });

    test('starts one recording on a double tap', async () => {
        const { camera } = await renderRecording();

        await pressControl('Start recording');
        await advanceTime(150);
        await pressControl('Cancel countdown');
        await advanceTime(3000);

        expect(camera.recordCount).toBe(1);
    });
});
