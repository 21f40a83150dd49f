import { listSessionReferences, listSessions, saveSession } from './sessions';
import { createServicesWithSessions, createSessionRow, getSessions } from '../../test/app/sessions';

test('refuses a session whose video has no row', async () => {
    const { database } = await createServicesWithSessions({});

    expect(() => saveSession(database, createSessionRow({ mineId: 'unknown' }))).toThrow(
        'FOREIGN KEY',
    );
});

test('writes no session when its progress entry cannot be written', async () => {
    const services = await createServicesWithSessions({});

    services.sqlite.run('drop table progress_entries');

    expect(() => saveSession(services.database, createSessionRow({}))).toThrow('progress_entries');
    expect(getSessions(services)).toHaveLength(1);
});

test('lists one page, newest first', async () => {
    const { database } = await createServicesWithSessions({}, {}, {}, {});

    expect(listSessions(database, { referenceId: null, offset: 1, limit: 2 })).toMatchObject([
        { id: 'session-2' },
        { id: 'session-1' },
    ]);
});

test('lists each reference once, most recently used first', async () => {
    const { database } = await createServicesWithSessions(
        { referenceId: 'B' },
        { referenceId: 'A' },
        { referenceId: 'B' },
    );

    expect(listSessionReferences(database)).toMatchObject([{ id: 'B' }, { id: 'A' }]);
});
