import { t } from '@/locale';
import type { PairProgress, VideoProgress } from '@/videos/analyse-pair';

const MAX_DISPLAYED_SECONDS = 90;

export function getAnalysedPercent({ video, analysedMs }: VideoProgress): number {
    return Math.floor((100 * analysedMs) / video.durationMs);
}

export function describeTimeLeft(progress: PairProgress | null): string {
    if (
        progress &&
        getAnalysedPercent(progress.reference) + getAnalysedPercent(progress.mine) === 200
    ) {
        return t('analysis.aligning');
    }
    if (!progress?.remainingMs) {
        return t('analysis.starting');
    }

    const seconds = Math.ceil(progress.remainingMs / 1000);

    return seconds > MAX_DISPLAYED_SECONDS
        ? t('analysis.minutesLeft', { count: Math.round(seconds / 60) })
        : t('analysis.secondsLeft', { count: seconds });
}
