import { and, desc, eq, isNotNull, notInArray } from 'drizzle-orm';

import type { Database } from '@/db';
import { poseTracks, sessions, type Video, type VideoInsert, videos } from '@/db/schema';

export function findVideo(database: Database, id: string): Video | null {
    return database.select().from(videos).where(eq(videos.id, id)).get() ?? null;
}

/** Lists the videos that have a file in the app's directory, newest first. */
export function listStoredVideos(database: Database): Video[] {
    return database
        .select()
        .from(videos)
        .where(isNotNull(videos.relativePath))
        .orderBy(desc(videos.createdAt))
        .all();
}

/** Lists the imported videos that have neither a pose track nor a session. */
export function listUnusedImports(database: Database): Video[] {
    return database
        .select()
        .from(videos)
        .where(
            and(
                eq(videos.source, 'library'),
                isNotNull(videos.relativePath),
                notInArray(videos.id, database.select({ id: poseTracks.videoId }).from(poseTracks)),
                notInArray(videos.id, database.select({ id: sessions.referenceId }).from(sessions)),
                notInArray(videos.id, database.select({ id: sessions.mineId }).from(sessions)),
            ),
        )
        .all();
}

/** A video that already has a row keeps its name and date. */
export function saveVideo(database: Database, video: VideoInsert): Video {
    const { id, name, createdAt, ...fileColumns } = video;

    return database
        .insert(videos)
        .values(video)
        .onConflictDoUpdate({ target: videos.id, set: fileColumns })
        .returning()
        .get();
}

export function renameVideo(database: Database, id: string, name: string): void {
    database.transaction((transaction) => {
        transaction.update(videos).set({ name }).where(eq(videos.id, id)).run();
        transaction
            .update(sessions)
            .set({ referenceName: name })
            .where(eq(sessions.referenceId, id))
            .run();
    });
}

/** Removes a video's file reference and pose track. Its row and its sessions remain. */
export function markVideoDeleted(database: Database, id: string): void {
    database.transaction((transaction) => {
        transaction.delete(poseTracks).where(eq(poseTracks.videoId, id)).run();
        transaction.update(videos).set({ relativePath: null }).where(eq(videos.id, id)).run();
    });
}
