import { onlineManager } from '@tanstack/react-query';
import { screen } from 'expo-router/testing-library';

import { LESSONS, loadLessonTrack } from '@/lessons';

import {
    createLeftArmFault,
    dragGesture,
    openCompare,
    openRecording,
    pickMine,
    playFor,
    renderCompare,
    renderFilledSlots,
    scrubTo,
    startRecording,
    swipeSessionOpen,
} from './app/flows';
import { countSegments } from './app/overlays';
import { advanceTime, pressControl, renderApp } from './app/render-app';
import { createServicesWithSessions } from './app/sessions';

afterEach(() => onlineManager.setOnline(true));

describe('1. a fresh install', () => {
    test('has empty slots and a disabled Compare button', async () => {
        await renderApp();

        expect(screen.getByLabelText('Reference: Choose')).toBeOnTheScreen();
        expect(screen.getByLabelText('Mine: Choose')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
    });

    test('has no sessions', async () => {
        await renderApp();
        await pressControl('History');

        expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    });
});

describe('2. tapping Compare', () => {
    test('shows the progress of the analysis', async () => {
        await renderFilledSlots();
        await pressControl('Compare');
        await advanceTime(750);

        expect(screen.getByText('Analysing 50%')).toBeOnTheScreen();
    });

    test('then shows two coloured skeletons and five part scores', async () => {
        await renderCompare();

        expect(countSegments('skeleton-green')).toEqual([12, 12]);
        for (const part of ['Left arm', 'Right arm', 'Torso', 'Left leg', 'Right leg']) {
            expect(screen.getByLabelText(`${part} 100`)).toBeOnTheScreen();
        }
    });
});

test('3. both videos play in step at 0.25×', async () => {
    const { referencePlayer, minePlayer } = await renderCompare();

    await pressControl('0.25×', 'radio');
    await playFor(4000);

    expect([referencePlayer.timeMs, minePlayer.timeMs]).toEqual([1000, 1000]);
});

describe('4. delayed sync at 500 ms', () => {
    test('plays Mine 0.5 s behind the reference', async () => {
        const { referencePlayer, minePlayer } = await renderCompare();

        await pressControl('Delay', 'switch');
        await playFor(2000);

        expect([referencePlayer.timeMs, minePlayer.timeMs]).toEqual([2500, 2000]);
    });

    test('scores Mine against the frame that the reference showed 0.5 s earlier', async () => {
        const { referencePlayer } = await renderCompare(createLeftArmFault(12_000));

        await pressControl('Delay', 'switch');
        await scrubTo(12_300);

        expect(referencePlayer.timeMs).toBe(12_800);
        expect(screen.getByLabelText('Left arm 35')).toBeOnTheScreen();
        expect(screen.getByLabelText('Right arm 100')).toBeOnTheScreen();
    });
});

test('5. a left arm that scores 35 is drawn red when paused', async () => {
    await renderCompare(createLeftArmFault(2000));
    await playFor(2000);
    await pressControl('Pause');
    await advanceTime(50);

    expect(screen.getByLabelText('Left arm 35')).toBeOnTheScreen();
    expect(countSegments('skeleton-red')).toEqual([2, 2]);
});

describe('6. jumping to a biggest gap at 12.0 s', () => {
    test('sets the loop to 10.5–13.5 s', async () => {
        await renderCompare(createLeftArmFault(12_000));
        await pressControl('Jump to biggest gap');

        expect(screen.getByText('Loop 0:10.5 – 0:13.5')).toBeOnTheScreen();
    });

    test('repeats the loop', async () => {
        const { referencePlayer, minePlayer } = await renderCompare(createLeftArmFault(12_000));

        await pressControl('Jump to biggest gap');
        await advanceTime(7000);

        expect([referencePlayer.timeMs, minePlayer.timeMs]).toEqual([11_500, 11_500]);
    });
});

test('7. a biggest gap at 0.8 s gives the loop 0–2.3 s', async () => {
    await renderCompare(createLeftArmFault(800));
    await pressControl('Jump to biggest gap');

    expect(screen.getByText('Loop 0:00.0 – 0:02.3')).toBeOnTheScreen();
});

test('8. handle B, dragged to 200 ms after A, stops 500 ms after it', async () => {
    await renderCompare();
    await dragGesture('loop-handle-A', { translationX: 100 });
    await dragGesture('loop-handle-B', { translationX: -198 });

    expect(screen.getByText('Loop 0:10.0 – 0:10.5')).toBeOnTheScreen();
});

describe('9. recording while music loops', () => {
    async function renderRecordingWithMusic() {
        const services = await renderFilledSlots();

        await pressControl(/Practice with your music/);
        expect(services.audio.isSongPlaying).toBe(true);
        await openRecording();

        return services;
    }

    test('keeps the song silent through the countdown and the recording', async () => {
        const { audio } = await renderRecordingWithMusic();

        await pressControl('Start recording');
        for (let second = 0; second < 8; second++) {
            expect(audio.isSongPlaying).toBe(false);
            await advanceTime(1000);
        }
    });

    test('resumes the song and starts Analysis after Stop', async () => {
        const { audio } = await renderRecordingWithMusic();

        await startRecording();
        await advanceTime(5000);
        await pressControl('Stop recording');

        expect(screen.getByText('Finding your moves')).toBeOnTheScreen();
        expect(audio.isSongPlaying).toBe(true);
    });
});

test('10. sessions of 62 and 70 give two points and "+8"', async () => {
    await renderApp(await createServicesWithSessions({ overall: 62 }, { overall: 70 }));
    await pressControl('History');

    expect(screen.getAllByTestId('score-marker')).toHaveLength(2);
    expect(screen.getByText('vs. last time +8')).toBeOnTheScreen();
});

test('11. a comparison with a lesson works offline', async () => {
    onlineManager.setOnline(false);

    const services = await renderApp();

    await pressControl('Lessons');
    await pressControl('Step touch');
    await pickMine(services, { content: 'mine', track: loadLessonTrack(LESSONS[0]) });
    await openCompare();

    expect(screen.getByLabelText('Overall score 100')).toBeOnTheScreen();
});

test('12. swiping a session away recomputes the graph and the indicator', async () => {
    await renderApp(
        await createServicesWithSessions({ overall: 65 }, { overall: 62 }, { overall: 70 }),
    );
    await pressControl('History');
    await swipeSessionOpen('session-2');
    await pressControl('Delete session');

    expect(screen.getByLabelText('Recent scores, oldest first: 65, 62')).toBeOnTheScreen();
    expect(screen.getByText('vs. last time −3')).toBeOnTheScreen();
});
