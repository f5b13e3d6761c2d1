import type { Control } from '@/domain/records';
import type { CopySource } from '@/lib/database/repositories/copy-source-repository';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { getControlTypeLabel } from '@/features/controls/control-labels';
import { createShortLabelGetter } from '@/features/fixtures/fixture-labels';
import { getStyleIcon } from '@/features/fixtures/get-style-icon';
import { useCopyFixtures } from '@/features/spaces/hooks/use-copy-fixtures';
import { useSpaceTotals } from '@/features/spaces/hooks/use-space';

/** The "Same as" rows of an empty space. */
export function CopySourceList({ targetId, sources }: { targetId: string; sources: CopySource[] }) {
  const { t } = useTranslation('spaces');
  const copyFixtures = useCopyFixtures(targetId);
  const getShortLabel = createShortLabelGetter(sources.flatMap(source => source.counts));
  const targetControlCount = useSpaceTotals(targetId)?.controlCount ?? 0;

  function formatControl({ kind, controlType, quantity }: Control): string {
    return t(kind === 'existing' ? 'sameAs.count' : 'sameAs.proposedCount', { quantity, type: getControlTypeLabel(controlType) });
  }

  /** Everything that a tap copies. Several fixture types get a line each, so that no label wraps in the middle. */
  function formatCopiedItems({ counts, controls }: CopySource): string {
    const fixtureTexts = counts.map(count => t('sameAs.count', { quantity: count.quantity, type: getShortLabel(count) }));
    const controlTexts = targetControlCount === 0 ? controls.map(formatControl) : [];
    return [...fixtureTexts, ...controlTexts].join(counts.length > 1 ? '\n' : ', ');
  }

  return (
    <RowCard>
      {sources.map(source => (
        <ListRow
          key={source.id}
          icon={getStyleIcon(source.counts[0]?.style ?? 'other')}
          title={t('sameAs.title', { name: source.name })}
          subtitle={formatCopiedItems(source)}
          trailing={<Icon icon="content-copy" color="accent-text" />}
          onPress={() => copyFixtures(source)}
        />
      ))}
    </RowCard>
  );
}
