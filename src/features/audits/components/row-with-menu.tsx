import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';

/** Lays the menu button over the right padding of a pressable row, since a screen reader cannot reach a nested control. */
export function RowWithMenu({ name, onOpenMenu, children }: { name: string; onOpenMenu: () => void; children: ReactNode }) {
  const { t } = useTranslation('audits');
  return (
    <View className="justify-center">
      {children}
      <IconButton icon="dots-horizontal" variant="plain" label={t('menu.optionsFor', { name })} onPress={onOpenMenu} className="absolute right-1.5" />
    </View>
  );
}
