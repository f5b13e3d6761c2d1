import type { StackParamList } from '@/lib/navigation/routes';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ReauthenticateScreen } from '@/features/auth/reauthenticate-screen';
import { DrawerNavigator } from './drawer-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

// No screen is a native modal: sheets, dialogs and the toast would render underneath it.
export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={DrawerNavigator} />
      <Stack.Screen name="Reauthenticate" component={ReauthenticateScreen} />
    </Stack.Navigator>
  );
}
