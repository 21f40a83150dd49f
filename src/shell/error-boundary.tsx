import type { ErrorBoundaryProps } from 'expo-router';
import type { FC } from 'react';

import { MessageScreen } from '@/components/feedback/message-screen';
import { getMessage, t } from '@/locale';

export const ErrorBoundary: FC<ErrorBoundaryProps> = ({ retry }) => (
    <MessageScreen
        icon="alert"
        {...getMessage('common.crashed')}
        action={{ label: t('common.retry'), onPress: retry }}
    />
);
