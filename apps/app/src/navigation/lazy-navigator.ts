import { lazy } from 'react';

/** Navigation and every screen in it stay out of an invitation's first page load. */
export function loadNavigator(): Promise<typeof import('./navigator')> {
  return import('./navigator');
}

export const Navigator = lazy(async () => ({ default: (await loadNavigator()).Navigator }));
