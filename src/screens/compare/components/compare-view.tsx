import { useIsFocused } from 'expo-router';
import { type FC, useState } from 'react';

import { FailureScreen } from '@/components/feedback/failure-screen';
import { PlayerArea } from '@/components/layout/player-area';
import { Screen, ScreenFooter } from '@/components/layout/screen';
import { Timeline } from '@/components/timeline';
import { Transport } from '@/components/transport';
import { getMessage } from '@/locale';
import { useSettings } from '@/stores';
import type { ActiveComparison } from '@/stores/comparison';

import { CompareActions } from './compare-actions';
import { CompareHeader } from './compare-header';
import { CompareNotice } from './compare-notice';
import { ComparePanes } from './compare-panes';
import { DelayRow, DelaySwitch } from './delay-controls';
import { OverlayButton, type OverlayMode } from './overlay-button';
import { ScorePanel } from './score-panel';
import { useComparePlayback } from '../hooks/use-compare-playback';
import { useSessionAutosave } from '../hooks/use-session-autosave';

export const CompareView: FC<{ active: ActiveComparison }> = ({ active }) => {
    const { reference, comparison } = active;
    const settings = useSettings();
    const [overlayMode, setOverlayMode] = useState<OverlayMode>(
        settings.overlay ? 'skeleton' : 'off',
    );
    const [isDelayOn, setIsDelayOn] = useState(false);
    const [chosenDelayMs, setChosenDelayMs] = useState(settings.defaultDelayMs);
    const delayMs = isDelayOn ? chosenDelayMs : 0;
    // Under the Sync sheet, the panes must show the two frames that are scored together.
    const appliedDelayMs = useIsFocused() ? delayMs : 0;
    const playback = useComparePlayback(active, appliedDelayMs);
    const { controller, timeMs } = playback;

    useSessionAutosave(active, controller.playedFrames, delayMs);

    if (playback.hasFailed) {
        return <FailureScreen {...getMessage('playback.failed')} />;
    }

    return (
        <Screen>
            <CompareHeader active={active} />
            <PlayerArea>
                <ComparePanes
                    active={active}
                    playback={playback}
                    delayMs={appliedDelayMs}
                    overlayMode={overlayMode}
                />
                <CompareNotice active={active} />
                {comparison?.scoredRange && (
                    <ScorePanel comparison={comparison} controller={controller} />
                )}
            </PlayerArea>
            <Timeline
                controller={controller}
                timeMs={timeMs}
                durationMs={reference.durationMs}
                comparison={comparison}
            />
            <ScreenFooter>
                <Transport
                    controller={controller}
                    viewButton={<OverlayButton mode={overlayMode} onChange={setOverlayMode} />}
                    speedAccessory={<DelaySwitch isOn={isDelayOn} onChange={setIsDelayOn} />}
                />
                {isDelayOn && <DelayRow delayMs={delayMs} onChange={setChosenDelayMs} />}
                <CompareActions active={active} controller={controller} />
            </ScreenFooter>
        </Screen>
    );
};
