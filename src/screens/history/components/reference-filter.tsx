import type { FC } from 'react';

import { ChipGroup } from '@/components/controls/chip-group';
import type { Video } from '@/db/schema';
import { t } from '@/locale';
import { getVideoTitle } from '@/videos/names';

interface ReferenceFilterProps {
    references: Video[];
    /** Null selects every reference. */
    selectedId: string | null;
    onChange: (referenceId: string | null) => void;
}

export const ReferenceFilter: FC<ReferenceFilterProps> = ({ references, selectedId, onChange }) => (
    <ChipGroup
        label={t('history.filter')}
        options={[
            { value: null, label: t('history.all') },
            ...references.map((video) => ({ value: video.id, label: getVideoTitle(video) })),
        ]}
        value={selectedId}
        onChange={onChange}
    />
);
