import { screen } from 'expo-router/testing-library';

import migrations from '../drizzle/migrations';
import { DANCE, openCompare, pickMine, renderCompare, renderFilledSlots } from './app/flows';
import { pressControl, renderApp, restartApp } from './app/render-app';
import { createServicesWithSessions, getSessions } from './app/sessions';
import { createFakeServices } from './fakes';

afterEach(() => jest.restoreAllMocks());

test('the slots survive a restart', async () => {
    await restartApp(await renderFilledSlots());

    expect(screen.getByLabelText('Reference: Routine')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mine: Attempt')).toBeOnTheScreen();
});

test('videos still work after the iOS container has moved', async () => {
    const services = await renderFilledSlots();

    services.videoStorage.changeContainer();
    await restartApp(services);
    await openCompare();

    expect(screen.getByLabelText('Overall score 100')).toBeOnTheScreen();
});

test('leads from an unknown link to Home', async () => {
    await renderApp(undefined, '/nowhere');
    await pressControl('Go to Home');

    expect(screen.getByLabelText('Reference: Choose')).toBeOnTheScreen();
});

test.each(['/compare', '/review', '/sync'])('leads from a link to %s to Home', async (url) => {
    await renderApp(undefined, url);

    expect(screen).toHavePathname('/');
});

test('shows the error screen rather than an empty list when a read fails', async () => {
    const { sqlite } = await renderApp();

    jest.spyOn(console, 'error').mockImplementation();
    sqlite.run('drop table sessions');
    await pressControl('History');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

describe('files at launch', () => {
    test('removes an import that was never analysed and is in no slot', async () => {
        const services = await renderFilledSlots();

        await pickMine(services, { content: 'other', track: DANCE });
        await restartApp(services);

        expect(services.videoStorage.listFiles('imports')).toEqual([
            'imports/reference.mov',
            'imports/other.mov',
        ]);
    });

    test('keeps an analysed import that is in no slot', async () => {
        const { services } = await renderCompare();

        await pressControl('Back');
        await pickMine(services, { content: 'other', track: DANCE });
        await restartApp(services);

        expect(services.videoStorage.hasFile('imports/mine.mov')).toBe(true);
    });

    test.each([
        { step: 'copying an import', uri: 'file:///cache/picker/1.mov', track: DANCE },
        {
            step: 'storing an import',
            uri: 'file:///container-1/documents/imports/a.mov',
            track: DANCE,
        },
        { step: 'recording', uri: 'file:///cache/camera/1.mov', track: undefined },
    ])('reclaims the file left by a kill while $step', async ({ uri, track }) => {
        const services = await createFakeServices();

        services.videoStorage.files.set(uri, { content: 'a', track });
        await renderApp(services);

        expect(services.videoStorage.files.size).toBe(0);
    });

    test.each([
        { step: 'it was moved', uri: 'file:///cache/camera/1.mov' },
        { step: 'it got a row', uri: 'file:///container-1/documents/recordings/recording-a.mov' },
    ])('recovers a finished recording into Mine after a kill before $step', async ({ uri }) => {
        const services = await createFakeServices();

        services.videoStorage.files.set(uri, { content: 'a', track: DANCE });
        await renderApp(services);

        expect(screen.getByLabelText(/^Mine: Today/)).toHaveTextContent(/Recording · 0:30/);
    });
});

describe('a failing migration', () => {
    async function renderFailedMigration() {
        const services = await createServicesWithSessions({});
        const { entries } = migrations.journal;
        const entry = { ...entries[0], idx: 9999, when: Number.MAX_SAFE_INTEGER };
        const sql = 'delete from sessions;--> statement-breakpoint\ndrop table prerequisite;';

        jest.replaceProperty(migrations.journal, 'entries', [...entries, entry]);
        jest.replaceProperty(
            migrations,
            'migrations',
            Object.assign({ m9999: sql }, migrations.migrations),
        );

        return renderApp(services);
    }

    test('shows an error screen', async () => {
        await renderFailedMigration();

        expect(screen.getByText('Instep couldn’t open your data')).toBeOnTheScreen();
    });

    test('leaves the database as it was', async () => {
        expect(getSessions(await renderFailedMigration())).toHaveLength(1);
    });

    test('runs again on Retry', async () => {
        const { sqlite } = await renderFailedMigration();

        sqlite.run('create table prerequisite (id)');
        await pressControl('Retry');

        expect(screen.getByLabelText('Reference: Choose')).toBeOnTheScreen();
    });
});
