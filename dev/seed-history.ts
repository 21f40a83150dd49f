import { listSessions, saveSession } from '@/crud/sessions';
import { prepareDatabase } from '@/db';
import { LESSONS } from '@/lessons';
import type { Services } from '@/services';
import { saveLessonVideo } from '@/videos/save-lesson-video';
import { storeRecording } from '@/videos/store-recording';
import dayjs from 'dayjs';

import { createClipUri } from './clips';
import { getSampleOfLesson } from './fakes/camera';
import { launchParams } from './scenarios';

/** Newest first. */
const SEEDED_SCORES = [70, 62, 55, 57, 48, 66, 59, 51];
const SEEDED_LESSON_COUNT = 3;

/** Fills an empty history with made-up scores; `?sessionCount=` sets how many. */
export async function seedHistory(services: Services): Promise<void> {
    const { database } = services;
    const sessionCount = Number(launchParams.get('sessionCount') ?? SEEDED_SCORES.length);
    const lessons = LESSONS.slice(0, SEEDED_LESSON_COUNT);

    await prepareDatabase(database);
    if (listSessions(database, { referenceId: null, offset: 0, limit: 1 }).length > 0) {
        return;
    }

    for (const [lessonIndex, lesson] of lessons.entries()) {
        const reference = saveLessonVideo(database, lesson);
        const mine = await storeRecording(services, createClipUri(getSampleOfLesson(lesson.id)));

        for (let index = lessonIndex; mine && index < sessionCount; index += lessons.length) {
            const overall = SEEDED_SCORES[index % SEEDED_SCORES.length];

            saveSession(database, {
                id: `seeded-${index}`,
                referenceId: reference.id,
                mineId: mine.id,
                lessonId: lesson.id,
                referenceName: lesson.title,
                overall,
                parts: {
                    leftArm: overall - 24,
                    rightArm: overall + 4,
                    torso: overall + 20,
                    leftLeg: overall - 3,
                    rightLeg: overall + 3,
                },
                wholeVideoScore: overall,
                delayMs: 0,
                playedMs: lesson.durationMs,
                offsetMs: 0,
                isMirrored: false,
                isAligned: true,
                coverageRatio: index % 4 === 2 ? 0.3 : 1,
                worstTMs: 12_000,
                worstPart: 'leftArm',
                createdAt: dayjs().subtract(index, 'day').toISOString(),
            });
        }
    }
}
