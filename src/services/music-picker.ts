export interface Song {
    persistentId: string;
    title: string;
    artist: string | null;
}

export type SongPickResult =
    | { status: 'picked'; song: Song }
    | { status: 'cancelled' }
    | { status: 'denied' }
    | { status: 'notPlayable' };

export type SongLookupResult =
    { status: 'found'; uri: string } | { status: 'denied' } | { status: 'missing' };

/** Shows the app's own song list; resolves to null when the user closes it. */
export type SongListPresenter = (songs: Song[]) => Promise<Song | null>;

/** The device's music library. */
export interface MusicPicker {
    /** iOS shows the system picker. Android has none, and calls `presentSongList`. */
    pickSong(presentSongList: SongListPresenter): Promise<SongPickResult>;
    findSong(persistentId: string): Promise<SongLookupResult>;
}
