import type { TreeFloor, TreeSpace } from '@/lib/database/repositories/audit-tree-repository';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/action-menu';
import { useSheet } from '@/components/ui/use-sheet';
import { useSpaceActions } from '@/features/spaces/hooks/use-space-actions';
import { useMoveItems } from './use-move-items';

/** Returns the function that opens a space's menu in the tree. */
export function useSpaceMenu(auditId: string) {
  const { t } = useTranslation('audits');
  const { openSheet } = useSheet();
  const { openRenameSheet, openDuplicateSheet, confirmDelete } = useSpaceActions();
  const getMoveItems = useMoveItems(auditId);

  return (space: TreeSpace, floor: TreeFloor, index: number) => openSheet(
    <ActionMenu
      title={space.name}
      items={[
        { label: t('menu.renameSpace'), icon: 'pencil-outline', onPress: () => openRenameSheet(space) },
        { label: t('menu.duplicateSpace'), icon: 'content-copy', onPress: () => openDuplicateSheet(space) },
        ...getMoveItems({ group: { entity: 'space', parentId: floor.id }, id: space.id, index, siblingCount: floor.spaceCount }),
        { label: t('menu.deleteSpace'), icon: 'trash-can-outline', isDestructive: true, onPress: () => confirmDelete(space) },
      ]}
    />,
  );
}
