import { formatPartList } from '@/components/scores/format-part-list';
import { t } from '@/locale';
import { formatDuration, formatScoreChange, formatSeconds } from '@/locale/format';
import { getOppositeName, getScoreBand, PART_NAMES, type Score, type Scores } from '@/scoring';
import type { Correction } from '@/scoring/corrections';

export function getHeadline({ overall, parts }: Scores): string {
    const strongParts = PART_NAMES.filter((part) => getScoreBand(parts[part]) === 'green');

    if (strongParts.length === PART_NAMES.length) {
        return t('review.headline.allStrong');
    }
    if (strongParts.length > 0) {
        return t('review.headline.strongParts', { parts: formatPartList(strongParts) });
    }

    return t(getScoreBand(overall) === 'blue' ? 'review.headline.close' : 'review.headline.far');
}

export function summariseCorrections(corrections: Correction[]): string {
    const timingCorrection = corrections.find(({ shiftMs }) => shiftMs !== null);

    if (!timingCorrection?.shiftMs) {
        return t('review.summary.moments', { count: corrections.length });
    }

    const { shiftMs, tMs } = timingCorrection;

    return t(shiftMs > 0 ? 'review.summary.late' : 'review.summary.early', {
        shift: formatSeconds(Math.abs(shiftMs)),
        time: formatDuration(tMs),
    });
}

export function describeChangeFromBest(score: number, earlierBestScore: Score): string {
    if (earlierBestScore === null) {
        return t('review.firstTake');
    }
    if (score === earlierBestScore) {
        return t('review.matchedBest');
    }

    const change = formatScoreChange(score - earlierBestScore);

    return t(score > earlierBestScore ? 'review.newBest' : 'review.belowBest', { change });
}

export function describeCorrection({
    correctionType,
    part,
    isBilateral,
    shiftMs,
}: Correction): string {
    return t(`review.correction.${correctionType}`, {
        context: isBilateral ? 'both' : undefined,
        side: t(part.startsWith('left') ? 'review.side.left' : 'review.side.right'),
        shift: formatSeconds(Math.abs(shiftMs ?? 0)),
    });
}

export function describeCorrectedPart({ part, isBilateral, shiftMs }: Correction): string {
    if (shiftMs !== null) {
        return t('review.timing');
    }
    if (isBilateral) {
        return t('review.both', { parts: formatPartList([part, getOppositeName(part)]) });
    }

    return t(`scores.parts.${part}`);
}
