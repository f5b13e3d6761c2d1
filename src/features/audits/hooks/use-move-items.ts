import type { ActionMenuItem } from '@/components/ui/action-menu';
import type { SiblingGroup } from '@/lib/database/sibling-order';
import { useTranslation } from 'react-i18next';
import { moveSibling } from '@/lib/database/sibling-order';
import { useStackNavigation } from '@/lib/navigation/routes';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

type MovableRow = { group: SiblingGroup; id: string; index: number; siblingCount: number };

/** Returns a function that gives the menu items that move a floor or a space. An only child has none. */
export function useMoveItems(auditId: string) {
  const { t } = useTranslation('audits');
  const navigation = useStackNavigation();
  const { mutate: move } = useStoreMutation(moveSibling);

  return ({ group, id, index, siblingCount }: MovableRow): ActionMenuItem[] => siblingCount < 2
    ? []
    : [
        { label: t('menu.moveUp'), icon: 'arrow-up', isDisabled: index === 0, onPress: () => move({ group, id, offset: -1 }) },
        { label: t('menu.moveDown'), icon: 'arrow-down', isDisabled: index === siblingCount - 1, onPress: () => move({ group, id, offset: 1 }) },
        {
          label: t(`reorder.${group.entity}`),
          icon: 'swap-vertical',
          onPress: () => navigation.navigate('Reorder', { auditId, floorId: group.entity === 'space' ? group.parentId : undefined, selectedId: id }),
        },
      ];
}
