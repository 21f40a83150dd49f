import { screen } from 'expo-router/testing-library';

import {
    createLeftArmFault,
    dragGesture,
    playFor,
    renderCompare,
    renderFilledSlots,
    startRecording,
    waitForCompare,
} from './app/flows';
import { advanceTime, pressControl } from './app/render-app';
import { getSessions } from './app/sessions';
import type { FakeServices } from './fakes';
import { createDanceTrack, shiftTrack } from './tracks';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** Opens Practice and loops 10.5–13.5 s. */
async function openPracticeLoop() {
    await pressControl('Practise with the reference');
    await dragGesture('loop-handle-A', { translationX: 105 });
    await dragGesture('loop-handle-B', { translationX: -165 });
}

async function startSectionRecording({ camera }: FakeServices) {
    // A faultless performance from the start of the lead-in.
    camera.createTrack = (durationMs) =>
        shiftTrack(createDanceTrack({ durationMs: 8500 + durationMs }), -8500);
    await pressControl('Record this part');
    await pressControl('Got it');
    await startRecording();
}

describe('Practice', () => {
    test('plays the reference alone at the chosen speed', async () => {
        const services = await renderFilledSlots();

        await pressControl('Practise with the reference');
        await pressControl('0.5×', 'radio');
        await playFor(2000);

        expect(services.getOpenPlayers()).toMatchObject([{ timeMs: 1000 }]);
    });

    test('mirrors the reference', async () => {
        await renderFilledSlots();
        await pressControl('Practise with the reference');
        await pressControl('Mirror', 'switch');

        expect(screen.getByTestId('pane-content', { hidden: true })).toHaveStyle(MIRRORED_STYLE);
    });

    test('keeps the reference mirrored while recording', async () => {
        await renderFilledSlots();
        await pressControl('Practise with the reference');
        await pressControl('Mirror', 'switch');
        await pressControl('Record');

        expect(screen.getByTestId('recording-reference', { hidden: true })).toHaveStyle(
            MIRRORED_STYLE,
        );
    });

    test('starts an active loop at A', async () => {
        const services = await renderFilledSlots();

        await openPracticeLoop();
        await playFor(1000);

        expect(services.getOpenPlayers()).toMatchObject([{ timeMs: 11_500 }]);
    });
});

describe('Record this part', () => {
    async function renderSectionRecordingFromCompare() {
        const { services } = await renderCompare(createLeftArmFault(12_000));

        await pressControl('Jump to biggest gap');
        await advanceTime(3000);
        await startSectionRecording(services);

        return services;
    }

    test('starts the reference 2 s before the section', async () => {
        const services = await renderSectionRecordingFromCompare();

        expect(services.getOpenPlayers().filter((player) => player.isPlaying)).toMatchObject([
            { timeMs: 8500 },
        ]);
    });

    test('stops by itself and loops the section in Compare', async () => {
        await renderSectionRecordingFromCompare();
        await waitForCompare();

        expect(screen.getByText('Loop 0:10.5 – 0:13.5')).toBeOnTheScreen();
    });

    test('shows the score of the section before and after', async () => {
        await renderSectionRecordingFromCompare();
        await waitForCompare();

        expect(screen.getByText('This part: 96 → 100')).toBeOnTheScreen();
    });

    test('saves the session from which it was started', async () => {
        const services = await renderSectionRecordingFromCompare();

        await waitForCompare();

        expect(getSessions(services)).toMatchObject([{ mineId: 'mine', overall: 96 }]);
    });

    test('takes the score before from the latest session when started in Practice', async () => {
        const { services } = await renderCompare(createLeftArmFault(12_000));

        await playFor(3000);
        await pressControl('Back');
        await openPracticeLoop();
        await startSectionRecording(services);
        await waitForCompare();

        expect(screen.getByText('This part: 96 → 100')).toBeOnTheScreen();
    });

    test('shows the new score alone when there is no earlier one', async () => {
        const services = await renderFilledSlots();

        await openPracticeLoop();
        await startSectionRecording(services);
        await waitForCompare();

        expect(screen.getByText('This part: 100')).toBeOnTheScreen();
    });
});
