import { Redirect, useLocalSearchParams } from 'expo-router';
import type { FC } from 'react';

import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import type { RenameParams } from '@/hooks/route-params';
import { useVideo } from '@/hooks/use-videos';
import { t } from '@/locale';

import { RenameForm } from './components/rename-form';

const RenameScreen: FC = () => {
    const video = useVideo(useLocalSearchParams<RenameParams>().videoId);

    if (video === null) {
        return <Redirect href="/" />;
    }

    return (
        <Screen>
            <Header title={t('videos.rename.title')} isModal />
            {video && <RenameForm video={video} />}
        </Screen>
    );
};

export default RenameScreen;
