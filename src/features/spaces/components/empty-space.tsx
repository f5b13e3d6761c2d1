import type { Space } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SKIP_REASONS } from '@/domain/enums';
import { useUpdateSpace } from '@/features/spaces/hooks/use-space';
import { spaceKeys } from '@/features/spaces/space-keys';
import { SKIP_ICONS } from '@/features/spaces/space-labels';
import { controls, fixtureLines, spaces } from '@/lib/database/record-tables';
import { listCopySources } from '@/lib/database/repositories/copy-source-repository';
import { useStoreQuery } from '@/lib/query/use-store-query';
import { CopySourceList } from './copy-source-list';

/** The Fixtures tab of a space with no lines. */
export function EmptySpace({ space }: { space: Space }) {
  const { t } = useTranslation('spaces');
  const updateSpace = useUpdateSpace(space.id);
  const query = useStoreQuery({ queryKey: spaceKeys.copySources(space.id), tables: [controls, fixtureLines, spaces], read: reader => listCopySources(reader, space.auditId) });
  const sources = query.data?.filter(source => source.id !== space.id) ?? [];

  // The rows appear together, so that nothing moves under the auditor's finger.
  if (query.isPending) {
    return null;
  }
  return (
    <View className="gap-3 pt-1">
      <View className="px-1">
        <Text variant="heading" role="heading">{t('empty.title')}</Text>
        <Text variant="caption">{t(sources.length > 0 ? 'empty.messageWithSources' : 'empty.message')}</Text>
      </View>
      {sources.length > 0 && <CopySourceList targetId={space.id} sources={sources} />}
      {space.skipReason === null && (
        <View className="flex-row flex-wrap gap-2">
          {SKIP_REASONS.map(reason => (
            <Button key={reason} variant="surface" size="small" icon={SKIP_ICONS[reason]} label={t(`skip.mark.${reason}`)} onPress={() => updateSpace({ skipReason: reason })} />
          ))}
        </View>
      )}
    </View>
  );
}
