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
import { createDanceTrack, rotateJoint, shiftTrack } from './tracks';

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

test.each([
    { elbowErrorDeg: 0, badgeText: 'New best · +5' },
    { elbowErrorDeg: 30, badgeText: 'Matches your best' },
    { elbowErrorDeg: 48, badgeText: '−3 vs. your best' },
])(
    'shows "$badgeText" against the whole of the earlier best',
    async ({ elbowErrorDeg, badgeText }) => {
        // This scores 90 in its first half, which is played, and 95 as a whole.
        const earlierTrack = rotateJoint(DANCE, {
            jointName: 'leftElbow',
            angleDeg: 60,
            endMs: 15_000,
        });
        const laterTrack = rotateJoint(DANCE, { jointName: 'leftElbow', angleDeg: elbowErrorDeg });
        const { services } = await renderCompare(earlierTrack);

        await playFor(3000);
        await pressControl('Back');
        await pickMine(services, { content: 'later', track: laterTrack });
        await openCompare();
        await pressControl('Review');

        expect(screen.getByText(badgeText)).toBeOnTheScreen();
    },
);

test('opens Recording from "Record again"', async () => {
    await renderCompare();
    await pressControl('Review');
    await pressControl('Record again');

    expect(screen).toHavePathname('/recording');
});
