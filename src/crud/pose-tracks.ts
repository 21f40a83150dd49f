import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db';
import { poseTracks } from '@/db/schema';
import { decodePoseTrack, encodePoseTrack, type PoseTrack } from '@/scoring';

/** Returns null when no track is cached or the cached one is corrupt. */
export function findPoseTrack(database: Database, videoId: string): PoseTrack | null {
    const row = database.select().from(poseTracks).where(eq(poseTracks.videoId, videoId)).get();

    return row ? decodePoseTrack(row.data) : null;
}

export function savePoseTrack(database: Database, videoId: string, track: PoseTrack): void {
    const row = { videoId, data: encodePoseTrack(track), analysedAt: new Date().toISOString() };

    database
        .insert(poseTracks)
        .values(row)
        // `excluded` avoids binding the bytes a second time.
        .onConflictDoUpdate({
            target: poseTracks.videoId,
            set: { ...row, data: sql`excluded.data` },
        })
        .run();
}
