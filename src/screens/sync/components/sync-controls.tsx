import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { Slider } from '@/components/controls/slider';
import { SwitchRow } from '@/components/controls/switch-row';
import { Column, Row } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { useGoBack } from '@/components/use-go-back';
import { useIsShortWindow } from '@/components/use-is-short-window';
import { t } from '@/locale';
import { formatOffset } from '@/locale/format';
import { roundToSample } from '@/playback/playback-controller';
import { clamp, SAMPLE_INTERVAL_MS } from '@/scoring';
import type { ActiveComparison } from '@/stores/comparison';

import { useChangeSync } from '../hooks/use-change-sync';

const OFFSET_STEPS_MS = [-1000, -100, 100, 1000];
const MIN_OVERLAP_MS = 1000;

const styles = StyleSheet.create({
    // A fixed width keeps the slider still while the number grows.
    offset: { width: 92, textAlign: 'right' },
});

export const SyncControls: FC<{ active: ActiveComparison }> = ({ active }) => {
    const { reference, mine, sync, manualSync } = active;
    const changeSync = useChangeSync(active);
    const goBack = useGoBack();
    // In a short window the sheet reaches the score panel, so it grows to cover all of it.
    const rowGap = useIsShortWindow() ? 2 : 0;
    const minOffsetMs = Math.min(
        roundToSample(MIN_OVERLAP_MS - reference.durationMs),
        -SAMPLE_INTERVAL_MS,
    );
    const maxOffsetMs = Math.max(
        roundToSample(mine.durationMs - MIN_OVERLAP_MS),
        SAMPLE_INTERVAL_MS,
    );

    function changeOffset(offsetMs: number): void {
        changeSync({
            ...sync,
            offsetMs: clamp(offsetMs, minOffsetMs, maxOffsetMs),
            isAligned: true,
        });
    }

    return (
        <Column gap={rowGap}>
            <Row gap={3}>
                <Slider
                    label={t('compare.sync.offset')}
                    value={sync.offsetMs}
                    valueText={formatOffset(sync.offsetMs)}
                    min={minOffsetMs}
                    max={maxOffsetMs}
                    step={SAMPLE_INTERVAL_MS}
                    onChange={changeOffset}
                />
                <Text variant="subheading" style={styles.offset} isNumeric isCompact>
                    {formatOffset(sync.offsetMs)}
                </Text>
            </Row>
            <Row gap={2}>
                {OFFSET_STEPS_MS.map((stepMs) => (
                    <Column key={stepMs} isFlexible>
                        <Button
                            label={formatOffset(stepMs)}
                            aria-label={t('compare.sync.move', { offset: formatOffset(stepMs) })}
                            variant="raised"
                            isSmall
                            onPress={() => changeOffset(sync.offsetMs + stepMs)}
                        />
                    </Column>
                ))}
            </Row>
            <SwitchRow
                label={t('compare.sync.mirror')}
                isCompact
                isOn={sync.isMirrored}
                onChange={(isMirrored) => changeSync({ ...sync, isMirrored })}
            />
            <Row gap={2}>
                <Button
                    label={t('compare.sync.reset')}
                    variant="raised"
                    isSmall
                    isDisabled={manualSync === null}
                    onPress={() => changeSync(null)}
                />
                <Column isFlexible>
                    <Button label={t('common.done')} isSmall onPress={goBack} />
                </Column>
            </Row>
        </Column>
    );
};
