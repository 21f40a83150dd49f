import { findLesson, LESSONS, loadLessonTrack } from '@/lessons';
import {
    compareTracks,
    findAlignment,
    hasPerson,
    type PoseTrack,
    prepareTrack,
    runTask,
} from '@/scoring';

import { readMp4Header } from './mp4-header';
import { SAMPLE_VIDEOS } from '../dev/samples';

function loadSampleTrack(sampleId: string): PoseTrack {
    return SAMPLE_VIDEOS.find(({ id }) => id === sampleId)!.loadTrack();
}

test('has one camera sample per lesson', () => {
    expect(SAMPLE_VIDEOS.flatMap(({ lessonId }) => lessonId ?? [])).toEqual(
        LESSONS.map(({ id }) => id),
    );
});

describe.each(SAMPLE_VIDEOS)('$id', ({ id, width, height, durationMs, loadTrack }) => {
    test('has a video of the listed size and duration', () => {
        const videoHeader = readMp4Header(`${__dirname}/../dev/samples/${id}/video.mp4`);

        expect(videoHeader).toMatchObject({ width, height, durationMs });
    });

    test('has a track of the listed size and duration', () => {
        expect(loadTrack()).toMatchObject({ width, height, durationMs });
    });
});

test('empty-room has no person', () => {
    expect(hasPerson(loadSampleTrack('empty-room'))).toBe(false);
});

describe('disco-points-take against its lesson', () => {
    const reference = runTask(prepareTrack(loadLessonTrack(findLesson('disco-points')!)));
    const mine = runTask(prepareTrack(loadSampleTrack('disco-points-take')));
    const alignment = runTask(findAlignment(reference, mine, { expectedOffsetMs: 0 }));

    test('is 300 ms late', () => {
        expect(alignment.offsetMs).toBeCloseTo(300, -2);
    });

    test('is mirrored', () => {
        expect(alignment.isMirrored).toBe(true);
    });

    test('has its biggest gap within 500 ms of 12 s', () => {
        expect(compareTracks(reference, mine, alignment).worstTMs).toBeCloseTo(12_000, -3);
    });
});
