import type { Query, QueryKey } from '@tanstack/react-query';
import type { Database } from '@/lib/database/database';
import { MutationCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient(onWriteError: (error: Error) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({ onError: onWriteError }),
    defaultOptions: {
      // The default network mode would pause SQLite reads and writes while the device is offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refreshes each query after a commit to one of its tables. Returns the unsubscribe function. */
export function subscribeQueriesToDatabase(queryClient: QueryClient, database: Database): () => void {
  const changedTableNames = new Set<string>();
  let isRefreshing = false;

  function hasOptimisticWrite(queryKey: QueryKey): boolean {
    return queryClient.isMutating({ mutationKey: queryKey, exact: true }) > 0;
  }

  // One round of reads at a time: commits that arrive meanwhile share the next round.
  async function refreshChangedQueries(): Promise<void> {
    isRefreshing = true;
    while (changedTableNames.size > 0) {
      const tableNames = new Set(changedTableNames);
      changedTableNames.clear();
      const predicate = (query: Query) => getTableNames(query).some(name => tableNames.has(name)) && !hasOptimisticWrite(query.queryKey);
      // Invalidation alone would keep a first read that started before the commit.
      await queryClient.cancelQueries({ predicate });
      await queryClient.invalidateQueries({ predicate });
    }
    isRefreshing = false;
  }

  const unsubscribeFromDatabase = database.subscribe(({ tableNames }) => {
    tableNames.forEach(name => changedTableNames.add(name));
    if (!isRefreshing) {
      void refreshChangedQueries();
    }
  });

  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
    const queryKey = event.mutation?.options.mutationKey;
    if (event.type === 'updated' && queryKey !== undefined && !hasOptimisticWrite(queryKey)) {
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
  });

  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromMutations();
  };
}

function getTableNames(query: Query): string[] {
  return (query.meta?.tableNames as string[] | undefined) ?? [];
}
