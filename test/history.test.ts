import dayjs from 'dayjs';
import { fireEvent, screen } from 'expo-router/testing-library';

import type { Session } from '@/db/schema';

import { swipeSessionOpen } from './app/flows';
import { advanceTime, changeAppState, pressControl, renderApp } from './app/render-app';
import { createServicesWithSessions, getSessions } from './app/sessions';

async function renderHistory(...sessions: Partial<Session>[]) {
    return renderApp(await createServicesWithSessions(...sessions), '/history');
}

test.each([
    { latestScore: 54, chipText: 'vs. last time −8' },
    { latestScore: 62, chipText: 'vs. last time 0' },
])('shows "$chipText" for 62 followed by $latestScore', async ({ latestScore, chipText }) => {
    await renderHistory({ overall: 62 }, { overall: latestScore });

    expect(screen.getByText(chipText)).toBeOnTheScreen();
});

test('shows one point and no chip for a single session', async () => {
    await renderHistory({ overall: 62 });

    expect(screen.getAllByTestId('score-marker')).toHaveLength(1);
    expect(screen.queryByText(/vs\. last time/)).not.toBeOnTheScreen();
});

test('graphs only the last five scores', async () => {
    await renderHistory(...[10, 20, 30, 40, 50, 60].map((overall) => ({ overall })));

    expect(
        screen.getByLabelText('Recent scores, oldest first: 20, 30, 40, 50, 60'),
    ).toBeOnTheScreen();
});

test('the headline, chip and graph follow the reference filter', async () => {
    await renderHistory({ overall: 40 }, { overall: 50 }, { referenceId: 'Salsa', overall: 90 });
    await pressControl('Routine', 'radio');

    expect(screen.getByLabelText('Latest score 50')).toBeOnTheScreen();
    expect(screen.getByText('vs. last time +10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recent scores, oldest first: 40, 50')).toBeOnTheScreen();
});

test('returns to all sessions when the last filtered one is deleted', async () => {
    await renderHistory({ overall: 40 }, { referenceId: 'Salsa' });
    await pressControl('Salsa', 'radio');
    await swipeSessionOpen('session-1');
    await pressControl('Delete session');

    expect(screen.getByLabelText('Latest score 40')).toBeOnTheScreen();
});

test('lets a screen reader delete a session', async () => {
    await renderHistory({});
    fireEvent(screen.getByRole('button', { name: /^Routine,/ }), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('deleting a session keeps its videos', async () => {
    const { videoStorage } = await renderHistory({});

    await swipeSessionOpen('session-0');
    await pressControl('Delete session');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    expect(videoStorage.listFiles('imports')).toHaveLength(2);
});

test('does not open a session whose library video was deleted', async () => {
    const { videoLibrary } = await renderHistory({});

    videoLibrary.deletedAssetIds.add('Attempt-asset');
    await changeAppState('active');
    await pressControl(/Video unavailable/);

    expect(screen).toHavePathname('/history');
});

test('dates a session afresh after a night in the background', async () => {
    await renderHistory({ createdAt: new Date().toISOString() });
    jest.setSystemTime(dayjs().add(1, 'day').toDate());
    await changeAppState('active');

    expect(screen.getByLabelText(/^Routine, Yesterday,/)).toBeOnTheScreen();
});

describe('renaming a reference', () => {
    async function renderRenameForm(text: string) {
        const services = await renderHistory({});

        await pressControl('Routine', 'radio');
        await pressControl('Rename reference');
        fireEvent.changeText(screen.getByLabelText('Name'), text);

        return services;
    }

    test.each([
        { kind: 'emoji', name: '💃🏽 Salsa' },
        { kind: 'quotes and SQL', name: `"Rock'n'roll"; drop table videos;--` },
        { kind: 'a path and a template', name: '../{{title}} $t(common.ok)' },
        { kind: '200 characters', name: 'x'.repeat(200) },
    ])('keeps a name with $kind as typed', async ({ name }) => {
        await renderRenameForm(name);
        await pressControl('Save');

        expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    });

    test('refuses a blank name', async () => {
        await renderRenameForm('  ');

        expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });

    test('keeps typed text unless the user agrees to discard it', async () => {
        await renderRenameForm('Salsa');
        await pressControl('Close');

        expect(screen.getByDisplayValue('Salsa')).toBeOnTheScreen();
    });

    test('keeps the earlier name when the new one is discarded', async () => {
        const services = await renderRenameForm('Salsa');

        services.dialogs.isConfirmed = true;
        await pressControl('Close');

        expect(screen).toHavePathname('/history');
        expect(getSessions(services)).toMatchObject([{ referenceName: 'Routine' }]);
    });
});
