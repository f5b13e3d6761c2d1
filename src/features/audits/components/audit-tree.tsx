import type { FlashListRef } from '@shopify/flash-list';
import type { Audit } from '@/domain/records';
import type { SpaceSelection } from '@/features/audits/space-selection';
import type { TreeCardRow, TreeRow } from '@/features/audits/tree-rows';
import type { TreeFloor } from '@/lib/database/repositories/audit-tree-repository';
import { FlashList } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow } from '@/components/ui/add-row';
import { CardSegment } from '@/components/ui/card-segment';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { useFloorActions } from '@/features/audits/hooks/use-floor-actions';
import { useScrollToRow } from '@/features/audits/hooks/use-scroll-to-row';
import { useSpaceMenu } from '@/features/audits/hooks/use-space-menu';
import { useSpacePosition } from '@/features/audits/hooks/use-tree-queries';
import { useTreeRows } from '@/features/audits/hooks/use-tree-rows';
import { getAddSpaceRowKey, getSpaceRowKey } from '@/features/audits/tree-rows';
import { NoFloorsState } from './no-floors-state';
import { TreeFloorRow } from './tree-floor-row';
import { TreeFooter } from './tree-footer';
import { TreeHeader } from './tree-header';
import { TreeSpaceRow } from './tree-space-row';

// Fewer spaces than this fit on about one screen.
const MIN_SEARCHABLE_SPACE_COUNT = 8;

export function AuditTree({ audit, floors, selection }: { audit: Audit; floors: TreeFloor[]; selection: SpaceSelection }) {
  const { t } = useTranslation('audits');
  const selectedPosition = useSpacePosition(selection.spaceId);
  const [addedFloorId, setAddedFloorId] = useState<string>();
  const { rows, searchText, setSearchText, expandFloor, toggleFloor } = useTreeRows(audit.id, floors, selectedPosition?.floorId);
  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  useScrollToRow(listRef, rows, isListLoaded && selectedPosition !== null ? getSpaceRowKey(selectedPosition.floorId, selectedPosition.spaceIndex) : null);
  useScrollToRow(listRef, rows, addedFloorId === undefined ? null : getAddSpaceRowKey(addedFloorId));
  const openSpaceMenu = useSpaceMenu(audit.id);
  const { openAddFloorSheet, openAddSpaceSheet, openFloorMenu } = useFloorActions({
    auditId: audit.id,
    floors,
    onFloorAdded(floorId) {
      setSearchText('');
      expandFloor(floorId);
      setAddedFloorId(floorId);
    },
    onSpaceAdded(floorId, spaceId) {
      setSearchText('');
      expandFloor(floorId);
      selection.openSpace(spaceId);
    },
  });
  const isSearchable = searchText !== '' || sumBy(floors, floor => floor.spaceCount) >= MIN_SEARCHABLE_SPACE_COUNT;

  function renderCardRow(row: TreeCardRow) {
    const { floor } = row;
    switch (row.type) {
      case 'floor':
        return <TreeFloorRow floor={floor} isExpanded={row.isExpanded} onToggle={() => toggleFloor(floor.id)} onOpenMenu={() => openFloorMenu(floor, row.floorIndex)} />;
      case 'space':
        return <TreeSpaceRow floorId={floor.id} spaceIndex={row.spaceIndex} selection={selection} onOpenMenu={space => openSpaceMenu(space, floor, row.spaceIndex)} />;
      case 'addSpace':
        return <AddRow label={t('tree.addSpace')} aria-label={t('tree.addSpaceTo', { name: floor.name })} onPress={() => openAddSpaceSheet(floor)} />;
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        onLoad={() => setIsListLoaded(true)}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={<TreeHeader auditId={audit.id} searchField={isSearchable && <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('tree.search')} />} />}
        ListEmptyComponent={floors.length === 0
          ? <NoFloorsState auditId={audit.id} />
          : <EmptyState icon="magnify" title={t('tree.noMatchTitle')} message={t('tree.noMatchMessage', { searchText: searchText.trim() })} />}
        renderItem={({ item: row }) => <CardSegment isFirst={row.isFirst} isLast={row.isLast}>{renderCardRow(row)}</CardSegment>}
      />
      <TreeFooter audit={audit} hasFloors={floors.length > 0} onAddFloor={openAddFloorSheet} />
    </>
  );
}
