import type { QueryKey } from '@tanstack/react-query';
import type { RecordStore } from '@/lib/database/record-store';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRecordStore } from '@/lib/session/record-store-context';

type Write<Variables, Result> = (store: RecordStore, variables: Variables) => Promise<Result>;

/** Runs a repository write. The query client reports a failure to the auditor and refreshes the affected queries. */
export function useStoreMutation<Variables = void, Result = void>(write: Write<Variables, Result>) {
  const store = useRecordStore();
  return useMutation({ mutationFn: (variables: Variables) => write(store, variables) });
}

type OptimisticMutationOptions<Data, Variables> = {
  queryKey: QueryKey;
  write: Write<Variables, unknown>;
  updateData: (data: Data, variables: Variables) => Data;
};

/** Shows the change in the data of `queryKey` before the commit. That query is read again once all such writes settle. */
export function useOptimisticMutation<Data, Variables>({ queryKey, write, updateData }: OptimisticMutationOptions<Data, Variables>) {
  const store = useRecordStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: queryKey,
    mutationFn: (variables: Variables) => write(store, variables),
    async onMutate(variables) {
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData<Data>(queryKey, data => data === undefined ? undefined : updateData(data, variables));
    },
  });
}
