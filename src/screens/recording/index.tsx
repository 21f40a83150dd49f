import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import type { FC } from 'react';

import { FailureScreen } from '@/components/feedback/failure-screen';
import { Screen } from '@/components/layout/screen';
import type { RecordingParams } from '@/hooks/route-params';
import { usePlayableVideo } from '@/hooks/use-videos';
import { getMessage } from '@/locale';

import { RecordingView } from './components/recording-view';
import { useRecordingAudio } from './hooks/use-recording-audio';
import { useRecordingTarget } from './hooks/use-recording-target';

const RecordingScreen: FC = () => {
    const params = useLocalSearchParams<RecordingParams>();
    const target = useRecordingTarget(params);
    const { data: reference, isError } = usePlayableVideo(target.referenceId);
    const isAudioConfigured = useRecordingAudio();

    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    if (reference && isAudioConfigured) {
        return (
            <RecordingView
                reference={reference}
                target={target}
                isMirrored={params.isMirrored === 'true'}
            />
        );
    }

    return isError ? <FailureScreen {...getMessage('videos.unavailable')} /> : <Screen />;
};

export default RecordingScreen;
