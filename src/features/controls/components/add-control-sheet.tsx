import type { ControlKind, ControlType } from '@/domain/enums';
import { useTranslation } from 'react-i18next';
import { createControl } from '@/lib/database/repositories/control-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';
import { ControlFormSheet } from './control-form-sheet';

const MOST_COMMON_TYPES: Record<ControlKind, ControlType> = { existing: 'switch', proposed: 'occupancy_sensor' };

export function AddControlSheet({ spaceId, kind }: { spaceId: string; kind: ControlKind }) {
  const { t } = useTranslation(['controls', 'common']);
  const { mutateAsync } = useStoreMutation(createControl);
  return (
    <ControlFormSheet
      title={t('addTitle')}
      submitLabel={t('common:add')}
      defaultValues={{ kind, controlType: MOST_COMMON_TYPES[kind], quantity: '', note: '' }}
      onSubmit={values => mutateAsync({ ...values, spaceId })}
    />
  );
}
