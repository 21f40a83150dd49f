import type { FC } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { getMessage } from '@/locale';
import type { Comparison } from '@/scoring';
import { isCleanComparison } from '@/scoring/corrections';

export const NoCorrections: FC<{ comparison: Comparison }> = ({ comparison }) => {
    if (!comparison.isAligned) {
        return <EmptyState icon="sliders" {...getMessage('review.notAligned')} />;
    }
    if (isCleanComparison(comparison)) {
        return <EmptyState icon="check" {...getMessage('review.clean')} />;
    }

    return <EmptyState icon="target" {...getMessage('review.unclear')} />;
};
