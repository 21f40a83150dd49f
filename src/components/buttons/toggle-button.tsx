import { selectionAsync } from 'expo-haptics';
import type { FC } from 'react';

import type { IconName } from '../icon';
import { IconButton } from './icon-button';

interface ToggleButtonProps {
    icon: IconName;
    label: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export const ToggleButton: FC<ToggleButtonProps> = ({ icon, label, isOn, onChange }) => (
    <IconButton
        icon={icon}
        label={label}
        role="switch"
        aria-checked={isOn}
        variant={isOn ? 'accent' : 'secondary'}
        onPress={() => {
            selectionAsync();
            onChange(!isOn);
        }}
    />
);
