import { router } from 'expo-router';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Icon, type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon/icon-tile';
import { Row } from '@/components/layout/stacks';
import { TitleBlock } from '@/components/layout/title-block';
import { Pressable } from '@/components/pressable';
import { useChooseSong } from '@/hooks/use-choose-song';
import { getMessage, t } from '@/locale';
import { joinDetails } from '@/locale/format';
import { useServices } from '@/services/context';
import { useMusic } from '@/stores';

interface BarProps extends PropsWithChildren {
    icon: IconName;
    title: string;
    message: string;
    onPress: () => void;
}

const styles = StyleSheet.create((theme) => ({
    bar: {
        paddingRight: theme.spacing(2.5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing(3),
        padding: theme.spacing(2.5),
    },
}));

const Bar: FC<BarProps> = ({ icon, title, message, onPress, children }) => (
    <Row style={styles.bar}>
        <Pressable style={styles.content} onPress={() => onPress()}>
            <IconTile name={icon} />
            <TitleBlock title={title} subtitle={message} />
            {!children && <Icon name="chevronRight" size={18} color="secondaryText" />}
        </Pressable>
        {children}
    </Row>
);

export const MusicBar: FC = () => {
    const { systemSettings } = useServices();
    const { song, state, problem, toggleSong, dismissProblem } = useMusic();
    const chooseSong = useChooseSong();
    const isPlaying = state === 'playing';

    function openSettings(): void {
        dismissProblem();
        systemSettings.openAppSettings();
    }

    if (problem) {
        return (
            <Bar
                icon="alert"
                {...getMessage(`music.problem.${problem}`)}
                onPress={problem === 'denied' ? openSettings : chooseSong}
            >
                <IconButton
                    icon="close"
                    label={t('common.close')}
                    variant="plain"
                    onPress={dismissProblem}
                />
            </Bar>
        );
    }
    if (song === null) {
        return (
            <Bar
                icon="music"
                title={t('music.prompt')}
                message={t('music.promptHint')}
                onPress={chooseSong}
            />
        );
    }

    return (
        <Bar
            icon="music"
            title={song.title}
            message={joinDetails(song.artist, t(`music.state.${state}`))}
            onPress={() => router.navigate('/song-options')}
        >
            <IconButton
                icon={isPlaying ? 'pause' : 'play'}
                label={t(isPlaying ? 'music.pause' : 'music.play')}
                variant="primary"
                isDisabled={state === 'pausedForRecording'}
                onPress={toggleSong}
            />
        </Bar>
    );
};
