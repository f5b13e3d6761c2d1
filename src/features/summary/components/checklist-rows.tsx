import type { ChecklistEntry, ChecklistGroup, ChecklistKind } from '@/features/summary/checklist-groups';
import { useTranslation } from 'react-i18next';
import { ExpandableRow } from '@/components/ui/expandable-row';
import { ListRow } from '@/components/ui/list-row';
import { joinDetails } from '@/features/fixtures/fixture-labels';
import { CHECKLIST_ICONS } from '@/features/summary/checklist-groups';
import { useStackNavigation } from '@/lib/navigation/routes';

export function ChecklistGroupRow({ group: { kind, entries }, isExpanded, onToggle }: { group: ChecklistGroup; isExpanded: boolean; onToggle: () => void }) {
  const { t } = useTranslation('summary');
  return (
    <ExpandableRow
      icon={CHECKLIST_ICONS[kind]}
      title={t(`checklist.${kind}.group`, { count: entries.length })}
      subtitle={t('checklist.preview', { name: entries[0]?.title, count: entries.length - 1 })}
      isExpanded={isExpanded}
      onToggle={onToggle}
    />
  );
}

type ChecklistEntryRowProps = { auditId: string; kind: ChecklistKind; entry: ChecklistEntry; isNested: boolean };

export function ChecklistEntryRow({ auditId, kind, entry: { title, location, target }, isNested }: ChecklistEntryRowProps) {
  const { t } = useTranslation('summary');
  const navigation = useStackNavigation();

  function openTarget() {
    if ('spaceId' in target) {
      navigation.navigate('Space', { auditId, ...target });
    }
    else {
      navigation.navigate('FixtureDetail', target);
    }
  }

  return (
    <ListRow
      icon={isNested ? undefined : CHECKLIST_ICONS[kind]}
      title={title}
      subtitle={isNested ? location ?? undefined : joinDetails([t(`checklist.${kind}.reason`), location])}
      className={isNested ? 'min-h-12 pl-18' : undefined}
      hasChevron
      onPress={openTarget}
    />
  );
}

export function ChecklistClearRow() {
  const { t } = useTranslation('summary');
  return <ListRow icon="check" iconTone="success" title={t('checklist.clear.title')} subtitle={t('checklist.clear.subtitle')} />;
}
