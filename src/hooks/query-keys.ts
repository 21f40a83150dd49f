import type { TimeRange } from '@/scoring';

/** Prefix of every query that reads the database. Any mutation invalidates them all. */
const STORED_DATA = 'storedData';

export const queryKeys = {
    startup: ['startup'],
    storedData: [STORED_DATA],
    storedVideos: [STORED_DATA, 'storedVideos'],
    sessionReferences: [STORED_DATA, 'sessionReferences'],
    latestSession: [STORED_DATA, 'latestSession'],
    bestScores: [STORED_DATA, 'bestScores'],
    video: (videoId: string) => [STORED_DATA, 'video', videoId] as const,
    availableVideo: (videoId: string | null) => [STORED_DATA, 'availableVideo', videoId] as const,
    sessions: (referenceId: string | null) => [STORED_DATA, 'sessions', referenceId] as const,
    earlierBestScore: (referenceId: string, mineId: string, createdAt: string) =>
        [STORED_DATA, 'earlierBestScore', referenceId, mineId, createdAt] as const,
    playableVideo: (videoId: string) => ['playableVideo', videoId] as const,
    videoFrame: (videoUri: string, tMs: number) => ['videoFrame', videoUri, tMs] as const,
    previousSectionScore: (referenceId: string, section: TimeRange | null) =>
        ['previousSectionScore', referenceId, section] as const,
};
