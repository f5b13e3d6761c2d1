import type { TreeFloor } from '@/lib/database/repositories/audit-tree-repository';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/action-menu';
import { NameSheet } from '@/components/ui/name-sheet';
import { useSheet } from '@/components/ui/use-sheet';
import { getNextName } from '@/domain/name-sequence';
import { AddSpaceSheet } from '@/features/spaces/components/add-space-sheet';
import { DuplicateFloorSheet } from '@/features/spaces/components/duplicate-floor-sheet';
import { createFloor, renameFloor } from '@/lib/database/repositories/floor-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';
import { useDeleteFloor } from './use-delete-floor';
import { useMoveItems } from './use-move-items';

type FloorActionOptions = {
  auditId: string;
  floors: TreeFloor[];
  onFloorAdded: (floorId: string) => void;
  onSpaceAdded: (floorId: string, spaceId: string) => void;
};

export function useFloorActions({ auditId, floors, onFloorAdded, onSpaceAdded }: FloorActionOptions) {
  const { t } = useTranslation(['audits', 'common']);
  const { openSheet } = useSheet();
  const getMoveItems = useMoveItems(auditId);
  const { mutateAsync: create } = useStoreMutation(createFloor);
  const { mutateAsync: rename } = useStoreMutation(renameFloor);
  const { mutate: confirmDelete } = useDeleteFloor();

  function openAddFloorSheet() {
    const lastFloor = floors.at(-1);
    openSheet(
      <NameSheet
        title={t('tree.addFloor')}
        initialName={lastFloor === undefined ? t('tree.firstFloorName') : getNextName(lastFloor.name)}
        submitLabel={t('tree.addFloor')}
        onSubmit={name => create({ auditId, name }).then(onFloorAdded)}
      />,
    );
  }

  function openAddSpaceSheet(floor: TreeFloor) {
    openSheet(<AddSpaceSheet floorId={floor.id} onAdded={spaceId => onSpaceAdded(floor.id, spaceId)} />);
  }

  function openRenameSheet({ id, name: initialName }: TreeFloor) {
    openSheet(<NameSheet title={t('menu.renameFloor')} initialName={initialName} submitLabel={t('common:save')} onSubmit={name => rename({ id, name })} />);
  }

  function openFloorMenu(floor: TreeFloor, index: number) {
    openSheet(
      <ActionMenu
        title={floor.name}
        items={[
          { label: t('tree.addSpace'), icon: 'plus', onPress: () => openAddSpaceSheet(floor) },
          { label: t('menu.renameFloor'), icon: 'pencil-outline', onPress: () => openRenameSheet(floor) },
          { label: t('menu.duplicateFloor'), icon: 'content-copy', onPress: () => openSheet(<DuplicateFloorSheet floor={floor} />) },
          ...getMoveItems({ group: { entity: 'floor', parentId: auditId }, id: floor.id, index, siblingCount: floors.length }),
          { label: t('menu.deleteFloor'), icon: 'trash-can-outline', isDestructive: true, onPress: () => confirmDelete(floor) },
        ]}
      />,
    );
  }

  return { openAddFloorSheet, openAddSpaceSheet, openFloorMenu };
}
