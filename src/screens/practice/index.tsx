import { useLocalSearchParams } from 'expo-router';
import type { FC } from 'react';

import { FailureScreen } from '@/components/feedback/failure-screen';
import { Screen } from '@/components/layout/screen';
import type { PracticeParams } from '@/hooks/route-params';
import { usePlayableVideo } from '@/hooks/use-videos';
import { getMessage } from '@/locale';

import { PracticeView } from './components/practice-view';

const PracticeScreen: FC = () => {
    const { referenceId } = useLocalSearchParams<PracticeParams>();
    const { data: reference, isError } = usePlayableVideo(referenceId);

    if (reference) {
        return <PracticeView reference={reference} />;
    }

    return isError ? <FailureScreen {...getMessage('videos.unavailable')} /> : <Screen />;
};

export default PracticeScreen;
