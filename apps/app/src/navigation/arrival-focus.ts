import { useEffect } from 'react';
import { recoverFocus } from './recover-focus';

/** Goes beside a screen, inside its `Suspense`, so that it acts once the screen has loaded. */
export function ArrivalFocus(): null {
  useEffect(recoverFocus, []);
  return null;
}
