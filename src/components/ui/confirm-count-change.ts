import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { formatNumber } from '@/lib/i18n/format-number';

/** The haptic and spoken feedback for a tap that changes a count. */
export function confirmCountChange(count: number): void {
  void impactAsync(ImpactFeedbackStyle.Light);
  AccessibilityInfo.announceForAccessibility(formatNumber(count));
}
