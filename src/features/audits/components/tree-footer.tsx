import type { Audit } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { Button } from '@/components/ui/button';
import { useMarkComplete } from '@/features/audits/hooks/use-mark-complete';
import { useStackNavigation } from '@/lib/navigation/routes';

export function TreeFooter({ audit, hasFloors, onAddFloor }: { audit: Audit; hasFloors: boolean; onAddFloor: () => void }) {
  const { t } = useTranslation(['audits', 'summary']);
  const navigation = useStackNavigation();
  const { mutate: markComplete, isPending } = useMarkComplete();
  const variant = hasFloors ? 'primary' : 'secondary';

  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-3">
        <Button icon="plus" label={t('tree.addFloor')} variant={hasFloors ? 'secondary' : 'primary'} onPress={onAddFloor} className="grow px-3" />
        {audit.status === 'complete'
          ? <Button icon="chart-box-outline" label={t('tree.summary')} variant={variant} onPress={() => navigation.navigate('AuditSummary', { auditId: audit.id })} className="grow px-3" />
          : <Button icon="check" label={t('summary:markComplete')} variant={variant} isLoading={isPending} onPress={() => markComplete(audit.id)} className="grow px-3" />}
      </View>
    </ScreenFooter>
  );
}
