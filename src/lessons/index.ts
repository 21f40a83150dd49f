import type { PoseTrack } from '@/scoring';

import { LESSONS } from './catalogue';
import type { Lesson } from './lesson';
import { createPoseTrackFromData } from './track-data';

export * from './lesson';
export { createPoseTrackFromData, LESSONS };

export function findLesson(id: string): Lesson | undefined {
    return LESSONS.find((lesson) => lesson.id === id);
}

export function loadLessonTrack(lesson: Lesson): PoseTrack {
    return createPoseTrackFromData(lesson.loadTrackData());
}
