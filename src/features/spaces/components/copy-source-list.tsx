import type { CopySource } from '@/lib/database/repositories/copy-source-repository';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { createShortLabelGetter } from '@/features/fixtures/fixture-labels';
import { getStyleIcon } from '@/features/fixtures/get-style-icon';
import { useCopyFixtures } from '@/features/spaces/hooks/use-copy-fixtures';

/** The "Same as" rows of an empty space. */
export function CopySourceList({ targetId, sources }: { targetId: string; sources: CopySource[] }) {
  const { t } = useTranslation('spaces');
  const copyFixtures = useCopyFixtures(targetId);
  const getShortLabel = createShortLabelGetter(sources.flatMap(source => source.counts));
  return (
    <RowCard>
      {sources.map(source => (
        <ListRow
          key={source.id}
          icon={getStyleIcon(source.counts[0]?.style ?? 'other')}
          title={t('sameAs.title', { name: source.name })}
          subtitle={source.counts.map(count => t('sameAs.count', { quantity: count.quantity, type: getShortLabel(count) })).join(', ')}
          trailing={<Icon icon="content-copy" color="accent-text" />}
          onPress={() => copyFixtures(source)}
        />
      ))}
    </RowCard>
  );
}
