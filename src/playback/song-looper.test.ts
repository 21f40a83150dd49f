import { SongLooper } from './song-looper';
import { FakeAudio, FakeMusicPicker, SONG } from '../../test/fakes/music';

function createLooper() {
    const audio = new FakeAudio();

    return {
        audio,
        looper: new SongLooper({ audio, musicPicker: new FakeMusicPicker() }, () => {}),
    };
}

test.each(['pause', 'unload'] as const)(
    'stays silent after %s while the song is loading',
    async (command) => {
        const { audio, looper } = createLooper();
        const playRequest = looper.play(SONG);

        looper[command]();
        await playRequest;

        expect(audio.isSongPlaying).toBe(false);
    },
);

test('reports a song that fails to load as not playable', async () => {
    const { audio, looper } = createLooper();

    jest.spyOn(audio, 'loadSong').mockRejectedValue(new Error('unsupported codec'));

    expect(await looper.play(SONG)).toBe('notPlayable');
});
