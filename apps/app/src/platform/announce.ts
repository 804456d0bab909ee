import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something, once it has finished its sentence. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
