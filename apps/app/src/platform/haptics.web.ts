export type Haptic = 'tap' | 'success';

const PATTERNS: Record<Haptic, number[]> = { tap: [10], success: [10, 60, 20] };

export function haptic(kind: Haptic): void {
  // Chrome logs an error for a vibration before the first tap, and Safari has none.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PATTERNS[kind]);
}
