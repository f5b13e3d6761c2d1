import type { Space } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { getSpaceState } from '@/domain/summary';
import { useSpaceTotals, useUpdateSpace } from '@/features/spaces/hooks/use-space';
import { SKIP_ICONS } from '@/features/spaces/space-labels';

/** Shows that the space is marked "No fixtures here" or "No access". */
export function SkipBanner({ space }: { space: Space }) {
  const { t } = useTranslation('spaces');
  const totals = useSpaceTotals(space.id);
  const updateSpace = useUpdateSpace(space.id);
  const state = totals && getSpaceState({ fixtureCount: totals.fixtureCount, skipReason: space.skipReason });

  if (state !== 'no_fixtures' && state !== 'no_access') {
    return null;
  }
  return <Banner icon={SKIP_ICONS[state]} message={t(`skip.banner.${state}`)} action={{ label: t('skip.clear'), onPress: () => updateSpace({ skipReason: null }) }} />;
}
