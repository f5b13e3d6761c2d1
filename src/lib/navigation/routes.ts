import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { useNavigation } from '@react-navigation/native';

export type DrawerParamList = {
  Audits: undefined;
  SyncStatus: undefined;
  Settings: undefined;
};

/** The part of a space that is open first. `details` is the expanded details form. */
export type SpaceSection = 'fixtures' | 'controls' | 'photos' | 'details';

/** A photo's parent: a fixture line, or the space itself when `fixtureLineId` is null. */
export type PhotoTarget = { spaceId: string; fixtureLineId: string | null };

export type StackParamList = {
  Home: NavigatorScreenParams<DrawerParamList> | undefined;
  /** `spaceId` is the selection of the two-pane layout. */
  AuditDetail: { auditId: string; spaceId?: string };
  Space: { auditId: string; spaceId: string; section?: SpaceSection };
  /** Reorders the spaces of `floorId`, or the audit's floors when it is absent. It opens at the row `selectedId`. */
  Reorder: { auditId: string; floorId?: string; selectedId: string };
  AuditSummary: { auditId: string };
  FixtureDetail: { fixtureLineId: string };
  PhotoCapture: PhotoTarget;
  PhotoViewer: { photoId: string; spaceId: string; fixtureLineId?: string };
  /** Signing in again after the session expired. */
  Reauthenticate: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<StackParamList, RouteName>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
