import dayjs from 'dayjs';
import { i18n } from '@/lib/i18n/i18n';

export function formatLastSynced(lastSuccessAt: string | null, nowMs: number): string {
  if (lastSuccessAt === null) {
    return i18n.t('lastSynced.never', { ns: 'sync' });
  }
  const syncedAt = dayjs(lastSuccessAt);
  const values = { ns: 'sync', date: syncedAt.format('MMM D, YYYY'), time: syncedAt.format('h:mm A') } as const;
  if (syncedAt.isSame(nowMs, 'day')) {
    return i18n.t('lastSynced.today', values);
  }
  return i18n.t(syncedAt.add(1, 'day').isSame(nowMs, 'day') ? 'lastSynced.yesterday' : 'lastSynced.earlier', values);
}
