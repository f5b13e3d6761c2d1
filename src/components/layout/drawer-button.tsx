import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';

export function DrawerButton() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return <IconButton icon="menu" label={t('drawer.open')} onPress={() => navigation.dispatch(DrawerActions.openDrawer())} />;
}
