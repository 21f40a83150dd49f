import { listSessions, saveSession } from '@/crud/sessions';
import { saveVideo } from '@/crud/videos';
import { prepareDatabase } from '@/db';
import type { Session } from '@/db/schema';

import { createFakeServices, type FakeServices } from '../fakes';
import { createDanceTrack } from '../tracks';

const TRACK = createDanceTrack({ durationMs: 30_000 });

export function getSessions({ database }: FakeServices) {
    return listSessions(database, { referenceId: null, offset: 0, limit: 100 });
}

/** Stores a 30 s imported video that is named by its id. */
function insertVideo({ database, videoStorage }: FakeServices, id: string) {
    const { width, height, durationMs } = TRACK;
    const relativePath = `imports/${id}.mov`;

    videoStorage.files.set(videoStorage.getFileUri(relativePath), { content: id, track: TRACK });

    return saveVideo(database, {
        id,
        source: 'library',
        name: id,
        relativePath,
        assetId: `${id}-asset`,
        width,
        height,
        durationMs,
        fps: 30,
        sizeBytes: 30e6,
        createdAt: '2026-01-01T10:00:00.000Z',
    });
}

export function createSessionRow(overrides: Partial<Session>): Session {
    const referenceId = overrides.referenceId ?? 'Routine';

    return {
        id: 'session',
        referenceId,
        mineId: 'Attempt',
        lessonId: null,
        referenceName: referenceId,
        overall: 70,
        parts: { leftArm: 52, rightArm: 71, torso: 88, leftLeg: 66, rightLeg: 73 },
        wholeVideoScore: 70,
        delayMs: 0,
        playedMs: 30_000,
        offsetMs: 0,
        isMirrored: false,
        isAligned: true,
        coverageRatio: 1,
        worstTMs: 12_000,
        worstPart: 'leftArm',
        createdAt: '2026-01-01T10:00:00.000Z',
        ...overrides,
    };
}

/** Creates services whose database holds `sessions`, oldest first, a day apart, and their videos. */
export async function createServicesWithSessions(...sessions: Partial<Session>[]) {
    const services = await createFakeServices();

    await prepareDatabase(services.database);
    sessions.forEach((overrides, index) => {
        const createdAt = new Date(2026, 0, index + 1, 18, 42).toISOString();
        const session = createSessionRow({ id: `session-${index}`, createdAt, ...overrides });

        insertVideo(services, session.referenceId);
        insertVideo(services, session.mineId);
        saveSession(services.database, session);
    });

    return services;
}
