import type { ComponentProps } from 'react';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text';

/** Text that screen readers speak when it appears or changes. Neither platform applies `aria-live` to `Text`. */
export function AlertText({ children, ...props }: Omit<ComponentProps<typeof Text>, 'children'> & { children: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return <Text role="alert" {...props}>{children}</Text>;
}
