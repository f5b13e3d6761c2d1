import type { ReactElement } from 'react';
import type { Space } from '@/domain/records';
import type { ControlCardCell, ControlCell } from '@/features/controls/control-list-rows';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColumnCount } from '@/components/layout/use-column-count';
import { AddRow } from '@/components/ui/add-row';
import { CardSegment } from '@/components/ui/card-segment';
import { QueryState } from '@/components/ui/query-state';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useSheet } from '@/components/ui/use-sheet';
import { getControlKindLabel } from '@/features/controls/control-labels';
import { createControlListRows } from '@/features/controls/control-list-rows';
import { useControls } from '@/features/controls/hooks/use-controls';
import { AddControlSheet } from './add-control-sheet';
import { AddSwitchRow } from './add-switch-row';
import { ControlRow } from './control-row';

function CardCellContent({ spaceId, cell }: { spaceId: string; cell: ControlCardCell }) {
  const { t } = useTranslation('controls');
  const { openSheet } = useSheet();
  switch (cell.type) {
    case 'control':
      return <ControlRow control={cell.control} />;
    case 'addSwitch':
      return <AddSwitchRow spaceId={spaceId} />;
    case 'add':
      return <AddRow label={t(`add.${cell.kind}`)} onPress={() => openSheet(<AddControlSheet spaceId={spaceId} kind={cell.kind} />)} />;
  }
}

/** A segment grows to the height of its neighbor in the other column, so that its card has no gap. */
function ListCell({ spaceId, cell }: { spaceId: string; cell: ControlCell | undefined }) {
  return (
    <View className="flex-1">
      {cell?.type === 'label' && <SectionLabel label={getControlKindLabel(cell.kind)} className="px-1 pt-1 pb-2" />}
      {cell !== undefined && cell.type !== 'label' && (
        <CardSegment isFirst={cell.isFirst} isLast={cell.isLast} className={cell.isLast ? 'mx-0' : 'mx-0 grow'}>
          <CardCellContent spaceId={spaceId} cell={cell} />
        </CardSegment>
      )}
    </View>
  );
}

export function ControlList({ space, header }: { space: Space; header: ReactElement }) {
  const { t } = useTranslation('controls');
  const controlsQuery = useControls(space.id);
  const { columnCount, onLayout } = useColumnCount();
  return (
    <View onLayout={onLayout} className="flex-1">
      <FlashList
        data={controlsQuery.isSuccess ? createControlListRows(controlsQuery.data, columnCount > 1) : []}
        renderItem={({ item: [firstCell, ...otherCells] }) => (
          <View className="flex-row gap-3 px-4">
            <ListCell spaceId={space.id} cell={firstCell} />
            {otherCells.length > 0 && <ListCell spaceId={space.id} cell={otherCells[0]} />}
          </View>
        )}
        ListHeaderComponent={<View className="px-4 pb-3">{header}</View>}
        ListFooterComponent={<QueryState query={controlsQuery}>{() => <Text variant="caption" className="px-4 pb-6 text-center">{t('totalsNote')}</Text>}</QueryState>}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}
