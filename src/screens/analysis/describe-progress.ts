import { t } from '@/locale';
import { getUnanalysedMs, type PairProgress, type VideoProgress } from '@/videos/analyse-pair';

const MAX_DISPLAYED_SECONDS = 90;

export function getAnalysedPercent({ video, analysedMs }: VideoProgress): number {
    return Math.floor((100 * analysedMs) / video.durationMs);
}

export function describeTimeLeft(progress: PairProgress | null): string {
    if (progress && getUnanalysedMs(progress) === 0) {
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
