import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { findPoseTrack } from '@/crud/pose-tracks';
import { createPoseTrack } from '@/scoring';
import { PoseDetectorError } from '@/services/pose-detector';

import {
    DANCE,
    openCompare,
    pickMine,
    playFor,
    renderCompare,
    renderFilledSlots,
    waitForCompare,
} from './app/flows';
import { advanceTime, changeAppState, pressControl } from './app/render-app';
import { shiftTrack } from './tracks';

async function renderCancelledAnalysis() {
    const services = await renderFilledSlots();

    await pressControl('Compare');
    await advanceTime(500);
    await pressControl('Cancel');

    return services;
}

async function renderCompareWithFailingDetector() {
    const services = await renderFilledSlots();

    jest.spyOn(services.poseDetector, 'detect').mockRejectedValue(new Error('Vision error 9'));
    await openCompare();

    return services;
}

test('estimates the time left for both videos', async () => {
    await renderFilledSlots();
    await pressControl('Compare');
    await advanceTime(1000);

    expect(screen.getByText('About 2 seconds left')).toBeOnTheScreen();
});

test('Cancel returns to Home and stays there', async () => {
    await renderCancelledAnalysis();
    await advanceTime(5000);

    expect(screen).toHavePathname('/');
});

test('Cancel stores no track', async () => {
    const { database } = await renderCancelledAnalysis();

    await advanceTime(5000);

    expect(findPoseTrack(database, 'reference')).toBeNull();
});

test('compares the new video when Mine is swapped after a cancelled analysis', async () => {
    const services = await renderCancelledAnalysis();

    await pickMine(services, { content: 'other', track: shiftTrack(DANCE, 2000) });
    await openCompare();

    expect(screen.getByText('Synced +2.0 s')).toBeOnTheScreen();
});

test('reuses cached tracks', async () => {
    const { services } = await renderCompare();
    const detect = jest.spyOn(services.poseDetector, 'detect');

    await pressControl('Back');
    await openCompare();

    expect(detect).not.toHaveBeenCalled();
});

test('analyses a video again when its cached track is corrupt', async () => {
    const { services } = await renderCompare();

    await pressControl('Back');
    services.sqlite.run("update pose_tracks set data = x'00ff' where video_id = 'mine'");
    await openCompare();

    expect(findPoseTrack(services.database, 'mine')?.frameCount).toBe(300);
});

test('loses no frame to a minute in the background', async () => {
    const services = await renderFilledSlots();

    await pressControl('Compare');
    await changeAppState('background');

    const detect = jest
        .spyOn(services.poseDetector, 'detect')
        .mockRejectedValue(new PoseDetectorError('interrupted', 'error -11847'));

    await advanceTime(60_000);
    detect.mockRestore();
    await changeAppState('active');
    await waitForCompare();

    expect(findPoseTrack(services.database, 'reference')).toEqual(DANCE);
});

test('analyses a video once when it is in both slots', async () => {
    const services = await renderFilledSlots();
    const detect = jest.spyOn(services.poseDetector, 'detect');

    await pickMine(services, { content: 'reference', track: DANCE });
    await openCompare();

    expect(detect).toHaveBeenCalledTimes(300);
});

test('uses a finished analysis that cannot be cached', async () => {
    const { sqlite } = await renderFilledSlots();

    sqlite.run('pragma query_only = on');
    await openCompare();

    expect(screen.getByLabelText('Overall score 100')).toBeOnTheScreen();
});

test('opens Compare when a sheet that covered the finished analysis closes', async () => {
    await renderFilledSlots();
    await pressControl('Compare');
    act(() => router.navigate('/mine-source'));
    await advanceTime(5000);
    await pressControl('Close');

    expect(screen).toHavePathname('/compare');
});

test('reports a video that was deleted after it was picked', async () => {
    const { videoStorage } = await renderFilledSlots();

    videoStorage.deleteFile(videoStorage.getFileUri('imports/mine.mov'));
    await pressControl('Compare');

    expect(screen.getByText('Video unavailable')).toBeOnTheScreen();
});

describe('when a video shows no person', () => {
    test('says so instead of scoring', async () => {
        await renderCompare(createPoseTrack(DANCE));

        expect(screen.getByText('No person detected in this video')).toBeOnTheScreen();
        expect(screen.queryByLabelText(/^Overall score/)).not.toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Jump to biggest gap' })).toBeDisabled();
    });

    test('still plays both videos', async () => {
        const { referencePlayer, minePlayer } = await renderCompare(createPoseTrack(DANCE));

        await playFor(1000);

        expect([referencePlayer.timeMs, minePlayer.timeMs]).toEqual([1000, 1000]);
    });
});

describe('when the detector fails on every frame', () => {
    test('opens Compare without scores', async () => {
        await renderCompareWithFailingDetector();

        expect(screen.getAllByText('Couldn’t analyse this video on your phone')).toHaveLength(2);
    });

    test('caches nothing', async () => {
        const { database } = await renderCompareWithFailingDetector();

        expect(findPoseTrack(database, 'mine')).toBeNull();
    });
});
