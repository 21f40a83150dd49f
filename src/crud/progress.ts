import { and, eq, lt, max, ne, sql } from 'drizzle-orm';

import type { Database } from '@/db';
import { progressEntries, type Session } from '@/db/schema';

/** Share of the reference from which a score stands for the whole of it. */
export const MIN_FULL_COVERAGE_RATIO = 0.8;

/** Complete entries rank above all others, whatever their scores. */
const bestScore = sql<number | null>`coalesce(
    max(${progressEntries.score}) filter (where ${progressEntries.isComplete}),
    max(${progressEntries.score})
)`;

export function saveProgressEntry(database: Database, session: Session): void {
    const entry = {
        sessionId: session.id,
        referenceId: session.referenceId,
        mineId: session.mineId,
        score: session.overall,
        wholeVideoScore: session.wholeVideoScore,
        isComplete: session.isAligned && session.coverageRatio >= MIN_FULL_COVERAGE_RATIO,
        createdAt: session.createdAt,
    };

    database
        .insert(progressEntries)
        .values(entry)
        .onConflictDoUpdate({ target: progressEntries.sessionId, set: entry })
        .run();
}

/** Returns the best score by reference id. A lesson's id is its reference id. */
export function getBestScores(database: Database): Record<string, number | null | undefined> {
    const rows = database
        .select({ referenceId: progressEntries.referenceId, bestScore })
        .from(progressEntries)
        .groupBy(progressEntries.referenceId)
        .all();

    return Object.fromEntries(rows.map((row) => [row.referenceId, row.bestScore]));
}

/** Returns the best `wholeVideoScore` that videos other than `mineId` reached before `createdAt`. */
export function findEarlierBestScore(
    database: Database,
    { referenceId, mineId, createdAt }: Pick<Session, 'referenceId' | 'mineId' | 'createdAt'>,
): number | null {
    const isEarlierEntry = and(
        eq(progressEntries.referenceId, referenceId),
        ne(progressEntries.mineId, mineId),
        lt(progressEntries.createdAt, createdAt),
    );
    const [row] = database
        .select({ bestScore: max(progressEntries.wholeVideoScore) })
        .from(progressEntries)
        .where(isEarlierEntry)
        .all();

    return row.bestScore;
}
