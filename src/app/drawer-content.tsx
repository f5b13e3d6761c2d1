import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { DrawerContentScrollView, useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/components/layout/logo';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { AccountSyncBadge } from '@/features/sync/components/account-sync-badge';
import { useAccount } from '@/stores/session-store';

const DRAWER_ITEMS = [
  { routeName: 'Audits', icon: 'clipboard-text-outline' },
  { routeName: 'SyncStatus', icon: 'cloud-sync-outline' },
  { routeName: 'Settings', icon: 'cog-outline' },
] as const;

export function DrawerContent({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation(['settings', 'auth']);
  const { email } = useAccount();
  const isOpen = useDrawerStatus() === 'open';
  const activeRouteName = state.routes[state.index]?.name;

  // A native ScrollView ignores `aria-hidden`, so a View carries it.
  return (
    <View aria-hidden={!isOpen} collapsable={false} className="flex-1">
      <DrawerContentScrollView>
        <View className="gap-3 px-3 pt-4 pb-6">
          <Logo size={56} />
          <View>
            <Text variant="title">{t('auth:appName')}</Text>
            <Text variant="caption" numberOfLines={1}>{email}</Text>
          </View>
        </View>
        <View className="gap-1">
          {DRAWER_ITEMS.map(({ routeName, icon }) => (
            <ListRow
              key={routeName}
              className="rounded-card px-3 py-2"
              title={t(`drawer.${routeName}`)}
              icon={icon}
              iconTone={routeName === activeRouteName ? 'accent' : 'neutral'}
              isSelected={routeName === activeRouteName}
              trailing={routeName === 'SyncStatus' && isOpen && <AccountSyncBadge />}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </View>
      </DrawerContentScrollView>
    </View>
  );
}
