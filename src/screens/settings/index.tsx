import { router } from 'expo-router';
import type { FC } from 'react';

import { ScrollContent } from '@/components/layout/screen';
import { TabScreen } from '@/components/layout/tab-screen';
import { Text } from '@/components/text';
import { t } from '@/locale';

import { DataGroup } from './components/data-group';
import { PlaybackGroup } from './components/playback-group';
import { LinkRow, SettingsGroup } from './components/settings-group';
import appConfig from '../../../app.json';

const SettingsScreen: FC = () => (
    <TabScreen title={t('settings.title')}>
        <ScrollContent gap={4}>
            <PlaybackGroup />
            <DataGroup />
            <SettingsGroup title={t('settings.groups.about')}>
                <LinkRow
                    label={t('settings.privacy.title')}
                    onPress={() => router.navigate('/privacy')}
                />
                <LinkRow
                    label={t('settings.safety.title')}
                    onPress={() => router.navigate('/safety')}
                />
            </SettingsGroup>
            <Text variant="caption" color="secondaryText" isCentered>
                {t('settings.version', { version: appConfig.expo.version })}
            </Text>
        </ScrollContent>
    </TabScreen>
);

export default SettingsScreen;
