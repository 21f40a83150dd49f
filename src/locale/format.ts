import dayjs from 'dayjs';

import { t } from '.';

const BYTES_PER_MB = 1e6;
const BYTES_PER_GB = 1e9;

/** 83000 → "1:23" */
export function formatDuration(durationMs: number): string {
    const totalSeconds = Math.round(durationMs / 1000);
    const seconds = String(totalSeconds % 60).padStart(2, '0');

    return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** 12500 → "0:12.5" */
export function formatTimecode(timeMs: number): string {
    const totalTenths = Math.round(timeMs / 100);

    return `${formatDuration(Math.floor(totalTenths / 10) * 1000)}.${totalTenths % 10}`;
}

/** 500 → "0.5 s" */
export function formatSeconds(durationMs: number): string {
    return t('common.seconds', { value: (durationMs / 1000).toFixed(1) });
}

function formatSign(value: number): string {
    if (value === 0) {
        return '';
    }

    return value > 0 ? '+' : '−';
}

/** -300 → "−0.3 s" */
export function formatOffset(offsetMs: number): string {
    const roundedOffsetMs = Math.round(offsetMs / 100) * 100;

    return formatSign(roundedOffsetMs) + formatSeconds(Math.abs(roundedOffsetMs));
}

/** 8 → "+8" */
export function formatScoreChange(change: number): string {
    return formatSign(change) + Math.abs(change);
}

export function formatScore(score: number | null): string {
    return score === null ? '–' : String(score);
}

/** The screen reader's text for a score, such as "Left arm 35". */
export function describeScore(label: string, score: number | null): string {
    return score === null ? t('scores.unscored', { label }) : `${label} ${score}`;
}

export function formatFileSize(sizeBytes: number): string {
    if (sizeBytes >= BYTES_PER_GB) {
        return t('common.gigabytes', { value: (sizeBytes / BYTES_PER_GB).toFixed(1) });
    }

    const sizeMb = sizeBytes / BYTES_PER_MB;
    const value = sizeMb < 10 ? Math.ceil(sizeMb * 10) / 10 : Math.round(sizeMb);

    return t('common.megabytes', { value });
}

/** "Today", "Yesterday", "3 Jan" or, in another year, "3 Jan 2026". */
export function formatDate(isoDate: string): string {
    const date = dayjs(isoDate);
    const today = dayjs();

    if (date.isSame(today, 'day')) {
        return t('common.today');
    }
    if (date.isSame(today.subtract(1, 'day'), 'day')) {
        return t('common.yesterday');
    }

    return date.format(date.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatDateTime(isoDate: string): string {
    return `${formatDate(isoDate)}, ${dayjs(isoDate).format('HH:mm')}`;
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(...details: (string | null | false)[]): string {
    return details.filter(Boolean).join(' · ');
}
