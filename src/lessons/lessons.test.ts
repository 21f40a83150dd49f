import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getFrameJoints, isJointVisible } from '@/scoring';

import { findLesson, LESSONS, loadLessonTrack } from '.';
import { readMp4Header } from '../../test/mp4-header';

function getAssetPath(lessonId: string, fileName = ''): string {
    return path.join(__dirname, '../../assets/lessons', lessonId, fileName);
}

test.each([
    [8, 'beginner'],
    [7, 'intermediate'],
    [5, 'advanced'],
])('bundles %i %s lessons', (expectedCount, level) => {
    expect(LESSONS.filter((lesson) => lesson.level === level)).toHaveLength(expectedCount);
});

test('bundles at most 35 MB of lesson assets', () => {
    const fileSizes = LESSONS.flatMap(({ id }) =>
        readdirSync(getAssetPath(id)).map((fileName) => statSync(getAssetPath(id, fileName)).size),
    );

    expect(fileSizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(35_000_000);
});

test('finds a lesson by its id', () => {
    expect(findLesson('disco-points')?.genre).toBe('Disco');
});

test('finds no lesson for an unknown id', () => {
    expect(findLesson('moonwalk')).toBeUndefined();
});

describe.each(LESSONS)('$id', (lesson) => {
    const { id, width, height, durationMs } = lesson;
    const videoHeader = readMp4Header(getAssetPath(id, 'video.mp4'));

    test('lasts 20 to 40 s', () => {
        expect(durationMs).toBeGreaterThanOrEqual(20_000);
        expect(durationMs).toBeLessThanOrEqual(40_000);
    });

    test('has a video of the listed size and duration', () => {
        expect(videoHeader).toMatchObject({ width, height, durationMs });
    });

    test('has H.264 video and AAC audio', () => {
        expect(videoHeader.codecs).toEqual(['avc1', 'mp4a']);
    });

    test('has a keyframe at least every second', () => {
        expect(videoHeader.maxKeyframeIntervalMs).toBeLessThanOrEqual(1000);
    });

    test('has a JPEG poster', () => {
        expect(readFileSync(getAssetPath(id, 'poster.jpg')).toString('hex', 0, 3)).toBe('ffd8ff');
    });

    test('has a track of the listed size and duration', () => {
        expect(loadLessonTrack(lesson)).toMatchObject({ width, height, durationMs });
    });

    test('has 13 visible joints in every frame of its track', () => {
        const track = loadLessonTrack(lesson);
        const visibleJoints = Array.from({ length: track.frameCount })
            .flatMap((_, frameIndex) => Object.values(getFrameJoints(track, frameIndex)))
            .filter(({ x, y, c }) => isJointVisible(x, y, c));

        expect(visibleJoints.length).toBe(13 * track.frameCount);
    });
});
