import { useTranslation } from 'react-i18next';
import { AddRow } from '@/components/ui/add-row';
import { createFirstSwitch } from '@/lib/database/repositories/control-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

/** Most spaces have one switch and no other control, so it is added without the sheet. */
export function AddSwitchRow({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation('controls');
  const { mutate: addSwitch } = useStoreMutation(createFirstSwitch);
  return <AddRow label={t('addSwitch')} onPress={() => addSwitch(spaceId)} />;
}
