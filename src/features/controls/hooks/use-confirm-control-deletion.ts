import type { Control } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui/use-confirm';
import { useSheet } from '@/components/ui/use-sheet';
import { getControlTypeLabel } from '@/features/controls/control-labels';
import { deleteControl } from '@/lib/database/repositories/control-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

/** Returns a function that deletes a control, and closes its sheet, once the auditor confirms. */
export function useConfirmControlDeletion() {
  const { t } = useTranslation(['controls', 'common']);
  const confirm = useConfirm();
  const { closeSheet } = useSheet();
  const { mutate } = useStoreMutation(deleteControl);

  return async ({ id, quantity, controlType }: Control) => {
    const message = t('deletion.message', { quantity, type: getControlTypeLabel(controlType) });
    if (await confirm({ title: t('deletion.title'), message, confirmLabel: t('common:delete') })) {
      mutate(id, { onSuccess: closeSheet });
    }
  };
}
