import { screen } from 'expo-router/testing-library';

import {
    createLeftArmFault,
    DANCE,
    openCompare,
    pickMine,
    playFor,
    renderCompare,
} from './app/flows';
import { pressControl } from './app/render-app';
import { createDanceTrack, shiftTrack } from './tracks';

test('names the limb and time of a weak moment', async () => {
    await renderCompare(createLeftArmFault(12_000));
    await pressControl('Review');

    expect(screen.getByRole('button', { name: '0:12 · Left arm' })).toHaveTextContent(
        /your left arm/,
    );
});

test('shows the matching frame of each video', async () => {
    const { services } = await renderCompare(shiftTrack(createLeftArmFault(12_000), 2000));
    const extractFrame = jest.spyOn(services.videoStorage, 'extractFrame');

    await pressControl('Review');

    const [[, referenceTMs], [, mineTMs]] = extractFrame.mock.calls;

    expect(mineTMs - referenceTMs).toBe(2000);
});

test('loops a moment when it is tapped', async () => {
    const { minePlayer } = await renderCompare(createLeftArmFault(12_000));

    await pressControl('Review');
    await pressControl('0:12 · Left arm');

    expect(screen.getByText(/^Loop 0:10\.\d – 0:13\.\d$/)).toBeOnTheScreen();
    expect(minePlayer.isPlaying).toBe(true);
});

test('pauses Compare while it is open', async () => {
    const { minePlayer } = await renderCompare();

    await playFor(500);
    await pressControl('Review');

    expect(minePlayer.isPlaying).toBe(false);
});

test('says that an exact copy is clean', async () => {
    await renderCompare();
    await pressControl('Review');

    expect(screen.getByText('That’s a clean take')).toBeOnTheScreen();
});

test('gives no correction for videos that are not aligned', async () => {
    await renderCompare(createDanceTrack({ durationMs: 30_000, seed: 7 }));
    await pressControl('Review');

    expect(screen.getByText('Line the videos up first')).toBeOnTheScreen();
    expect(screen.queryByText('Work on these')).not.toBeOnTheScreen();
});

test('shows the gain over the earlier best', async () => {
    const { services } = await renderCompare(createLeftArmFault(1500));

    // Of the 30 played frames, 10 score 87 and 20 score 100, so the session scores 96.
    await playFor(3000);
    await pressControl('Back');
    await pickMine(services, { content: 'better', track: DANCE });
    await openCompare();
    await pressControl('Review');

    expect(screen.getByText('New best · +4')).toBeOnTheScreen();
});

test('opens Recording from "Record again"', async () => {
    await renderCompare();
    await pressControl('Review');
    await pressControl('Record again');

    expect(screen).toHavePathname('/recording');
});
