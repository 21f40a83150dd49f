import { and, eq } from 'drizzle-orm';

import type { Database } from '@/db';
import { type VideoPair, type VideoPairIds, type VideoPairInsert, videoPairs } from '@/db/schema';

export function findVideoPair(
    database: Database,
    { referenceId, mineId }: VideoPairIds,
): VideoPair | null {
    const isPair = and(eq(videoPairs.referenceId, referenceId), eq(videoPairs.mineId, mineId));

    return database.select().from(videoPairs).where(isPair).get() ?? null;
}

/** Columns that `pair` omits keep their stored values. */
export function saveVideoPair(database: Database, pair: VideoPairInsert): void {
    database
        .insert(videoPairs)
        .values(pair)
        .onConflictDoUpdate({ target: [videoPairs.referenceId, videoPairs.mineId], set: pair })
        .run();
}
