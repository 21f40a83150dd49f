import {
    and,
    desc,
    eq,
    getTableColumns,
    isNotNull,
    max,
    notInArray,
    or,
    type SQL,
} from 'drizzle-orm';

import type { Database } from '@/db';
import { progressEntries, type Session, sessions, type Video, videos } from '@/db/schema';

import { saveProgressEntry } from './progress';

interface SessionListOptions {
    /** Null lists the sessions of every reference. */
    referenceId: string | null;
    offset: number;
    limit: number;
}

const newestFirst = desc(sessions.createdAt);

function findNewestMatch(database: Database, condition: SQL | undefined): Session | null {
    const query = database.select().from(sessions).where(condition).orderBy(newestFirst);

    return query.limit(1).get() ?? null;
}

export function findSession(database: Database, id: string): Session | null {
    return database.select().from(sessions).where(eq(sessions.id, id)).get() ?? null;
}

export function listSessions(
    database: Database,
    { referenceId, offset, limit }: SessionListOptions,
): (Session & { referenceDurationMs: number })[] {
    return database
        .select({ ...getTableColumns(sessions), referenceDurationMs: videos.durationMs })
        .from(sessions)
        .innerJoin(videos, eq(videos.id, sessions.referenceId))
        .where(referenceId === null ? undefined : eq(sessions.referenceId, referenceId))
        .orderBy(newestFirst)
        .limit(limit)
        .offset(offset)
        .all();
}

export function findLatestSession(database: Database, excludedVideoIds: string[]): Session | null {
    const usesOtherVideos = and(
        notInArray(sessions.referenceId, excludedVideoIds),
        notInArray(sessions.mineId, excludedVideoIds),
    );

    return findNewestMatch(database, usesOtherVideos);
}

export function findLatestWholeVideoSession(
    database: Database,
    referenceId: string,
): Session | null {
    const isWholeVideo = and(
        eq(sessions.referenceId, referenceId),
        isNotNull(sessions.wholeVideoScore),
    );

    return findNewestMatch(database, isWholeVideo);
}

export function listSessionsOfVideo(database: Database, videoId: string): Session[] {
    const usesVideo = or(eq(sessions.referenceId, videoId), eq(sessions.mineId, videoId));

    return database.select().from(sessions).where(usesVideo).orderBy(newestFirst).all();
}

/** Lists the videos that are the reference of a session, most recently used first. */
export function listSessionReferences(database: Database): Video[] {
    const lastUsedAt = database
        .select({ value: max(sessions.createdAt) })
        .from(sessions)
        .where(eq(sessions.referenceId, videos.id));

    return database
        .select()
        .from(videos)
        .where(isNotNull(lastUsedAt))
        .orderBy(desc(lastUsedAt))
        .all();
}

/** Inserts `session`, or replaces the session with its id. */
export function saveSession(database: Database, session: Session): void {
    database.transaction((transaction) => {
        transaction
            .insert(sessions)
            .values(session)
            .onConflictDoUpdate({ target: sessions.id, set: session })
            .run();
        saveProgressEntry(transaction, session);
    });
}

export function deleteSession(database: Database, id: string): void {
    database.delete(sessions).where(eq(sessions.id, id)).run();
}

export function deleteAllHistory(database: Database): void {
    database.transaction((transaction) => {
        transaction.delete(sessions).run();
        transaction.delete(progressEntries).run();
    });
}
