import { router } from 'expo-router';
import type { FC } from 'react';

import { MessageScreen } from '@/components/feedback/message-screen';
import { getMessage, t } from '@/locale';

const NotFoundScreen: FC = () => (
    <MessageScreen
        icon="search"
        {...getMessage('common.notFound')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
    />
);

export default NotFoundScreen;
