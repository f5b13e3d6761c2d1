import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** While `isBusy`, holds an exit by the back button or the back gesture, and completes it afterwards. */
export function useDeferredExit(isBusy: boolean): void {
  const navigation = useNavigation();
  const exitActionRef = useRef<NavigationAction>(null);

  usePreventRemove(isBusy, ({ data }) => {
    exitActionRef.current = data.action;
  });

  useEffect(() => {
    if (!isBusy && exitActionRef.current !== null) {
      navigation.dispatch(exitActionRef.current);
      exitActionRef.current = null;
    }
  }, [isBusy, navigation]);
}
