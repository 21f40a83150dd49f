import { saveVideo } from '@/crud/videos';
import type { Database } from '@/db';
import type { Video } from '@/db/schema';
import type { Lesson } from '@/lessons';

/** Gives a bundled lesson the row to which slots, pairs and sessions refer. */
export function saveLessonVideo(database: Database, lesson: Lesson): Video {
    const { id, title, durationMs, width, height, fps } = lesson;

    return saveVideo(database, {
        id,
        source: 'lesson',
        name: title,
        durationMs,
        width,
        height,
        fps,
        sizeBytes: 0,
        createdAt: new Date().toISOString(),
    });
}
