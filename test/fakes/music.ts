import type { Audio, AudioCue } from '@/services/audio';
import type {
    MusicPicker,
    Song,
    SongListPresenter,
    SongLookupResult,
    SongPickResult,
} from '@/services/music-picker';

export const SONG: Song = { persistentId: '1', title: 'Warm-up mix', artist: 'Studio' };

export class FakeMusicPicker implements MusicPicker {
    songs = [SONG];
    /** The result of iOS's system picker, or `songList` for Android's behaviour. */
    nextPick: SongPickResult | 'songList' = { status: 'picked', song: SONG };

    async pickSong(presentSongList: SongListPresenter): Promise<SongPickResult> {
        if (this.nextPick !== 'songList') {
            return this.nextPick;
        }

        const song = await presentSongList(this.songs);

        return song ? { status: 'picked', song } : { status: 'cancelled' };
    }

    async findSong(persistentId: string): Promise<SongLookupResult> {
        const isFound = this.songs.some((song) => song.persistentId === persistentId);

        return isFound ? { status: 'found', uri: `song://${persistentId}` } : { status: 'missing' };
    }
}

export class FakeAudio implements Audio {
    isRecordingMode = false;
    readonly playedCues: AudioCue[] = [];
    readonly playingUris = new Set<string>();
    /** Pauses the loaded song, as when headphones disconnect. */
    interruptSong = () => {};

    get isSongPlaying() {
        return this.playingUris.size > 0;
    }

    async loadSong(songUri: string, onSystemPause: () => void) {
        const pause = () => this.playingUris.delete(songUri);

        this.interruptSong = () => {
            pause();
            onSystemPause();
        };

        return { play: () => this.playingUris.add(songUri), pause, release: pause };
    }

    playCue(cue: AudioCue) {
        this.playedCues.push(cue);
    }

    async setRecordingMode(isRecording: boolean) {
        this.isRecordingMode = isRecording;
    }
}
