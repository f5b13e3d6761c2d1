import type { SyncProblem } from '@/features/sync/sync-rows';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { retryAccountSync, useAccountRuntime } from '@/lib/session/account-runtime';
import { MAX_ATTEMPTS } from '@/lib/sync/retry-policy';
import { SyncStateBadge } from './sync-state-badge';

export function SyncProblemCard({ problem }: { problem: SyncProblem }) {
  const { t } = useTranslation(['sync', 'common']);
  const runtime = useAccountRuntime();
  const firstItem = [t(`entities.${problem.entity}`), problem.locationName].filter(Boolean).join(' · ');

  return (
    <Card className="gap-3">
      <ListRow
        className="min-h-0 p-0"
        title={problem.siteName ?? t(problem.reason === 'skipped' ? 'unknownAudit' : 'deletedAudit')}
        subtitle={problem.itemCount > 1 ? t('moreItems', { first: firstItem, count: problem.itemCount - 1 }) : firstItem}
        trailing={<SyncStateBadge state="error" pendingCount={problem.itemCount} />}
      />
      <Banner tone="danger" message={t(`failures.${problem.reason}`, { count: MAX_ATTEMPTS })} />
      <Button variant="secondary" size="small" icon="refresh" label={t('common:retry')} onPress={() => retryAccountSync(runtime)} />
    </Card>
  );
}
