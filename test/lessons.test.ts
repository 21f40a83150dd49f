import { screen } from 'expo-router/testing-library';

import { LESSONS, loadLessonTrack } from '@/lessons';

import { openCompare, pickMine, playFor } from './app/flows';
import { pressControl, renderApp } from './app/render-app';

async function renderLessonAndCopy() {
    const services = await renderApp(undefined, '/lessons');

    await pressControl('Step touch');
    await pickMine(services, { content: 'mine', track: loadLessonTrack(LESSONS[0]) });

    return services;
}

test('filters the list by level', async () => {
    await renderApp(undefined, '/lessons');
    await pressControl('Advanced', 'radio');

    expect(screen.getAllByText(/^Advanced · /)).toHaveLength(5);
    expect(screen.queryByText(/^Beginner · /)).not.toBeOnTheScreen();
});

test('a tap fills Reference and returns to Home', async () => {
    await renderApp(undefined, '/lessons');
    await pressControl('Disco points');

    expect(screen.getByLabelText('Reference: Disco points')).toHaveTextContent(/Lesson · 0:30/);
});

test('Home leads a new user into the first lesson', async () => {
    await renderApp();
    await pressControl('No video yet? Start here');

    expect(screen).toHavePathname('/practice');
    expect(screen.getByRole('heading', { name: 'Step touch' })).toBeOnTheScreen();
});

test('loads no lesson track at launch or for the list', async () => {
    const loaders = LESSONS.map((lesson) => jest.spyOn(lesson, 'loadTrackData'));

    await renderApp();
    await pressControl('Lessons');

    expect(loaders.flatMap((loader) => loader.mock.calls)).toEqual([]);
});

test('analyses only Mine when the reference is a lesson', async () => {
    const { poseDetector, videoStorage } = await renderLessonAndCopy();
    const detect = jest.spyOn(poseDetector, 'detect');

    await openCompare();

    expect(new Set(detect.mock.calls.map(([videoUri]) => videoUri))).toEqual(
        new Set([videoStorage.getFileUri('imports/mine.mov')]),
    );
});

test('shows the best score of a lesson', async () => {
    await renderLessonAndCopy();
    await openCompare();
    await playFor(3000);
    await pressControl('Back');
    await pressControl('Lessons');

    expect(screen.getByLabelText('Best 100')).toBeOnTheScreen();
    expect(screen.getByText('1 of 20 scored')).toBeOnTheScreen();
});
