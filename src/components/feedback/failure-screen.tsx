import type { FC } from 'react';

import { t } from '@/locale';

import { useGoBack } from '../use-go-back';
import { MessageScreen } from './message-screen';

interface FailureScreenProps {
    title: string;
    message: string;
}

/** Replaces a screen that cannot do its job, and offers the way back. */
export const FailureScreen: FC<FailureScreenProps> = ({ title, message }) => {
    const goBack = useGoBack();

    return (
        <MessageScreen
            icon="alert"
            title={title}
            message={message}
            action={{ label: t('common.back'), onPress: goBack }}
        />
    );
};
