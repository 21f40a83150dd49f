import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { t } from '@/locale';
import type { PlaybackController } from '@/playback/playback-controller';
import { MIN_TOUCH_SIZE } from '@/theme';

import { IconButton } from './buttons/icon-button';
import { ToggleButton } from './buttons/toggle-button';
import { SpeedControl } from './controls/speed-control';
import { Column, Row } from './layout/stacks';
import { useIsShortWindow } from './use-is-short-window';

interface TransportProps {
    controller: PlaybackController;
    /** The button opposite the loop toggle. */
    viewButton: ReactNode;
    /** Shown beside the speed control. */
    speedAccessory?: ReactNode;
}

const styles = StyleSheet.create({
    buttons: { justifyContent: 'space-between' },
});

export const Transport: FC<TransportProps> = ({ controller, viewButton, speedAccessory }) => {
    const isPlaying = useStore(controller.store, (state) => state.isPlaying);
    const speed = useStore(controller.store, (state) => state.speed);
    const loop = useStore(controller.store, (state) => state.loop);
    const isShortWindow = useIsShortWindow();

    return (
        <Column gap={isShortWindow ? 1.5 : 2}>
            <Row style={styles.buttons}>
                <ToggleButton
                    icon="loop"
                    label={t('playback.loop')}
                    isOn={loop.enabled}
                    onChange={(enabled) => controller.setLoop({ ...loop, enabled })}
                />
                <IconButton
                    icon="stepBack"
                    label={t('playback.previousFrame')}
                    variant="plain"
                    onPress={() => controller.stepFrame(-1)}
                />
                <IconButton
                    icon={isPlaying ? 'pause' : 'play'}
                    label={t(isPlaying ? 'playback.pause' : 'playback.play')}
                    variant="primary"
                    size={isShortWindow ? MIN_TOUCH_SIZE : 56}
                    onPress={() => (isPlaying ? controller.pause() : controller.play())}
                />
                <IconButton
                    icon="stepForward"
                    label={t('playback.nextFrame')}
                    variant="plain"
                    onPress={() => controller.stepFrame(1)}
                />
                {viewButton}
            </Row>
            <Row gap={2}>
                <SpeedControl
                    label={t('playback.speed')}
                    speed={speed}
                    onChange={(newSpeed) => controller.setSpeed(newSpeed)}
                />
                {speedAccessory}
            </Row>
        </Column>
    );
};
