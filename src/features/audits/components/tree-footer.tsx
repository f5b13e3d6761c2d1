import type { Audit } from '@/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { Button } from '@/components/ui/button';
import { useMarkComplete } from '@/features/audits/hooks/use-mark-complete';
import { useStackNavigation } from '@/lib/navigation/routes';

// In a narrower row the two buttons fit side by side only without their icons.
const MIN_WIDTH_WITH_ICONS = 320;

export function TreeFooter({ audit, hasFloors, onAddFloor }: { audit: Audit; hasFloors: boolean; onAddFloor: () => void }) {
  const { t } = useTranslation(['audits', 'summary']);
  const navigation = useStackNavigation();
  const { mutate: markComplete } = useMarkComplete();
  const [hasIcons, setHasIcons] = useState(true);
  const statusAction = audit.status === 'complete'
    ? { icon: 'chart-box-outline' as const, label: t('tree.summary'), onPress: () => navigation.navigate('AuditSummary', { auditId: audit.id }) }
    : { icon: 'check' as const, label: t('summary:markComplete'), onPress: () => markComplete(audit.id) };

  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-3" onLayout={event => setHasIcons(event.nativeEvent.layout.width >= MIN_WIDTH_WITH_ICONS)}>
        <Button icon={hasIcons ? 'plus' : undefined} label={t('tree.addFloor')} variant={hasFloors ? 'secondary' : 'primary'} onPress={onAddFloor} className="grow px-3" />
        <Button {...statusAction} icon={hasIcons ? statusAction.icon : undefined} variant={hasFloors ? 'primary' : 'secondary'} className="grow px-3" />
      </View>
    </ScreenFooter>
  );
}
