import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { findEarlierBestScore, getBestScores } from '@/crud/progress';
import {
    deleteAllHistory,
    deleteSession,
    listSessionReferences,
    listSessions,
    saveSession,
} from '@/crud/sessions';
import type { Session, Video } from '@/db/schema';
import type { Score } from '@/scoring';
import type { Services } from '@/services';
import { useServices } from '@/services/context';
import {
    type AvailableSession,
    findAvailableVideo,
    findLatestAvailableSession,
} from '@/videos/availability';

import type { Mutate } from './mutate';
import { queryKeys } from './query-keys';

const SESSION_PAGE_SIZE = 20;

export interface ListedSession extends Session {
    /** Whether both videos can still be played. */
    isAvailable: boolean;
    referenceDurationMs: number;
}

interface SessionList {
    /** Newest first; undefined while the first page loads. */
    sessions: ListedSession[] | undefined;
    loadNextPage: () => void;
}

async function addAvailability(
    services: Services,
    session: Omit<ListedSession, 'isAvailable'>,
): Promise<ListedSession> {
    const reference = await findAvailableVideo(services, session.referenceId);
    const mine = await findAvailableVideo(services, session.mineId);

    return { ...session, isAvailable: reference !== null && mine !== null };
}

export function useSessions(referenceId: string | null): SessionList {
    const services = useServices();
    const { data, fetchNextPage } = useInfiniteQuery({
        queryKey: queryKeys.sessions(referenceId),
        queryFn: ({ pageParam: offset }) => {
            const page = listSessions(services.database, {
                referenceId,
                offset,
                limit: SESSION_PAGE_SIZE,
            });

            return Promise.all(page.map((session) => addAvailability(services, session)));
        },
        initialPageParam: 0,
        getNextPageParam: (lastPage, pages) =>
            lastPage.length === SESSION_PAGE_SIZE ? pages.length * SESSION_PAGE_SIZE : null,
        placeholderData: keepPreviousData,
    });

    return {
        sessions: data?.pages.flat(),
        loadNextPage: () => fetchNextPage({ cancelRefetch: false }),
    };
}

export function useSessionReferences(): Video[] {
    const { database } = useServices();
    const { data: references = [] } = useQuery({
        queryKey: queryKeys.sessionReferences,
        queryFn: () => listSessionReferences(database),
    });

    return references;
}

/** Undefined while loading. */
export function useLatestAvailableSession(): AvailableSession | null | undefined {
    const services = useServices();

    return useQuery({
        queryKey: queryKeys.latestSession,
        queryFn: () => findLatestAvailableSession(services),
    }).data;
}

export function useBestScores(): Record<string, Score | undefined> {
    const { database } = useServices();
    const { data: bestScores = {} } = useQuery({
        queryKey: queryKeys.bestScores,
        queryFn: () => getBestScores(database),
    });

    return bestScores;
}

/** Undefined while loading. */
export function useEarlierBestScore(
    referenceId: string,
    mineId: string,
    createdAt: string,
): Score | undefined {
    const { database } = useServices();

    return useQuery({
        queryKey: queryKeys.earlierBestScore(referenceId, mineId, createdAt),
        queryFn: () => findEarlierBestScore(database, { referenceId, mineId, createdAt }),
    }).data;
}

export function useSaveSession(): Mutate<Session> {
    const { database } = useServices();

    return useMutation({ mutationFn: async (session: Session) => saveSession(database, session) })
        .mutate;
}

export function useDeleteSession(): Mutate<string> {
    const { database } = useServices();

    return useMutation({ mutationFn: async (id: string) => deleteSession(database, id) }).mutate;
}

export function useDeleteAllHistory(): Mutate {
    const { database } = useServices();

    return useMutation({ mutationFn: async () => deleteAllHistory(database) }).mutate;
}
