import type { FC } from 'react';

import { Badge, type BadgeTone } from '../feedback/badge';

interface ScoreChangeBadgeProps {
    change: number;
    label: string;
}

function getChangeTone(change: number): BadgeTone {
    if (change === 0) {
        return 'neutral';
    }

    return change > 0 ? 'gain' : 'loss';
}

export const ScoreChangeBadge: FC<ScoreChangeBadgeProps> = ({ change, label }) => (
    <Badge label={label} tone={getChangeTone(change)} textVariant="smallLabel" />
);
