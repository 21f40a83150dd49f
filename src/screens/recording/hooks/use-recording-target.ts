import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/query-keys';
import type { RecordingParams } from '@/hooks/route-params';
import { useServices } from '@/services/context';
import { findLatestSectionScore } from '@/videos/section-score';
import type { RecordingTarget } from '@/videos/store-recording';

/** Compare passes a section's previous score. From Practice, the latest session supplies it. */
export function useRecordingTarget(params: RecordingParams): RecordingTarget {
    const { referenceId, sectionStartMs, sectionEndMs, previousSectionScore } = params;
    const services = useServices();
    const section =
        sectionStartMs && sectionEndMs
            ? { startMs: Number(sectionStartMs), endMs: Number(sectionEndMs) }
            : null;

    const { data: latestSessionScore = null } = useQuery({
        queryKey: queryKeys.previousSectionScore(referenceId, section),
        queryFn: ({ signal }) =>
            section && findLatestSectionScore(services, referenceId, section, signal),
        enabled: !previousSectionScore,
        gcTime: 0,
    });

    return {
        referenceId,
        section,
        previousSectionScore: previousSectionScore
            ? Number(previousSectionScore)
            : latestSessionScore,
    };
}
