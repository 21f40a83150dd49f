import dayjs from 'dayjs';

import type { Video } from '@/db/schema';
import type { Lesson } from '@/lessons';
import { t } from '@/locale';
import { formatDateTime, formatDuration, formatFileSize, joinDetails } from '@/locale/format';

/** Counters, timestamps and UUIDs that cameras and apps generate: IMG_0042, VID-20270109-WA0001. */
const GENERATED_NAME_PATTERN = /^[a-z]{0,4}_?e?\d+$|\d{6}|[\da-f]{8}-[\da-f]{4}|^video$/i;

export function createDefaultVideoName(fileName: string | null, createdAt: string): string {
    const baseName = (fileName ?? '').replace(/\.\w{2,4}$/, '');
    const readableName = baseName.replace(/[_\s]+/g, ' ').trim();

    if (readableName === '' || GENERATED_NAME_PATTERN.test(baseName)) {
        return t('videos.defaultName', { date: dayjs(createdAt).format('D MMM, HH:mm') });
    }

    return readableName;
}

export function getVideoTitle(video: Video): string {
    return video.name ?? formatDateTime(video.createdAt);
}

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
