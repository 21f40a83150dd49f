import type { FC } from 'react';

import { IconTile } from '@/components/icon/icon-tile';
import { PressableCard } from '@/components/layout/pressable-card';
import { TitleBlock } from '@/components/layout/title-block';
import { t } from '@/locale';
import type { Song } from '@/services/music-picker';

interface SongRowProps {
    song: Song;
    onPress: () => void;
}

export const SongRow: FC<SongRowProps> = ({ song, onPress }) => (
    <PressableCard onPress={onPress}>
        <IconTile name="music" />
        <TitleBlock title={song.title} subtitle={song.artist ?? t('music.list.unknownArtist')} />
    </PressableCard>
);
