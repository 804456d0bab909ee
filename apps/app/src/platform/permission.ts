import type { Permission } from '@meetup-eta/client';
import type { PermissionResponse } from 'expo';

/** Android reports "denied" before it has ever asked, so go by whether it would ask. */
export function permissionOf({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
