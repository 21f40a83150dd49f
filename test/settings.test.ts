import { screen } from 'expo-router/testing-library';
import { UnistylesRuntime } from 'react-native-unistyles';

import { pressControl, renderApp, restartApp } from './app/render-app';
import { createServicesWithSessions, getSessions } from './app/sessions';

async function renderSettings(isConfirmed = false) {
    const services = await createServicesWithSessions({}, {});

    services.dialogs.isConfirmed = isConfirmed;

    return renderApp(services, '/settings');
}

test('keeps a setting after a restart', async () => {
    const services = await renderSettings();

    await pressControl('0.75×', 'radio');
    await restartApp(services);
    await pressControl('Settings');

    expect(screen.getByRole('radio', { name: '0.75×' })).toBeChecked();
});

test('applies the light appearance', async () => {
    const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');

    await renderSettings();
    await pressControl('Appearance');
    await pressControl('Light', 'radio');

    expect(setTheme).toHaveBeenLastCalledWith('light');
});

test("gives the system's alerts and keyboard the app's appearance", async () => {
    const { systemSettings } = await renderSettings();

    expect(systemSettings.setAppearance).toHaveBeenLastCalledWith('dark');
});

test.each([
    { row: 'Privacy', text: /makes no network connections/ },
    {
        row: 'Safety and disclaimer',
        text: /not for medical, posture-correction or rehabilitation use/,
    },
])('shows the statement under $row', async ({ row, text }) => {
    await renderSettings();
    await pressControl(row);

    expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('Delete all history', () => {
    test('deletes nothing without confirmation', async () => {
        const services = await renderSettings(false);

        await pressControl('Delete all history');

        expect(getSessions(services)).toHaveLength(2);
    });

    test('empties History when confirmed', async () => {
        await renderSettings(true);
        await pressControl('Delete all history');
        await pressControl('History');

        expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    });
});

describe('Storage', () => {
    async function requestVideoDeletion(isConfirmed: boolean) {
        const services = await renderSettings(isConfirmed);

        await pressControl('Storage');
        await pressControl('Delete Attempt');

        return services;
    }

    test('shows the size of each video and the total', async () => {
        await renderSettings();
        await pressControl('Storage');

        expect(screen.getAllByText('Video · 0:30 · 30 MB')).toHaveLength(2);
        expect(screen.getByText('60 MB')).toBeOnTheScreen();
    });

    test('names the sessions that a deletion affects', async () => {
        const { dialogs } = await requestVideoDeletion(false);

        expect(dialogs.shown[0].message).toMatch(
            /^2 sessions use it.*\nRoutine · 2 Jan.*\nRoutine · 1 Jan/,
        );
    });

    test('keeps the file without confirmation', async () => {
        const { videoStorage } = await requestVideoDeletion(false);

        expect(videoStorage.hasFile('imports/Attempt.mov')).toBe(true);
    });

    test('deletes only that file when confirmed', async () => {
        const { videoStorage } = await requestVideoDeletion(true);

        expect(videoStorage.listFiles('imports')).toEqual(['imports/Routine.mov']);
    });

    test('leaves the sessions of a deleted video in History', async () => {
        await requestVideoDeletion(true);
        await pressControl('Back');
        await pressControl('History');

        expect(screen.getAllByLabelText(/Video unavailable/)).toHaveLength(2);
    });
});
