import { act, fireEvent, screen } from 'expo-router/testing-library';

import { openCompare, openRecording, renderFilledSlots } from './app/flows';
import { advanceTime, pressControl, renderApp, restartApp } from './app/render-app';
import { type FakeMusicPicker, SONG } from './fakes/music';

const OTHER_SONG = { persistentId: '2', title: 'Café rumba', artist: null };

async function renderMusicPick(nextPick?: FakeMusicPicker['nextPick']) {
    const services = await renderApp();

    services.musicPicker.songs = [SONG, OTHER_SONG];
    services.musicPicker.nextPick = nextPick ?? { status: 'picked', song: SONG };
    await pressControl('Practice with your music');

    return services;
}

async function renderSlotsWithMusic() {
    const services = await renderFilledSlots();

    await pressControl('Practice with your music');

    return services;
}

test('plays a picked song', async () => {
    const { audio } = await renderMusicPick();

    expect(screen.getByText('Studio · Looping')).toBeOnTheScreen();
    expect(audio.isSongPlaying).toBe(true);
});

test('pauses the song', async () => {
    const { audio } = await renderMusicPick();

    await pressControl('Pause music');

    expect(audio.isSongPlaying).toBe(false);
});

test('plays only the new song after a change', async () => {
    const { audio, musicPicker } = await renderMusicPick();

    musicPicker.nextPick = { status: 'picked', song: OTHER_SONG };
    await pressControl('Warm-up mix');
    await pressControl('Change song');

    expect([...audio.playingUris]).toEqual(['song://2']);
});

test('removes the song', async () => {
    const { audio } = await renderMusicPick();

    await pressControl('Warm-up mix');
    await pressControl('Remove song');

    expect(screen.getByText('Practice with your music')).toBeOnTheScreen();
    expect(audio.isSongPlaying).toBe(false);
});

test('remembers the song after a restart without starting it', async () => {
    const services = await renderMusicPick();

    await restartApp(services);

    expect(screen.getByText('Warm-up mix')).toBeOnTheScreen();
    expect(services.audio.isSongPlaying).toBe(false);
});

test('says so when the remembered song has been deleted', async () => {
    const services = await renderMusicPick();

    services.musicPicker.songs = [];
    await restartApp(services);
    await pressControl('Play music');

    expect(screen.getByText('That song is no longer on this phone')).toBeOnTheScreen();
});

test('shows a pause by the system', async () => {
    const { audio } = await renderMusicPick();

    act(() => audio.interruptSong());

    expect(screen.getByText('Studio · Paused')).toBeOnTheScreen();
});

test('links "Allow music access" to the settings', async () => {
    const { systemSettings } = await renderMusicPick({ status: 'denied' });

    await pressControl('Allow music access');

    expect(systemSettings.openAppSettings).toHaveBeenCalled();
});

test('says so when a song cannot be played', async () => {
    await renderMusicPick({ status: 'notPlayable' });

    expect(screen.getByText("This song can't be played offline")).toBeOnTheScreen();
});

describe('the song list', () => {
    test('searches without regard to case or accents', async () => {
        await renderMusicPick('songList');
        fireEvent.changeText(screen.getByLabelText('Search songs or artists'), 'CAFE');
        await advanceTime();

        expect(screen.getByText('Café rumba')).toBeOnTheScreen();
        expect(screen.queryByText('Warm-up mix')).not.toBeOnTheScreen();
    });

    test('plays the chosen song and returns to Home', async () => {
        const { audio } = await renderMusicPick('songList');

        await pressControl('Café rumba');

        expect([...audio.playingUris]).toEqual(['song://2']);
        expect(screen).toHavePathname('/');
    });

    test('can be opened again after it was closed', async () => {
        await renderMusicPick('songList');
        await pressControl('Close');
        await pressControl('Practice with your music');

        expect(screen).toHavePathname('/songs');
    });
});

describe('in Compare', () => {
    test('the song replaces the sound of the reference', async () => {
        const services = await renderSlotsWithMusic();

        await openCompare();

        expect(services.audio.isSongPlaying).toBe(true);
        expect(services.getOpenPlayers()).toMatchObject([{ isMuted: true }, { isMuted: true }]);
    });

    test('pausing the song restores the sound of the reference', async () => {
        const services = await renderSlotsWithMusic();

        await openCompare();
        await pressControl('Pause music');

        expect(services.audio.isSongPlaying).toBe(false);
        expect(services.getOpenPlayers()).toMatchObject([{ isMuted: false }, { isMuted: true }]);
    });
});

describe('leaving Recording', () => {
    test('resumes a song that was playing', async () => {
        const { audio } = await renderSlotsWithMusic();

        await openRecording();
        await pressControl('Close');

        expect(audio.isSongPlaying).toBe(true);
    });

    test('resumes it after a camera failure too', async () => {
        const { audio, camera } = await renderSlotsWithMusic();

        camera.isAvailable = false;
        await pressControl('Record');
        await pressControl('Back');

        expect(audio.isSongPlaying).toBe(true);
    });

    test('keeps a paused song silent', async () => {
        const { audio } = await renderSlotsWithMusic();

        await pressControl('Pause music');
        await openRecording();
        await pressControl('Close');

        expect(audio.isSongPlaying).toBe(false);
    });

    test('restores the audio mode', async () => {
        const { audio } = await renderFilledSlots();

        await openRecording();
        expect(audio.isRecordingMode).toBe(true);
        await pressControl('Close');

        expect(audio.isRecordingMode).toBe(false);
    });
});
