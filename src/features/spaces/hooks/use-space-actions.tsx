import type { Space } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '@/components/ui/name-sheet';
import { useConfirm } from '@/components/ui/use-confirm';
import { useSheet } from '@/components/ui/use-sheet';
import { DuplicateSheet } from '@/features/spaces/components/duplicate-sheet';
import { formatContents } from '@/features/spaces/space-labels';
import { deleteSpace, readSpaceTotals, updateSpace } from '@/lib/database/repositories/space-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

type NamedSpace = Pick<Space, 'id' | 'name'>;

/** The actions that a space's own menu and its row in the floor tree share. */
export function useSpaceActions() {
  const { t } = useTranslation(['spaces', 'common']);
  const { openSheet } = useSheet();
  const confirm = useConfirm();
  const update = useStoreMutation(updateSpace);
  const confirmedDeletion = useStoreMutation(async (store, { id, name }: NamedSpace) => {
    const totals = await readSpaceTotals(store.database.reader, id);
    const contents = formatContents({ fixtures: totals.fixtureCount, controls: totals.controlCount, photos: totals.photoCount });
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: contents === '' ? t('delete.emptyMessage') : t('delete.message', { contents }),
      confirmLabel: t('common:delete'),
    });
    if (isConfirmed) {
      await deleteSpace(store, id);
    }
    return isConfirmed;
  });

  return {
    openRenameSheet({ id, name }: NamedSpace): void {
      openSheet(<NameSheet title={t('menu.renameTitle')} initialName={name} submitLabel={t('common:save')} onSubmit={nextName => update.mutateAsync({ id, changes: { name: nextName } })} />);
    },
    openDuplicateSheet({ id, name }: NamedSpace): void {
      openSheet(<DuplicateSheet entity="space" id={id} name={name} />);
    },
    /** Resolves to true once the space is deleted. The query client reports a failure. */
    confirmDelete: (space: NamedSpace): Promise<boolean> => confirmedDeletion.mutateAsync(space).catch(() => false),
  };
}
