import type { Services } from '@/services';
import type { SongPlayer } from '@/services/audio';
import type { Song } from '@/services/music-picker';

export type SongProblem = 'denied' | 'notPlayable' | 'missing';

type LoadResult = { player: SongPlayer; problem: null } | { player: null; problem: SongProblem };

/** Loops one song of the music library, which it loads on the first `play`. */
export class SongLooper {
    private loadRequest: Promise<LoadResult> | null = null;
    private player: SongPlayer | null = null;
    private shouldPlay = false;

    constructor(
        private readonly services: Pick<Services, 'audio' | 'musicPicker'>,
        private readonly onSystemPause: () => void,
    ) {}

    /** A `pause` or `unload` while the song is loading keeps it silent. */
    async play(song: Song): Promise<SongProblem | null> {
        const loadRequest = this.loadRequest ?? this.loadSong(song);

        this.loadRequest = loadRequest;
        this.shouldPlay = true;

        const { player, problem } = await loadRequest;

        if (this.loadRequest !== loadRequest) {
            return null;
        }

        this.player = player;
        if (player === null) {
            this.unload();
        } else if (this.shouldPlay) {
            player.play();
        }

        return problem;
    }

    pause(): void {
        this.shouldPlay = false;
        this.player?.pause();
    }

    unload(): void {
        this.loadRequest?.then(({ player }) => player?.release());
        this.loadRequest = null;
        this.player = null;
    }

    private async loadSong({ persistentId }: Song): Promise<LoadResult> {
        const { audio, musicPicker } = this.services;

        try {
            const lookup = await musicPicker.findSong(persistentId);

            if (lookup.status !== 'found') {
                return { player: null, problem: lookup.status };
            }

            return { player: await audio.loadSong(lookup.uri, this.onSystemPause), problem: null };
        } catch {
            return { player: null, problem: 'notPlayable' };
        }
    }
}
