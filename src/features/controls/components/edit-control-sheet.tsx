import type { Control } from '@/domain/records';
import { pickBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useConfirmControlDeletion } from '@/features/controls/hooks/use-confirm-control-deletion';
import { updateControl } from '@/lib/database/repositories/control-repository';
import { formatNumberInput } from '@/lib/i18n/format-number';
import { useStoreMutation } from '@/lib/query/use-store-mutation';
import { ControlFormSheet } from './control-form-sheet';

export function EditControlSheet({ control, shouldFocusQuantity }: { control: Control; shouldFocusQuantity: boolean }) {
  const { t } = useTranslation(['controls', 'common']);
  const { mutateAsync } = useStoreMutation(updateControl);
  const confirmDeletion = useConfirmControlDeletion();
  const { id, kind, controlType, quantity, note } = control;
  return (
    <ControlFormSheet
      title={t('editTitle')}
      submitLabel={t('common:save')}
      defaultValues={{ kind, controlType, quantity: formatNumberInput(quantity), note: note ?? '' }}
      shouldFocusQuantity={shouldFocusQuantity}
      // Only the edited fields are written, so a value that a sync delivered meanwhile stays.
      onSubmit={values => mutateAsync({ id, changes: pickBy(values, (value, field) => value !== control[field]) })}
    >
      <Button variant="dangerSurface" size="small" icon="trash-can-outline" label={t('deletion.action')} onPress={() => confirmDeletion(control)} className="self-center shadow-none" />
    </ControlFormSheet>
  );
}
