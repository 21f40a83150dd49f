import { type FC, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TextField } from '@/components/controls/text-field';
import { EmptyState } from '@/components/feedback/empty-state';
import { Header } from '@/components/layout/header';
import { List } from '@/components/layout/list';
import { Screen } from '@/components/layout/screen';
import { useGoBack } from '@/components/use-go-back';
import { getMessage, t } from '@/locale';
import type { Song } from '@/services/music-picker';
import { useMusic } from '@/stores';

import { SongRow } from './components/song-row';
import { searchSongs } from './search-songs';

const styles = StyleSheet.create((theme) => ({
    search: { paddingHorizontal: theme.gutter, paddingBottom: theme.gutter },
}));

const SongsScreen: FC = () => {
    const { songListRequest } = useMusic();
    const [query, setQuery] = useState('');
    const goBack = useGoBack();
    const songs = songListRequest?.songs ?? [];
    const emptyMessage = getMessage(songs.length === 0 ? 'music.list.empty' : 'music.list.noMatch');

    // Closing the screen cancels the request, unless a song has already resolved it.
    useEffect(() => () => songListRequest?.resolve(null), [songListRequest]);

    function selectSong(song: Song): void {
        songListRequest?.resolve(song);
        goBack();
    }

    return (
        <Screen>
            <Header title={t('music.list.title')} isModal />
            <View style={styles.search}>
                <TextField
                    icon="search"
                    aria-label={t('music.list.search')}
                    placeholder={t('music.list.search')}
                    value={query}
                    onChangeText={setQuery}
                    autoCorrect={false}
                    enterKeyHint="search"
                />
            </View>
            <List
                data={searchSongs(songs, query)}
                keyExtractor={(song) => song.persistentId}
                renderItem={({ item }) => <SongRow song={item} onPress={() => selectSong(item)} />}
                ListEmptyComponent={<EmptyState icon="music" {...emptyMessage} />}
            />
        </Screen>
    );
};

export default SongsScreen;
