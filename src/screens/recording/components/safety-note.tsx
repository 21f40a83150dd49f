import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { IconTile } from '@/components/icon/icon-tile';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { Text } from '@/components/text';
import { t } from '@/locale';
import { useSettings } from '@/stores';

const styles = StyleSheet.create((theme, runtime) => ({
    note: {
        position: 'absolute',
        right: theme.gutter,
        bottom: runtime.insets.bottom + theme.gutter,
        left: theme.gutter,
    },
}));

export const SafetyNote: FC = () => {
    const { updateSettings } = useSettings();

    return (
        <View style={styles.note}>
            <Card gap={3}>
                <Row gap={3}>
                    <IconTile name="alert" />
                    <Text variant="heading" role="heading" isNarrow>
                        {t('recording.safety.title')}
                    </Text>
                </Row>
                <Text color="secondaryText" isNarrow>
                    {t('recording.safety.message')}
                </Text>
                <Button
                    label={t('recording.safety.confirm')}
                    onPress={() => updateSettings({ safetyNoteSeen: true })}
                />
            </Card>
        </View>
    );
};
