import type { FC } from 'react';

import { formatSeconds } from '@/locale/format';
import { DELAY_STEP_MS, MAX_DELAY_MS, MIN_DELAY_MS } from '@/playback/options';

import { Slider } from './slider';

interface DelaySliderProps {
    label: string;
    delayMs: number;
    onChange: (delayMs: number) => void;
}

export const DelaySlider: FC<DelaySliderProps> = ({ label, delayMs, onChange }) => (
    <Slider
        label={label}
        value={delayMs}
        valueText={formatSeconds(delayMs)}
        min={MIN_DELAY_MS}
        max={MAX_DELAY_MS}
        step={DELAY_STEP_MS}
        onChange={onChange}
    />
);
