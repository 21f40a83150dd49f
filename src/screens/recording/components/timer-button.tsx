import { selectionAsync } from 'expo-haptics';
import type { FC } from 'react';

import { Button } from '@/components/buttons/button';
import { t } from '@/locale';
import { TIMER_OPTIONS_SECONDS } from '@/recording/countdown';
import { useSettings } from '@/stores';

export const TimerButton: FC = () => {
    const { timerSeconds, updateSettings } = useSettings();
    const isOn = timerSeconds > 0;

    function selectNextOption(): void {
        const nextIndex =
            (TIMER_OPTIONS_SECONDS.indexOf(timerSeconds) + 1) % TIMER_OPTIONS_SECONDS.length;

        selectionAsync();
        updateSettings({ timerSeconds: TIMER_OPTIONS_SECONDS[nextIndex] });
    }

    return (
        <Button
            icon="timer"
            label={
                isOn ? t('common.seconds', { value: timerSeconds }) : t('recording.timerOffShort')
            }
            aria-label={
                isOn ? t('recording.timerOn', { seconds: timerSeconds }) : t('recording.timerOff')
            }
            variant={isOn ? 'accent' : 'overVideo'}
            isSmall
            onPress={selectNextOption}
        />
    );
};
