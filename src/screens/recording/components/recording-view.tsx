import { StatusBar } from 'expo-status-bar';
import { type FC, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FailureScreen } from '@/components/feedback/failure-screen';
import { getMessage } from '@/locale';
import { getRecordingRange } from '@/recording/plan';
import { useServices } from '@/services/context';
import { useSettings } from '@/stores';
import type { PlayableVideo } from '@/videos/load-video';
import type { RecordingTarget } from '@/videos/store-recording';

import { Countdown } from './countdown';
import { PictureInPicture } from './picture-in-picture';
import { SafetyNote } from './safety-note';
import { ShutterBar } from './shutter-bar';
import { TopBar } from './top-bar';
import { useRecorder } from '../hooks/use-recorder';
import { useReferencePlayer } from '../hooks/use-reference-player';

interface RecordingViewProps {
    reference: PlayableVideo;
    target: RecordingTarget;
    /** Whether the reference is shown mirrored. */
    isMirrored: boolean;
}

const styles = StyleSheet.create((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.videoBackground },
    reference: (isMirrored: boolean) => ({ flex: 1, transform: [{ scaleX: isMirrored ? -1 : 1 }] }),
}));

export const RecordingView: FC<RecordingViewProps> = ({ reference, target, isMirrored }) => {
    const { camera } = useServices();
    const { safetyNoteSeen } = useSettings();
    const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'unavailable'>(
        'starting',
    );
    const range = getRecordingRange(reference.durationMs, target.section);
    const { player, status: playerStatus } = useReferencePlayer(reference.uri, range.startMs);
    const { phase, pressShutter } = useRecorder({ referencePlayer: player, range, target });

    if (playerStatus === 'failed') {
        return <FailureScreen {...getMessage('playback.failed')} />;
    }
    if (cameraStatus === 'unavailable' && phase.name === 'idle') {
        return <FailureScreen {...getMessage('recording.cameraUnavailable')} />;
    }

    return (
        <View style={styles.screen}>
            <StatusBar style="light" />
            <PictureInPicture
                referenceSize={reference}
                canSwap={phase.name === 'idle' || phase.name === 'countdown'}
                referenceView={
                    <View style={styles.reference(isMirrored)} testID="recording-reference">
                        <player.View />
                    </View>
                }
                cameraView={
                    <camera.Preview
                        onReady={() => setCameraStatus('ready')}
                        onUnavailable={() => setCameraStatus('unavailable')}
                    />
                }
            />
            {phase.name === 'countdown' && <Countdown secondsLeft={phase.secondsLeft} />}
            <TopBar phase={phase} durationMs={range.endMs - range.startMs} />
            {safetyNoteSeen ? (
                <ShutterBar
                    phase={phase}
                    section={target.section}
                    isReady={cameraStatus === 'ready' && playerStatus === 'ready'}
                    onPress={pressShutter}
                />
            ) : (
                <SafetyNote />
            )}
        </View>
    );
};
