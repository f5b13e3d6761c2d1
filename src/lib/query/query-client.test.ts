import { seedAudit } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { audits } from '@/lib/database/record-tables';
import { createQueryClient, subscribeQueriesToDatabase } from './query-client';

let store, queryClient, onWriteError;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await createTestStore();
  onWriteError = jest.fn();
  queryClient = createQueryClient(onWriteError);
  subscribeQueriesToDatabase(queryClient, store.database);
});

afterEach(() => {
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

const countAudits = async () => store.database.reader.$count(audits);
const flushQueries = () => jest.advanceTimersByTimeAsync(0);

function observeQuery(tableName, queryFn) {
  const observer = new QueryObserver(queryClient, { queryKey: [tableName], queryFn, meta: { tableNames: [tableName] } });
  observer.subscribe(() => {});
  return () => observer.getCurrentResult().data;
}

function runMutation(options) {
  return queryClient.getMutationCache().build(queryClient, options).execute(undefined);
}

it('reads a query again after a commit to its table, also offline', async () => {
  onlineManager.setOnline(false);
  const getData = observeQuery('audits', countAudits);
  await flushQueries();
  await seedAudit(store);
  await flushQueries();
  expect(getData()).toBe(1);
});

it('leaves a query of another table alone', async () => {
  const readFloors = jest.fn(async () => []);
  observeQuery('floors', readFloors);
  await flushQueries();
  await seedAudit(store);
  await flushQueries();
  expect(readFloors).toHaveBeenCalledTimes(1);
});

it('repeats a first read that started before the commit', async () => {
  const getData = observeQuery('audits', jest.fn(countAudits).mockReturnValueOnce(new Promise(() => {})));
  await seedAudit(store);
  await flushQueries();
  expect(getData()).toBe(1);
});

it('keeps optimistic data while its write is pending', async () => {
  const getData = observeQuery('audits', countAudits);
  await flushQueries();
  void runMutation({ mutationKey: ['audits'], mutationFn: () => new Promise(() => {}) });
  queryClient.setQueryData(['audits'], 2);
  await seedAudit(store);
  await flushQueries();
  expect(getData()).toBe(2);
});

it('replaces optimistic data with the stored value after a failed write', async () => {
  const getData = observeQuery('audits', countAudits);
  await flushQueries();
  queryClient.setQueryData(['audits'], 2);
  await runMutation({ mutationKey: ['audits'], mutationFn: () => Promise.reject(new Error('disk full')) }).catch(() => {});
  await flushQueries();
  expect(getData()).toBe(0);
});

it('reports a failed write', async () => {
  await runMutation({ mutationFn: () => Promise.reject(new Error('disk full')) }).catch(() => {});
  expect(onWriteError.mock.calls[0][0].message).toBe('disk full');
});
