import dayjs from 'dayjs';

import type { Video } from '@/db/schema';
import { t } from '@/locale';
import { formatDateTime } from '@/locale/format';

/** Counters, timestamps and UUIDs that cameras and apps generate: IMG_0042, VID-20270109-WA0001. */
const GENERATED_NAME_PATTERN = /^[a-z]{0,4}_?e?\d{3,}$|^\d+$|\d{6}|[\da-f]{8}-[\da-f]{4}|^video$/i;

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
