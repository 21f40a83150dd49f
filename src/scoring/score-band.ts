import type { Score } from './types';

export type ScoreBand = 'green' | 'blue' | 'yellow' | 'red' | 'grey';

export function getScoreBand(score: Score): ScoreBand {
    'worklet';

    if (score === null) {
        return 'grey';
    }
    if (score >= 80) {
        return 'green';
    }
    if (score >= 60) {
        return 'blue';
    }

    return score >= 40 ? 'yellow' : 'red';
}
