import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DelaySlider } from '@/components/controls/delay-slider';
import { SwitchRow } from '@/components/controls/switch-row';
import { Row } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { t } from '@/locale';
import { formatSeconds } from '@/locale/format';

interface DelaySwitchProps {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

interface DelayRowProps {
    delayMs: number;
    onChange: (delayMs: number) => void;
}

const styles = StyleSheet.create((theme) => ({
    switchPill: {
        paddingLeft: theme.spacing(3),
        paddingRight: theme.spacing(1.75),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surface,
    },
    sliderRow: { paddingHorizontal: theme.spacing(2), marginVertical: theme.spacing(-1.5) },
}));

export const DelaySwitch: FC<DelaySwitchProps> = (props) => (
    <View style={styles.switchPill}>
        <SwitchRow label={t('compare.delay')} isCompact {...props} />
    </View>
);

export const DelayRow: FC<DelayRowProps> = ({ delayMs, onChange }) => (
    <Row gap={3} style={styles.sliderRow}>
        <DelaySlider label={t('compare.delayAmount')} delayMs={delayMs} onChange={onChange} />
        <Text variant="smallLabel" isNumeric isCompact>
            {formatSeconds(delayMs)}
        </Text>
    </Row>
);
