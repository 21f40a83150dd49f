import type { Video } from '@/db/schema';
import type { Lesson } from '@/lessons';
import { t } from '@/locale';
import { formatDuration, formatFileSize, joinDetails } from '@/locale/format';

/** "Recording · 0:30" */
export function describeVideo({ source, durationMs }: Video): string {
    return joinDetails(t(`videos.source.${source}`), formatDuration(durationMs));
}

/** "Beginner · 0:24" */
export function describeLesson({ level, durationMs }: Lesson): string {
    return joinDetails(t(`lessons.level.${level}`), formatDuration(durationMs));
}

export function describeTotalSize(videos: Video[]): string {
    return formatFileSize(videos.reduce((totalBytes, video) => totalBytes + video.sizeBytes, 0));
}
