import type { FC } from 'react';

import { t } from '@/locale';

import { IconButton } from './icon-button';

interface MusicButtonProps {
    isPlaying: boolean;
    onPress: () => void;
}

/** Plays and pauses the user's song from over a video. */
export const MusicButton: FC<MusicButtonProps> = ({ isPlaying, onPress }) => (
    <IconButton
        icon="music"
        label={t(isPlaying ? 'music.pause' : 'music.play')}
        variant={isPlaying ? 'accent' : 'overVideo'}
        onPress={() => onPress()}
    />
);
