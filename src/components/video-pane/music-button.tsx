import type { FC } from 'react';

import { t } from '@/locale';

import { PaneCorner } from './pane-corner';
import { IconButton } from '../buttons/icon-button';

interface MusicButtonProps {
    isPlaying: boolean;
    onToggle: () => void;
}

/** Plays and pauses the user's song from the corner of a video. */
export const MusicButton: FC<MusicButtonProps> = ({ isPlaying, onToggle }) => (
    <PaneCorner>
        <IconButton
            icon="music"
            label={t(isPlaying ? 'music.pause' : 'music.play')}
            variant={isPlaying ? 'accent' : 'overVideo'}
            onPress={onToggle}
        />
    </PaneCorner>
);
