import { findEarlierBestScore, getBestScores } from './progress';
import { deleteAllHistory, deleteSession, saveSession } from './sessions';
import { createServicesWithSessions, createSessionRow } from '../../test/app/sessions';

test.each([
    { otherSession: 'a complete session', overrides: { coverageRatio: 0.8 }, expectedScore: 90 },
    {
        otherSession: 'a session that covers 79%',
        overrides: { coverageRatio: 0.79 },
        expectedScore: 60,
    },
    { otherSession: 'an unaligned session', overrides: { isAligned: false }, expectedScore: 60 },
])(
    'is $expectedScore for a complete 60 and a 90 in $otherSession',
    async ({ overrides, expectedScore }) => {
        const { database } = await createServicesWithSessions(
            { overall: 60 },
            { overall: 90, ...overrides },
        );

        expect(getBestScores(database)).toEqual({ Routine: expectedScore });
    },
);

test('falls back to the best partial session', async () => {
    const { database } = await createServicesWithSessions({ overall: 90, coverageRatio: 0.1 });

    expect(getBestScores(database)).toEqual({ Routine: 90 });
});

test('follows a session that is saved again with a lower score', async () => {
    const { database } = await createServicesWithSessions({ overall: 60 }, { overall: 90 });

    saveSession(database, createSessionRow({ id: 'session-1', overall: 50 }));

    expect(getBestScores(database)).toEqual({ Routine: 60 });
});

test('survives the deletion of its session', async () => {
    const { database } = await createServicesWithSessions({ overall: 90 });

    deleteSession(database, 'session-0');

    expect(getBestScores(database)).toEqual({ Routine: 90 });
});

test('is cleared with all history', async () => {
    const { database } = await createServicesWithSessions({ overall: 90 });

    deleteAllHistory(database);

    expect(getBestScores(database)).toEqual({});
});

test('the earlier best excludes the same video and later sessions', async () => {
    const { database } = await createServicesWithSessions(
        { mineId: 'First', wholeVideoScore: 60 },
        { mineId: 'Second', wholeVideoScore: 80 },
        { mineId: 'Third', wholeVideoScore: 90, createdAt: '2026-06-01T00:00:00.000Z' },
    );
    const session = {
        referenceId: 'Routine',
        mineId: 'Second',
        createdAt: '2026-02-01T00:00:00.000Z',
    };

    expect(findEarlierBestScore(database, session)).toBe(60);
});
