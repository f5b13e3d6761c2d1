import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import type { Reader } from '@/lib/database/database';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useRecordStore } from '@/lib/session/record-store-context';

type StoreQueryOptions<Data> = Pick<UseQueryOptions<Data>, 'placeholderData'> & {
  queryKey: QueryKey;
  /** The query runs again after each commit that writes one of these tables. */
  tables: Table[];
  read: (reader: Reader) => Promise<Data>;
  isEnabled?: boolean;
};

/** Reads from SQLite. A screen that is covered by another one refreshes when it regains focus. */
export function useStoreQuery<Data>({ tables, read, isEnabled = true, ...options }: StoreQueryOptions<Data>) {
  const { database } = useRecordStore();
  const isFocused = useIsFocused();
  return useQuery({
    ...options,
    queryFn: () => read(database.reader),
    meta: { tableNames: tables.map(getTableName) },
    enabled: isEnabled && isFocused,
  });
}
