import { selectionAsync } from 'expo-haptics';
import type { FC } from 'react';

import { IconButton } from '@/components/buttons/icon-button';
import { t } from '@/locale';

export type OverlayMode = 'skeleton' | 'referencePose' | 'off';

const NEXT_MODES: Record<OverlayMode, OverlayMode> = {
    skeleton: 'referencePose',
    referencePose: 'off',
    off: 'skeleton',
};

interface OverlayButtonProps {
    mode: OverlayMode;
    onChange: (mode: OverlayMode) => void;
}

export const OverlayButton: FC<OverlayButtonProps> = ({ mode, onChange }) => (
    <IconButton
        icon={mode === 'referencePose' ? 'ghost' : 'body'}
        label={t(`compare.overlay.${mode}`)}
        variant={mode === 'off' ? 'secondary' : 'accent'}
        onPress={() => {
            selectionAsync();
            onChange(NEXT_MODES[mode]);
        }}
    />
);
