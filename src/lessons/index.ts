import type { PoseTrack } from '@/scoring';

import { LESSONS } from './catalogue';
import { createPoseTrackFromData, type Lesson } from './lesson';

export * from './lesson';
export { LESSONS };

export function findLesson(id: string): Lesson | undefined {
    return LESSONS.find((lesson) => lesson.id === id);
}

export function loadLessonTrack(lesson: Lesson): PoseTrack {
    return createPoseTrackFromData(lesson.loadTrackData());
}
