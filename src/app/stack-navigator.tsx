import type { StackParamList } from '@/lib/navigation/routes';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AuditDetailScreen } from '@/features/audits/audit-detail-screen';
import { ReorderScreen } from '@/features/audits/reorder-screen';
import { SpaceScreen } from '@/features/audits/space-screen';
import { ReauthenticateScreen } from '@/features/auth/reauthenticate-screen';
import { FixtureDetailScreen } from '@/features/fixtures/fixture-detail-screen';
import { PhotoCaptureScreen } from '@/features/photos/photo-capture-screen';
import { PhotoViewerScreen } from '@/features/photos/photo-viewer-screen';
import { AuditSummaryScreen } from '@/features/summary/audit-summary-screen';
import { DrawerNavigator } from './drawer-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

// No screen is a native modal: sheets, dialogs and the toast would render underneath it.
export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={DrawerNavigator} />
      <Stack.Screen name="AuditDetail" component={AuditDetailScreen} />
      <Stack.Screen name="Space" component={SpaceScreen} />
      <Stack.Screen name="Reorder" component={ReorderScreen} />
      <Stack.Screen name="AuditSummary" component={AuditSummaryScreen} />
      <Stack.Screen name="FixtureDetail" component={FixtureDetailScreen} />
      <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} options={{ animation: 'fade_from_bottom' }} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={{ animation: 'fade', gestureEnabled: false }} />
      <Stack.Screen name="Reauthenticate" component={ReauthenticateScreen} />
    </Stack.Navigator>
  );
}
