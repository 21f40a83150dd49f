import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { findSession } from '@/crud/sessions';
import type { Session } from '@/db/schema';
import type { AnalysisParams } from '@/hooks/route-params';
import { useServices } from '@/services/context';
import { useComparison } from '@/stores';
import type { PairProgress } from '@/videos/analyse-pair';
import { VideoUnavailableError } from '@/videos/availability';
import { type LoadedPair, loadPair } from '@/videos/load-pair';

const RESUME_POLL_INTERVAL_MS = 250;

interface Analysis {
    progress: PairProgress | null;
    failure: 'videos.unavailable' | 'analysis.failed' | null;
}

async function waitUntilForeground(): Promise<void> {
    do {
        await new Promise((resolve) => setTimeout(resolve, RESUME_POLL_INTERVAL_MS));
    } while (AppState.currentState !== 'active');
}

/** Analyses the route's two videos, then opens Compare. Leaving the screen cancels it. */
export function useAnalysis(): Analysis {
    const { referenceId, mineId, sessionId, loopTMs } = useLocalSearchParams<AnalysisParams>();
    const services = useServices();
    const isFocused = useIsFocused();
    const { openComparison, requestLoop } = useComparison();
    const [progress, setProgress] = useState<Analysis['progress']>(null);
    const [failure, setFailure] = useState<Analysis['failure']>(null);
    const [result, setResult] = useState<{ pair: LoadedPair; session: Session | null }>();

    useEffect(() => {
        if (result && isFocused) {
            openComparison(result.pair, result.session);
            requestLoop(loopTMs ? Number(loopTMs) : null);
            router.replace('/compare');
        }
    }, [result, isFocused, loopTMs, openComparison, requestLoop]);

    useEffect(() => {
        const abortController = new AbortController();
        const session = sessionId ? findSession(services.database, sessionId) : null;
        const options = {
            signal: abortController.signal,
            onProgress: setProgress,
            waitUntilResumable: waitUntilForeground,
        };

        loadPair(services, { referenceId, mineId }, session, options)
            .then((pair) => setResult({ pair, session }))
            .catch((error: unknown) => {
                if (!abortController.signal.aborted) {
                    setFailure(
                        error instanceof VideoUnavailableError
                            ? 'videos.unavailable'
                            : 'analysis.failed',
                    );
                }
            });

        return () => abortController.abort();
    }, [services, referenceId, mineId, sessionId]);

    return { progress, failure };
}
