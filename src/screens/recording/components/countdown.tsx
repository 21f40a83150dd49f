import { impactAsync } from 'expo-haptics';
import { type FC, useEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/feedback/badge';
import { Text } from '@/components/text';
import { t } from '@/locale';
import { COUNTDOWN_SECONDS } from '@/recording/countdown';

const styles = StyleSheet.create((theme) => ({
    countdown: {
        ...StyleSheet.absoluteFillObject,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
        backgroundColor: theme.colors.videoDim,
    },
}));

export const Countdown: FC<{ secondsLeft: number }> = ({ secondsLeft }) => {
    useEffect(() => {
        impactAsync();
    }, [secondsLeft]);

    return (
        <View style={styles.countdown} role="timer">
            <Text variant="countdown" color="onVideo" isNumeric allowFontScaling={false}>
                {secondsLeft}
            </Text>
            {secondsLeft > COUNTDOWN_SECONDS && (
                <Badge label={t('recording.getReady')} tone="overVideo" textVariant="heading" />
            )}
        </View>
    );
};
