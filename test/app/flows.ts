import { act, screen } from 'expo-router/testing-library';
import { GestureDetector, type GestureType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { PoseTrack } from '@/scoring';

import type { FakeServices } from '../fakes';
import type { FakeVideoLibrary } from '../fakes/video-library';
import { createDanceTrack, rotateJoint } from '../tracks';
import { advanceTime, pressControl, renderApp } from './render-app';

const ANALYSIS_STEP_MS = 250;
const ANALYSIS_TIMEOUT_MS = 120_000;

export const DANCE = createDanceTrack({ durationMs: 30_000 });

/** `DANCE` with the left arm 78° off for the second around `centerMs`, where that arm scores 35. */
export function createLeftArmFault(centerMs: number) {
    return rotateJoint(DANCE, {
        jointName: 'leftShoulder',
        angleDeg: 78,
        startMs: centerMs - 500,
        endMs: centerMs + 500,
    });
}

export async function pickReference(services: FakeServices, pick: FakeVideoLibrary['nextPick']) {
    services.videoLibrary.nextPick = pick;
    await pressControl(/^Reference:/);
}

export async function pickMine(services: FakeServices, pick: FakeVideoLibrary['nextPick']) {
    services.videoLibrary.nextPick = pick;
    await pressControl(/^Mine:/);
    await pressControl('Choose from library');
}

/** Launches the app and fills both slots. The video ids are `reference` and `mine`. */
export async function renderFilledSlots(
    mineTrack: PoseTrack = DANCE,
    referenceTrack: PoseTrack = DANCE,
) {
    const services = await renderApp();

    await pickReference(services, {
        content: 'reference',
        fileName: 'Routine.mov',
        assetId: 'reference-asset',
        track: referenceTrack,
    });
    await pickMine(services, { content: 'mine', fileName: 'Attempt.mov', track: mineTrack });

    return services;
}

export async function waitForCompare() {
    for (let elapsedMs = 0; !screen.queryByLabelText('Timeline'); elapsedMs += ANALYSIS_STEP_MS) {
        if (elapsedMs > ANALYSIS_TIMEOUT_MS) {
            throw new Error(
                `Compare did not open within ANALYSIS_TIMEOUT_MS ${ANALYSIS_TIMEOUT_MS}`,
            );
        }
        await advanceTime(ANALYSIS_STEP_MS);
    }
}

export async function openCompare() {
    await pressControl('Compare');
    await waitForCompare();
}

export async function renderCompare(mineTrack?: PoseTrack, referenceTrack?: PoseTrack) {
    const services = await renderFilledSlots(mineTrack, referenceTrack);

    await openCompare();

    const [referencePlayer, minePlayer] = services.getOpenPlayers();

    return { services, referencePlayer, minePlayer };
}

export async function playFor(durationMs: number) {
    await pressControl('Play');
    await advanceTime(durationMs);
}

/** Drags a gesture, or the one with that test id, to the state in `event`. */
export async function dragGesture(gesture: string | GestureType, event: Record<string, number>) {
    act(() =>
        fireGestureHandler(typeof gesture === 'string' ? getByGestureTestId(gesture) : gesture, [
            { state: State.BEGAN },
            { state: State.ACTIVE, translationX: 0, translationY: 0 },
            event,
            { ...event, state: State.END },
        ]),
    );
    await advanceTime();
}

export async function swipeSessionOpen(sessionId: string) {
    const [detector] = screen.getByTestId(`swipe-${sessionId}`).findAllByType(GestureDetector);

    await dragGesture(detector.props.gesture, { translationX: -400 });
}

/** For a 30 s reference, whose timeline shows 100 ms per point after an inset of 36 points. */
export async function scrubTo(timeMs: number) {
    await dragGesture('scrubber', { x: 36 + timeMs / 100 });
}

export async function openRecording() {
    await pressControl('Record');
    await pressControl('Got it');
}

export async function startRecording() {
    await pressControl('Start recording');
    await advanceTime(3000);
}
