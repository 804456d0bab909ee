import { trigger } from 'react-native-haptic-feedback';
import type { Haptic } from './haptics.web';

export type { Haptic };

export function haptic(kind: Haptic): void {
  trigger(kind === 'tap' ? 'impactLight' : 'notificationSuccess');
}
