import { toast } from 'burnt';
import { Platform } from 'react-native';
import { announce } from './announce';
import type { ToastKind } from './toast.web';

export type { ToastKind };

const SECONDS_SHOWN = 3;

/** Shows and speaks a few words. */
export function showToast(title: string, kind: ToastKind = 'none'): void {
  toast({ title, preset: kind, duration: SECONDS_SHOWN });
  // Android's toasts are the system's own, and it speaks them itself.
  if (Platform.OS === 'ios') announce(title);
}
