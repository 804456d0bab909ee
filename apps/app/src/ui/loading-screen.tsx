import { type ReactElement, useEffect, useState } from 'react';
import { Screen } from './screen';
import { LoadingState } from './states';

/** Most waits are over sooner, and a spinner that flashes makes them feel longer. */
const SPINNER_AFTER = 400;

export function LoadingScreen({ label }: { label?: string }): ReactElement {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER);
    return () => clearTimeout(timer);
  }, []);
  return <Screen>{isSlow && <LoadingState label={label} />}</Screen>;
}
