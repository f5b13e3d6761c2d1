import type { ReactElement } from 'react';
import type { ControlKind } from '@/domain/enums';
import type { Control, Space } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useColumnCount } from '@/components/layout/use-column-count';
import { AddRow } from '@/components/ui/add-row';
import { RowCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useSheet } from '@/components/ui/use-sheet';
import { hasExistingSwitch } from '@/domain/controls';
import { CONTROL_KINDS } from '@/domain/enums';
import { getControlKindLabel } from '@/features/controls/control-labels';
import { useControls } from '@/features/controls/hooks/use-controls';
import { AddControlSheet } from './add-control-sheet';
import { AddSwitchRow } from './add-switch-row';
import { ControlRow } from './control-row';

type ControlSectionProps = { spaceId: string; kind: ControlKind; controls: Control[]; isColumn: boolean };

function ControlSection({ spaceId, kind, controls, isColumn }: ControlSectionProps) {
  const { t } = useTranslation('controls');
  const { openSheet } = useSheet();
  return (
    <View role="group" aria-label={getControlKindLabel(kind)} className={isColumn ? 'flex-1 gap-2 pt-1' : 'gap-2 pt-1'}>
      <SectionLabel label={getControlKindLabel(kind)} className="px-1" />
      <RowCard>
        {controls.filter(control => control.kind === kind).map(control => <ControlRow key={control.id} control={control} />)}
        {kind === 'existing' && !hasExistingSwitch(controls) && <AddSwitchRow spaceId={spaceId} />}
        <AddRow label={t(`add.${kind}`)} onPress={() => openSheet(<AddControlSheet spaceId={spaceId} kind={kind} />)} />
      </RowCard>
    </View>
  );
}

export function ControlList({ space, header }: { space: Space; header: ReactElement }) {
  const { t } = useTranslation('controls');
  const controlsQuery = useControls(space.id);
  const { columnCount, onLayout } = useColumnCount();
  const hasColumns = columnCount > 1;
  return (
    <ScrollView onLayout={onLayout} className="flex-1" contentContainerClassName="gap-3 px-4 pb-6">
      {header}
      <QueryState query={controlsQuery}>
        {controls => (
          <>
            <View className={hasColumns ? 'flex-row gap-3' : 'gap-3'}>
              {CONTROL_KINDS.map(kind => <ControlSection key={kind} spaceId={space.id} kind={kind} controls={controls} isColumn={hasColumns} />)}
            </View>
            <Text variant="caption" className="text-center">{t('totalsNote')}</Text>
          </>
        )}
      </QueryState>
    </ScrollView>
  );
}
