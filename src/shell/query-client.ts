import { MutationCache, QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/query-keys';
import { getMessage } from '@/locale';
import type { Dialogs } from '@/services/dialogs';

export function refreshStoredData(queryClient: QueryClient): void {
    queryClient.invalidateQueries({ queryKey: queryKeys.storedData });
}

export function createQueryClient(dialogs: Dialogs): QueryClient {
    const queryClient: QueryClient = new QueryClient({
        // All data is local, so nothing waits for a connection and a retry would fail again.
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, staleTime: Infinity },
            mutations: { networkMode: 'always' },
        },
        mutationCache: new MutationCache({
            onSuccess: () => refreshStoredData(queryClient),
            onError: () => dialogs.showAlert(getMessage('common.saveFailed')),
        }),
    });

    // A failed read goes to the error boundary; an empty list would look like lost data.
    queryClient.setQueryDefaults(queryKeys.storedData, { throwOnError: true });

    return queryClient;
}
