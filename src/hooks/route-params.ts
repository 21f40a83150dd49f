import type { Href } from 'expo-router';

import type { Video, VideoPairIds } from '@/db/schema';

export type AnalysisParams = VideoPairIds & {
    /** Reopens this saved session. */
    sessionId?: string;
    /** A moment that Compare loops as soon as it opens. */
    loopTMs?: string;
};

export type RecordingParams = {
    referenceId: string;
    /** With `sectionEndMs`, records only that part of the reference. */
    sectionStartMs?: string;
    sectionEndMs?: string;
    previousSectionScore?: string;
    /** Shows the reference mirrored, as the user practised it. */
    isMirrored?: 'true';
};

export type PracticeParams = { referenceId: string };

export type RenameParams = { videoId: string };

export function getAnalysisHref(params: AnalysisParams): Href {
    return { pathname: '/analysis', params };
}

export function getPracticeHref(referenceId: string): Href {
    return { pathname: '/practice', params: { referenceId } satisfies PracticeParams };
}

export function getRenameHref(video: Video): Href {
    return { pathname: '/rename', params: { videoId: video.id } satisfies RenameParams };
}
