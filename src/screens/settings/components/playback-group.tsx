import { router } from 'expo-router';
import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { DelaySlider } from '@/components/controls/delay-slider';
import { SpeedControl } from '@/components/controls/speed-control';
import { SwitchRow } from '@/components/controls/switch-row';
import { Column, Row, Spacer } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { t } from '@/locale';
import { formatSeconds } from '@/locale/format';
import { useSettings } from '@/stores';

import { LinkRow, SettingsGroup } from './settings-group';

const styles = StyleSheet.create((theme) => ({
    speedRow: { flexWrap: 'wrap', paddingVertical: theme.spacing(2) },
    delayRow: { paddingTop: theme.spacing(2.5) },
}));

export const PlaybackGroup: FC = () => {
    const { defaultSpeed, defaultDelayMs, overlay, appearance, updateSettings } = useSettings();

    return (
        <SettingsGroup title={t('settings.groups.playback')}>
            <Row gap={2} style={styles.speedRow}>
                <Text variant="rowLabel">{t('settings.defaultSpeed')}</Text>
                <SpeedControl
                    label={t('settings.defaultSpeed')}
                    speed={defaultSpeed}
                    trackColor="raised"
                    onChange={(speed) => updateSettings({ defaultSpeed: speed })}
                />
            </Row>
            <Column style={styles.delayRow}>
                <Row>
                    <Text variant="rowLabel">{t('settings.defaultDelay')}</Text>
                    <Spacer />
                    <Text color="secondaryText" isNumeric>
                        {formatSeconds(defaultDelayMs)}
                    </Text>
                </Row>
                <DelaySlider
                    label={t('settings.defaultDelay')}
                    delayMs={defaultDelayMs}
                    onChange={(delayMs) => updateSettings({ defaultDelayMs: delayMs })}
                />
            </Column>
            <SwitchRow
                label={t('settings.overlay')}
                isOn={overlay}
                onChange={(isOn) => updateSettings({ overlay: isOn })}
            />
            <LinkRow
                label={t('settings.appearance.title')}
                value={t(`settings.appearance.${appearance}`)}
                onPress={() => router.navigate('/appearance')}
            />
        </SettingsGroup>
    );
};
