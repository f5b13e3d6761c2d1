import type { DrawerParamList } from '@/lib/navigation/routes';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';
import { useThemeColor } from '@/components/ui/use-theme-color';
import { AuditListScreen } from '@/features/audits/audit-list-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { SyncStatusScreen } from '@/features/sync/sync-status-screen';
import { DrawerContent } from './drawer-content';

const Drawer = createDrawerNavigator<DrawerParamList>();

const MAX_DRAWER_WIDTH = 340;
const MIN_SCRIM_WIDTH = 56;

export function DrawerNavigator() {
  const { width } = useWindowDimensions();
  const overlayColor = useThemeColor('scrim');
  return (
    <Drawer.Navigator
      drawerContent={props => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor,
        drawerStyle: { width: Math.min(MAX_DRAWER_WIDTH, width - MIN_SCRIM_WIDTH), overflow: 'hidden' },
      }}
    >
      <Drawer.Screen name="Audits" component={AuditListScreen} />
      <Drawer.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
